import { act } from '@testing-library/react-native';
import { useEffect } from 'react';

import {
  dragOnMap,
  fireMapGesture,
  getMapPicture,
  matchPoint,
  renderMap,
  tapMap,
  waitForMapIdle,
} from '../../../dev/testing/jest/renderMap';
import { MapGestureSurface, useMapVehicle, type FollowMode } from '.';

const CENTER = { lat: 39, lon: -105 };
const PANEL_PADDING = { top: 0, right: 400, bottom: 0, left: 0 };
const VEHICLE = { lat: 39.2, lon: -104.7, trackTrueDeg: 120 };

function Vehicle({ followMode }: { followMode: FollowMode }) {
  const moveVehicle = useMapVehicle(followMode);
  useEffect(() => {
    moveVehicle({ ...CENTER, trackTrueDeg: 350 }, 0);
    setTimeout(() => moveVehicle(VEHICLE, 1000), 600);
  }, [moveVehicle]);
  return null;
}

jest.useFakeTimers();

describe('gestures', () => {
  it('moves the map with a pan', async () => {
    const map = await renderMap(<MapGestureSurface />);

    await dragOnMap({ x: 100, y: 100 }, { x: 160, y: 70 });

    expect(map.projectPosition(CENTER)).toEqual(matchPoint({ x: 460, y: 270 }));
  });

  it('continues a pan released at 800 dp/s for 200 dp', async () => {
    const map = await renderMap(<MapGestureSurface />);

    await dragOnMap({ x: 100, y: 100 }, { x: 160, y: 100 }, { velocityX: 800 });

    expect(map.projectPosition(CENTER)).toEqual(matchPoint({ x: 660, y: 300 }));
  });

  it('scales the map about the focal point of a pinch', async () => {
    const map = await renderMap(<MapGestureSurface />);

    await fireMapGesture(
      'map-pinch',
      [1, 1, 1, 1.5, 2].map((scale) => ({ focalX: 300, focalY: 350, scale })),
    );

    expect(map.projectPosition(CENTER)).toEqual(matchPoint({ x: 500, y: 250 }));
  });

  it('keeps the tapped position in place when a double tap zooms in', async () => {
    const map = await renderMap(<MapGestureSurface />);

    await tapMap({ x: 300, y: 350 }, 'map-double-tap');

    expect(map.projectPosition(CENTER)).toEqual(matchPoint({ x: 500, y: 250 }));
  });

  it.each([
    [90, 270],
    [8, 0],
  ])('after a clockwise twist of %d° has the heading %d°', async (twistDeg, expectedHeadingDeg) => {
    const map = await renderMap(<MapGestureSurface />);

    await fireMapGesture(
      'map-rotation',
      [0, 0, 0, (twistDeg * Math.PI) / 180].map((rotation) => ({ rotation })),
    );

    expect(map.getCamera().headingDeg).toBeCloseTo(expectedHeadingDeg);
  });

  it('reports the position of a long press', async () => {
    const onLongPress = jest.fn();
    await renderMap(<MapGestureSurface onLongPress={onLongPress} />);

    await tapMap({ x: 400, y: 300 }, 'map-long-press');

    expect(onLongPress.mock.calls[0][0].position).toEqual({ lat: expect.closeTo(39), lon: expect.closeTo(-105) });
  });
});

describe('camera commands', () => {
  const BOUNDS = { west: 9, south: -1, east: 11, north: 1 };

  it('keeps bounds fitted when a panel opens', async () => {
    const map = await renderMap(null);
    map.cameraController.fitBounds(BOUNDS);
    await waitForMapIdle();

    act(() => void map.cameraController.addPadding(PANEL_PADDING));
    await waitForMapIdle();

    expect(map.projectPosition({ lat: 0, lon: 10 })).toEqual(matchPoint({ x: 200, y: 300 }));
  });

  it('does not fit the bounds again after the user panned', async () => {
    const map = await renderMap(<MapGestureSurface />);
    map.cameraController.fitBounds(BOUNDS);
    await waitForMapIdle();
    await dragOnMap({ x: 100, y: 100 }, { x: 150, y: 100 });

    act(() => void map.cameraController.addPadding(PANEL_PADDING));
    await waitForMapIdle();

    expect(map.projectPosition({ lat: 0, lon: 10 })).toEqual(matchPoint({ x: 450, y: 300 }));
  });

  it('adds up zoom steps that overlap in time', async () => {
    const map = await renderMap(null);

    map.cameraController.zoomBy(1);
    await act(() => jest.advanceTimersByTimeAsync(100));
    map.cameraController.zoomBy(1);
    await waitForMapIdle();

    expect(map.getCamera().zoom).toBeCloseTo(12);
  });

  it('records no frame while idle', async () => {
    await renderMap(<Vehicle followMode="trackUp" />);
    const picture = getMapPicture();

    await waitForMapIdle();

    expect(getMapPicture() === picture).toBe(true);
  });
});

describe('following the vehicle', () => {
  it('centres the vehicle north-up', async () => {
    const map = await renderMap(<Vehicle followMode="northUp" />);

    expect(map.projectPosition(VEHICLE)).toEqual(matchPoint({ x: 400, y: 300 }));
  });

  it('turns the map to the track', async () => {
    const map = await renderMap(<Vehicle followMode="trackUp" />);

    expect(map.getCamera().headingDeg).toBeCloseTo(120, 0);
  });

  it('moves a stationary vehicle clear of a panel that opens', async () => {
    const map = await renderMap(<Vehicle followMode="northUp" />);

    act(() => void map.cameraController.addPadding(PANEL_PADDING));
    await waitForMapIdle();

    expect(map.projectPosition(VEHICLE)).toEqual(matchPoint({ x: 200, y: 300 }));
  });

  it('stops when the user pans', async () => {
    const map = await renderMap(
      <>
        <Vehicle followMode="northUp" />
        <MapGestureSurface />
      </>,
    );

    await dragOnMap({ x: 100, y: 100 }, { x: 150, y: 100 });

    expect(map.projectPosition(VEHICLE)).toEqual(matchPoint({ x: 450, y: 300 }));
  });
});
