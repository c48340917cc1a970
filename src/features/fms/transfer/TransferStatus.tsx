import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unplug from 'lucide-react-native/icons/unplug';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { ProgressBar } from '../../../components/ProgressBar';
import { spacing } from '../../../config/theme';
import type { Transfer } from './useFmsTransfer';

export function TransferStatus({ request, phase, verifiedFileCount }: Transfer): ReactElement {
  const { t } = useTranslation('fms');

  if (phase.status === 'completed') {
    return (
      <View accessible role="status">
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title={t('success.title')}
          message={t('success.message')}
          style={styles.status}
        />
      </View>
    );
  }

  if (phase.status === 'failed') {
    const { errorCode } = phase;
    const remedy =
      errorCode === 'disconnected' ? t(`failure.disconnected.${request.linkKind}`) : t(`failure.${errorCode}.message`);
    return (
      <View accessible role="alert">
        <EmptyState
          icon={errorCode === 'disconnected' ? Unplug : TriangleAlert}
          tone="danger"
          title={t(`failure.${errorCode}.title`)}
          message={`${remedy} ${t('failure.unchanged')}`}
          style={styles.status}
        />
      </View>
    );
  }

  const total = request.files.length;
  const isWriting = phase.status === 'writing';
  // Connecting counts as one step, and each file as another.
  const completedStepCount = isWriting ? verifiedFileCount + 1 : 0;
  const title = isWriting
    ? t('transfer.writing', { number: Math.min(verifiedFileCount + 1, total), total })
    : t('transfer.connecting');
  return (
    <>
      <EmptyState icon={Upload} tone="info" title={title} message={t('transfer.hint')} style={styles.status} />
      <ProgressBar fraction={completedStepCount / (total + 1)} accessibilityLabel={t('transfer.progress')} />
    </>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 0, padding: spacing.sm },
});
