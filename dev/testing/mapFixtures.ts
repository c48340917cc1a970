import type { Camera } from '../../src/components/map/camera/camera';
import { createMapView, type MapView } from '../../src/components/map/scene/mapView';
import type { LatLon } from '../../src/domain/geodesy/latLon';
import { projectToWorld } from '../../src/domain/geodesy/mercator';

export type CameraFixtureOptions = Partial<Omit<Camera, 'x' | 'y'>> & { readonly center?: LatLon };

/** An 800 by 600 dp canvas, north-up at zoom 10, centred on the default position of the pack fixtures. */
export function createCameraFixture({
  center = { lat: 39, lon: -105 },
  ...overrides
}: CameraFixtureOptions = {}): Camera {
  return { ...projectToWorld(center), zoom: 10, headingDeg: 0, width: 800, height: 600, ...overrides };
}

export function createMapViewFixture(options: CameraFixtureOptions = {}): MapView {
  return createMapView(createCameraFixture(options), false);
}
