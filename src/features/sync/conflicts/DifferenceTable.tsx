import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { colors, spacing } from '../../../config/theme';
import { NO_VALUE } from '../../../config/timeFormatters';
import type { Difference } from './listDifferences';

const COLLAPSED_ROW_COUNT = 8;

export function DifferenceTable({ differences }: { readonly differences: readonly Difference[] }): ReactElement {
  const { t } = useTranslation('sync');
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleDifferences = isExpanded ? differences : differences.slice(0, COLLAPSED_ROW_COUNT);
  if (differences.length === 0) return <AppText tone="neutral">{t('conflicts.minorDifferences')}</AppText>;

  function renderValue(side: 'local' | 'remote', value: string | null): ReactElement {
    return (
      <AppText
        aria-label={`${t(`conflicts.${side}`)}: ${value ?? t('conflicts.absent')}`}
        tone={value === null ? 'neutral' : undefined}
        style={styles.value}
      >
        {value ?? NO_VALUE}
      </AppText>
    );
  }

  return (
    <View>
      {visibleDifferences.map(({ key, label, localValue, remoteValue }) => (
        <View key={key} style={styles.row}>
          <AppText variant="secondary">{label}</AppText>
          <View style={styles.values}>
            {renderValue('local', localValue)}
            {renderValue('remote', remoteValue)}
          </View>
        </View>
      ))}
      {visibleDifferences.length < differences.length && (
        <Button
          variant="plain"
          label={t('conflicts.showAll', { count: differences.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: spacing.sm, borderTopWidth: 1, borderTopColor: colors.outline },
  values: { flexDirection: 'row', gap: spacing.md },
  value: { flex: 1 },
});
