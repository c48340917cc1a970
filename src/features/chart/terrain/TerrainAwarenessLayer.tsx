import { memo, useMemo, useState } from 'react';
import { useAnimatedReaction, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useMapLayer } from '../../../components/map';
import { useElevationReader } from '../../packs';
import { useImageCache } from '../tiles/useImageCache';
import { compileTerrainEffect, createTerrainLayerBuilder, MAX_SHADED_BLOCKS } from './createTerrainLayerBuilder';

interface TerrainAwarenessLayerProps {
  /** The aircraft's altitude above mean sea level. Null shades nothing. */
  readonly altFt: DerivedValue<number | null>;
}

/** The altitude is rounded down to this step, so that GPS noise does not rebuild the layer on every fix. */
const ALTITUDE_STEP_FT = 20;

/** Shades terrain amber from 500 ft below the aircraft, red from 100 ft below it, and grey where a pack has a void. */
export const TerrainAwarenessLayer = memo(function TerrainAwarenessLayer({ altFt }: TerrainAwarenessLayerProps): null {
  const elevationReader = useElevationReader();
  const cache = useImageCache(2 * MAX_SHADED_BLOCKS);
  const [effect] = useState(compileTerrainEffect);
  const [steppedAltFt, setSteppedAltFt] = useState<number | null>(null);

  useAnimatedReaction(
    () => {
      const currentAltFt = altFt.get();
      return currentAltFt === null ? null : Math.floor(currentAltFt / ALTITUDE_STEP_FT) * ALTITUDE_STEP_FT;
    },
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setSteppedAltFt, current);
    },
  );

  const buildContent = useMemo(
    () =>
      steppedAltFt === null ? null : createTerrainLayerBuilder({ elevationReader, cache, effect, altFt: steppedAltFt }),
    [cache, effect, elevationReader, steppedAltFt],
  );
  useMapLayer('shading', buildContent);
  return null;
});
