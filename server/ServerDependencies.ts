import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { Mailer } from './mail/Mailer';
import type { SubscriptionPlan } from './orders/subscriptionPlan';
import type { PackStore } from './packs/PackStore';
import type { WeatherSources } from './weather/createWeatherSources';

export interface SignInLimits {
  readonly codesPerAddressPerHour: number;
  readonly requestsPerIpPerHour: number;
}

export const DEFAULT_SIGN_IN_LIMITS: SignInLimits = { codesPerAddressPerHour: 10, requestsPerIpPerHour: 100 };

export interface ServerSettings {
  /** Key of the HMACs under which sign-in codes, portal tokens and rate-limit subjects are stored. */
  readonly hmacSecret: string;
  readonly signInLimits: SignInLimits;
  /** Public URL of `servePortal`, without a trailing slash. */
  readonly portalUrl: string;
  readonly supportEmail: string;
  readonly salesEmail: string;
  readonly plans: readonly SubscriptionPlan[];
}

export interface ServerDependencies {
  readonly firestore: Firestore;
  readonly auth: Auth;
  readonly mailer: Mailer;
  readonly packStore: PackStore;
  readonly weatherSources: WeatherSources;
  readonly settings: ServerSettings;
  readonly getNowMs: () => number;
}
