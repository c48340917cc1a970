import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { ValueTile } from '../../components/ValueTile';
import type { Balance } from '../../domain/loading/assessBalance';
import { useFormatters } from '../../hooks/useFormatters';

interface LoadSummaryProps {
  /** At the start of the selected sector; null when an earlier leg cannot be flown. */
  readonly balance: Balance | null;
  readonly isTakeOff: boolean;
}

export function LoadSummary({ balance, isTakeOff }: LoadSummaryProps): ReactElement {
  const { t } = useTranslation(['loading', 'common']);
  const { formatQuantityParts } = useFormatters();
  const isOverweight = balance !== null && balance.overweightKg > 0;
  const weightTone = isOverweight ? 'danger' : undefined;
  const armM = balance?.armM ?? null;
  const isCgOutside = balance?.longitudinal === 'forward' || balance?.longitudinal === 'aft';

  return (
    <Card style={styles.summary}>
      <ValueTile
        label={t(isTakeOff ? 'summary.takeOffWeight' : 'summary.weight')}
        tone={weightTone}
        {...formatQuantityParts('weight', balance && balance.weightKg, { rounding: 'up' })}
      />
      <ValueTile
        label={t(isOverweight ? 'summary.overMtow' : 'summary.underMtow')}
        tone={weightTone}
        {...formatQuantityParts('weight', balance && Math.abs(balance.maxWeightKg - balance.weightKg), {
          rounding: isOverweight ? 'up' : 'down',
        })}
      />
      {armM === null ? (
        <ValueTile label={t('summary.centreOfGravity')} tone="neutral" value={t('common:noData')} />
      ) : (
        <ValueTile
          label={t('summary.centreOfGravity')}
          tone={isCgOutside ? 'danger' : undefined}
          {...formatQuantityParts('arm', armM)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
