import { useCallback, useEffect } from 'react';

import { type FollowMode, type MapView, useMapCamera, useMapLayer, useMapVehicle } from '../../../components/map';
import { computeDestination } from '../../../domain/geodesy/geodesic';
import type { LatLon } from '../../../domain/geodesy/latLon';
import { STALE_FIX_AGE_MS } from '../../../domain/position/fixAge';
import type { Ownship } from '../../../domain/position/ownship';
import { MIN_NAVIGATION_SPEED_KT } from '../../../domain/position/positionFix';
import { MS_PER_HOUR } from '../../../domain/units/conversionFactors';
import { useFormatters } from '../../../hooks/useFormatters';
import { useUserScope } from '../../../hooks/useUserScope';
import { DIMMED_HELICOPTER_SYMBOL } from '../../traces';
import { getPositionStore, usePosition } from '../position/positionStore';
import { buildOwnshipVehicle } from './buildOwnshipVehicle';

/** About 5 NM in 130 dp at middle latitudes. */
const INITIAL_ZOOM = 10.7;
/** The track vector is rebuilt only when the speed changes by this much. */
const SPEED_STEP_KT = 5;

/** Animating towards the position expected at the next fix keeps the symbol from lagging one fix behind. */
function predictPosition({ lat, lon, gsKt, trackTrueDeg }: Ownship, intervalMs: number): LatLon {
  if (gsKt === null || gsKt < MIN_NAVIGATION_SPEED_KT || trackTrueDeg === null) return { lat, lon };
  return computeDestination({ lat, lon }, trackTrueDeg, (gsKt * intervalMs) / MS_PER_HOUR);
}

/** Mount it once there is a position. Fixes move the symbol on the UI thread, with no render. */
export function OwnshipLayer({ followMode }: { readonly followMode: FollowMode | null }): null {
  const positionStore = getPositionStore(useUserScope());
  const formatters = useFormatters();
  const camera = useMapCamera();
  const moveVehicle = useMapVehicle(followMode);
  const isLost = usePosition(({ quality }) => quality === 'lost');
  const speedKt = usePosition(({ ownship }) => Math.floor((ownship?.gsKt ?? 0) / SPEED_STEP_KT) * SPEED_STEP_KT);

  useMapLayer(
    'top',
    useCallback(
      (view: MapView) => ({
        vehicle: isLost ? { symbol: DIMMED_HELICOPTER_SYMBOL } : buildOwnshipVehicle(speedKt, view, formatters),
      }),
      [formatters, isLost, speedKt],
    ),
  );

  useEffect(() => {
    let movedAtMs = performance.now();

    function showOwnship(ownship: Ownship, previous: Ownship | null): void {
      const intervalMs = ownship.receivedAtMs - (previous?.receivedAtMs ?? -Infinity);
      const isContinuous = intervalMs < STALE_FIX_AGE_MS;
      const position = predictPosition(ownship, isContinuous ? intervalMs : 0);
      moveVehicle(
        { ...position, trackTrueDeg: ownship.trackTrueDeg ?? 0 },
        isContinuous ? performance.now() - movedAtMs : 0,
      );
      movedAtMs = performance.now();
    }

    const { ownship: initialOwnship } = positionStore.getState();
    if (initialOwnship) {
      camera.centerOn(initialOwnship, INITIAL_ZOOM);
      showOwnship(initialOwnship, null);
    }
    return positionStore.subscribe(({ ownship }, previous) => {
      if (ownship && ownship !== previous.ownship) showOwnship(ownship, previous.ownship);
    });
  }, [camera, moveVehicle, positionStore]);

  return null;
}
