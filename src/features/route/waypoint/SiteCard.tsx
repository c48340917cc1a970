import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { QuantityField } from '../../../components/fields/QuantityField';
import { Columns } from '../../../components/layout/Columns';
import { MISSION_RANGES } from '../../../domain/mission/missionLimits';
import { isSiteRole } from '../../../domain/route/waypointRole';
import { useFormatters } from '../../../hooks/useFormatters';
import { AlternateField } from './AlternateField';
import { MarginBasisField } from './MarginBasisField';
import { SunTimesRow } from './SunTimesRow';
import { useWaypointEdits, type WaypointFieldsProps } from './useWaypointEdits';

/** Appears once overhead time has been added, and stays while the pilot edits it down to zero. */
function OverheadTimeFields({ row: { waypoint }, fieldState }: WaypointFieldsProps): ReactElement | null {
  const { t } = useTranslation('route');
  const { changeWaypoint } = useWaypointEdits(waypoint.id);
  const [isShown, setIsShown] = useState(false);
  if (!isShown && waypoint.overheadDescentMin + waypoint.overheadClimbMin > 0) setIsShown(true);
  if (!isShown) return null;

  return (
    <Columns>
      {(['overheadDescentMin', 'overheadClimbMin'] as const).map((fieldName) => (
        <QuantityField
          key={fieldName}
          kind="duration"
          label={t(`leg.${fieldName}`)}
          {...MISSION_RANGES.durationMin}
          value={waypoint[fieldName]}
          onChange={(durationMin) => changeWaypoint({ [fieldName]: durationMin ?? waypoint[fieldName] })}
          {...fieldState}
        />
      ))}
    </Columns>
  );
}

/** The altitude, air and daylight at a waypoint, and the settings of a take-off or landing there. */
export function SiteCard({ row, fieldState }: WaypointFieldsProps): ReactElement {
  const { t } = useTranslation(['route', 'common']);
  const { formatQuantity, formatQuantityParts } = useFormatters();
  const { waypoint, role, estimate } = row;
  const { changeWaypoint } = useWaypointEdits(waypoint.id);
  const air = estimate?.governingHover.air ?? undefined;
  const landing = waypoint.actions.findLast((action) => action.kind === 'landing');

  return (
    <Card title={t('site.title')}>
      {isSiteRole(role) && (
        <QuantityField
          kind="altitude"
          label={t(role === 'hover' ? 'site.hoverAltitude' : 'site.elevation')}
          hint={
            role === 'hover'
              ? t('site.ground', { elevation: formatQuantity('altitude', row.groundElevationFt) })
              : undefined
          }
          placeholder={row.altFt === null ? t('common:noData') : formatQuantityParts('altitude', row.altFt).value}
          {...MISSION_RANGES.altitudeFt}
          isOptional
          value={waypoint.altFt}
          onChange={(altFt) => changeWaypoint({ altFt })}
          {...fieldState}
        />
      )}
      <Columns>
        <QuantityField
          kind="temperature"
          label={t('site.temperature')}
          hint={air && t(`site.sources.${air.tempSource}`)}
          {...MISSION_RANGES.tempC}
          isOptional
          defaultValue={air?.tempC}
          value={waypoint.tempC}
          onChange={(tempC) => changeWaypoint({ tempC })}
          {...fieldState}
        />
        <QuantityField
          kind="pressure"
          label={t('site.qnh')}
          hint={air && t(`site.sources.${air.qnhSource}`)}
          {...MISSION_RANGES.qnhHpa}
          isOptional
          defaultValue={air?.qnhHpa}
          value={waypoint.qnhHpa}
          onChange={(qnhHpa) => changeWaypoint({ qnhHpa })}
          {...fieldState}
        />
      </Columns>
      <OverheadTimeFields row={row} fieldState={fieldState} />
      {(role === 'takeOff' || role === 'landing') && (
        <MarginBasisField phase={role} waypoint={waypoint} landing={landing} />
      )}
      {role === 'landing' && <AlternateField row={row} landing={landing} />}
      {estimate?.sunTimes && <SunTimesRow {...estimate.sunTimes} />}
    </Card>
  );
}
