import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { StatusPill } from '../../components/StatusPill';
import { colors } from '../../config/theme';
import type { RecordRef } from '../../domain/sync/remoteRecord';
import { getSyncState } from '../../domain/sync/storedRecord';
import { useUserScope } from '../../hooks/useUserScope';
import { getMissionStore } from '../records';
import { useSyncStatus } from './syncStatusStore';

const APPEARANCES = {
  synced: { icon: CloudCheck, tone: 'neutral' },
  local: { icon: CloudUpload, tone: 'info' },
  conflict: { icon: CloudAlert, tone: 'caution' },
  failed: { icon: CloudAlert, tone: 'danger' },
} as const;

function useMissionSyncState(missionId: string): keyof typeof APPEARANCES {
  const isThisMission = ({ kind, recordId }: RecordRef): boolean => kind === 'missions' && recordId === missionId;
  const hasPushFailed = useSyncStatus(({ pushFailures }) => pushFailures.some(isThisMission));
  const hasSkippedChange = useSyncStatus(({ skippedChanges }) => skippedChanges.some(isThisMission));
  const syncState = useStore(getMissionStore(useUserScope()), ({ storedRecords }) => {
    const stored = storedRecords.get(missionId);
    return stored ? getSyncState(stored) : 'local';
  });

  if (syncState === 'conflict') return syncState;
  return hasSkippedChange || (syncState === 'local' && hasPushFailed) ? 'failed' : syncState;
}

/** A synced mission gets no fill, so that only the other states draw attention. */
export function MissionSyncPill({ missionId }: { readonly missionId: string }): ReactElement {
  const { t } = useTranslation('sync');
  const syncState = useMissionSyncState(missionId);
  return (
    <StatusPill
      label={t(`state.${syncState}`)}
      {...APPEARANCES[syncState]}
      style={[styles.pill, syncState === 'synced' && styles.unfilled]}
    />
  );
}

const styles = StyleSheet.create({
  pill: { paddingVertical: 2 },
  unfilled: { paddingHorizontal: 0, backgroundColor: colors.transparent },
});
