import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { colors, spacing } from '../../config/theme';
import { useLayout } from '../../hooks/useLayout';
import type { TransferRequest } from './transfer/useFmsTransfer';

interface ExportBarProps {
  readonly request: TransferRequest;
  /** The reason that the export cannot start, or null. */
  readonly blocker: 'needsAddress' | 'overLimit' | null;
  /** Repeated from the review, which a phone shows only after scrolling. */
  readonly mergedPointCount: number;
  readonly onExport: () => void;
  readonly onBack: () => void;
}

/** The screen's title, the files that will be written, and the primary action. */
export function ExportBar({ request, blocker, mergedPointCount, onExport, onBack }: ExportBarProps): ReactElement {
  const { t } = useTranslation('fms');
  const { isWide } = useLayout();
  const exportLabel = t('exportTo', { version: t(`version.${request.version}.shortName`) });
  const fileSummary = isWide
    ? request.files.map(({ path }) => path).join(' · ')
    : t('summary.files', { count: request.files.length });
  const mergeCaution = mergedPointCount > 0 ? t('review.merged.title', { count: mergedPointCount }) : null;
  const caution = blocker ? t(`summary.${blocker}`) : mergeCaution;
  return (
    <View style={styles.bar}>
      <IconButton icon={ChevronLeft} accessibilityLabel={t('backToDocuments')} onPress={onBack} />
      <View style={styles.text}>
        <AppText variant="strong" role="heading">
          {t('title')}
        </AppText>
        <AppText variant="secondary" tone={caution ? 'caution' : undefined} numberOfLines={2}>
          {caution ?? `${t(`link.${request.linkKind}`)} · ${fileSummary}`}
        </AppText>
      </View>
      <Button
        variant="primary"
        icon={Upload}
        label={isWide ? exportLabel : t('export')}
        accessibilityLabel={exportLabel}
        isDisabled={blocker !== null}
        onPress={onExport}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.control,
  },
  text: { flex: 1 },
});
