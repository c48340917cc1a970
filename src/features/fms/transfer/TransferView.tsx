import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Columns } from '../../../components/layout/Columns';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import { spacing } from '../../../config/theme';
import { ImportStepsCard } from './ImportStepsCard';
import { TransferFilesCard } from './TransferFilesCard';
import { TransferStatus } from './TransferStatus';
import type { Transfer } from './useFmsTransfer';

const MAX_CONTENT_WIDTH = 560;

interface TransferViewProps {
  readonly transfer: Transfer;
  readonly onRetry: () => void;
  readonly onClose: () => void;
  readonly onDone: () => void;
}

/** The progress of a transfer, and then its success or failure. */
export function TransferView({ transfer, onRetry, onClose, onDone }: TransferViewProps): ReactElement {
  const { t } = useTranslation(['fms', 'common']);
  const { phase, request } = transfer;
  const hasEnded = phase.status === 'completed' || phase.status === 'failed';
  return (
    <View style={styles.container}>
      <ScrollContent style={styles.scrollView}>
        <TransferStatus {...transfer} />
        {phase.status === 'completed' && <ImportStepsCard {...request} />}
        <TransferFilesCard {...transfer} />
      </ScrollContent>
      <View style={styles.actions}>
        <Columns gap={spacing.sm}>
          <Button label={hasEnded ? t('transfer.changeSettings') : t('common:cancel')} onPress={onClose} />
          {phase.status === 'failed' && (
            <Button variant="primary" icon={RotateCw} label={t('common:retry')} onPress={onRetry} />
          )}
          {phase.status === 'completed' && <Button variant="primary" label={t('common:done')} onPress={onDone} />}
        </Columns>
      </View>
      {phase.status === 'confirming' && (
        <ConfirmDialog
          isDestructive
          title={t('overwrite.title', { count: phase.paths.length })}
          message={t('overwrite.message', { paths: phase.paths.join(', ') })}
          confirmLabel={t('overwrite.confirm')}
          cancelLabel={t('overwrite.cancel')}
          onConfirm={() => phase.resolveConfirmation(true)}
          onCancel={() => phase.resolveConfirmation(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', justifyContent: 'center' },
  scrollView: { flexGrow: 0 },
  actions: { paddingHorizontal: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
