import type { ComponentType, Ref } from 'react';

import type { LatLon } from '../../domain/geodesy/latLon';

export type OnlineMapType = 'map' | 'terrain' | 'satellite';

export interface OnlineMapCamera {
  /** Position at the centre of the view minus its padding. */
  readonly center: LatLon;
  /** The world is 256 dp wide at zoom 0. */
  readonly zoom: number;
  readonly headingDeg: number;
}

export interface OnlineMapHandle {
  setCamera(camera: OnlineMapCamera): void;
}

export interface OnlineMapViewProps {
  readonly ref: Ref<OnlineMapHandle>;
  readonly mapType: OnlineMapType;
  /** In dp. The provider draws its logo and attribution inside the padding. */
  readonly padding: { readonly top: number; readonly right: number; readonly bottom: number; readonly left: number };
}

/** An online base map that fills its parent, takes no touches and shows the camera that it is given. */
export type OnlineMapView = ComponentType<OnlineMapViewProps>;
