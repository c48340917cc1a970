import Search from 'lucide-react-native/icons/search';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerField } from '../../../components/fields/PickerField';
import { createLandingAction, saveAction } from '../../../domain/mission/actionEdits';
import type { LandingAction } from '../../../domain/mission/legAction';
import type { RoutePoint, Waypoint } from '../../../domain/mission/mission';
import type { PlanRow } from '../../../domain/plan/planRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServices } from '../../../hooks/useServices';
import { useMissionEditor } from '../../missionEditor';
import { findActionStep } from '../actions/describeAction';
import { PointSearchSheet } from '../search/PointSearchSheet';

/** The final landing needs an action only to hold its alternate, so it adds no ground time. */
function createFinalLanding(actionId: string, waypoint: Waypoint): LandingAction {
  const landing = createLandingAction(actionId, waypoint.id);
  return { ...landing, durationMin: 0, params: { ...landing.params, basis: waypoint.marginBasis } };
}

interface AlternateFieldProps {
  readonly row: PlanRow;
  /** Undefined at a destination that has no landing action yet. */
  readonly landing: LandingAction | undefined;
}

export function AlternateField({ row, landing }: AlternateFieldProps): ReactElement {
  const { t } = useTranslation('route');
  const { createId } = useServices();
  const { formatBearing, formatPosition, formatQuantity } = useFormatters();
  const { isReadOnly, editMission } = useMissionEditor();
  const [isSearching, setIsSearching] = useState(false);
  const alternate = landing?.params.alternate;
  const leg = landing && findActionStep(row, landing)?.alternateLeg;
  const legFigures = leg && [
    formatBearing(leg.courseTrueDeg, 'T'),
    formatQuantity('distance', leg.distanceNm),
    formatQuantity('duration', leg.flight?.durationMin ?? null),
    formatQuantity('fuel', leg.flight?.fuelUsedKg ?? null, { rounding: 'up' }),
  ];

  function saveAlternate(point: RoutePoint | null): void {
    const action = landing ?? createFinalLanding(createId(), row.waypoint);
    const selectedAlternate = point && {
      name: point.name || formatPosition(point),
      navRef: point.navRef,
      lat: point.lat,
      lon: point.lon,
    };
    editMission((mission) =>
      saveAction(mission, { ...action, params: { ...action.params, alternate: selectedAlternate } }),
    );
    setIsSearching(false);
  }

  return (
    <>
      <PickerField
        label={t('site.alternate')}
        icon={Search}
        valueText={alternate?.name}
        placeholder={t('site.noAlternate')}
        hint={legFigures?.join(' · ')}
        onPress={() => setIsSearching(true)}
        isDisabled={isReadOnly}
      />
      {isSearching && (
        <PointSearchSheet
          title={t('site.alternate')}
          near={row.waypoint}
          shortcuts={
            alternate ? [{ icon: Trash, label: t('site.clearAlternate'), onPress: () => saveAlternate(null) }] : []
          }
          onSelect={saveAlternate}
          onClose={() => setIsSearching(false)}
        />
      )}
    </>
  );
}
