import { useCallback, useId } from 'react';

import { useMapEngine } from './MapContext';
import type { MapLayerLevel, MapLayerSource } from './mapLayer';
import { useEffectWhileFocused } from './useEffectWhileFocused';

/** Shows a layer while the calling screen is focused. Memoize `source`: a new identity rebuilds the layer. */
export function useMapLayer(level: MapLayerLevel, source: MapLayerSource | null): void {
  const { sceneController } = useMapEngine();
  const key = useId();
  useEffectWhileFocused(
    useCallback(
      () => (source ? sceneController.addLayer({ level, key, source }) : undefined),
      [key, level, sceneController, source],
    ),
  );
}
