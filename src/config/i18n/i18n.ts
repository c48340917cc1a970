import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { englishResources } from './englishResources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof englishResources;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  // Hermes has no Intl.PluralRules. For a language code without a region, i18next then uses the one/other rule.
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  resources: { en: englishResources },
  initAsync: false,
  // React Native renders strings as text. Serializers of markup escape their own output.
  interpolation: { escapeValue: false },
});
