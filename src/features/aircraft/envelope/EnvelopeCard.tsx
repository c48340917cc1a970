import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { StatusPill } from '../../../components/StatusPill';
import { colors } from '../../../config/theme';
import type { Balance } from '../../../domain/loading/assessBalance';
import { getEnvelopeTrace, summarizeEnvelopeTrace, type EnvelopeAxis } from '../../../domain/loading/envelopeTrace';
import type { MissionPlan } from '../../../domain/plan/missionPlan';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { EnvelopeChart } from './EnvelopeChart';

const STATUS_PILLS = {
  inside: { tone: 'success', icon: Check },
  outside: { tone: 'danger', icon: TriangleAlert },
  noData: { tone: 'neutral', icon: CircleDashed },
} as const;

interface EnvelopeCardProps {
  readonly plan: MissionPlan;
  readonly axis: EnvelopeAxis;
  readonly selectedPoint?: Balance | null;
  readonly minChartHeight?: number;
  readonly style?: StyleProp<ViewStyle>;
}

/** The whole mission's trace in one envelope, down to zero fuel. */
export function EnvelopeCard({ plan, axis, selectedPoint, minChartHeight, style }: EnvelopeCardProps): ReactElement {
  const { t } = useTranslation('aircraft');
  const { openAircraftEditor } = useAppNavigation();
  const trace = getEnvelopeTrace(plan);
  const status = summarizeEnvelopeTrace(trace, axis);
  const source = plan.model.sources[axis === 'lateral' ? 'lateralEnvelope' : 'envelope'];

  return (
    <Card
      title={t(`envelope.${axis}`)}
      accessory={<StatusPill label={t(`envelope.status.${status}`)} {...STATUS_PILLS[status]} />}
      style={style}
    >
      {source && (
        <EnvelopeChart
          {...trace}
          model={plan.model}
          axis={axis}
          selectedPoint={selectedPoint}
          outlineColor={status === 'noData' ? colors.textSecondary : colors.success}
          minHeight={minChartHeight}
        />
      )}
      {source?.origin === 'operator' && <AppText variant="secondary">{t('typeData.origin.operator')}</AppText>}
      {status === 'noData' && (
        <AppText tone="neutral">{t(`envelope.${source ? 'missingArm' : 'missing'}.${axis}`)}</AppText>
      )}
      {status === 'noData' && !plan.mission.aircraftSnapshot && (
        <Button label={t('envelope.openProfile')} onPress={() => openAircraftEditor(plan.aircraft.id)} />
      )}
    </Card>
  );
}
