import { cancelAnimation, Easing, withTiming, type SharedValue } from 'react-native-reanimated';

import { computeWorldSizeDp, type Point } from '../../../domain/geodesy/mercator';
import { anchorCamera, interpolateCamera, normalizeCamera, type Camera } from './camera';
import { computeBoxCenter, computeVisibleArea, type MapPadding } from './visibleArea';

/** A moving object's world coordinates and true track. */
export interface MapPose extends Point {
  readonly trackTrueDeg: number;
}

export type FollowMode = 'trackUp' | 'northUp';

export interface CameraTransition {
  readonly from: Camera;
  readonly to: Camera;
  readonly focalPoint: Point;
}

/** Only the worklets of this module write these values, on the UI thread. */
export interface CameraState {
  readonly camera: SharedValue<Camera>;
  readonly padding: SharedValue<MapPadding>;
  readonly vehiclePose: SharedValue<MapPose | null>;
  readonly followMode: SharedValue<FollowMode | null>;
  readonly transition: SharedValue<CameraTransition | null>;
  readonly transitionProgress: SharedValue<number>;
}

export const TRANSITION_DURATION_MS = 450;

/** Track-up places the aircraft low in the visible area, to show more of what lies ahead. */
const TRACK_UP_HEIGHT_FRACTION = 0.72;

/** Smaller movements of the vehicle are not visible, so they do not cause a frame. */
const MIN_VEHICLE_STEP_DP = 0.2;
const MIN_VEHICLE_TURN_DEG = 0.05;

function getFollowedPose(state: CameraState): MapPose | null {
  'worklet';
  return state.followMode.get() ? state.vehiclePose.get() : null;
}

function applyFollow(state: CameraState, camera: Camera): Camera {
  'worklet';
  const pose = getFollowedPose(state);
  if (!pose) return camera;

  const area = computeVisibleArea(camera, state.padding.get());
  const center = computeBoxCenter(area);
  if (state.followMode.get() === 'northUp') return anchorCamera({ ...camera, headingDeg: 0 }, pose, center);

  const screenPoint = { x: center.x, y: area.top + (area.bottom - area.top) * TRACK_UP_HEIGHT_FRACTION };
  return anchorCamera({ ...camera, headingDeg: pose.trackTrueDeg }, pose, screenPoint);
}

export function getVisibleCenter(state: CameraState): Point {
  'worklet';
  return computeBoxCenter(computeVisibleArea(state.camera.get(), state.padding.get()));
}

/** Returns the destination of the running transition, or the current camera. */
export function getTargetCamera(state: CameraState): Camera {
  'worklet';
  return state.transition.get()?.to ?? state.camera.get();
}

export function cancelTransition(state: CameraState): void {
  'worklet';
  cancelAnimation(state.transitionProgress);
  state.transition.set(null);
}

export function setCamera(state: CameraState, camera: Camera): void {
  'worklet';
  cancelTransition(state);
  state.camera.set(normalizeCamera(applyFollow(state, camera)));
}

/** Recomputes the camera after `transitionProgress` or the followed pose changed. */
export function advanceCamera(state: CameraState): void {
  'worklet';
  const transition = state.transition.get();
  if (!transition && !getFollowedPose(state)) return;

  const target = applyFollow(state, getTargetCamera(state));
  const camera = transition
    ? interpolateCamera(transition.from, target, transition.focalPoint, state.transitionProgress.get())
    : target;
  state.camera.set(normalizeCamera(camera));
}

export function startTransition(state: CameraState, to: Camera, focalPoint: Point, durationMs: number): void {
  'worklet';
  state.transitionProgress.set(0);
  state.transition.set({ from: state.camera.get(), to, focalPoint });
  state.transitionProgress.set(
    withTiming(1, { duration: durationMs, easing: Easing.out(Easing.cubic) }, (isFinished) => {
      if (!isFinished) return;
      advanceCamera(state);
      state.transition.set(null);
    }),
  );
}

function startFollowTransition(state: CameraState): void {
  'worklet';
  if (!getFollowedPose(state)) return;
  startTransition(state, getTargetCamera(state), getVisibleCenter(state), TRANSITION_DURATION_MS);
}

export function setFollowMode(state: CameraState, followMode: FollowMode | null): void {
  'worklet';
  state.followMode.set(followMode);
  startFollowTransition(state);
}

export function setPadding(state: CameraState, padding: MapPadding): void {
  'worklet';
  state.padding.set(padding);
  startFollowTransition(state);
}

function isVisibleMovement(from: MapPose, to: MapPose, zoom: number): boolean {
  'worklet';
  return (
    Math.hypot(to.x - from.x, to.y - from.y) * computeWorldSizeDp(zoom) >= MIN_VEHICLE_STEP_DP ||
    Math.abs(to.trackTrueDeg - from.trackTrueDeg) >= MIN_VEHICLE_TURN_DEG
  );
}

export function setVehiclePose(state: CameraState, pose: MapPose | null): void {
  'worklet';
  const previousPose = state.vehiclePose.get();
  if (previousPose && pose && !isVisibleMovement(previousPose, pose, state.camera.get().zoom)) return;

  state.vehiclePose.set(pose);
  if (previousPose) advanceCamera(state);
  else startFollowTransition(state);
}
