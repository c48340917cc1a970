import { z } from 'zod';
import { useStore } from 'zustand';

import { FMS_VERSIONS } from '../../../domain/fms/fmsExport';
import { useUserScope } from '../../../hooks/useUserScope';
import { FMS_LINK_KINDS } from '../../../services/fms/FmsLink';
import { memoizeByScope } from '../../../services/UserScope';
import { createPersistedStore } from '../../records';

const fmsSettingsSchema = z.object({
  version: z.enum(FMS_VERSIONS),
  linkKind: z.enum(FMS_LINK_KINDS),
  address: z.string(),
});

export type FmsSettings = Readonly<z.infer<typeof fmsSettingsSchema>>;

const DEFAULT_FMS_SETTINGS: FmsSettings = { version: 'gtn', linkKind: 'cable', address: '' };

/** Keyed by aircraft id. It is separate from the aircraft record, so that an export modifies no record. */
const getFmsSettingsStore = memoizeByScope((scope) =>
  createPersistedStore<Record<string, FmsSettings>>(scope, {
    name: 'fmsSettings',
    formatVersion: 1,
    schema: z.record(z.string(), fmsSettingsSchema),
    initialValue: {},
  }),
);

interface FmsSettingsState {
  readonly isLoaded: boolean;
  readonly settings: FmsSettings;
  readonly updateSettings: (changes: Partial<FmsSettings>) => void;
}

export function useFmsSettings(aircraftId: string): FmsSettingsState {
  const store = getFmsSettingsStore(useUserScope());
  const { isLoaded, value } = useStore(store);
  return {
    isLoaded,
    settings: value[aircraftId] ?? DEFAULT_FMS_SETTINGS,
    updateSettings: (changes) =>
      void store.updateValue((settingsByAircraftId) => ({
        ...settingsByAircraftId,
        [aircraftId]: { ...DEFAULT_FMS_SETTINGS, ...settingsByAircraftId[aircraftId], ...changes },
      })),
  };
}
