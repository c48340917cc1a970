import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createMapViewFixture } from '../../../../dev/testing/mapFixtures';
import { overlapsBox } from '../../../domain/math/boxGeometry';
import type { MapLabel, MapMarker } from '../mapLayer';
import { findTargets, listHitAreas } from './hitTest';
import { unprojectFromScreen } from './mapView';
import { placeMarkers } from './placeMarkers';
import type { ProjectedLine } from './projectShapes';

const VIEW = createMapViewFixture();
const SYMBOL = { radius: 8, shapes: [] };
const LABEL: MapLabel = { text: 'NAME', color: 'black', fontSize: 12 };
const VERTICAL_LINE: ProjectedLine = {
  line: { path: [], stroke: { color: 'black', width: 4 }, blocksLabels: true, target: { kind: 'leg', id: 'leg' } },
  polylines: [
    [
      { x: 370, y: 0 },
      { x: 370, y: 600 },
    ],
  ],
};

function createMarker(x: number, y: number, overrides: Partial<MapMarker> = {}): MapMarker {
  return { position: unprojectFromScreen(VIEW.camera, { x, y }), symbol: SYMBOL, priority: 1, ...overrides };
}

function runPlacement(markers: MapMarker[], lines: ProjectedLine[] = []) {
  return placeMarkers(markers, lines, VIEW, () => ({ width: 60, height: 14 }));
}

function listPlacedMarkers(markers: MapMarker[]): MapMarker[] {
  return runPlacement(markers).map(({ marker }) => marker);
}

describe('placeMarkers', () => {
  it('keeps the higher priority of two overlapping symbols', () => {
    const airport = createMarker(405, 300, { priority: 90 });

    expect(listPlacedMarkers([createMarker(400, 300), airport])).toEqual([airport]);
  });

  it('omits the label of a hidden symbol', () => {
    const airport = createMarker(405, 300, { priority: 90 });

    expect(listPlacedMarkers([createMarker(400, 300, { label: LABEL }), airport])).toEqual([airport]);
  });

  it('draws a reserving symbol that overlaps one of higher priority', () => {
    const markers = [createMarker(400, 300, { priority: 90 }), createMarker(405, 300, { collision: 'reserve' })];

    expect(listPlacedMarkers(markers)).toEqual(markers);
  });

  it('reserves no space for an ignored symbol', () => {
    const markers = [createMarker(400, 300, { priority: 90, collision: 'ignore' }), createMarker(405, 300)];

    expect(listPlacedMarkers(markers)).toEqual(markers);
  });

  it('moves a label to its next side when a line blocks the first', () => {
    const marker = createMarker(400, 300, { label: { ...LABEL, sides: ['left', 'right'], gaps: [5] } });

    const [, label] = runPlacement([marker], [VERTICAL_LINE]);

    expect(label.box.left).toBeCloseTo(400 + 8 + 5);
  });

  it.each([
    [80, 1],
    [50, 0],
  ])('in a ring %d dp wide, places %d label of 60 dp', (ringWidth, expectedCount) => {
    const corners = [
      [-1, 250],
      [1, 250],
      [1, 350],
      [-1, 350],
    ];
    const enclosingRing = corners.map(([side, y]) =>
      unprojectFromScreen(VIEW.camera, { x: 400 + (side * ringWidth) / 2, y }),
    );

    const placements = runPlacement([
      createMarker(400, 300, { symbol: undefined, label: { ...LABEL, enclosingRing } }),
    ]);

    expect(placements).toHaveLength(expectedCount);
  });

  it('never overlaps the placements of two markers', () => {
    const markerArbitrary = fc
      .tuple(fc.nat(300), fc.nat(200), fc.nat(100), fc.boolean())
      .map(([x, y, priority, hasSymbol]) =>
        createMarker(x, y, { priority, label: LABEL, symbol: hasSymbol ? SYMBOL : undefined }),
      );

    fc.assert(
      fc.property(fc.array(markerArbitrary, { minLength: 40, maxLength: 120 }), (markers) => {
        const placements = runPlacement(markers);

        const overlapping = placements.filter((first) =>
          placements.some((second) => first.marker !== second.marker && overlapsBox(first.box, second.box)),
        );
        expect(overlapping).toEqual([]);
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});

describe('findTargets', () => {
  function findTargetIds(markers: MapMarker[], x: number, y: number): string[] {
    const hitAreas = listHitAreas(runPlacement(markers), [VERTICAL_LINE]);
    const interior = [
      { x: 300, y: 200 },
      { x: 500, y: 200 },
      { x: 400, y: 500 },
    ];
    const polygon = {
      polygon: { ring: [], target: { kind: 'airspace', id: 'airspace' } },
      interior,
      outlines: [],
      bands: [],
    };
    return findTargets(hitAreas, [polygon], { x, y }).map(({ id }) => id);
  }

  function createTargetMarker(id: string, x: number): MapMarker {
    return createMarker(x, 300, { target: { kind: 'point', id } });
  }

  it('lists symbols nearest first, then lines, then polygons', () => {
    const markers = [createTargetMarker('far', 352), createTargetMarker('near', 380)];

    expect(findTargetIds(markers, 371, 300)).toEqual(['near', 'far', 'leg', 'airspace']);
  });

  it('omits a marker that decluttering hid', () => {
    expect(findTargetIds([createTargetMarker('shown', 100), createTargetMarker('hidden', 104)], 104, 300)).toEqual([
      'shown',
    ]);
  });

  it('finds nothing beyond 22 dp from a symbol', () => {
    expect(findTargetIds([createTargetMarker('site', 100)], 123, 300)).toEqual([]);
  });
});
