import type { Tone } from '../../../config/theme';
import { computeFuelOnBoardKg } from '../../../domain/guidance/fuelEstimate';
import { computeNavigationData, type NavigationData } from '../../../domain/guidance/navigationData';
import { selectCurrentOwnship, usePosition } from '../position/positionStore';
import { useFlight } from '../state/flightStore';

/** Re-renders the caller on every fix. Returns null without a position or an active leg. */
export function useNavigationData(): NavigationData | null {
  const context = useFlight((flightContext) => flightContext);
  const ownship = usePosition(selectCurrentOwnship);
  const { timeMs, wallClockMs } = usePosition((state) => state);
  return ownship && computeNavigationData(context, ownship, timeMs, wallClockMs);
}

/** Re-renders the caller every second while fuel is being burned. */
export function useFuelOnBoardKg(): number | null {
  const fuel = useFlight(({ flight }) => flight.fuel);
  return usePosition(({ timeMs }) => fuel && computeFuelOnBoardKg(fuel, timeMs));
}

const QUALITY_TONES = { live: undefined, stale: 'caution', lost: 'neutral', none: 'neutral' } as const;

/** Grades live figures by the age of their fix. */
export function useFixTone(): Tone | undefined {
  return usePosition(({ quality }) => QUALITY_TONES[quality]);
}
