export { ActionLoadEditor } from './ActionLoadEditor';
export { describeStop } from './describeStops';
export { LoadingTab } from './LoadingTab';
