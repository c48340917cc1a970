import { act, fireEvent, screen } from '@testing-library/react-native';

import { captureMapPixels, renderMap, waitForMapIdle } from '../../../../dev/testing/jest/renderMap';
import { createNorthboundMission, planOverTerrain } from '../../../../dev/testing/terrainFixtures';
import { createBoxRing, createSigmetFixture, createWeatherSetFixture } from '../../../../dev/testing/weatherFixtures';
import { WeatherOverlay } from './WeatherOverlay';

const CENTER = { lat: 0, lon: 0 };
const WEST_OF_AREA = { lat: 0, lon: -0.4 };
const AREA = { west: -0.3, south: -0.3, east: 0.3, north: 0.3 };

async function renderOverlay(options: Parameters<typeof createWeatherSetFixture>[0]) {
  const plan = await planOverTerrain(
    createNorthboundMission([10]),
    undefined,
    createWeatherSetFixture({ bounds: AREA, ...options }),
  );
  const { projectPosition } = await renderMap(<WeatherOverlay plan={plan} />, { camera: { center: CENTER, zoom: 10 } });

  /** How much the overlay shifts the colour at the centre from green to red. */
  return function measureRedShift() {
    const { getPixel } = captureMapPixels();
    const [inside, outside] = [CENTER, WEST_OF_AREA].map((position) => getPixel(projectPosition(position)));
    return inside[0] - inside[1] - (outside[0] - outside[1]);
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('WeatherOverlay', () => {
  it('draws wind barbs', async () => {
    await renderOverlay({ windDirDeg: 270, windKt: 25 });

    // mapColors.wind
    expect(captureMapPixels().findCentroid([0x0e, 0x74, 0x90, 0xff]).x).not.toBeNaN();
  });

  it.each([
    ['IFR visibility', { visKm: 3 }],
    ['a valid SIGMET', { reports: [createSigmetFixture({ polygon: createBoxRing(AREA) })] }],
  ])('shades %s in red', async (_description, options) => {
    expect((await renderOverlay(options))()).toBeGreaterThan(10);
  });

  it.each([
    ['VFR visibility', { visKm: 20 }],
    ['an unknown visibility', { visKm: null }],
    [
      'an expired SIGMET',
      { reports: [createSigmetFixture({ polygon: createBoxRing(AREA), validTo: '2027-01-10T15:00:00Z' })] },
    ],
  ])('does not shade %s', async (_description, options) => {
    expect((await renderOverlay(options))()).toBe(0);
  });

  it('follows the time slider into the forecast period', async () => {
    const measureRedShift = await renderOverlay({
      visKm: 3,
      startAt: '2027-01-10T18:00:00Z',
      endAt: '2027-01-10T22:00:00Z',
    });
    await act(async () => fireEvent.press(screen.getByText('No forecast at 16:00Z')));

    fireEvent(screen.getByLabelText('Time'), 'valueChange', 3);
    await waitForMapIdle();

    expect(screen.getByText('GFS · 500 ft · 19:30Z')).toBeOnTheScreen();
    expect(measureRedShift()).toBeGreaterThan(10);
  });
});
