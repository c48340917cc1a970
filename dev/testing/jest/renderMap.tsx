import { AlphaType, ColorType, Skia, type SkPicture } from '@shopify/react-native-skia';
import { act, render, screen } from '@testing-library/react-native';
import { Profiler, useEffect, type ReactNode } from 'react';
import { Dimensions } from 'react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Portal } from 'react-native-paper';

import { FormattersProvider } from '../../../src/components/FormattersProvider';
import { MapProvider, projectToScreen } from '../../../src/components/map';
import { setCamera } from '../../../src/components/map/camera/cameraMotion';
import { useMapEngine, type MapEngine } from '../../../src/components/map/MapContext';
import type { LatLon } from '../../../src/domain/geodesy/latLon';
import type { Point } from '../../../src/domain/geodesy/mercator';
import { DEFAULT_UNIT_PREFERENCES } from '../../../src/domain/units/unitPreferences';
import { ChartMap } from '../../../src/features/chart';
import { getPackLibrary, type PackLibraryState } from '../../../src/features/packs/library/packLibrary';
import { ServicesContext } from '../../../src/hooks/useServices';
import { UserScopeContext } from '../../../src/hooks/useUserScope';
import type { AppServices } from '../../../src/services/AppServices';
import { createUserScope } from '../../../src/services/UserScope';
import { createFakeServices } from '../createFakeServices';
import { createCameraFixture, type CameraFixtureOptions } from '../mapFixtures';

type Rgba = [red: number, green: number, blue: number, alpha: number];

interface RenderMapOptions {
  readonly camera?: CameraFixtureOptions;
  readonly packs?: Partial<Pick<PackLibraryState, 'navdb' | 'tileSources' | 'elevationReader'>>;
  readonly services?: AppServices;
}

const { width: WIDTH, height: HEIGHT } = createCameraFixture();
/** Exceeds the longest camera transition plus the view's settle delay. */
const SETTLE_DURATION_MS = 1200;

function EngineProbe({ onEngine }: { onEngine: (engine: MapEngine) => void }) {
  const engine = useMapEngine();
  useEffect(() => onEngine(engine), [engine, onEngine]);
  return null;
}

/** Needs fake timers. The second pass builds the layers that the first pass's renders registered. */
export async function waitForMapIdle() {
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS));
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS));
}

/** Renders `ChartMap` on the canvas of `createCameraFixture`, with `children` as the screen above it. */
export async function renderMap(
  children: ReactNode,
  { camera, packs = {}, services = createFakeServices() }: RenderMapOptions = {},
) {
  const scope = createUserScope('test-user', services);
  await getPackLibrary(scope).loading;
  getPackLibrary(scope).store.setState(packs);
  const dimensions = { width: WIDTH, height: HEIGHT, scale: 1, fontScale: 1 };
  Dimensions.set({ window: dimensions, screen: dimensions });

  const onRender = jest.fn();
  const { cameraState, cameraController } = await new Promise<MapEngine>((resolve) =>
    render(
      <GestureHandlerRootView>
        <ServicesContext value={services}>
          <UserScopeContext value={scope}>
            <FormattersProvider units={DEFAULT_UNIT_PREFERENCES}>
              <Profiler id="map" onRender={onRender}>
                <MapProvider>
                  <EngineProbe onEngine={resolve} />
                  <ChartMap />
                  <Portal.Host>{children}</Portal.Host>
                </MapProvider>
              </Profiler>
            </FormattersProvider>
          </UserScopeContext>
        </ServicesContext>
      </GestureHandlerRootView>,
    ),
  );
  setCamera(cameraState, createCameraFixture(camera));
  await waitForMapIdle();

  return {
    onRender,
    cameraController,
    getCamera: () => cameraState.camera.get(),
    projectPosition: (position: LatLon) => projectToScreen(cameraState.camera.get(), position),
  };
}

export function getMapPicture(): SkPicture {
  return screen.UNSAFE_root.findByType('skPicture').props.picture.get();
}

/** Rasterizes the picture that the map's canvas shows, at one pixel per dp. */
export function captureMapPixels() {
  const surface = Skia.Surface.Make(WIDTH, HEIGHT);
  surface?.getCanvas().drawPicture(getMapPicture());
  const imageInfo = { width: WIDTH, height: HEIGHT, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const bytes = surface?.getCanvas().readPixels(0, 0, imageInfo);
  surface?.dispose();
  if (!bytes) throw new Error(`Could not read a ${WIDTH} by ${HEIGHT} surface`);

  const getPixel = ({ x, y }: Point): Rgba => {
    const offset = (Math.floor(y) * WIDTH + Math.floor(x)) * 4;
    return [bytes[offset], bytes[offset + 1], bytes[offset + 2], bytes[offset + 3]];
  };

  /** Its coordinates are NaN when no pixel has the colour. */
  const findCentroid = ([red, green, blue, alpha]: Rgba): Point => {
    let [sumX, sumY, pixelCount] = [0, 0, 0];
    for (let offset = 0; offset < bytes.length; offset += 4) {
      if (
        bytes[offset] !== red ||
        bytes[offset + 1] !== green ||
        bytes[offset + 2] !== blue ||
        bytes[offset + 3] !== alpha
      )
        continue;
      sumX += ((offset / 4) % WIDTH) + 0.5;
      sumY += Math.floor(offset / 4 / WIDTH) + 0.5;
      pixelCount += 1;
    }
    return { x: sumX / pixelCount, y: sumY / pixelCount };
  };

  return { getPixel, findCentroid };
}

function createPointerEvent({ x, y }: Point) {
  return { x, y, absoluteX: x, absoluteY: y };
}

export async function fireMapGesture(testId: string, events: object[]) {
  fireGestureHandler(getByGestureTestId(testId), events);
  await waitForMapIdle();
}

export function tapMap(point: Point, testId = 'map-tap') {
  return fireMapGesture(
    testId,
    [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ ...createPointerEvent(point), state })),
  );
}

/** `endEvent` overrides the fields of the last event, such as its state or velocity. */
export function dragOnMap(from: Point, to: Point, endEvent: object = {}) {
  const start = { ...createPointerEvent(from), translationX: 0, translationY: 0 };
  const end = { ...createPointerEvent(to), translationX: to.x - from.x, translationY: to.y - from.y };
  return fireMapGesture('map-pan', [
    { ...start, state: State.BEGAN },
    { ...start, state: State.ACTIVE },
    end,
    { ...end, state: State.END, velocityX: 0, velocityY: 0, ...endEvent },
  ]);
}

/** Matches a point within half a dp. */
export function matchPoint({ x, y }: Point) {
  return { x: expect.closeTo(x, 0), y: expect.closeTo(y, 0) };
}
