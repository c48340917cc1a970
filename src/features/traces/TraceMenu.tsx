import Route from 'lucide-react-native/icons/route';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu, type MenuAction } from '../../components/overlays/ActionMenu';
import type { Trace } from '../../domain/traces/trace';
import { splitIntoSegments } from '../../domain/traces/traceSegments';
import { serializeTraceCsv } from '../../formats/trace/serializeTraceCsv';
import { getTracePointsPath } from '../../formats/trace/tracePointsFile';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { useUserScope } from '../../hooks/useUserScope';
import { createFileName } from '../../services/documents/createFileName';
import type { UserScope } from '../../services/UserScope';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { useExportActions, useFileExport } from '../importExport';
import { getMissionStore, getTraceStore, useRecord } from '../records';
import { useTracePoints } from './useTracePoints';

interface TraceActionsProps {
  readonly trace: Trace;
  readonly onClose: () => void;
  readonly onDelete: () => void;
}

async function deleteTrace(scope: UserScope, traceId: string): Promise<void> {
  const store = getTraceStore(scope);
  const isDeleted = await store.deleteRecord(traceId);
  // A sync can restore the record while the tombstone is being written.
  if (isDeleted && !store.getRecord(traceId))
    await scope.services.fileStore.deleteFile(getTracePointsPath(scope.directory, traceId));
}

function TraceActions({ trace, onClose, onDelete }: TraceActionsProps): ReactElement {
  const { t } = useTranslation(['traces', 'common']);
  const { formatDateTime, formatUtc } = useFormatters();
  const { openMissionEditor } = useAppNavigation();
  const exportFile = useFileExport();
  const { data: points, isError } = useTracePoints(trace.id);
  const mission = useRecord(getMissionStore, trace.missionId);
  const title = trace.missionName ?? t('noMission');
  const name = `${title} ${formatUtc(trace.startedAt, "yyyy-MM-dd HHmm'Z'")}`;

  const actions: MenuAction[] = [
    ...useExportActions(points ? () => ({ name, tracks: [{ name, segments: splitIntoSegments(points) }] }) : null),
    {
      icon: Share,
      title: t('menu.exportCsv'),
      subtitle: t('menu.exportCsvHint'),
      isDisabled: !points,
      onPress: () =>
        void exportFile({
          fileName: createFileName(name, 'csv'),
          mimeType: 'text/csv',
          content: serializeTraceCsv(points ?? []),
        }),
    },
    ...(mission ? [{ icon: Route, title: t('menu.openMission'), onPress: () => openMissionEditor(mission.id) }] : []),
    { icon: Trash2, tone: 'danger', title: t('common:delete'), onPress: onDelete },
  ];
  return (
    <ActionMenu
      title={title}
      subtitle={isError ? t('replay.failedMessage') : formatDateTime(trace.startedAt)}
      actions={actions}
      onClose={onClose}
    />
  );
}

interface TraceMenuProps {
  /** The menu is open while this is set. Keep the component mounted: the delete dialog outlives the menu. */
  readonly trace: Trace | null;
  readonly onClose: () => void;
  readonly onDeleted?: () => void;
}

export function TraceMenu({ trace, onClose, onDeleted }: TraceMenuProps): ReactElement {
  const { t } = useTranslation(['traces', 'common']);
  const scope = useUserScope();
  const { formatDateTime } = useFormatters();
  const [traceToDelete, setTraceToDelete] = useState<Trace | null>(null);

  function confirmDeletion({ id }: Trace): void {
    setTraceToDelete(null);
    onDeleted?.();
    void deleteTrace(scope, id);
  }

  return (
    <>
      {trace && <TraceActions trace={trace} onClose={onClose} onDelete={() => setTraceToDelete(trace)} />}
      {traceToDelete && (
        <ConfirmDialog
          title={t('menu.deleteTitle')}
          message={t('menu.deleteMessage', { date: formatDateTime(traceToDelete.startedAt) })}
          confirmLabel={t('common:delete')}
          isDestructive
          onConfirm={() => confirmDeletion(traceToDelete)}
          onCancel={() => setTraceToDelete(null)}
        />
      )}
    </>
  );
}
