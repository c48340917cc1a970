export { MissionStatusActions } from './MissionStatusActions';
export { describeWarning } from './text/describeWarning';
export { WarningCard } from './WarningCard';
export { getWarningTone } from './warningTones';
export { useOpenPerformanceRow } from './useOpenPerformanceRow';
