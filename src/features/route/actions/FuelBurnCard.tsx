import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { QuantityField } from '../../../components/fields/QuantityField';
import type { TypeModel } from '../../../domain/aircraft/typeModel';
import type { LegAction } from '../../../domain/mission/legAction';
import { MISSION_RANGES } from '../../../domain/mission/missionLimits';
import { computeCruiseFuelFlowKgPerH, computeHoverFuelFlowKgPerH } from '../../../domain/performance/fuelFlow';
import type { PlanRow } from '../../../domain/plan/planRow';
import type { PlanStep, TimeOnScene } from '../../../domain/plan/planStep';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMissionEditor } from '../../missionEditor';
import { findActionStep } from './describeAction';
import { useActionEdits, type ActionFieldsProps } from './useActionEdits';

/** Reads the flow at the step's highest weight. Returns null where the type has no chart for the action. */
function computeChartedFlowKgPerH(step: PlanStep, row: PlanRow, model: TypeModel): number | null {
  const { weightKg } = step.loaded ?? step.start;
  const [flight] = step.flights;
  if (step.kind === 'sarPattern' && flight?.air) {
    return computeCruiseFuelFlowKgPerH(model, { ...flight.air, weightKg, trueAirspeedKt: flight.trueAirspeedKt });
  }
  const air = row.estimate?.hoverChecks.find((check) => check.action?.id === step.action?.id)?.air;
  return step.kind === 'hover' && air ? computeHoverFuelFlowKgPerH(model, { ...air, weightKg }) : null;
}

function TimeOnSceneText({ extraTimeMin, leaveAtMs, leaveFuelKg }: TimeOnScene): ReactElement {
  const { t } = useTranslation('route');
  const { formatQuantity, formatTime } = useFormatters();
  const isOverTime = extraTimeMin < 0;
  return (
    <AppText variant="secondary" tone={isOverTime ? 'danger' : undefined}>
      {t(isOverTime ? 'burn.overTime' : 'burn.extraTime', {
        duration: formatQuantity('duration', Math.abs(Math.floor(extraTimeMin))),
        time: formatTime(leaveAtMs),
        fuel: formatQuantity('fuel', leaveFuelKg, { rounding: 'up' }),
      })}
    </AppText>
  );
}

export function FuelBurnCard({ action, row, fieldState }: ActionFieldsProps<LegAction>): ReactElement {
  const { t } = useTranslation('route');
  const { formatQuantity } = useFormatters();
  const { model, rows } = useMissionEditor().plan;
  const { changeParams } = useActionEdits(action);
  const step = findActionStep(row, action);
  const isDestination = row.waypoint.id === rows.at(-1)?.waypoint.id;
  const chartedFlowKgPerH = step && computeChartedFlowKgPerH(step, row, model);
  const chartedRateKgPerH = chartedFlowKgPerH && Math.ceil(chartedFlowKgPerH);

  return (
    <Card title={t('burn.title')}>
      {step?.timeOnScene && <TimeOnSceneText {...step.timeOnScene} />}
      {step?.timeOnScene && isDestination && (
        <AppText variant="secondary" tone="caution">
          {t('burn.noOnwardLeg')}
        </AppText>
      )}
      <QuantityField
        kind="fuelFlow"
        label={t('burn.rate')}
        {...MISSION_RANGES.fuelBurnKgPerH}
        isOptional
        defaultValue={step?.fuelBurnKgPerH}
        value={action.params.fuelBurnKgPerH}
        onChange={(fuelBurnKgPerH) => changeParams({ fuelBurnKgPerH })}
        {...fieldState}
      />
      {chartedRateKgPerH !== null && chartedRateKgPerH !== action.params.fuelBurnKgPerH && (
        <Button
          label={t('burn.useCharted', { rate: formatQuantity('fuelFlow', chartedRateKgPerH) })}
          onPress={() => changeParams({ fuelBurnKgPerH: chartedRateKgPerH })}
          isDisabled={fieldState.isDisabled}
        />
      )}
    </Card>
  );
}
