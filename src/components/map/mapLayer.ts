import type { SkCanvas, SkRect } from '@shopify/react-native-skia';

import type { LatLon } from '../../domain/geodesy/latLon';
import type { Box } from '../../domain/geodesy/mercator';
import type { MapVehicle } from './scene/drawVehicle';
import type { MapView } from './scene/mapView';

/** Bottom to top. The markers of every level are drawn above the lines of every level. */
export const MAP_LAYER_LEVELS = ['tiles', 'shading', 'chart', 'overlay', 'route', 'top'] as const;

export type MapLayerLevel = (typeof MAP_LAYER_LEVELS)[number];

/** Identifies what a tap or a drag hit. A layer may extend it; gesture callbacks receive the same object. */
export interface MapTarget {
  readonly kind: string;
  readonly id: string;
}

interface Interactive {
  readonly target?: MapTarget;
  /** A drag that starts here goes to the `drag` callbacks of `MapGestureSurface` instead of panning. */
  readonly isDraggable?: boolean;
}

/** Widths and dash lengths are in dp at every zoom. */
export interface MapStroke {
  readonly color: string;
  readonly width: number;
  readonly dash?: readonly [number, number];
}

export interface MapLine extends Interactive {
  /** The projection is cached by array identity. Consecutive positions are joined by the shorter arc. */
  readonly path: readonly LatLon[];
  readonly stroke: MapStroke;
  /** A wider stroke, drawn below every line of the layer. */
  readonly casing?: MapStroke;
  /** Joins the positions by geodesics instead of rhumb lines. */
  readonly isGeodesic?: boolean;
  /** Keeps the labels of every layer clear of the line. */
  readonly blocksLabels?: boolean;
}

export interface MapPolygon {
  readonly ring: readonly LatLon[];
  readonly fillColor?: string;
  readonly stroke?: MapStroke;
  /** A band along the inside of the boundary. */
  readonly innerBand?: MapStroke;
  readonly target?: MapTarget;
}

export interface MapText {
  readonly text: string;
  readonly color: string;
  readonly fontSize: number;
  readonly isBold?: boolean;
}

export interface MapShape {
  /** SVG path data in dp, with the origin at the marker's position and y pointing down. */
  readonly path: string;
  readonly fillColor?: string;
  readonly stroke?: MapStroke;
}

export interface MapSymbol {
  /** Half the side of the square that the symbol occupies, in dp. */
  readonly radius: number;
  readonly shapes: readonly MapShape[];
  /** Centred on the position. */
  readonly text?: MapText;
}

export type LabelSide =
  'center' | 'left' | 'right' | 'top' | 'bottom' | 'topLeft' | 'topRight' | 'bottomLeft' | 'bottomRight';

/** Always upright. It is omitted when none of its sides is free. */
export interface MapLabel extends MapText {
  /** Draws the text on a rounded plate. Without it, the text has a halo. */
  readonly pillColor?: string;
  /** A second line below a rule, as in a fraction. */
  readonly lowerText?: string;
  /** The label is placed only where it lies wholly inside this ring. */
  readonly enclosingRing?: readonly LatLon[];
  /** In order of preference. The default is below, right, left, above; or centred when there is no symbol. */
  readonly sides?: readonly LabelSide[];
  /** Distances from the symbol to try, in dp. */
  readonly gaps?: readonly number[];
  /** Defaults to the marker's priority, and is limited to it. */
  readonly priority?: number;
}

export interface MapMarker extends Interactive {
  readonly position: LatLon;
  readonly symbol?: MapSymbol;
  /** True bearing of the symbol's up direction, which then turns with the map. Without it the symbol is upright. */
  readonly bearingDeg?: number;
  readonly label?: MapLabel;
  /** Higher is placed first and drawn on top. The chart uses 0 to 100, and the route 900 and above. */
  readonly priority: number;
  /**
   * `hide` (default) omits the symbol where one of higher priority overlaps it. `reserve` always draws it, and
   * lower priorities keep clear. `ignore` always draws it and reserves no space.
   */
  readonly collision?: 'hide' | 'reserve' | 'ignore';
  /** Additional distance in dp from the symbols of higher priority; for a marker without a symbol, from their labels. */
  readonly spacing?: number;
}

/** Draws on a north-up canvas. `projectBox` converts a box in world coordinates to that canvas. */
export type RasterDrawer = (canvas: SkCanvas, projectBox: (worldBox: Box) => SkRect) => void;

export interface MapLayerContent {
  readonly drawRaster?: RasterDrawer;
  readonly polygons?: readonly MapPolygon[];
  readonly lines?: readonly MapLine[];
  readonly markers?: readonly MapMarker[];
  /** The appearance of the vehicle that `useMapVehicle` moves. It is drawn above every marker. */
  readonly vehicle?: MapVehicle;
}

/** Runs on the JavaScript thread, outside React, when the view changes and after a call of `requestUpdate`. */
export type MapLayerBuilder = (view: MapView, requestUpdate: () => void) => MapLayerContent;

export type MapLayerSource = MapLayerContent | MapLayerBuilder;
