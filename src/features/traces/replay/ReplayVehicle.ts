import { useEffect, useRef } from 'react';

import { useMapLayer, useMapVehicle } from '../../../components/map';
import type { ReplayFrame } from '../../../domain/traces/replayFrame';
import { DIMMED_HELICOPTER_SYMBOL, HELICOPTER_SYMBOL } from '../helicopterSymbol';
import { PLAYBACK_TICK_MS } from './usePlayback';

const VEHICLE_LAYER = { vehicle: { symbol: HELICOPTER_SYMBOL } };
const GAP_VEHICLE_LAYER = { vehicle: { symbol: DIMMED_HELICOPTER_SYMBOL } };

export function ReplayVehicle({ frame: { lat, lon, trackTrueDeg, isInGap } }: { readonly frame: ReplayFrame }): null {
  const moveVehicle = useMapVehicle(null);
  const lastTrackDegRef = useRef(0);
  useMapLayer('top', isInGap ? GAP_VEHICLE_LAYER : VEHICLE_LAYER);

  useEffect(() => {
    lastTrackDegRef.current = trackTrueDeg ?? lastTrackDegRef.current;
    moveVehicle({ lat, lon, trackTrueDeg: lastTrackDegRef.current }, PLAYBACK_TICK_MS);
  }, [lat, lon, moveVehicle, trackTrueDeg]);
  return null;
}
