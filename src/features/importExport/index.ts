export { RouteImportSheet } from './RouteImportSheet';
export { useDocumentExport, useExportActions, useFileExport, useRouteExportActions } from './useDocumentExport';
export { useRouteImport } from './useRouteImport';
export { UserPointTransferButton } from './UserPointTransferButton';
