export { MissionStatusActions } from './MissionStatusActions';
export { describeWarning } from './text/describeWarning';
export { WarningCard } from './WarningCard';
export { CHECK_STATUS_TONES, getWarningTone } from './warningTones';
export { useOpenPerformanceRow } from './useOpenPerformanceRow';
