import { describe, expect, it } from 'vitest';

import { createCameraFixture } from '../../../../dev/testing/mapFixtures';
import { computeDpPerNm, projectToWorld, unprojectFromWorld, type Point } from '../../../domain/geodesy/mercator';
import { projectToScreen } from '../scene/mapView';
import {
  convertScreenToWorld,
  convertWorldToScreen,
  interpolateCamera,
  normalizeCamera,
  panCamera,
  rotateCamera,
  zoomCamera,
} from './camera';
import { computeVisibleArea, fitCamera, mergePaddings, NO_PADDING } from './visibleArea';

const FOCAL_POINT = { x: 120, y: 470 };

function matchPoint({ x, y }: Point) {
  return { x: expect.closeTo(x, 3), y: expect.closeTo(y, 3) };
}

describe('Web Mercator', () => {
  it('projects 45°N 90°E to y = 0.5 - ln(tan 67.5°) / 2π', () => {
    expect(projectToWorld({ lat: 45, lon: 90 })).toEqual({ x: 0.75, y: expect.closeTo(0.359725, 6) });
  });

  it('projects the pole to the edge of the world', () => {
    expect(projectToWorld({ lat: 90, lon: 0 }).y).toBeCloseTo(0, 6);
  });

  it('wraps the longitude of a point in another copy of the world', () => {
    expect(unprojectFromWorld({ x: 1.25, y: 0.5 })).toEqual({ lat: 0, lon: -90 });
  });

  it('has 76.44 m per dp at zoom 10 and latitude 60°', () => {
    expect(computeDpPerNm(projectToWorld({ lat: 60, lon: 0 }).y, 10)).toBeCloseTo(1852 / 76.437, 2);
  });
});

describe('camera movement', () => {
  it('draws east at the top when the heading is 90°', () => {
    const camera = createCameraFixture({ center: { lat: 0, lon: 0 }, zoom: 2, headingDeg: 90 });

    // 45° of a 1024 dp world is 128 dp.
    expect(projectToScreen(camera, { lat: 0, lon: 45 })).toEqual(matchPoint({ x: 400, y: 300 - 128 }));
  });

  it('moves a rotated map by the pan offset', () => {
    const camera = createCameraFixture({ headingDeg: 37 });

    expect(convertWorldToScreen(panCamera(camera, { x: 30, y: -20 }), camera)).toEqual(matchPoint({ x: 430, y: 280 }));
  });

  it.each([1.5, -2, 50])('keeps the focal point fixed for a zoom change of %d', (zoomChange) => {
    const camera = createCameraFixture({ headingDeg: 37 });

    const zoomedCamera = zoomCamera(camera, zoomChange, FOCAL_POINT);

    expect(convertWorldToScreen(zoomedCamera, convertScreenToWorld(camera, FOCAL_POINT))).toEqual(
      matchPoint(FOCAL_POINT),
    );
  });

  it('keeps the focal point fixed during a rotation', () => {
    const camera = createCameraFixture();

    const rotatedCamera = rotateCamera(camera, 75, FOCAL_POINT);

    expect(convertWorldToScreen(rotatedCamera, convertScreenToWorld(camera, FOCAL_POINT))).toEqual(
      matchPoint(FOCAL_POINT),
    );
  });

  it('keeps the focal point fixed midway through an animated zoom', () => {
    const from = createCameraFixture();

    const midway = interpolateCamera(from, zoomCamera(from, 2, FOCAL_POINT), FOCAL_POINT, 0.5);

    expect(convertWorldToScreen(midway, convertScreenToWorld(from, FOCAL_POINT))).toEqual(matchPoint(FOCAL_POINT));
  });

  it('animates across the antimeridian by the shorter arc', () => {
    const from = createCameraFixture({ center: { lat: 0, lon: 178 } });
    const to = createCameraFixture({ center: { lat: 0, lon: -176 } });

    expect(unprojectFromWorld(interpolateCamera(from, to, FOCAL_POINT, 0.5)).lon).toBeCloseTo(-179);
  });

  it('limits the zoom so that the world covers the canvas', () => {
    expect(normalizeCamera(createCameraFixture({ zoom: 0, width: 1024 })).zoom).toBe(2);
  });
});

describe('fitCamera', () => {
  const camera = createCameraFixture({ headingDeg: 120 });
  const fullArea = computeVisibleArea(camera, NO_PADDING);

  it('centres the bounds in the area that the padding leaves', () => {
    const area = computeVisibleArea(camera, { top: 0, right: 400, bottom: 200, left: 100 });

    const fitted = fitCamera(camera, { west: 9, south: -1, east: 11, north: 1 }, area);

    expect(projectToScreen(fitted, { lat: 0, lon: 10 })).toEqual(matchPoint({ x: 250, y: 200 }));
  });

  it('fits the one degree between 179.5°E and 179.5°W inside the 96 dp margins', () => {
    const fitted = fitCamera(camera, { west: 179.5, south: -17, east: -179.5, north: -17 }, fullArea);

    expect([179.5, -179.5].map((lon) => projectToScreen(fitted, { lat: -17, lon }))).toEqual([
      matchPoint({ x: 96, y: 300 }),
      matchPoint({ x: 704, y: 300 }),
    ]);
  });

  it('shows a single position at zoom 12', () => {
    expect(fitCamera(camera, { west: 7, south: 43, east: 7, north: 43 }, fullArea).zoom).toBe(12);
  });
});

describe('mergePaddings', () => {
  it('takes the maximum of each side', () => {
    const paddings = [
      { top: 10, right: 400, bottom: 0, left: 100 },
      { top: 70, right: 0, bottom: 200, left: 0 },
    ];

    expect(mergePaddings(paddings)).toEqual({ top: 70, right: 400, bottom: 200, left: 100 });
  });
});
