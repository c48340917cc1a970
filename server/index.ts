import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getStorage } from 'firebase-admin/storage';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineInt, defineSecret, defineString } from 'firebase-functions/params';
import { z } from 'zod';

import { createFunctions } from './createFunctions';
import { createSmtpMailer } from './mail/createSmtpMailer';
import { subscriptionPlanSchema } from './orders/subscriptionPlan';
import { createBucketPackStore } from './packs/createBucketPackStore';
import { DEFAULT_SIGN_IN_LIMITS, type ServerDependencies } from './ServerDependencies';
import { createWeatherSources, type WeatherSettings } from './weather/createWeatherSources';

const IMPLICIT_TLS_PORT = 465;

const hmacSecret = defineSecret('HMAC_SECRET');
const smtpPassword = defineSecret('SMTP_PASSWORD');
const smtpHost = defineString('SMTP_HOST');
const smtpPort = defineInt('SMTP_PORT', { default: 587 });
const smtpUser = defineString('SMTP_USER');
const senderEmail = defineString('SENDER_EMAIL');
const supportEmail = defineString('SUPPORT_EMAIL');
const salesEmail = defineString('SALES_EMAIL');
const portalUrl = defineString('PORTAL_URL');
const subscriptionPlans = defineString('SUBSCRIPTION_PLANS');
const openMeteoApiKey = defineSecret('OPEN_METEO_API_KEY');
const openMeteoUrl = defineString('OPEN_METEO_URL', { default: '' });
const metNorwayUrl = defineString('MET_NORWAY_URL', { default: '' });
const awcUrl = defineString('AWC_URL');
const awcSigmetPaths = defineString('AWC_SIGMET_PATHS', { default: 'isigmet,airsigmet' });

function readWeatherSettings(): WeatherSettings {
  return {
    openMeteo: openMeteoUrl.value() ? { url: openMeteoUrl.value(), apiKey: openMeteoApiKey.value() } : null,
    metNorwayUrl: metNorwayUrl.value() || null,
    awc: { url: awcUrl.value(), sigmetPaths: awcSigmetPaths.value().split(',') },
    contactEmail: supportEmail.value(),
  };
}

function createProductionDependencies(): ServerDependencies {
  const smtpOptions = {
    host: smtpHost.value(),
    port: smtpPort.value(),
    secure: smtpPort.value() === IMPLICIT_TLS_PORT,
    requireTLS: true,
    auth: { user: smtpUser.value(), pass: smtpPassword.value() },
  };
  return {
    firestore: getFirestore(),
    auth: getAuth(),
    mailer: createSmtpMailer(smtpOptions, senderEmail.value()),
    packStore: createBucketPackStore(getStorage().bucket()),
    weatherSources: createWeatherSources(readWeatherSettings(), Date.now),
    getNowMs: Date.now,
    settings: {
      hmacSecret: hmacSecret.value(),
      signInLimits: DEFAULT_SIGN_IN_LIMITS,
      portalUrl: portalUrl.value().replace(/\/$/, ''),
      supportEmail: supportEmail.value(),
      salesEmail: salesEmail.value(),
      plans: z.array(subscriptionPlanSchema).min(1).parse(JSON.parse(subscriptionPlans.value())),
    },
  };
}

initializeApp();
setGlobalOptions({ secrets: [hmacSecret, smtpPassword, openMeteoApiKey] });

export = createFunctions(createProductionDependencies);
