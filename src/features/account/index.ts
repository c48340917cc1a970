export { describeApiError } from './describeApiError';
export { AccountCard } from './profile/AccountCard';
export { SessionProvider, useIsAuthenticationLost, useSession, useSessionActions } from './SessionProvider';
export { writeSession } from './sessionRecord';
export { SessionLostNotice } from './signIn/SessionLostNotice';
export { SignIn } from './signIn/SignIn';
export { ReadOnlyNotice } from './subscription/ReadOnlyNotice';
export { SubscriptionCard } from './subscription/SubscriptionCard';
export { SubscriptionGate } from './subscription/SubscriptionGate';
export { SubscriptionMonitor } from './subscription/SubscriptionMonitor';
export {
  useHandleApiError,
  useInitialRouteName,
  useRefreshSubscription,
  useRequireSubscription,
  useSubscription,
} from './subscription/useSubscription';
export { SupportCard } from './support/SupportCard';
