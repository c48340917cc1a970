import { makeMutable } from 'react-native-reanimated';
import { isWorkletFunction } from 'react-native-worklets';

import { createCameraFixture } from '../../../dev/testing/mapFixtures';
import { computeDpPerNm } from '../../domain/geodesy/mercator';
import * as cameraMotion from './camera/cameraMotion';
import { computeBoxCenter, computeVisibleArea } from './camera/visibleArea';
import { createMapGesture } from './gestures/createMapGesture';
import { disposeSceneLayers } from './scene/compileLayer';
import { drawScene } from './scene/drawScene';
import { drawVehicle } from './scene/drawVehicle';
import { computeViewDeviation, unprojectFromScreen } from './scene/mapView';
import { recordPicture } from './scene/recordPicture';

/** Library functions whose native builds run on the UI thread, and the callback that `scheduleOnRN` receives. */
const EXEMPT_NAMES = ['scheduleOnRN', 'withTiming', 'cancelAnimation', 'onMessage'];

/** A capture is undefined when a worklet is declared above a value that it uses. */
function listInvalidCaptures(name: string, value: unknown): string[] {
  if (EXEMPT_NAMES.includes(name)) return [];
  if (!isWorkletFunction(value)) return value === undefined || typeof value === 'function' ? [name] : [];
  return Object.entries(value.__closure).flatMap(([capturedName, captured]) =>
    listInvalidCaptures(capturedName, captured),
  );
}

// Jest and the browser have one thread, so there a call of an ordinary function from a worklet succeeds.
describe('code that runs on the UI thread', () => {
  it('calls only worklets to move the camera and draw a frame', () => {
    const entryPoints = {
      ...cameraMotion,
      computeBoxCenter,
      computeDpPerNm,
      computeViewDeviation,
      computeVisibleArea,
      disposeSceneLayers,
      drawScene,
      drawVehicle,
      recordPicture,
      unprojectFromScreen,
    };

    expect(Object.entries(entryPoints).flatMap(([name, value]) => listInvalidCaptures(name, value))).toEqual([]);
  });

  it('calls only worklets in gesture callbacks', () => {
    const context = {
      cameraState: { camera: makeMutable(createCameraFixture()) } as cameraMotion.CameraState,
      scene: makeMutable(null),
      isDragEnabled: true,
      isInertiaEnabled: true,
      onMessage: jest.fn(),
    };

    const callbacks = createMapGesture(context)
      .toGestureArray()
      .flatMap(({ handlers }) => Object.entries(handlers).filter(([name]) => name.startsWith('on')));

    expect(callbacks).not.toEqual([]);
    expect(callbacks.flatMap(([name, callback]) => listInvalidCaptures(name, callback))).toEqual([]);
  });
});
