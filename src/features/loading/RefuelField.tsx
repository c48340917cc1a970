import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QuantityField } from '../../components/fields/QuantityField';
import { saveAction } from '../../domain/mission/actionEdits';
import { MISSION_RANGES } from '../../domain/mission/missionLimits';
import { useFormatters } from '../../hooks/useFormatters';
import { useMissionEditor } from '../missionEditor';

/** The "fill to" fuel of a landing. Renders nothing for any other action. */
export function RefuelField({ actionId }: { readonly actionId: string | null }): ReactElement | null {
  const { t } = useTranslation('loading');
  const { formatQuantity } = useFormatters();
  const { mission, plan, isReadOnly, editMission } = useMissionEditor();
  const waypoint = mission.waypoints.find(({ actions }) => actions.some(({ id }) => id === actionId));
  const action = waypoint?.actions.find(({ id }) => id === actionId);
  if (!waypoint || action?.kind !== 'landing') return null;

  const breakdown = plan.fuelBreakdowns.find(({ refuelAction }) => refuelAction?.id === action.id);
  return (
    <QuantityField
      isOptional
      key={action.id}
      kind="fuel"
      label={t('fuel.fillTo', { name: waypoint.name })}
      placeholder={t('fuel.noRefuelling')}
      hint={
        breakdown && t('fuel.refuelMinimum', { fuel: formatQuantity('fuel', breakdown.minimumKg, { rounding: 'up' }) })
      }
      value={action.params.fillToFuelKg}
      isDisabled={isReadOnly}
      onChange={(fillToFuelKg) =>
        editMission((current) => saveAction(current, { ...action, params: { ...action.params, fillToFuelKg } }), {
          coalesceKey: `fillTo:${action.id}`,
        })
      }
      {...MISSION_RANGES.weightKg}
    />
  );
}
