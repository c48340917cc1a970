import { Skia } from '@shopify/react-native-skia';
import { makeMutable } from 'react-native-reanimated';

import { captureMapPixels, dragOnMap, renderMap, waitForMapIdle } from '../../../dev/testing/jest/renderMap';
import { createElevationFixture, createNavdbFixture, createSiteFixture } from '../../../dev/testing/packFixtures';
import { createCirclePath, MapGestureSurface, useMapLayer, type MapLayerContent } from '../../components/map';
import { WORLD_BOUNDS } from '../../domain/geodesy/boxIntersection';
import type { LatLon } from '../../domain/geodesy/latLon';
import type { TileSource } from '../../domain/packs/tileSource';
import { METRES_PER_FOOT } from '../../domain/units/conversionFactors';
import { MapChrome, TerrainAwarenessLayer } from '.';

/** Far from the world's origin, where 32-bit floats are coarsest. */
const LANDMARK = { lat: -45.021_37, lon: 168.739_21 };
const WHITE = [255, 255, 255, 255];
const GREEN = [0, 255, 0, 255];

const DISC_RADIUS_PX = 40;
const blankTiles = new Map<string, Uint8Array | null>();

function encodeImage(background: string, discX: number, discY: number): Uint8Array | null {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color('blue'));
  const surface = Skia.Surface.Make(512, 512);
  surface?.getCanvas().clear(Skia.Color(background));
  surface?.getCanvas().drawCircle(discX, discY, DISC_RADIUS_PX, paint);
  const bytes = surface?.makeImageSnapshot().encodeToBytes() ?? null;
  surface?.dispose();
  return bytes;
}

/** Has a blue disc at the landmark, located with OpenStreetMap's published tile formula. */
function encodeTile(zoom: number, x: number, y: number, background: string): Uint8Array | null {
  const latitudeRad = (LANDMARK.lat * Math.PI) / 180;
  const discX = (((LANDMARK.lon + 180) / 360) * 2 ** zoom - x) * 512;
  const discY =
    (((1 - Math.log(Math.tan(latitudeRad) + 1 / Math.cos(latitudeRad)) / Math.PI) / 2) * 2 ** zoom - y) * 512;
  const showsDisc = [discX, discY].every((coordinate) => Math.abs(coordinate - 256) < 256 + DISC_RADIUS_PX);
  if (showsDisc) return encodeImage(background, discX, discY);

  if (!blankTiles.has(background)) blankTiles.set(background, encodeImage(background, discX, discY));
  return blankTiles.get(background) ?? null;
}

function createTileSource(overrides: Partial<TileSource> = {}, background = 'white'): TileSource {
  const readTile = async (zoom: number, x: number, y: number) =>
    x < 0 || x >= 2 ** zoom ? null : encodeTile(zoom, x, y, background);
  return {
    id: background,
    bounds: WORLD_BOUNDS,
    isWorld: true,
    minZoom: 0,
    maxZoom: 17,
    attribution: '',
    readTile,
    ...overrides,
  };
}

function Overlay({ content }: { content: MapLayerContent }) {
  useMapLayer('overlay', content);
  return null;
}

function createMarkerContent(): MapLayerContent {
  const symbol = { radius: 9, shapes: [{ path: createCirclePath(9), fillColor: 'red' }] };
  return { markers: [{ position: LANDMARK, symbol, priority: 1 }] };
}

/** A diamond about 18 dp wide. */
function createPolygonContent(zoom: number): MapLayerContent {
  const radiusDeg = 12 / 2 ** zoom;
  const ring = [
    [0.7, 0],
    [0, 1],
    [-0.7, 0],
    [0, -1],
  ].map(([north, east]) => ({ lat: LANDMARK.lat + north * radiusDeg, lon: LANDMARK.lon + east * radiusDeg }));
  return { polygons: [{ ring, fillColor: 'red' }] };
}

function measureRegistrationErrorDp(): number {
  const { findCentroid } = captureMapPixels();
  const [inTile, inOverlay] = [findCentroid([0, 0, 255, 255]), findCentroid([255, 0, 0, 255])];
  return Math.hypot(inTile.x - inOverlay.x, inTile.y - inOverlay.y);
}

jest.useFakeTimers();

describe.each([
  ['marker', createMarkerContent],
  ['polygon', createPolygonContent],
])('registration of a %s with the tiles', (_, createContent) => {
  it.each([
    [5, 0],
    [5, 122],
    [17, 0],
    [17, 122],
  ])('is within 0.5 dp at zoom %d and heading %d° after a pan', async (zoom, headingDeg) => {
    await renderMap(
      <>
        <Overlay content={createContent(zoom)} />
        <MapGestureSurface />
      </>,
      {
        camera: { center: { lat: LANDMARK.lat + 100 / 2 ** zoom, lon: LANDMARK.lon }, zoom, headingDeg },
        packs: { tileSources: [createTileSource()] },
      },
    );

    await dragOnMap({ x: 100, y: 100 }, { x: 161, y: 63 });

    expect(measureRegistrationErrorDp()).toBeLessThan(0.5);
  });
});

