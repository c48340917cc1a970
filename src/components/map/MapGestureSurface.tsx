import { useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { createGestureDispatcher, type MapGestureHandlers } from './gestures/createGestureDispatcher';
import { createMapGesture } from './gestures/createMapGesture';
import { useMapEngine } from './MapContext';

/** Touches do not pass through a navigator, so each screen renders this transparent view behind its panels. */
export function MapGestureSurface(handlers: MapGestureHandlers): ReactElement {
  const { t } = useTranslation('map');
  const engine = useMapEngine();
  const dispatcher = useMemo(() => createGestureDispatcher(engine), [engine]);
  const isDragEnabled = handlers.drag !== undefined;
  const isInertiaEnabled = !useReducedMotion();

  useEffect(() => dispatcher.setHandlers(handlers), [dispatcher, handlers]);

  const gesture = useMemo(() => {
    const { cameraState, scene } = engine;
    return createMapGesture({
      cameraState,
      scene,
      isDragEnabled,
      isInertiaEnabled,
      onMessage: dispatcher.dispatchMessage,
    });
  }, [dispatcher, engine, isDragEnabled, isInertiaEnabled]);

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={t('map')} collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
