import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { DateTimeField } from '../../../components/fields/DateTimeField';
import { QuantityField } from '../../../components/fields/QuantityField';
import { SegmentedControl } from '../../../components/fields/SegmentedControl';
import { Columns } from '../../../components/layout/Columns';
import { MISSION_RANGES } from '../../../domain/mission/missionLimits';
import type { PlanRow } from '../../../domain/plan/planRow';
import type { PlanLeg } from '../../../domain/plan/planStep';
import { findRequiredSpeedKt } from '../../../domain/route/findRequiredSpeedKt';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMissionEditor } from '../../missionEditor';
import { useWaypointEdits, type WaypointFieldsProps } from './useWaypointEdits';

const FLIGHT_RULES = ['vfr', 'ifr'] as const;

/** A missed time has no hint here: its warning gives the earliest arrival. */
function TimeConstraintField({ row }: { readonly row: PlanRow }): ReactElement {
  const { t } = useTranslation('route');
  const { formatQuantity } = useFormatters();
  const { plan, isReadOnly } = useMissionEditor();
  const { waypoint, steps, estimate } = row;
  const { changeConstraint } = useWaypointEdits(waypoint.id);

  function describeSolution(): string | undefined {
    const isMissed = plan.warnings.some(
      ({ kind, waypointIds }) => kind === 'timeConstraintMissed' && waypointIds.includes(waypoint.id),
    );
    if (waypoint.constraint.timeAt === null || isMissed) return undefined;
    const holding = steps.find(({ kind }) => kind === 'holding');
    if (holding) return t('leg.holding', { duration: formatQuantity('duration', holding.durationMin) });
    const speedKt = findRequiredSpeedKt(plan.rows, waypoint.seq);
    return speedKt === null ? undefined : t('leg.requiredSpeed', { speed: formatQuantity('speed', speedKt) });
  }

  return (
    <DateTimeField
      label={t('leg.arriveAt')}
      placeholder={t('leg.anyTime')}
      hint={describeSolution()}
      value={waypoint.constraint.timeAt}
      defaultValue={estimate ? new Date(estimate.arrival.timeMs).toISOString() : plan.mission.departureAt}
      onChange={(timeAt) => changeConstraint({ timeAt })}
      onClear={() => changeConstraint({ timeAt: null })}
      isDisabled={isReadOnly}
    />
  );
}

/** The altitude and the constraints of the leg into a waypoint. */
export function LegCard({ row, leg, fieldState }: WaypointFieldsProps & { readonly leg: PlanLeg }): ReactElement {
  const { t } = useTranslation('route');
  const { formatBearing, formatQuantity, formatQuantityParts } = useFormatters();
  const { plan } = useMissionEditor();
  const { waypoint } = row;
  const { changeWaypoint, changeConstraint } = useWaypointEdits(waypoint.id);
  const safeAltFt = plan.terrain?.legClearanceByWaypointId.get(waypoint.id)?.safeAltFt ?? null;
  const figures = [
    formatBearing(leg.courseMagneticDeg, 'M'),
    formatQuantity('distance', leg.distanceNm),
    formatQuantity('duration', leg.flight?.durationMin ?? null),
  ];

  return (
    <Card title={t('leg.title')} accessory={<AppText variant="secondary">{figures.join(' · ')}</AppText>}>
      <Columns>
        <QuantityField
          kind="altitude"
          label={t('leg.altitude')}
          hint={
            safeAltFt === null
              ? t('leg.noSafeAltitude')
              : t('leg.safeAltitude', { altitude: formatQuantity('altitude', safeAltFt, { rounding: 'up' }) })
          }
          {...MISSION_RANGES.altitudeFt}
          isOptional
          defaultValue={leg.altFt}
          value={waypoint.cruiseAltFt}
          onChange={(cruiseAltFt) => changeWaypoint({ cruiseAltFt })}
          {...fieldState}
        />
        <QuantityField
          kind="speed"
          label={t('leg.speed')}
          hint={t('leg.groundSpeed', { speed: formatQuantity('speed', leg.flight?.groundSpeedKt ?? null) })}
          {...MISSION_RANGES.speedKt}
          isOptional
          placeholder={formatQuantityParts('speed', leg.flight?.trueAirspeedKt ?? null).value}
          value={waypoint.constraint.speedKt}
          onChange={(speedKt) => changeConstraint({ speedKt })}
          {...fieldState}
        />
      </Columns>
      <TimeConstraintField row={row} />
      <SegmentedControl
        label={t('leg.flightRules')}
        options={FLIGHT_RULES.map((value) => ({ value, label: t(`leg.flightRuleNames.${value}`) }))}
        value={waypoint.flightRules}
        onChange={(flightRules) => changeWaypoint({ flightRules })}
        isDisabled={fieldState.isDisabled}
      />
    </Card>
  );
}
