import { Gesture, type ComposedGesture, type GestureType } from 'react-native-gesture-handler';
import { makeMutable, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { RADIANS_PER_DEGREE } from '../../../domain/geodesy/angles';
import { computeWorldSizeDp, type Point } from '../../../domain/geodesy/mercator';
import { panCamera, rotateCamera, zoomCamera } from '../camera/camera';
import {
  cancelTransition,
  getTargetCamera,
  setCamera,
  setFollowMode,
  startTransition,
  type CameraState,
} from '../camera/cameraMotion';
import { convertScreenToScene, findHitIndexes } from '../scene/hitTest';
import type { Scene } from '../scene/scene';
import type { GestureMessage } from './gestureMessage';

interface GestureContext {
  readonly cameraState: CameraState;
  readonly scene: SharedValue<Scene | null>;
  readonly isDragEnabled: boolean;
  readonly isInertiaEnabled: boolean;
  readonly onMessage: (message: GestureMessage) => void;
}

interface TouchState {
  /** The surface's position in the window. Pinch and rotation events have only surface coordinates. */
  readonly surfaceOrigin: SharedValue<Point>;
  /** The touch began on a drag handle. */
  readonly isDragging: SharedValue<boolean>;
}

const PAN_ACTIVATION_DP = 8;
const MAX_TAP_MOVEMENT_DP = 12;
const MAX_DOUBLE_TAP_DISTANCE_DP = 40;
const MAX_DOUBLE_TAP_DELAY_MS = 220;
const DOUBLE_TAP_ZOOM_DURATION_MS = 280;
const INERTIA_DURATION_MS = 750;
const MIN_INERTIA_SPEED_DP_PER_S = 120;
/** A cubic ease-out starts at three times its mean speed, so this travel continues the release velocity. */
const INERTIA_TRAVEL_S = INERTIA_DURATION_MS / 1000 / 3;
/** A transition takes the shorter way around the world, so a longer travel would reverse. */
const MAX_INERTIA_WORLD_FRACTION = 0.45;
/** A pinch always twists a little; the map turns only past this angle. */
const ROTATION_ACTIVATION_DEG = 12;

/** The canvas fills the window, so window coordinates are canvas coordinates. */
function getScreenPoint(event: { readonly absoluteX: number; readonly absoluteY: number }): Point {
  'worklet';
  return { x: event.absoluteX, y: event.absoluteY };
}

function startInertia(cameraState: CameraState, velocity: Point, screenPoint: Point): void {
  'worklet';
  const speed = Math.hypot(velocity.x, velocity.y);
  if (speed < MIN_INERTIA_SPEED_DP_PER_S) return;

  const camera = cameraState.camera.get();
  const travelS = Math.min(INERTIA_TRAVEL_S, (MAX_INERTIA_WORLD_FRACTION * computeWorldSizeDp(camera.zoom)) / speed);
  const destination = panCamera(camera, { x: velocity.x * travelS, y: velocity.y * travelS });
  startTransition(cameraState, destination, screenPoint, INERTIA_DURATION_MS);
}

/** Pans the map, or drags the handle on which the touch began. */
function createPanGesture(context: GestureContext, { surfaceOrigin, isDragging }: TouchState): GestureType {
  const { cameraState, scene, isDragEnabled, isInertiaEnabled, onMessage } = context;
  const { camera } = cameraState;

  return Gesture.Pan()
    .withTestId('map-pan')
    .minDistance(PAN_ACTIVATION_DP)
    .averageTouches(true)
    .onBegin((event) => {
      surfaceOrigin.set({ x: event.absoluteX - event.x, y: event.absoluteY - event.y });
      cancelTransition(cameraState);
      isDragging.set(false);
      const currentScene = scene.get();
      if (!isDragEnabled || !currentScene) return;

      const scenePoint = convertScreenToScene(camera.get(), currentScene.camera, getScreenPoint(event));
      const handleIndex = findHitIndexes(currentScene.dragHandles, scenePoint)[0];
      if (handleIndex === undefined) return;
      isDragging.set(true);
      scheduleOnRN(onMessage, { type: 'handleTouch', sceneId: currentScene.id, handleIndex });
    })
    .onStart((event) => {
      if (event.numberOfPointers > 1) isDragging.set(false);
      if (isDragging.get()) {
        scheduleOnRN(onMessage, { type: 'dragStart', camera: camera.get(), screenPoint: getScreenPoint(event) });
      } else if (event.numberOfPointers === 1) {
        setFollowMode(cameraState, null);
        scheduleOnRN(onMessage, { type: 'pan' });
      }
    })
    .onChange((event) => {
      if (isDragging.get()) {
        scheduleOnRN(onMessage, { type: 'dragMove', camera: camera.get(), screenPoint: getScreenPoint(event) });
      } else {
        setCamera(cameraState, panCamera(camera.get(), { x: event.changeX, y: event.changeY }));
      }
    })
    .onEnd((event, isSuccessful) => {
      const screenPoint = getScreenPoint(event);
      if (isDragging.get()) {
        scheduleOnRN(
          onMessage,
          isSuccessful ? { type: 'dragEnd', camera: camera.get(), screenPoint } : { type: 'dragCancel' },
        );
      } else if (isSuccessful && isInertiaEnabled) {
        startInertia(cameraState, { x: event.velocityX, y: event.velocityY }, screenPoint);
      }
    });
}

function createPinchGesture({ cameraState, onMessage }: GestureContext, { surfaceOrigin }: TouchState): GestureType {
  return Gesture.Pinch()
    .withTestId('map-pinch')
    .onStart(() => scheduleOnRN(onMessage, { type: 'zoom' }))
    .onChange(({ focalX, focalY, scaleChange }) => {
      const zoomChange = Math.log2(scaleChange);
      if (!Number.isFinite(zoomChange)) return;
      const focalPoint = { x: surfaceOrigin.get().x + focalX, y: surfaceOrigin.get().y + focalY };
      setCamera(cameraState, zoomCamera(cameraState.camera.get(), zoomChange, focalPoint));
    });
}

function createRotationGesture({ cameraState }: GestureContext, { surfaceOrigin }: TouchState): GestureType {
  const isRotating = makeMutable(false);
  return Gesture.Rotation()
    .withTestId('map-rotation')
    .onStart(() => isRotating.set(false))
    .onChange(({ anchorX, anchorY, rotation, rotationChange }) => {
      if (Math.abs(rotation) > ROTATION_ACTIVATION_DEG * RADIANS_PER_DEGREE) isRotating.set(true);
      if (!isRotating.get()) return;
      const focalPoint = { x: surfaceOrigin.get().x + anchorX, y: surfaceOrigin.get().y + anchorY };
      setCamera(cameraState, rotateCamera(cameraState.camera.get(), -rotationChange / RADIANS_PER_DEGREE, focalPoint));
    });
}

function createTapGestures({ cameraState, onMessage }: GestureContext): ComposedGesture {
  const { camera } = cameraState;
  const doubleTap = Gesture.Tap()
    .withTestId('map-double-tap')
    .numberOfTaps(2)
    .maxDelay(MAX_DOUBLE_TAP_DELAY_MS)
    .maxDistance(MAX_DOUBLE_TAP_DISTANCE_DP)
    .onStart((event) => {
      const focalPoint = getScreenPoint(event);
      startTransition(
        cameraState,
        zoomCamera(getTargetCamera(cameraState), 1, focalPoint),
        focalPoint,
        DOUBLE_TAP_ZOOM_DURATION_MS,
      );
      scheduleOnRN(onMessage, { type: 'zoom' });
    });
  const tap = Gesture.Tap()
    .withTestId('map-tap')
    .maxDistance(MAX_TAP_MOVEMENT_DP)
    .onStart((event) =>
      scheduleOnRN(onMessage, { type: 'tap', camera: camera.get(), screenPoint: getScreenPoint(event) }),
    );
  return Gesture.Exclusive(doubleTap, tap);
}

/** Holding a handle before dragging it is not a long press. */
function createLongPressGesture({ cameraState, onMessage }: GestureContext, { isDragging }: TouchState): GestureType {
  const { camera } = cameraState;
  return Gesture.LongPress()
    .withTestId('map-long-press')
    .maxDistance(PAN_ACTIVATION_DP)
    .onStart((event) => {
      if (isDragging.get()) return;
      scheduleOnRN(onMessage, { type: 'longPress', camera: camera.get(), screenPoint: getScreenPoint(event) });
    });
}

export function createMapGesture(context: GestureContext): ComposedGesture {
  const touchState = { surfaceOrigin: makeMutable<Point>({ x: 0, y: 0 }), isDragging: makeMutable(false) };
  return Gesture.Race(
    Gesture.Simultaneous(
      createPanGesture(context, touchState),
      createPinchGesture(context, touchState),
      createRotationGesture(context, touchState),
      createLongPressGesture(context, touchState),
    ),
    createTapGestures(context),
  );
}
