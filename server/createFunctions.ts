import type { HttpsFunction } from 'firebase-functions/https';

import { createPortalLinkHandler } from './createPortalLink/createPortalLinkHandler';
import { deleteAccountHandler } from './deleteAccount/deleteAccountHandler';
import { getSubscriptionHandler } from './getSubscription/getSubscriptionHandler';
import { createHttpFunction } from './http/createHttpFunction';
import { ifrRoutesHandler } from './ifrRoutes/ifrRoutesHandler';
import { packsHandler } from './packs/packsHandler';
import { createPortalFunction } from './servePortal/createPortalFunction';
import type { ServerDependencies } from './ServerDependencies';
import { requestSignInCodeHandler, verifySignInCodeHandler } from './signIn/signInHandlers';
import { supportHandler } from './support/supportHandler';
import { syncHandler } from './sync/syncHandler';
import { weatherHandler } from './weather/weatherHandler';

/**
 * Returns the functions by their deployed names. `createDependencies` runs at an instance's first request, because
 * parameters and secrets have no value while the Firebase CLI loads the module.
 */
export function createFunctions(createDependencies: () => ServerDependencies): Record<string, HttpsFunction> {
  let dependencies: ServerDependencies | undefined;
  const getDependencies = (): ServerDependencies => (dependencies ??= createDependencies());

  return {
    requestSignInCode: createHttpFunction(requestSignInCodeHandler, getDependencies),
    verifySignInCode: createHttpFunction(verifySignInCodeHandler, getDependencies),
    getSubscription: createHttpFunction(getSubscriptionHandler, getDependencies),
    weather: createHttpFunction(weatherHandler, getDependencies),
    ifrRoutes: createHttpFunction(ifrRoutesHandler, getDependencies, { memory: '1GiB' }),
    packs: createHttpFunction(packsHandler, getDependencies),
    sync: createHttpFunction(syncHandler, getDependencies, { concurrency: 20 }),
    support: createHttpFunction(supportHandler, getDependencies),
    createPortalLink: createHttpFunction(createPortalLinkHandler, getDependencies),
    servePortal: createPortalFunction(getDependencies),
    // A deletion continues after the app's 20 s timeout.
    deleteAccount: createHttpFunction(deleteAccountHandler, getDependencies, { timeoutSeconds: 300 }),
  };
}
