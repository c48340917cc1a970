export { isUserPointTarget, UserPointLayer } from './UserPointLayer';
export { UserPointManager } from './UserPointManager';
export { formatUserPointLocation } from './UserPointRow';
export { UserPointSheet, type UserPointSheetHandle } from './UserPointSheet';
export { useUserPointActions } from './useUserPointActions';
export type { UserPointSubject } from './useUserPointForm';
