import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Columns } from '../../../components/layout/Columns';
import { ValueTile } from '../../../components/ValueTile';
import type { HoverCheck } from '../../../domain/plan/planRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { CHECK_STATUS_TONES } from '../../plan';
import { formatMargin, formatOutsideChart } from '../performanceText';
import { DetailLine } from './DetailLine';

export function MarginCard({ check }: { readonly check: HoverCheck }): ReactElement {
  const { t } = useTranslation('performance');
  const formatters = useFormatters();
  const { formatQuantity, formatQuantityParts, getUnitLabel } = formatters;
  const { phase, state, assessment, worstCase, status } = check;
  const limit = formatQuantityParts('weight', assessment?.limitKg ?? null, { rounding: 'down' });
  const tone = phase === 'flyOver' ? 'neutral' : CHECK_STATUS_TONES[status];

  return (
    <Card>
      <Columns minColumnWidth={92} gap={4}>
        <ValueTile label={t('details.weight')} {...formatQuantityParts('weight', state.weightKg, { rounding: 'up' })} />
        <ValueTile label={t('details.limit')} {...limit} />
        <ValueTile
          label={t('details.margin')}
          value={formatMargin(assessment, formatters)}
          unit={limit.unit}
          tone={tone}
        />
      </Columns>
      {assessment?.status === 'chartEdge' && (
        <AppText variant="secondary">{t('details.atLeast', { limit: `${limit.value} ${limit.unit}` })}</AppText>
      )}
      {phase === 'flyOver' && <AppText variant="secondary">{t('details.flyOver')}</AppText>}
      {worstCase && (
        <DetailLine
          label={t('details.worstCase')}
          note={t('details.worstCaseConditions', {
            weight: formatQuantity('weight', worstCase.weightKg, { rounding: 'up' }),
            temperature: formatQuantity('temperature', worstCase.tempC),
          })}
          value={
            worstCase.assessment.marginKg === null
              ? (formatOutsideChart(worstCase.assessment) ?? formatMargin(null, formatters))
              : `${formatMargin(worstCase.assessment, formatters)} ${getUnitLabel('weight')}`
          }
          tone={tone}
        />
      )}
    </Card>
  );
}
