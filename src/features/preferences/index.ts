export { PlanningAidNotice } from './PlanningAidNotice';
export { PlanningSettingsFields } from './PlanningSettingsFields';
export { PreferencesProvider } from './PreferencesProvider';
export { getPreferencesStore, usePreferences, useUpdatePreferences } from './preferencesStore';
