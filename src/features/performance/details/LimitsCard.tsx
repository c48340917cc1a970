import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { StatusPill } from '../../../components/StatusPill';
import type { AircraftModel } from '../../../domain/aircraft/mergeOperatorData';
import type { HoverAssessment } from '../../../domain/performance/assessHover';
import { assessAllLimits } from '../../../domain/plan/hoverDetails';
import type { HoverCheck } from '../../../domain/plan/planRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { formatOutsideChart } from '../performanceText';
import { DetailLine } from './DetailLine';

/** Every weight limit of the type in the check's conditions, the one that governs, and its chart. */
export function LimitsCard({
  model,
  check,
}: {
  readonly model: AircraftModel;
  readonly check: HoverCheck;
}): ReactElement {
  const { t } = useTranslation(['performance', 'aircraft', 'common']);
  const { formatQuantity } = useFormatters();
  const { assessment, state } = check;
  const { configuration } = state.load;
  const source = assessment?.source;
  const governingLimitPill = <StatusPill tone="info" label={t('details.governs')} />;

  function formatLimit({ limitKg, status }: HoverAssessment): string {
    if (limitKg === null) return t('common:noData');
    const limit = formatQuantity('weight', limitKg, { rounding: 'down' });
    return status === 'chartEdge' ? t('details.atLeast', { limit }) : limit;
  }

  const notes = [
    assessment && assessment.basis !== assessment.chartBasis && source && t('details.ogeForIge'),
    configuration?.hoverWeightPenaltyKg &&
      t('details.penalty', {
        penalty: formatQuantity('weight', configuration.hoverWeightPenaltyKg),
        name: configuration.name,
      }),
    source?.origin === 'operator' && t('details.chart', { source: t('aircraft:typeData.origin.operator') }),
    source?.origin === 'manual' &&
      t('details.chart', { source: [source.document, source.location].filter(Boolean).join(', ') }),
    source?.origin === 'manual' && t('aircraft:typeData.transcription'),
  ].filter(Boolean);

  return (
    <Card title={t('details.limits')}>
      <DetailLine
        label={t('details.mtow')}
        value={formatQuantity('weight', state.balance.maxWeightKg, { rounding: 'down' })}
        accessory={assessment?.governingLimit === 'mtow' && governingLimitPill}
      />
      {assessAllLimits(model, check).map((limit) => (
        <DetailLine
          key={limit.basis}
          label={t(`aircraft:hoverBasis.${limit.basis}`)}
          note={formatOutsideChart(limit)}
          value={formatLimit(limit)}
          tone={limit.limitKg === null ? 'neutral' : undefined}
          accessory={
            limit.basis === assessment?.chartBasis && assessment.governingLimit !== 'mtow' && governingLimitPill
          }
        />
      ))}
      {notes.length > 0 && <AppText variant="secondary">{notes.join('\n')}</AppText>}
    </Card>
  );
}
