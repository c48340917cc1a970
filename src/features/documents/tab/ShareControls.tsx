import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { spacing } from '../../../config/theme';
import type { DocumentKind } from '../renderDocuments';
import type { DocumentSharing } from './useDocumentSharing';

interface ShareControlsProps {
  readonly kind: DocumentKind;
  readonly label: string;
  readonly variant: 'primary' | 'secondary';
  readonly sharing: DocumentSharing;
}

/** The share button, or in its place the progress with Cancel, or the failure with Retry. */
export function ShareControls({ kind, label, variant, sharing }: ShareControlsProps): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const { generation, shareDocument, cancelGeneration } = sharing;
  const isRunning = generation?.status === 'running';

  if (generation?.status === 'failed' && generation.kind === kind) {
    const action = { label: t('common:retry'), onPress: () => shareDocument(kind) };
    return <Notice tone="danger" title={t('tab.generationFailed')} action={action} />;
  }
  return (
    <View style={styles.row}>
      <Button
        variant={variant}
        icon={Share}
        label={isRunning ? t('tab.generating') : label}
        isLoading={isRunning}
        onPress={() => shareDocument(kind)}
        style={styles.shareButton}
      />
      {isRunning && <Button label={t('common:cancel')} onPress={cancelGeneration} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  shareButton: { flexGrow: 1 },
});
