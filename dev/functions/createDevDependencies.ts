import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createSmtpMailer } from '../../server/mail/createSmtpMailer';
import type { ServerDependencies } from '../../server/ServerDependencies';
import { getFunctionsUrl, getPort, getServiceUrl, LOOPBACK_HOST, PROJECT_ID } from '../backend/backendAddresses';
import { createSimulatedWeatherSources } from '../weather/createSimulatedWeatherSources';
import { directoryPackStore } from './directoryPackStore';

/** Every browser and test shares one IP address and a few logins. The sign-in tests use the production limits. */
const DEV_SIGN_IN_LIMITS = { codesPerAddressPerHour: 1_000, requestsPerIpPerHour: 100_000 };

/** Points the server at the emulators and the local stand-ins, in a function worker, the seeder or a test. */
export function createDevDependencies(): ServerDependencies {
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${getPort('firestore')}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${getPort('auth')}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
  const app = initializeApp({ projectId: PROJECT_ID }, 'emulators');

  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    mailer: createSmtpMailer({ host: LOOPBACK_HOST, port: getPort('smtp') }, 'no-reply@hoverline.test'),
    packStore: directoryPackStore,
    weatherSources: createSimulatedWeatherSources(getServiceUrl('weather')),
    getNowMs: Date.now,
    settings: {
      hmacSecret: 'development-hmac-secret',
      signInLimits: DEV_SIGN_IN_LIMITS,
      portalUrl: `${getFunctionsUrl()}/servePortal`,
      supportEmail: 'support@hoverline.test',
      salesEmail: 'sales@hoverline.test',
      plans: [
        { id: 'annual', name: 'Annual', durationMonths: 12, price: 1490, currency: 'USD' },
        { id: 'season', name: 'Season', durationMonths: 3, price: 450, currency: 'USD' },
      ],
    },
  };
}
