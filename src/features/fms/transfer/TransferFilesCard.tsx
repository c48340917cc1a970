import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { StatusPill } from '../../../components/StatusPill';
import { spacing } from '../../../config/theme';
import { splitCardPath } from '../../../services/fms/FmsLink';
import type { Transfer } from './useFmsTransfer';

const FILE_STATUS_TONES = {
  verified: 'success',
  notVerified: 'danger',
  inProgress: 'info',
  waiting: 'neutral',
} as const;

function getFileStatus({ phase, verifiedFileCount }: Transfer, fileIndex: number): keyof typeof FILE_STATUS_TONES {
  if (fileIndex < verifiedFileCount) return 'verified';
  if (phase.status === 'failed') return 'notVerified';
  return phase.status === 'writing' && fileIndex === verifiedFileCount ? 'inProgress' : 'waiting';
}

export function TransferFilesCard(transfer: Transfer): ReactElement {
  const { t } = useTranslation('fms');
  return (
    <Card title={t('transfer.files')}>
      {transfer.request.files.map(({ path }, fileIndex) => {
        const { directoryName, fileName } = splitCardPath(path);
        const status = getFileStatus(transfer, fileIndex);
        return (
          <View key={path} accessible style={styles.row}>
            <View style={styles.text}>
              <AppText variant="caption">{fileName}</AppText>
              <AppText variant="secondary">
                {directoryName === null ? t('transfer.inRoot') : t('transfer.inDirectory', { directoryName })}
              </AppText>
            </View>
            <StatusPill tone={FILE_STATUS_TONES[status]} label={t(`transfer.${status}`)} />
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
