import { describe, expect, it } from 'vitest';

import { createMapViewFixture } from '../../../../dev/testing/mapFixtures';
import type { LatLon } from '../../../domain/geodesy/latLon';
import { computePointsBox } from '../../../domain/math/boxGeometry';
import { listBoundaryAnchors } from './listBoundaryAnchors';
import { unprojectFromScreen, type MapView } from './mapView';
import { projectShapes } from './projectShapes';

const STROKE = { color: 'black', width: 6 };
const VIEW = createMapViewFixture();
const CLOCKWISE_SQUARE = [
  [300, 200],
  [500, 200],
  [500, 400],
  [300, 400],
  [300, 200],
].map(([x, y]) => unprojectFromScreen(VIEW.camera, { x, y }));
const ANTICLOCKWISE_SQUARE = [...CLOCKWISE_SQUARE].reverse();

function computeGeodesicBox(path: LatLon[], view: MapView) {
  const { lines } = projectShapes({ lines: [{ path, stroke: STROKE, isGeodesic: true }] }, view);
  return computePointsBox(lines[0].polylines.flat());
}

describe('projectShapes', () => {
  it('draws the leg from 179.5°E to 179.5°W one degree wide', () => {
    const view = createMapViewFixture({ center: { lat: -17, lon: -179.9 }, zoom: 8 });

    const { left, right } = computeGeodesicBox(
      [
        { lat: -17, lon: 179.5 },
        { lat: -17, lon: -179.5 },
      ],
      view,
    );

    expect(right - left).toBeCloseTo((256 * 2 ** 8) / 360);
  });

  it('curves a geodesic towards the pole', () => {
    const view = createMapViewFixture({ center: { lat: 60, lon: 0 }, zoom: 4 });

    const { top } = computeGeodesicBox(
      [
        { lat: 60, lon: -30 },
        { lat: 60, lon: 30 },
      ],
      view,
    );

    // The vertex of the great circle is at atan(tan 60° / cos 30°).
    expect(unprojectFromScreen(view.camera, { x: 400, y: top }).lat).toBeCloseTo(63.43, 1);
  });

  it('clips a long leg to the view at zoom 17', () => {
    const view = createMapViewFixture({ zoom: 17 });

    const { top, bottom } = computeGeodesicBox(
      [
        { lat: 30, lon: -105 },
        { lat: 45, lon: -105 },
      ],
      view,
    );

    expect([top, bottom]).toEqual([view.screenBox.top, view.screenBox.bottom]);
  });

  it('omits an empty path', () => {
    expect(projectShapes({ lines: [{ path: [], stroke: STROKE }] }, VIEW).lines).toEqual([]);
  });

  it.each([
    ['clockwise', CLOCKWISE_SQUARE],
    ['anticlockwise', ANTICLOCKWISE_SQUARE],
  ])('insets the band of a %s polygon by half its width', (_, ring) => {
    const { polygons } = projectShapes({ polygons: [{ ring, innerBand: STROKE }] }, VIEW);

    expect(Object.values(computePointsBox(polygons[0].bands[0])).map(Math.round)).toEqual([303, 203, 497, 397]);
  });
});

describe('listBoundaryAnchors', () => {
  it.each([
    ['clockwise', CLOCKWISE_SQUARE, ['bottom', 'left', 'top', 'right']],
    ['anticlockwise', ANTICLOCKWISE_SQUARE, ['right', 'top', 'left', 'bottom']],
  ])('points to the interior of a %s ring', (_, ring, expectedSides) => {
    expect(listBoundaryAnchors(ring, VIEW, 200).map(({ innerSide }) => innerSide)).toEqual(expectedSides);
  });
});

describe('createMapView', () => {
  it('has bounds with west > east at the antimeridian', () => {
    const { west, east } = createMapViewFixture({ center: { lat: 0, lon: 180 } }).bounds;

    // (400 + 224) dp of a 262,144 dp world is 0.857°.
    expect([west, east]).toEqual([expect.closeTo(179.143), expect.closeTo(-179.143)]);
  });
});
