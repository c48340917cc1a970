import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { EmptyState } from '../../components/EmptyState';
import { LaunchScreen } from '../../components/layout/LaunchScreen';
import { useUserScope } from '../../hooks/useUserScope';
import { getAircraftStore, getMissionStore, getTraceStore, getUserPointStore } from './recordStores';

/** Renders `children` once every record store has loaded, so that no screen mistakes loading for empty. */
export function RecordsGate({ children }: { readonly children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const scope = useUserScope();
  const statuses = [
    useStore(getMissionStore(scope), ({ status }) => status),
    useStore(getAircraftStore(scope), ({ status }) => status),
    useStore(getUserPointStore(scope), ({ status }) => status),
    useStore(getTraceStore(scope), ({ status }) => status),
  ];

  function reloadStores(): void {
    for (const getStore of [getMissionStore, getAircraftStore, getUserPointStore, getTraceStore]) {
      void getStore(scope).loadRecords();
    }
  }

  if (statuses.includes('failed')) {
    return (
      <EmptyState
        icon={HardDrive}
        tone="danger"
        title={t('storage.loadFailedTitle')}
        message={t('storage.loadFailedMessage')}
        action={{ label: t('retry'), onPress: reloadStores }}
      />
    );
  }
  return statuses.includes('loading') ? <LaunchScreen /> : children;
}
