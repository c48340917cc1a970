import type { Subscription } from '../../domain/account/subscription';

export interface SubscriptionService {
  getStatus(): Promise<Subscription>;
  /** Opens the web portal's checkout, signed in as the current user. */
  startCheckout(): Promise<void>;
  /** Reads a subscription that was ordered in the portal or on another device. */
  restore(): Promise<Subscription>;
}
