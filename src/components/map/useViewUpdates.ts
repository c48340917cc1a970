import { useCallback, useEffect, useRef } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { normalizeSignedAngleDeg } from '../../domain/geodesy/angles';
import type { MapEngine } from './MapContext';
import { computeViewDeviation } from './scene/mapView';

const SETTLE_DELAY_MS = 200;
/** Smaller changes of zoom and heading cannot make two labels overlap. */
const MAX_SETTLED_ZOOM_CHANGE = 0.02;
const MAX_SETTLED_HEADING_CHANGE_DEG = 2;

/**
 * Replaces the view that layers are built for: at once when the camera nears the edge of its margin, and after a delay
 * for a small change of zoom or heading. One request is pending at a time, so a busy JavaScript thread gets no backlog.
 */
export function useViewUpdates({ cameraState: { camera }, sceneController }: MapEngine): void {
  const viewCamera = useSharedValue(sceneController.viewStore.getState().camera);
  const pendingUpdate = useSharedValue<'immediate' | 'delayed' | null>(null);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const scheduleUpdate = useCallback(
    (delayMs: number) => {
      clearTimeout(timerRef.current);
      timerRef.current = setTimeout(() => {
        const currentCamera = camera.get();
        viewCamera.set(currentCamera);
        pendingUpdate.set(null);
        sceneController.setViewCamera(currentCamera);
      }, delayMs);
    },
    [camera, pendingUpdate, sceneController, viewCamera],
  );

  useEffect(() => () => clearTimeout(timerRef.current), []);

  useAnimatedReaction(
    () => ({ current: camera.get(), built: viewCamera.get(), pending: pendingUpdate.get() }),
    ({ current, built, pending }) => {
      const isLayoutStale =
        Math.abs(current.zoom - built.zoom) > MAX_SETTLED_ZOOM_CHANGE ||
        Math.abs(normalizeSignedAngleDeg(current.headingDeg - built.headingDeg)) > MAX_SETTLED_HEADING_CHANGE_DEG;
      if (pending !== 'immediate' && computeViewDeviation(built, current) > 1) {
        pendingUpdate.set('immediate');
        scheduleOnRN(scheduleUpdate, 0);
      } else if (pending === null && isLayoutStale) {
        pendingUpdate.set('delayed');
        scheduleOnRN(scheduleUpdate, SETTLE_DELAY_MS);
      }
    },
  );
}
