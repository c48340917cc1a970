export { FmsExportTab } from './FmsExportTab';
