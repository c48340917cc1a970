export { RouteImportSheet } from './RouteImportSheet';
export { useExportActions, useFileExport, useRouteExportActions } from './useExportActions';
export { useRouteImport } from './useRouteImport';
export { UserPointTransferButton } from './UserPointTransferButton';
