import { z } from 'zod';
import { useStore } from 'zustand';

import { useUserScope } from '../../hooks/useUserScope';
import { memoizeByScope } from '../../services/UserScope';
import { createPersistedStore } from '../records';

export const BASE_LAYERS = ['auto', 'chart', 'map', 'terrain', 'satellite'] as const;
export const CHART_LAYERS = ['sites', 'airspace', 'obstacles', 'navaids', 'airways', 'towns'] as const;

const chartSettingsSchema = z.object({
  baseLayer: z.enum(BASE_LAYERS),
  hiddenLayers: z.array(z.enum(CHART_LAYERS)),
  isNight: z.boolean(),
});

export type BaseLayer = (typeof BASE_LAYERS)[number];
export type ChartLayer = (typeof CHART_LAYERS)[number];
type ChartSettings = z.infer<typeof chartSettingsSchema>;

const getChartSettingsStore = memoizeByScope((scope) =>
  createPersistedStore<ChartSettings>(scope, {
    name: 'chartSettings',
    formatVersion: 1,
    schema: chartSettingsSchema,
    initialValue: { baseLayer: 'auto', hiddenLayers: ['airways'], isNight: false },
  }),
);

export function useChartSettings(): ChartSettings {
  return useStore(getChartSettingsStore(useUserScope()), ({ value }) => value);
}

export function useAreChartSettingsLoaded(): boolean {
  return useStore(getChartSettingsStore(useUserScope()), ({ isLoaded }) => isLoaded);
}

export function useUpdateChartSettings(): (changes: Partial<ChartSettings>) => void {
  const store = getChartSettingsStore(useUserScope());
  return (changes) => void store.updateValue((settings) => ({ ...settings, ...changes }));
}
