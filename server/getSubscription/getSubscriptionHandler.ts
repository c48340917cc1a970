import { type EmptyBody, getSubscriptionEndpoint } from '../../src/contract/accountEndpoints';
import type { Subscription } from '../../src/domain/account/subscription';
import { readSubscription } from '../accounts/subscriptions';
import type { UserHandler } from '../http/EndpointHandler';

export const getSubscriptionHandler: UserHandler<EmptyBody, Subscription> = {
  endpoint: getSubscriptionEndpoint,
  access: 'signedIn',
  maxBodyBytes: 1_024,
  maxRequestsPerHour: 2_000,
  handleRequest: (_request, { dependencies, userId }) => readSubscription(dependencies, userId),
};
