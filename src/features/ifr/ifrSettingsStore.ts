import { createStore, useStore } from 'zustand';

import { DEFAULT_FILING_DETAILS, type FilingDetails } from '../../formats/icao/buildFlightPlan';
import { useUserScope } from '../../hooks/useUserScope';
import { memoizeByScope } from '../../services/UserScope';

interface IfrSettings extends FilingDetails {
  readonly sectorIndex: number;
  /** Null is the sector's default. */
  readonly ceilingFt: number | null;
}

const DEFAULT_SETTINGS: IfrSettings = { ...DEFAULT_FILING_DETAILS, sectorIndex: 0, ceilingFt: null };

/** By mission id. The settings last until the app closes. */
const getSettingsStore = memoizeByScope(() => createStore<Readonly<Record<string, IfrSettings>>>(() => ({})));

export function useIfrSettings(missionId: string): [IfrSettings, (changes: Partial<IfrSettings>) => void] {
  const store = getSettingsStore(useUserScope());
  const settings = useStore(store, (state) => state[missionId] ?? DEFAULT_SETTINGS);
  return [settings, (changes) => store.setState({ [missionId]: { ...settings, ...changes } })];
}
