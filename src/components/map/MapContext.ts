import { createContext } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { useRequiredContext } from '../../hooks/useRequiredContext';
import type { CameraState } from './camera/cameraMotion';
import type { CameraController } from './camera/createCameraController';
import type { SceneController } from './scene/createSceneController';
import type { Scene } from './scene/scene';

export interface MapEngine {
  readonly cameraState: CameraState;
  readonly scene: SharedValue<Scene | null>;
  readonly cameraController: CameraController;
  readonly sceneController: SceneController;
}

export const MapContext = createContext<MapEngine | null>(null);

/** A worklet must capture only the shared values of the result: the controllers are not serializable. */
export function useMapEngine(): MapEngine {
  return useRequiredContext(MapContext, 'MapContext');
}
