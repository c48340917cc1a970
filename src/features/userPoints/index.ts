export { isUserPointTarget, UserPointLayer } from './UserPointLayer';
export { UserPointManager } from './UserPointManager';
export { formatUserPointLocation } from './UserPointRow';
export { UserPointSheet } from './UserPointSheet';
export { createUserPoint, useUserPointActions } from './useUserPointActions';
