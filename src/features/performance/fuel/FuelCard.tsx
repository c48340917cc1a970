import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import type { FuelPoint } from '../../../domain/plan/fuelTrace';
import type { MissionPlan } from '../../../domain/plan/missionPlan';
import { useFormatters } from '../../../hooks/useFormatters';
import { FuelBreakdownView } from './FuelBreakdownView';
import { FuelChart } from './FuelChart';

interface FuelCardProps {
  readonly plan: MissionPlan;
  readonly selectedPoint: FuelPoint | null;
  readonly style?: StyleProp<ViewStyle>;
}

export function FuelCard({ plan, selectedPoint, style }: FuelCardProps): ReactElement {
  const { t } = useTranslation('performance');
  const { getUnitLabel } = useFormatters();
  return (
    <Card title={t('fuel.title', { unit: getUnitLabel('fuel') })} style={style}>
      {plan.steps.length > 0 && <FuelChart plan={plan} selectedPoint={selectedPoint} />}
      {plan.fuelBreakdowns.map((breakdown) => (
        <FuelBreakdownView
          key={breakdown.refuelAction?.id ?? 'departure'}
          breakdown={breakdown}
          waypoints={plan.mission.waypoints}
        />
      ))}
      {plan.warnings.some(({ kind }) => kind === 'legNotFlyable') && (
        <AppText tone="neutral">{t('fuel.unknown')}</AppText>
      )}
    </Card>
  );
}
