import { describe, expect, it } from 'vitest';

import { createUserPointFixture } from '../../../dev/testing/userPointFixtures';
import { buildUserPointMarkers } from './buildUserPointMarkers';

const VIEW = { bounds: { west: -36, south: 44, east: -35, north: 45 }, zoom: 9, dpPerNm: 8.5, isNight: false };

/** 5,000 points on a grid inside the view. Only the last is a landing site. */
const GRID_POINTS = Array.from({ length: 5000 }, (_, index) =>
  createUserPointFixture({
    id: String(index),
    lat: 44 + (index % 100) / 100,
    lon: -36 + Math.floor(index / 100) / 50,
    isLandingSite: index === 4999,
  }),
);

describe('buildUserPointMarkers', () => {
  it('builds a marker for each point in a close view', () => {
    const bounds = { west: -36.001, south: 43.999, east: -35.999, north: 44.025 };

    expect(buildUserPointMarkers(GRID_POINTS, { ...VIEW, bounds }).map(({ target }) => target?.id)).toEqual([
      '0',
      '1',
      '2',
    ]);
  });

  it('thins 5,000 visible points to between 75 and 300 markers', () => {
    const markerCount = buildUserPointMarkers(GRID_POINTS, VIEW).length;

    expect(markerCount).toBeGreaterThanOrEqual(75);
    expect(markerCount).toBeLessThanOrEqual(300);
  });

  it('keeps a landing site when it thins', () => {
    expect(buildUserPointMarkers(GRID_POINTS, VIEW).map(({ target }) => target?.id)).toContain('4999');
  });
});
