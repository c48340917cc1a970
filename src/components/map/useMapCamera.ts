import type { DerivedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import type { Camera } from './camera/camera';
import type { MapCamera, MapViewport } from './camera/createCameraController';
import { useMapEngine } from './MapContext';
import type { MapView } from './scene/mapView';

/** The result has a stable identity. */
export function useMapCamera(): MapCamera {
  return useMapEngine().cameraController;
}

/** The camera of the current frame, for animated styles and reactions. */
export function useLiveCamera(): DerivedValue<Camera> {
  return useMapEngine().cameraState.camera;
}

/** Renders the caller when the selected value changes, so `selectValue` should return a primitive. */
export function useMapView<Value>(selectValue: (view: MapView) => Value): Value {
  return useStore(useMapEngine().sceneController.viewStore, selectValue);
}

export function useMapViewport(): MapViewport {
  return useStore(useMapEngine().cameraController.viewportStore);
}
