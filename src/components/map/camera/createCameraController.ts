import isEqual from 'lodash.isequal';
import { scheduleOnUI } from 'react-native-worklets';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BoundingBox } from '../../../domain/geodesy/boundingBox';
import type { LatLon } from '../../../domain/geodesy/latLon';
import { projectToWorld, unprojectFromWorld, type Point } from '../../../domain/geodesy/mercator';
import { containsPoint, expandBox } from '../../../domain/math/boxGeometry';
import {
  anchorCamera,
  clampZoom,
  convertScreenToWorld,
  convertWorldToScreen,
  rotateCamera,
  zoomCamera,
  type Camera,
} from './camera';
import {
  getTargetCamera,
  getVisibleCenter,
  setCamera,
  setPadding,
  startTransition,
  TRANSITION_DURATION_MS,
  type CameraState,
} from './cameraMotion';
import { computeVisibleArea, fitCamera, mergePaddings, NO_PADDING, type MapPadding } from './visibleArea';

/** "Centre" is the centre of the visible area: the canvas minus its padding. Call these from effects and handlers. */
export interface MapCamera {
  /** Shows the bounds north-up, and keeps them fitted as the padding changes until the camera is moved otherwise. */
  fitBounds(bounds: BoundingBox): void;
  centerOn(position: LatLon, zoom?: number): void;
  /** Centres on the position only if it is outside the visible area. */
  revealPosition(position: LatLon): void;
  zoomBy(zoomChange: number): void;
  resetHeading(): void;
  getCenter(): LatLon;
  getZoom(): number;
}

export interface MapViewport {
  readonly width: number;
  readonly height: number;
  readonly padding: MapPadding;
}

export interface CameraController extends MapCamera {
  readonly viewportStore: StoreApi<MapViewport>;
  setSize(width: number, height: number): void;
  /** Returns a function that removes the padding. */
  addPadding(padding: MapPadding): () => void;
  releaseFittedBounds(): void;
}

/** A worklet that maps the camera and the centre of the visible area to the next camera. */
type CameraUpdate = (camera: Camera, center: Point) => Camera;

/** A smaller visible area means that a panel covers the map; fitting is deferred until it is uncovered. */
const MIN_FIT_AREA_DP = 120;
const REVEAL_MARGIN_DP = 24;

export function createCameraController(state: CameraState, initialCamera: Camera): CameraController {
  const viewportStore = createStore<MapViewport>(() => ({
    width: initialCamera.width,
    height: initialCamera.height,
    padding: NO_PADDING,
  }));
  const paddings = new Set<MapPadding>();
  let fittedBounds: BoundingBox | null = null;

  function animateCamera(updateCamera: CameraUpdate): void {
    scheduleOnUI(() => {
      'worklet';
      const center = getVisibleCenter(state);
      startTransition(state, updateCamera(getTargetCamera(state), center), center, TRANSITION_DURATION_MS);
    });
  }

  function applyFittedBounds(): void {
    const { width, height, padding } = viewportStore.getState();
    const area = computeVisibleArea({ width, height }, padding);
    if (!fittedBounds || Math.min(area.right - area.left, area.bottom - area.top) < MIN_FIT_AREA_DP) return;

    const fittedCamera = fitCamera({ ...initialCamera, width, height }, fittedBounds, area);
    animateCamera(() => {
      'worklet';
      return fittedCamera;
    });
  }

  function applyPaddings(): void {
    const padding = mergePaddings([...paddings]);
    if (isEqual(padding, viewportStore.getState().padding)) return;
    viewportStore.setState({ padding });
    scheduleOnUI(setPadding, state, padding);
    applyFittedBounds();
  }

  function releaseFittedBounds(): void {
    fittedBounds = null;
  }

  function centerOn(position: LatLon, zoom?: number): void {
    const worldPoint = projectToWorld(position);
    releaseFittedBounds();
    animateCamera((camera, center) => {
      'worklet';
      return anchorCamera({ ...camera, zoom: clampZoom(camera, zoom ?? camera.zoom) }, worldPoint, center);
    });
  }

  return {
    viewportStore,
    centerOn,
    releaseFittedBounds,
    fitBounds(bounds) {
      fittedBounds = bounds;
      applyFittedBounds();
    },
    revealPosition(position) {
      const camera = getTargetCamera(state);
      const area = expandBox(computeVisibleArea(camera, viewportStore.getState().padding), -REVEAL_MARGIN_DP);
      if (!containsPoint(area, convertWorldToScreen(camera, projectToWorld(position)))) centerOn(position);
    },
    zoomBy(zoomChange) {
      releaseFittedBounds();
      animateCamera((camera, center) => {
        'worklet';
        return zoomCamera(camera, zoomChange, center);
      });
    },
    resetHeading() {
      animateCamera((camera, center) => {
        'worklet';
        return rotateCamera(camera, -camera.headingDeg, center);
      });
    },
    getCenter: () => unprojectFromWorld(convertScreenToWorld(state.camera.get(), getVisibleCenter(state))),
    getZoom: () => getTargetCamera(state).zoom,
    setSize(width, height) {
      const viewport = viewportStore.getState();
      if (width === viewport.width && height === viewport.height) return;
      viewportStore.setState({ width, height });
      scheduleOnUI(() => {
        'worklet';
        setCamera(state, { ...getTargetCamera(state), width, height });
      });
      applyFittedBounds();
    },
    addPadding(padding) {
      paddings.add(padding);
      applyPaddings();
      return () => {
        paddings.delete(padding);
        // Deferred, so that an effect that replaces its padding applies one change.
        queueMicrotask(applyPaddings);
      };
    },
  };
}
