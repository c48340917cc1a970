export { describeAction } from './actions/describeAction';
export { SarPatternFields } from './actions/SarPatternFields';
export { RouteEditor } from './RouteEditor';
