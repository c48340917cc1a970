import { z } from 'zod';
import { useStore } from 'zustand';

import { planningSettingsSchema } from '../../contract/missionSchema';
import { DEFAULT_PLANNING_SETTINGS, type PlanningSettings } from '../../domain/mission/mission';
import { DEFAULT_UNIT_PREFERENCES, UNIT_OPTIONS, type UnitPreferences } from '../../domain/units/unitPreferences';
import { useUserScope } from '../../hooks/useUserScope';
import { memoizeByScope } from '../../services/UserScope';
import { createPersistedStore } from '../records';

export interface Preferences {
  readonly units: UnitPreferences;
  /** The settings that a new mission starts with. */
  readonly planningDefaults: PlanningSettings;
  readonly hasAcceptedPlanningNotice: boolean;
}

const preferencesSchema = z.object({
  units: z.object({
    distance: z.enum(UNIT_OPTIONS.distance),
    speed: z.enum(UNIT_OPTIONS.speed),
    altitude: z.enum(UNIT_OPTIONS.altitude),
    weight: z.enum(UNIT_OPTIONS.weight),
    arm: z.enum(UNIT_OPTIONS.arm),
    fuel: z.enum(UNIT_OPTIONS.fuel),
    temperature: z.enum(UNIT_OPTIONS.temperature),
    pressure: z.enum(UNIT_OPTIONS.pressure),
    coordinates: z.enum(UNIT_OPTIONS.coordinates),
  }),
  planningDefaults: planningSettingsSchema,
  hasAcceptedPlanningNotice: z.boolean(),
}) satisfies z.ZodType<Preferences>;

export const getPreferencesStore = memoizeByScope((scope) =>
  createPersistedStore<Preferences>(scope, {
    name: 'preferences',
    formatVersion: 1,
    schema: preferencesSchema,
    initialValue: {
      units: DEFAULT_UNIT_PREFERENCES,
      planningDefaults: DEFAULT_PLANNING_SETTINGS,
      hasAcceptedPlanningNotice: false,
    },
  }),
);

export function usePreferences(): Preferences {
  return useStore(getPreferencesStore(useUserScope()), ({ value }) => value);
}

export function useUpdatePreferences(): (changes: Partial<Preferences>) => void {
  const store = getPreferencesStore(useUserScope());
  return (changes) => void store.updateValue((preferences) => ({ ...preferences, ...changes }));
}
