import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { QuantityField, type QuantityFieldProps } from '../../../components/fields/QuantityField';
import { SegmentedControl } from '../../../components/fields/SegmentedControl';
import { Columns } from '../../../components/layout/Columns';
import { setMarginBasis } from '../../../domain/mission/actionEdits';
import type { MarginBasis } from '../../../domain/mission/legAction';
import { MISSION_RANGES } from '../../../domain/mission/missionLimits';
import { updateWaypoint } from '../../../domain/mission/waypointEdits';
import { hasCategoryACharts } from '../../../domain/performance/hoverLimit';
import type { HoverCheck, PlanRow } from '../../../domain/plan/planRow';
import { isSiteRole } from '../../../domain/route/waypointRole';
import { useMissionEditor } from '../../missionEditor';

/** The pilot's temperature, QNH, site altitude and margin basis. An empty field shows the value in effect. */
export function OverridesCard({ row, check }: { readonly row: PlanRow; readonly check: HoverCheck }): ReactElement {
  const { t } = useTranslation('performance');
  const { plan, editMission } = useMissionEditor();
  const { waypoint, role } = row;
  const isSite = isSiteRole(role);
  const bases: MarginBasis[] =
    check.phase !== 'hover' && (hasCategoryACharts(plan.model) || check.basis === 'categoryA')
      ? ['ige', 'oge', 'categoryA']
      : ['ige', 'oge'];

  function bindField(
    field: 'tempC' | 'qnhHpa' | 'altFt',
  ): Pick<QuantityFieldProps, 'value' | 'onChange' | 'isOptional'> {
    return {
      isOptional: true,
      value: waypoint[field],
      onChange: (value) =>
        editMission((mission) => updateWaypoint(mission, waypoint.id, { [field]: value }), {
          coalesceKey: `${waypoint.id}.${field}`,
        }),
    };
  }

  return (
    <Card title={t('details.overrides')}>
      <Columns>
        <QuantityField
          kind="temperature"
          label={t('details.temperature')}
          defaultValue={check.air?.tempC}
          {...MISSION_RANGES.tempC}
          {...bindField('tempC')}
        />
        <QuantityField
          kind="pressure"
          label={t('details.qnh')}
          defaultValue={check.air?.qnhHpa}
          {...MISSION_RANGES.qnhHpa}
          {...bindField('qnhHpa')}
        />
      </Columns>
      {isSite && (
        <Columns>
          <QuantityField
            kind="altitude"
            label={t(role === 'hover' ? 'details.hoverAltitude' : 'details.elevation')}
            defaultValue={row.altFt}
            {...MISSION_RANGES.altitudeFt}
            {...bindField('altFt')}
          />
          <SegmentedControl
            label={t('details.basis')}
            options={bases.map((value) => ({ value, label: t(`bases.${value}`) }))}
            value={check.basis}
            onChange={(basis) => editMission((mission) => setMarginBasis(mission, waypoint.id, check.action, basis))}
          />
        </Columns>
      )}
    </Card>
  );
}
