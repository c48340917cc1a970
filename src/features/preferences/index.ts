export { PreferencesProvider } from './PreferencesProvider';
export { getPreferencesStore, usePreferences, useUpdatePreferences } from './preferencesStore';
