import { useCallback } from 'react';
import { Easing, useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { normalizeSignedAngleDeg } from '../../domain/geodesy/angles';
import type { LatLon } from '../../domain/geodesy/latLon';
import { projectToWorld, unwrapWorldX } from '../../domain/geodesy/mercator';
import { setFollowMode, setVehiclePose, type FollowMode, type MapPose } from './camera/cameraMotion';
import { useMapEngine } from './MapContext';
import { useEffectWhileFocused } from './useEffectWhileFocused';

export interface VehiclePosition extends LatLon {
  readonly trackTrueDeg: number;
}

/** Moves the vehicle linearly over `durationMs`, without a React render. Null hides it. */
export type MoveVehicle = (position: VehiclePosition | null, durationMs: number) => void;

interface PoseMotion {
  readonly from: MapPose;
  readonly to: MapPose;
}

function interpolatePose(motion: PoseMotion | null, progress: number): MapPose | null {
  'worklet';
  if (!motion) return null;
  const { from, to } = motion;
  return {
    x: from.x + (unwrapWorldX(to.x, from.x) - from.x) * progress,
    y: from.y + (to.y - from.y) * progress,
    trackTrueDeg: from.trackTrueDeg + normalizeSignedAngleDeg(to.trackTrueDeg - from.trackTrueDeg) * progress,
  };
}

/**
 * Drives the `vehicle` of a layer while the calling screen is focused, and makes the camera follow it unless
 * `followMode` is null. A pan suspends following until `followMode` changes: set it to null in `onUserPan`.
 */
export function useMapVehicle(followMode: FollowMode | null): MoveVehicle {
  const { cameraState, cameraController } = useMapEngine();
  const motion = useSharedValue<PoseMotion | null>(null);
  const progress = useSharedValue(1);
  const isFocused = useSharedValue(false);

  useEffectWhileFocused(
    useCallback(() => {
      isFocused.set(true);
      return () => {
        isFocused.set(false);
        scheduleOnUI(setVehiclePose, cameraState, null);
      };
    }, [cameraState, isFocused]),
  );

  useEffectWhileFocused(
    useCallback(() => {
      if (!followMode) return undefined;
      cameraController.releaseFittedBounds();
      scheduleOnUI(setFollowMode, cameraState, followMode);
      return () => scheduleOnUI(setFollowMode, cameraState, null);
    }, [cameraController, cameraState, followMode]),
  );

  useAnimatedReaction(
    () => (isFocused.get() ? { pose: interpolatePose(motion.get(), progress.get()) } : null),
    (update) => {
      if (update) setVehiclePose(cameraState, update.pose);
    },
  );

  return useCallback(
    (position, durationMs) => {
      const to = position && { ...projectToWorld(position), trackTrueDeg: position.trackTrueDeg };
      scheduleOnUI(() => {
        'worklet';
        motion.set(to && { from: interpolatePose(motion.get(), progress.get()) ?? to, to });
        progress.set(0);
        progress.set(withTiming(1, { duration: durationMs, easing: Easing.linear }));
      });
    },
    [motion, progress],
  );
}
