import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { colors, spacing } from '../../config/theme';
import { joinPhrases } from '../../domain/text/joinPhrases';
import type { SkippedEntry } from '../../formats/routeFile/routeFile';
import { PagedItems } from './PagedItems';

const INITIAL_ENTRY_COUNT = 3;

export function SkippedEntryCard({ entries }: { readonly entries: readonly SkippedEntry[] }): ReactElement | null {
  const { t } = useTranslation('importExport');
  if (entries.length === 0) return null;

  return (
    <Card>
      <View style={styles.titleRow}>
        <TriangleAlert size={18} color={colors.caution} />
        <AppText variant="strong" tone="caution" role="heading">
          {t('preview.skipped', { count: entries.length })}
        </AppText>
      </View>
      <PagedItems
        items={entries}
        initialCount={INITIAL_ENTRY_COUNT}
        renderItem={({ kind, ordinal, name, reason, value }, index) => (
          <View key={index} accessible>
            <AppText variant="caption">{joinPhrases([t(`entry.${kind}`, { number: ordinal }), name])}</AppText>
            <AppText variant="secondary">{t(`skipReason.${reason}`, { value })}</AppText>
          </View>
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
