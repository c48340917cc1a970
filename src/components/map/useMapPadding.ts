import { useCallback } from 'react';

import type { MapPadding } from './camera/visibleArea';
import { useMapEngine } from './MapContext';
import { useEffectWhileFocused } from './useEffectWhileFocused';

/** Declares how much of the map the focused screen's panels cover. Each side takes the maximum of all callers. */
export function useMapPadding({ top = 0, right = 0, bottom = 0, left = 0 }: Partial<MapPadding>): void {
  const { cameraController } = useMapEngine();
  useEffectWhileFocused(
    useCallback(
      () => cameraController.addPadding({ top, right, bottom, left }),
      [bottom, cameraController, left, right, top],
    ),
  );
}
