import Route from 'lucide-react-native/icons/route';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { MIN_WAYPOINT_COUNT } from '../../domain/mission/missionLimits';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { useMissionEditor } from '../missionEditor';
import { useArePacksLoaded } from '../packs';
import { ExportForm } from './ExportForm';
import { useFmsSettings } from './setup/useFmsSettings';
import { TransferView } from './transfer/TransferView';
import { useFmsTransfer } from './transfer/useFmsTransfer';

export function FmsExportTab(): ReactElement {
  const { t } = useTranslation('fms');
  const { storedMission, openTab } = useMissionEditor();
  const arePacksLoaded = useArePacksLoaded();
  const { isLoaded: areSettingsLoaded } = useFmsSettings(storedMission.aircraftId);
  const { transfer, startTransfer, closeTransfer } = useFmsTransfer();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());

  function openDocuments(): void {
    openTab('Documents');
  }
  useBackHandler(transfer ? closeTransfer : openDocuments, useIsScreenFocused());

  if (transfer) {
    return (
      <TransferView
        transfer={transfer}
        onRetry={() => void startTransfer(transfer.request)}
        onClose={closeTransfer}
        onDone={openDocuments}
      />
    );
  }
  if (storedMission.waypoints.length < MIN_WAYPOINT_COUNT) {
    return (
      <EmptyState
        icon={Route}
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('empty.action'), variant: 'secondary', onPress: () => openTab('Route') }}
      />
    );
  }
  if (!arePacksLoaded || !areSettingsLoaded) return <LoadingState label={t('loading')} />;
  return (
    <ExportForm
      selectedIds={selectedIds}
      onSelectionChange={setSelectedIds}
      onExport={(request) => void startTransfer(request)}
      onBack={openDocuments}
    />
  );
}