describe('tiles', () => {
  it('scales the highest level of a pack, in register, beyond that level', async () => {
    const tileSources = [createTileSource({ maxZoom: 15 })];

    await renderMap(<Overlay content={createMarkerContent()} />, {
      camera: { center: LANDMARK, zoom: 17 },
      packs: { tileSources },
    });

    expect(measureRegistrationErrorDp()).toBeLessThan(0.5);
  });

  it('draws an ancestor, in register, while a tile loads', async () => {
    const source = createTileSource();
    const readTile: TileSource['readTile'] = (zoom, x, y) =>
      zoom === 12 ? new Promise(jest.fn()) : source.readTile(zoom, x, y);

    await renderMap(<Overlay content={createMarkerContent()} />, {
      camera: { center: LANDMARK, zoom: 12 },
      packs: { tileSources: [{ ...source, readTile }] },
    });

    expect(measureRegistrationErrorDp()).toBeLessThan(1);
  });

  it('draws a regional pack above the world', async () => {
    const region = createTileSource(
      { isWorld: false, bounds: { west: -105, south: 38, east: -100, north: 40 } },
      'lime',
    );

    await renderMap(null, { packs: { tileSources: [createTileSource({ maxZoom: 5 }), region] } });

    const { getPixel } = captureMapPixels();
    expect([390, 410].map((x) => getPixel({ x, y: 300 }))).toEqual([WHITE, GREEN]);
  });

  it('covers both sides of the antimeridian without a seam', async () => {
    await renderMap(null, {
      camera: { center: { lat: 0, lon: 180 }, zoom: 4.3 },
      packs: { tileSources: [createTileSource()] },
    });

    const { getPixel } = captureMapPixels();
    expect([0, 399, 400, 799].map((x) => getPixel({ x, y: 300 }))).toEqual([WHITE, WHITE, WHITE, WHITE]);
  });

  it.each([40, 400])('renders no React component for a pan of %d dp', async (distanceDp) => {
    const packs = { tileSources: [createTileSource()], navdb: createNavdbFixture({ points: [createSiteFixture()] }) };
    const map = await renderMap(
      <>
        <MapGestureSurface />
        <MapChrome />
      </>,
      { packs },
    );
    map.onRender.mockClear();

    await dragOnMap({ x: 100, y: 100 }, { x: 100 + distanceDp, y: 100 });

    expect(map.projectPosition(createSiteFixture()).x).toBeCloseTo(400 + distanceDp);
    expect(map.onRender).not.toHaveBeenCalled();
  });
});

describe('terrain awareness', () => {
  const BOUNDS = { west: -105.2, south: 38.8, east: -104.8, north: 39.2 };
  const SHADES = { no: [0, 0, 0], amber: [245, 158, 11], red: [229, 56, 59], grey: [63, 63, 70] };

  async function renderTerrain(getElevationM: (position: LatLon) => number | null, initialAltFt: number) {
    const altFt = makeMutable<number | null>(initialAltFt);
    const elevationReader = createElevationFixture({ bounds: BOUNDS, getElevationM, samplesPerDegree: 600 });
    await renderMap(<TerrainAwarenessLayer altFt={altFt} />, { camera: { zoom: 8 }, packs: { elevationReader } });
    return altFt;
  }

  function getCenterShade(): string | undefined {
    const pixel = captureMapPixels().getPixel({ x: 400, y: 300 });
    return Object.entries(SHADES).find(([, rgb]) =>
      rgb.every((value, channel) => Math.abs(value - pixel[channel]) < 4),
    )?.[0];
  }

  it.each([
    [9480, 10_000, 'no'],
    [9520, 10_000, 'amber'],
    [9880, 10_000, 'amber'],
    [9920, 10_000, 'red'],
    [14_000, 10_000, 'red'],
    [-1300, 0, 'no'],
    [-200, 0, 'amber'],
  ])('gives terrain at %d ft, from %d ft, %s shading', async (elevationFt, altFt, expectedShade) => {
    await renderTerrain(() => elevationFt * METRES_PER_FOOT, altFt);

    expect(getCenterShade()).toBe(expectedShade);
  });

  it('shades a void grey', async () => {
    await renderTerrain(() => null, 10_000);

    expect(getCenterShade()).toBe('grey');
  });

  it('follows a descent', async () => {
    const altFt = await renderTerrain(() => 1000, 10_000);

    altFt.set(3300);
    await waitForMapIdle();

    expect(getCenterShade()).toBe('red');
  });
});
