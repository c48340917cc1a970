import type { TFunction } from 'i18next';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { Sheet } from '../../components/overlays/Sheet';
import { formatNumber } from '../../domain/units/formatNumber';
import { ImportPreviewSheet, type RouteDestination } from './ImportPreviewSheet';
import { SkippedEntryCard } from './SkippedEntryCard';
import type { ImportFailure, RouteImport } from './useRouteImport';

function describeFailure(failure: ImportFailure, t: TFunction<'importExport'>): string {
  if ('lineNumber' in failure) return t(`failure.${failure.code}`, { lineNumber: failure.lineNumber });
  if ('waypointCount' in failure)
    return t('failure.tooManyWaypoints', { waypointCount: formatNumber(failure.waypointCount) });
  return t(`failure.${failure.code}`);
}

interface RouteImportSheetProps {
  readonly routeImport: RouteImport;
  /** Without it, the waypoints of the file's routes are imported as user points. */
  readonly routeDestination?: RouteDestination;
}

/** Shows the progress, preview or failure of an import. It renders nothing while no file is open. */
export function RouteImportSheet({ routeImport, routeDestination }: RouteImportSheetProps): ReactElement | null {
  const { t } = useTranslation('importExport');
  const { state, pickFile, closeFile } = routeImport;
  if (!state) return null;
  if (state.status === 'ready') {
    return (
      <ImportPreviewSheet
        fileName={state.fileName}
        routeFile={state.routeFile}
        routeDestination={routeDestination}
        onClose={closeFile}
      />
    );
  }

  const failure = state.status === 'failed' ? state.failure : null;
  return (
    <Sheet title={t('preview.title')} subtitle={state.fileName} onClose={closeFile}>
      {failure ? (
        <EmptyState
          icon={FileX}
          tone="danger"
          title={t('failureTitle')}
          message={describeFailure(failure, t)}
          action={{ label: t('chooseAnotherFile'), onPress: pickFile }}
        />
      ) : (
        <LoadingState label={t('preview.reading')} />
      )}
      {failure?.code === 'noPoints' && <SkippedEntryCard entries={failure.skippedEntries} />}
    </Sheet>
  );
}
