import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { type Tone, tones } from '../../config/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { useUserScope } from '../../hooks/useUserScope';
import { getSyncProgressStore, useSyncStatus } from './syncStatusStore';
import { useSyncCounts } from './useSyncCounts';

interface StatusSummary {
  readonly Icon: LucideIcon;
  readonly tone: Tone;
  readonly text: string;
}

function useStatusSummary(): StatusSummary {
  const { t } = useTranslation('sync');
  const { formatAge } = useFormatters();
  const nowMs = useNow();
  const isOnline = useIsOnline();
  const { pendingCount, conflictCount } = useSyncCounts();
  const isSyncing = useSyncStatus((status) => status.isSyncing);
  const hasFailed = useSyncStatus((status) => status.error !== null);
  const lastSyncedAtMs = useStore(getSyncProgressStore(useUserScope()), ({ value }) => value.lastSyncedAtMs);
  const age = lastSyncedAtMs === null ? null : formatAge(lastSyncedAtMs, nowMs);

  if (!isOnline && pendingCount > 0)
    return { Icon: CloudOff, tone: 'caution', text: t('status.offlinePending', { count: pendingCount }) };
  if (!isOnline)
    return { Icon: CloudOff, tone: 'neutral', text: age ? t('status.offlineSynced', { age }) : t('status.offline') };
  if (isSyncing) return { Icon: RefreshCw, tone: 'info', text: t('status.syncing') };
  if (hasFailed) return { Icon: CloudAlert, tone: 'caution', text: t('status.failed') };
  if (conflictCount > 0)
    return { Icon: CloudAlert, tone: 'caution', text: t('status.conflicts', { count: conflictCount }) };
  if (pendingCount > 0) return { Icon: CloudUpload, tone: 'info', text: t('status.pending', { count: pendingCount }) };
  if (age === null) return { Icon: CloudOff, tone: 'neutral', text: t('status.never') };
  return { Icon: CloudCheck, tone: 'success', text: t('status.synced', { age }) };
}

/** One line such as "Synced 2 min ago". */
export function SyncStatusLine(): ReactElement {
  const { Icon, tone, text } = useStatusSummary();
  return (
    <View style={styles.line}>
      <Icon size={14} color={tones[tone].foreground} />
      <AppText variant="secondary" numberOfLines={1} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  text: { flexShrink: 1 },
});
