import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Point } from '../../../domain/geodesy/mercator';
import type { Camera } from '../camera/camera';
import { MAP_LAYER_LEVELS, type MapLayerLevel, type MapLayerSource, type MapTarget } from '../mapLayer';
import { disposeSceneLayers } from './compileLayer';
import { buildLayer, composeScene, type BuiltLayer, type Composition } from './composeScene';
import type { SpriteFactory } from './createSpriteFactory';
import { convertScreenToScene, findTargets } from './hitTest';
import { createMapView, type MapView } from './mapView';
import type { Scene, SceneLayer } from './scene';

interface LayerRegistration {
  readonly level: MapLayerLevel;
  /** Orders the layers of one level. */
  readonly key: string;
  readonly source: MapLayerSource;
}

interface SceneHost {
  readonly sprites: SpriteFactory;
  readonly isNight: boolean;
  onError(error: unknown): void;
}

/** Builds the scene from the registered layers, outside React, at most once per frame. */
export interface SceneController {
  readonly viewStore: StoreApi<MapView>;
  /** Nothing is built without a host. Returns a function that detaches it. */
  attachHost(host: SceneHost): () => void;
  /** Returns a function that removes the layer. */
  addLayer(registration: LayerRegistration): () => void;
  setViewCamera(camera: Camera): void;
  findTargets(camera: Camera, screenPoint: Point): MapTarget[];
  findDragTarget(sceneId: number, handleIndex: number): MapTarget | null;
}

/** A gesture names the scene that the UI thread showed, which newer scenes may have replaced. */
const RETAINED_COMPOSITION_COUNT = 3;

function compareLayers(first: LayerRegistration, second: LayerRegistration): number {
  const levelDifference = MAP_LAYER_LEVELS.indexOf(first.level) - MAP_LAYER_LEVELS.indexOf(second.level);
  return levelDifference || (first.key < second.key ? -1 : 1);
}

export function createSceneController(scene: SharedValue<Scene | null>, initialCamera: Camera): SceneController {
  const viewStore = createStore(() => createMapView(initialCamera, false));
  const layers = new Map<LayerRegistration, BuiltLayer | null>();
  let replacedLayers: SceneLayer[] = [];
  let compositions: Composition[] = [];
  let host: SceneHost | null = null;
  let frameRequestId: number | null = null;

  function publishScene(nextScene: Scene | null): void {
    scene.set(nextScene);
    scheduleOnUI(disposeSceneLayers, replacedLayers);
    replacedLayers = [];
  }

  function getBuiltLayer(registration: LayerRegistration, view: MapView): BuiltLayer {
    const { source } = registration;
    const builtLayer =
      layers.get(registration) ??
      buildLayer(typeof source === 'function' ? source(view, () => invalidateLayer(registration)) : source, view);
    layers.set(registration, builtLayer);
    return builtLayer;
  }

  function rebuildScene(): void {
    frameRequestId = null;
    if (!host) return;
    try {
      const view = viewStore.getState();
      const builtLayers = [...layers.keys()].sort(compareLayers).map((layer) => getBuiltLayer(layer, view));
      const composition = composeScene(builtLayers, view, host.sprites, compositions[0]);
      compositions = [composition, ...compositions].slice(0, RETAINED_COMPOSITION_COUNT);
      publishScene(composition.scene);
    } catch (error) {
      host.onError(error);
    }
  }

  function scheduleRebuild(): void {
    if (host) frameRequestId ??= requestAnimationFrame(rebuildScene);
  }

  function invalidateLayer(registration: LayerRegistration): void {
    const builtLayer = layers.get(registration);
    if (!builtLayer) return;
    replacedLayers.push(builtLayer.sceneLayer);
    layers.set(registration, null);
    scheduleRebuild();
  }

  function invalidateAllLayers(): void {
    [...layers.keys()].forEach(invalidateLayer);
    scheduleRebuild();
  }

  function setViewCamera(camera: Camera): void {
    viewStore.setState(createMapView(camera, host?.isNight ?? false), true);
    invalidateAllLayers();
  }

  return {
    viewStore,
    setViewCamera,
    attachHost(nextHost) {
      host = nextHost;
      setViewCamera(viewStore.getState().camera);
      return () => {
        if (frameRequestId !== null) cancelAnimationFrame(frameRequestId);
        frameRequestId = null;
        host = null;
        compositions = [];
        invalidateAllLayers();
        publishScene(null);
      };
    },
    addLayer(registration) {
      layers.set(registration, null);
      scheduleRebuild();
      return () => {
        invalidateLayer(registration);
        layers.delete(registration);
      };
    },
    findTargets(camera, screenPoint) {
      const [latest] = compositions;
      if (!latest) return [];
      return findTargets(
        latest.hitAreas,
        latest.polygons,
        convertScreenToScene(camera, latest.scene.camera, screenPoint),
      );
    },
    findDragTarget: (sceneId, handleIndex) =>
      compositions.find((composition) => composition.scene.id === sceneId)?.dragTargets[handleIndex] ?? null,
  };
}
