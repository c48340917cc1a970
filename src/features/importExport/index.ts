export { RouteImportSheet } from './RouteImportSheet';
export { useDocumentExport, useExportActions, useRouteExportActions } from './useDocumentExport';
export { useRouteImport } from './useRouteImport';
export { UserPointTransferButton } from './UserPointTransferButton';
