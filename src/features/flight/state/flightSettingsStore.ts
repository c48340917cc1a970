import { z } from 'zod';
import { useStore } from 'zustand';

import { useUserScope } from '../../../hooks/useUserScope';
import { memoizeByScope } from '../../../services/UserScope';
import { createPersistedStore } from '../../records';

const flightSettingsSchema = z.object({
  orientation: z.enum(['trackUp', 'northUp']),
  isTerrainShaded: z.boolean(),
  isSideViewShown: z.boolean(),
  isMuted: z.boolean(),
});

type FlightSettings = z.infer<typeof flightSettingsSchema>;

export const getFlightSettingsStore = memoizeByScope((scope) =>
  createPersistedStore<FlightSettings>(scope, {
    name: 'flightSettings',
    formatVersion: 1,
    schema: flightSettingsSchema,
    initialValue: { orientation: 'trackUp', isTerrainShaded: true, isSideViewShown: true, isMuted: false },
  }),
);

export function useFlightSettings(): FlightSettings & { updateSettings(changes: Partial<FlightSettings>): void } {
  const store = getFlightSettingsStore(useUserScope());
  return {
    ...useStore(store, ({ value }) => value),
    updateSettings: (changes) => void store.updateValue((settings) => ({ ...settings, ...changes })),
  };
}
