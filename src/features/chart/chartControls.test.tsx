import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { UIManager } from 'react-native';
import MapView from 'react-native-maps';

import { createFakeServices } from '../../../dev/testing/createFakeServices';
import { captureMapPixels, dragOnMap, renderMap, tapMap, waitForMapIdle } from '../../../dev/testing/jest/renderMap';
import {
  createAirspaceFixture,
  createNavdbFixture,
  createObstacleFixture,
  createSiteFixture,
} from '../../../dev/testing/packFixtures';
import { Button } from '../../components/Button';
import { MapGestureSurface } from '../../components/map';
import type { RoutePoint } from '../../domain/mission/mission';
import { GoogleMapView } from '../../services/onlineMap/GoogleMapView';
import { ChartFeatureCard, findChartFeatures, MapChrome, MapLayersButton, type ChartFeature } from '.';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
jest.useFakeTimers();

const CENTER = { x: 400, y: 300 };
const HELIPORT = createSiteFixture({ kind: 'heliport', ident: '19CO', name: 'Memorial Hospital', elevationFt: 6155 });
const PACKS = {
  navdb: createNavdbFixture({
    points: [HELIPORT],
    airspaces: [createAirspaceFixture({ type: 'classD', name: 'Springs' })],
  }),
};

function ChartScreen({ onAdd = jest.fn() }: { onAdd?: (point: RoutePoint) => void }) {
  const [features, setFeatures] = useState<ChartFeature[]>([]);
  return (
    <>
      <MapGestureSurface onTap={({ targets }) => setFeatures(findChartFeatures(targets))} />
      <ChartFeatureCard
        features={features}
        onClose={() => setFeatures([])}
        renderActions={(point) => <Button label="Add to route" onPress={() => onAdd(point)} />}
      />
      <MapLayersButton />
      <MapChrome />
    </>
  );
}

async function pressMapControl(role: string, name: string) {
  fireEvent.press(screen.getByRole(role, { name }));
  await waitForMapIdle();
}

describe('feature details', () => {
  it('shows the elevation of a tapped heliport', async () => {
    await renderMap(<ChartScreen />, { packs: PACKS });

    await tapMap({ x: 410, y: 305 });

    expect(screen.getByLabelText('Elevation: 6,155 ft')).toBeOnTheScreen();
  });

  it('passes the tapped site to the action as a route point', async () => {
    const onAdd = jest.fn();
    await renderMap(<ChartScreen onAdd={onAdd} />, { packs: PACKS });
    await tapMap(CENTER);

    await pressMapControl('button', 'Add to route');

    expect(onAdd).toHaveBeenCalledWith({
      lat: 39,
      lon: -105,
      kind: 'heliport',
      name: '19CO',
      navRef: '19CO',
      description: 'Memorial Hospital',
      elevationFt: 6155,
    });
  });

  it('opens the airspace that is listed with a tapped site', async () => {
    await renderMap(<ChartScreen />, { packs: PACKS });
    await tapMap(CENTER);

    await pressMapControl('button', 'Springs');

    expect(screen.getByRole('heading', { name: 'Springs' })).toBeOnTheScreen();
  });

  it.each([
    [9, false],
    [10.5, true],
  ])('at zoom %d, finding a 200 ft tower is %s', async (zoom, isExpected) => {
    const navdb = createNavdbFixture({ obstacles: [createObstacleFixture({ heightAglFt: 200 })] });
    await renderMap(<ChartScreen />, { camera: { zoom }, packs: { navdb } });

    await tapMap(CENTER);

    expect(screen.queryByLabelText('Height above ground: 200 ft') !== null).toBe(isExpected);
  });
});

