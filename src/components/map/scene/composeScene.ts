import { shallow } from 'zustand/vanilla/shallow';

import { computeBoxCenter } from '../camera/visibleArea';
import type { MapLayerContent, MapTarget } from '../mapLayer';
import { compileLayer } from './compileLayer';
import type { SpriteFactory } from './createSpriteFactory';
import type { MapVehicle, SceneVehicle } from './drawVehicle';
import { listHitAreas, type HitArea } from './hitTest';
import type { MapView } from './mapView';
import { placeMarkers, type Placement } from './placeMarkers';
import { projectShapes, type ProjectedPolygon, type ProjectedShapes } from './projectShapes';
import type { Scene, SceneLayer, SceneSprite } from './scene';

/** One layer's content, prepared for one view. */
export interface BuiltLayer {
  readonly content: MapLayerContent;
  readonly shapes: ProjectedShapes;
  readonly sceneLayer: SceneLayer;
}

/** A scene, and the data about it that stays on the JavaScript thread. */
export interface Composition {
  readonly scene: Scene;
  /** The layers that `placements` was computed from. */
  readonly placedLayers: readonly BuiltLayer[];
  readonly placements: readonly Placement[];
  readonly hitAreas: readonly HitArea[];
  readonly polygons: readonly ProjectedPolygon[];
  /** Parallel to `scene.dragHandles`. */
  readonly dragTargets: readonly MapTarget[];
}

export function buildLayer(content: MapLayerContent, view: MapView): BuiltLayer {
  const shapes = projectShapes(content, view);
  return { content, shapes, sceneLayer: compileLayer(content.drawRaster, shapes, view) };
}

function createSprite({ marker, part, anchor, box }: Placement, sprites: SpriteFactory): SceneSprite | null {
  const { symbol, label, bearingDeg = null } = marker;
  const center = computeBoxCenter(box);
  const location = { x: anchor.x, y: anchor.y, offsetX: center.x - anchor.x, offsetY: center.y - anchor.y };
  if (part === 'symbol' && symbol) return { ...location, picture: sprites.getSymbolPicture(symbol), bearingDeg };
  return label ? { ...location, picture: sprites.getLabelPicture(label), bearingDeg: null } : null;
}

function compileVehicle({ symbol, trackVector = [], rangeRing }: MapVehicle, sprites: SpriteFactory): SceneVehicle {
  return {
    picture: sprites.getSymbolPicture(symbol),
    trackVector,
    rangeRing: rangeRing ? { ...rangeRing, label: sprites.getLabelPicture(rangeRing.label) } : null,
  };
}

function affectsPlacement({ content }: BuiltLayer): boolean {
  return content.markers !== undefined || (content.lines?.some((line) => line.blocksLabels) ?? false);
}

/**
 * `layers` is in drawing order. The markers of all layers are decluttered together. The placement of `previous` is
 * reused when only other layers were rebuilt, as when a tile has loaded.
 */
export function composeScene(
  layers: readonly BuiltLayer[],
  view: MapView,
  sprites: SpriteFactory,
  previous: Composition | undefined,
): Composition {
  const lines = layers.flatMap(({ shapes }) => shapes.lines);
  const markers = layers.flatMap(({ content }) => content.markers ?? []);
  const vehicle = layers.flatMap(({ content }) => content.vehicle ?? []).at(-1);
  const placedLayers = layers.filter(affectsPlacement);
  const isPlacementCurrent = previous !== undefined && shallow(placedLayers, previous.placedLayers);
  const placements = isPlacementCurrent
    ? previous.placements
    : placeMarkers(markers, lines, view, sprites.measureLabel);
  const hitAreas = listHitAreas(placements, lines);
  const draggableAreas = hitAreas.filter(({ isDraggable }) => isDraggable);
  return {
    scene: {
      id: (previous?.scene.id ?? 0) + 1,
      camera: view.camera,
      layers: layers.map(({ sceneLayer }) => sceneLayer),
      sprites: isPlacementCurrent
        ? previous.scene.sprites
        : placements.flatMap((placement) => createSprite(placement, sprites) ?? []).reverse(),
      vehicle: vehicle ? compileVehicle(vehicle, sprites) : null,
      dragHandles: draggableAreas.map(({ shape }) => shape),
    },
    placedLayers,
    placements,
    hitAreas,
    polygons: layers.flatMap(({ shapes }) => shapes.polygons),
    dragTargets: draggableAreas.map(({ target }) => target),
  };
}
