export { DocumentsTab } from './tab/DocumentsTab';
