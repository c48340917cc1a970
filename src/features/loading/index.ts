export { ActionLoadEditor } from './ActionLoadEditor';
export { LoadingTab } from './LoadingTab';