describe('layer picker', () => {
  it('removes a layer that is switched off from the canvas', async () => {
    await renderMap(<ChartScreen />, { packs: PACKS });
    const [, , , alphaBefore] = captureMapPixels().getPixel(CENTER);
    await pressMapControl('button', 'Map layers');

    await pressMapControl('switch', 'Airports and heliports');

    const [, , , alphaAfter] = captureMapPixels().getPixel(CENTER);
    expect([alphaBefore, alphaAfter]).toEqual([255, 0]);
  });

  it('keeps night mode after a restart', async () => {
    const services = createFakeServices();
    await renderMap(<ChartScreen />, { services });
    await pressMapControl('button', 'Map layers');
    await pressMapControl('switch', 'Night mode');
    screen.unmount();

    await renderMap(<ChartScreen />, { services: createFakeServices(services.fileStore) });
    await pressMapControl('button', 'Map layers');

    expect(screen.getByRole('switch', { name: 'Night mode' })).toBeChecked();
  });
});

describe('chrome', () => {
  it('labels the scale bar 5 NM at 15.6 dp per NM', async () => {
    await renderMap(<ChartScreen />);

    expect(screen.getByLabelText('Scale bar: 5 NM')).toBeOnTheScreen();
  });

  it('turns the map north-up from the compass', async () => {
    const map = await renderMap(<ChartScreen />, { camera: { headingDeg: 70 } });

    await pressMapControl('button', 'Turn the map north-up');

    expect(map.getCamera().headingDeg).toBeCloseTo(0);
  });

  it('restores the map with Retry after a layer failed', async () => {
    const logError = jest.spyOn(console, 'error').mockImplementation();
    const findAirspacesInBox = jest
      .fn(() => [])
      .mockImplementationOnce(() => {
        throw new RangeError('offset is out of bounds');
      });
    await renderMap(<ChartScreen />, { packs: { navdb: { ...PACKS.navdb, findAirspacesInBox } } });
    logError.mockRestore();

    await pressMapControl('button', 'Retry');

    expect(captureMapPixels().getPixel(CENTER)[3]).toBe(255);
  });

  it('says where the packs have no airspace or obstacle data', async () => {
    await renderMap(<ChartScreen />);

    expect(screen.getByText('No airspace or obstacle data here')).toBeOnTheScreen();
  });
});

describe("Google's view", () => {
  const setGoogleCamera = jest.spyOn(MapView.prototype, 'setCamera').mockImplementation();
  const queryGoogleMap = () => screen.queryByTestId('google-map', { includeHiddenElements: true });

  async function renderGoogleMap() {
    jest.spyOn(UIManager, 'hasViewManagerConfig').mockReturnValue(true);
    const services = { ...createFakeServices(), OnlineMapView: GoogleMapView };
    const map = await renderMap(<ChartScreen />, {
      camera: { center: { lat: 0, lon: 0 }, zoom: 4, headingDeg: 180 },
      services,
    });
    fireEvent(queryGoogleMap(), 'mapReady');
    return { ...map, services };
  }

  it('receives the camera once it is ready', async () => {
    await renderGoogleMap();

    expect(setGoogleCamera).toHaveBeenLastCalledWith({
      center: { latitude: 0, longitude: 0 },
      zoom: 4,
      heading: 180,
      pitch: 0,
    });
  });

  it('follows a pan of 256 dp, which is 22.5° at zoom 4', async () => {
    await renderGoogleMap();

    await dragOnMap({ x: 100, y: 100 }, { x: 356, y: 100 });

    expect(setGoogleCamera.mock.lastCall?.[0].center?.longitude).toBeCloseTo(22.5);
  });

  it('is centred in the area that a panel leaves', async () => {
    const { cameraController } = await renderGoogleMap();

    act(() => void cameraController.addPadding({ top: 0, right: 512, bottom: 0, left: 0 }));
    await waitForMapIdle();

    expect(setGoogleCamera.mock.lastCall?.[0].center?.longitude).toBeCloseTo(22.5);
  });

  it('is unmounted when the connection is lost', async () => {
    const { services } = await renderGoogleMap();

    act(() => services.networkMonitor.setOnline(false));

    expect(queryGoogleMap()).toBeNull();
  });
});
