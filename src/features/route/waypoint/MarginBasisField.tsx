import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../../components/fields/SegmentedControl';
import { setMarginBasis } from '../../../domain/mission/actionEdits';
import type { LandingAction, MarginBasis } from '../../../domain/mission/legAction';
import type { Waypoint } from '../../../domain/mission/mission';
import { hasCategoryACharts } from '../../../domain/performance/hoverLimit';
import { getMarginBasis } from '../../../domain/route/waypointRole';
import { useMissionEditor } from '../../missionEditor';

interface MarginBasisFieldProps {
  readonly phase: 'takeOff' | 'landing';
  readonly waypoint: Waypoint;
  /** Holds the basis when there is one; otherwise the waypoint does. */
  readonly landing: LandingAction | undefined;
}

export function MarginBasisField({ phase, waypoint, landing }: MarginBasisFieldProps): ReactElement {
  const { t } = useTranslation('route');
  const { plan, isReadOnly, editMission } = useMissionEditor();
  const selectedBasis = getMarginBasis(waypoint, landing ?? null);
  const bases: MarginBasis[] = ['ige', 'oge'];
  if (hasCategoryACharts(plan.model) || selectedBasis === 'categoryA') bases.push('categoryA');

  return (
    <SegmentedControl
      label={t(`site.marginBasis.${phase}`)}
      options={bases.map((value) => ({ value, label: t(`site.bases.${value}`) }))}
      value={selectedBasis}
      onChange={(basis) => editMission((mission) => setMarginBasis(mission, waypoint.id, landing ?? null, basis))}
      isDisabled={isReadOnly}
    />
  );
}
