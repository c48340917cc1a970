import { useState, type ReactElement, type ReactNode } from 'react';
import { Dimensions } from 'react-native';
import { makeMutable, useAnimatedReaction } from 'react-native-reanimated';

import { projectToWorld } from '../../domain/geodesy/mercator';
import { normalizeCamera } from './camera/camera';
import {
  advanceCamera,
  type CameraState,
  type CameraTransition,
  type FollowMode,
  type MapPose,
} from './camera/cameraMotion';
import { createCameraController } from './camera/createCameraController';
import { NO_PADDING } from './camera/visibleArea';
import { MapContext, type MapEngine } from './MapContext';
import { createSceneController } from './scene/createSceneController';
import type { Scene } from './scene/scene';
import { useViewUpdates } from './useViewUpdates';

const INITIAL_CENTER = { lat: 35, lon: -30 };
const INITIAL_ZOOM = 3;

function createMapEngine(): MapEngine {
  const { width, height } = Dimensions.get('window');
  const camera = normalizeCamera({
    ...projectToWorld(INITIAL_CENTER),
    zoom: INITIAL_ZOOM,
    headingDeg: 0,
    width,
    height,
  });
  const cameraState: CameraState = {
    camera: makeMutable(camera),
    padding: makeMutable(NO_PADDING),
    vehiclePose: makeMutable<MapPose | null>(null),
    followMode: makeMutable<FollowMode | null>(null),
    transition: makeMutable<CameraTransition | null>(null),
    transitionProgress: makeMutable(1),
  };
  const scene = makeMutable<Scene | null>(null);
  return {
    cameraState,
    scene,
    cameraController: createCameraController(cameraState, camera),
    sceneController: createSceneController(scene, camera),
  };
}

/** Owns the camera and the layers of the app's one map. */
export function MapProvider({ children }: { readonly children: ReactNode }): ReactElement {
  const [engine] = useState(createMapEngine);
  const { cameraState } = engine;
  const { transitionProgress } = cameraState;

  useAnimatedReaction(
    () => transitionProgress.get(),
    () => advanceCamera(cameraState),
  );
  useViewUpdates(engine);

  return <MapContext value={engine}>{children}</MapContext>;
}
