import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import type { MenuAction } from '../../components/overlays/ActionMenu';
import { useShowToast } from '../../components/overlays/ToastProvider';
import type { Mission } from '../../domain/mission/mission';
import { MIN_WAYPOINT_COUNT } from '../../domain/mission/missionLimits';
import type { ExportDocument } from '../../formats/routeFile/exportDocument';
import { EXPORT_FORMATS, type ExportFormat } from '../../formats/routeFile/exportFormats';
import { listFlownPoints } from '../../formats/routeFile/listFlownPoints';
import { useServices } from '../../hooks/useServices';
import { createFileName } from '../../services/documents/createFileName';
import type { SharedFile } from '../../services/documents/DocumentService';
import { useRequireSubscription } from '../account';

/** Returns a function that shares a file. It opens the Subscription gate or reports a failure itself. */
export function useFileExport(): (file: SharedFile) => Promise<void> {
  const { t } = useTranslation(['importExport', 'common']);
  const { documentService } = useServices();
  const requireSubscription = useRequireSubscription();
  const showToast = useShowToast();

  return async function exportFile(file): Promise<void> {
    if (!requireSubscription()) return;
    try {
      await documentService.shareFile(file);
    } catch {
      const action = { label: t('common:retry'), onPress: () => void exportFile(file) };
      showToast({ message: t('export.failed'), tone: 'danger', action });
    }
  };
}

function createExportFile(document: ExportDocument, format: ExportFormat): SharedFile {
  const { mimeType, serializeDocument } = EXPORT_FORMATS[format];
  return { fileName: createFileName(document.name, format), mimeType, content: serializeDocument(document) };
}

/** Returns the menu actions "Export GPX" and "Export KML". They are disabled when `createDocument` is null. */
export function useExportActions(createDocument: (() => ExportDocument) | null): MenuAction[] {
  const { t } = useTranslation('importExport');
  const exportFile = useFileExport();
  return (['gpx', 'kml'] as const).map((format) => ({
    icon: Share,
    title: t(`export.${format}.title`),
    subtitle: t(`export.${format}.subtitle`),
    isDisabled: createDocument === null,
    onPress: () => void (createDocument && exportFile(createExportFile(createDocument(), format))),
  }));
}

export function useRouteExportActions({ name, waypoints }: Mission): MenuAction[] {
  const hasRoute = waypoints.length >= MIN_WAYPOINT_COUNT;
  return useExportActions(
    hasRoute ? () => ({ name, routes: [{ name, waypoints: listFlownPoints(waypoints) }] }) : null,
  );
}
