import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import type { MissionPlan } from '../../../domain/plan/missionPlan';
import type { WeatherSet } from '../../../domain/weather/weatherSet';
import { useUserScope } from '../../../hooks/useUserScope';
import { memoizeByScope } from '../../../services/UserScope';
import { getWeatherStore, type OverlayLayer } from '../weatherStore';

export const ALTITUDE_STEP_FT = 500;
/** About the height of 500 hPa, the highest level that is downloaded. */
export const MAX_OVERLAY_ALT_FT = 18_000;

interface SliderValues {
  readonly altFt: number;
  readonly timeMs: number;
}

export interface OverlaySelection extends SliderValues {
  readonly hiddenLayers: readonly OverlayLayer[];
  /** Whether the pilot has moved a slider. Until then both follow the mission. */
  readonly isAdjusted: boolean;
  moveSliders(values: Partial<SliderValues>): void;
  resetSliders(): void;
  setLayerShown(layer: OverlayLayer, isShown: boolean): void;
}

const getSliderStore = memoizeByScope(() => createStore<Record<string, Partial<SliderValues> | undefined>>(() => ({})));

/** The altitude of the longest leg, on a step of the slider. */
function computeDefaultAltFt({ legs }: MissionPlan): number {
  const [longestLeg] = [...legs].sort((first, second) => second.distanceNm - first.distanceNm);
  const stepCount = Math.round(Math.max(longestLeg?.altFt ?? 0, 0) / ALTITUDE_STEP_FT);
  return Math.min(stepCount * ALTITUDE_STEP_FT, MAX_OVERLAY_ALT_FT);
}

/** The planning tabs share their sliders. In flight (`nowMs` is set) they are separate, and start at the present time. */
export function useOverlaySelection(plan: MissionPlan, weatherSet: WeatherSet, nowMs: number | null): OverlaySelection {
  const scope = useUserScope();
  const sliderStore = getSliderStore(scope);
  const weatherStore = getWeatherStore(scope);
  const key = `${weatherSet.id}:${nowMs === null ? 'planning' : 'flight'}`;
  const sliderValues = useStore(sliderStore, (state) => state[key]);
  return {
    altFt: sliderValues?.altFt ?? computeDefaultAltFt(plan),
    timeMs: sliderValues?.timeMs ?? nowMs ?? Date.parse(plan.mission.departureAt),
    hiddenLayers: useStore(weatherStore, ({ value }) => value.hiddenLayers),
    isAdjusted: sliderValues !== undefined,
    moveSliders: (values) => sliderStore.setState((state) => ({ [key]: { ...state[key], ...values } })),
    resetSliders: () => sliderStore.setState({ [key]: undefined }),
    setLayerShown(layer, isShown) {
      void weatherStore.updateValue((state) => {
        const otherLayers = state.hiddenLayers.filter((other) => other !== layer);
        return { ...state, hiddenLayers: isShown ? otherLayers : [...otherLayers, layer] };
      });
    },
  };
}
