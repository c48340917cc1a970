export { CHECK_STATUS_TONES, describeHoverMargin } from './describeHoverMargin';
export { useMissionPlan } from './useMissionPlan';
