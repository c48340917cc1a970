import Check from 'lucide-react-native/icons/check';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { StatusPill } from '../../../components/StatusPill';
import type { Transfer } from './useFmsTransfer';

export function TransferFilesCard({ request, phase, verifiedFileCount }: Transfer): ReactElement {
  const { t } = useTranslation('fms');
  const verifiedPill = <StatusPill tone="success" icon={Check} label={t('transfer.verified')} />;
  const unverifiedPill =
    phase.status === 'failed' ? (
      <StatusPill tone="danger" label={t('transfer.notVerified')} />
    ) : (
      <StatusPill label={t('transfer.waiting')} />
    );
  return (
    <Card title={t('transfer.files')}>
      {request.files.map(({ path }, fileIndex) => (
        <ListRow
          key={path}
          icon={FileText}
          title={path}
          trailing={fileIndex < verifiedFileCount ? verifiedPill : unverifiedPill}
          style={styles.row}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0, borderWidth: 0 },
});
