import { useCallback, useRef, type ReactElement } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  computeBoxCenter,
  computeVisibleArea,
  unprojectFromScreen,
  useLiveCamera,
  useMapViewport,
} from '../../components/map';
import { useServices } from '../../hooks/useServices';
import type { OnlineMapCamera, OnlineMapHandle, OnlineMapType } from '../../services/onlineMap/OnlineMapView';

/** The online provider's view, following the app's camera. The padding keeps the provider's logo clear of panels. */
export function OnlineBaseMap({ mapType }: { readonly mapType: OnlineMapType }): ReactElement {
  const { OnlineMapView } = useServices();
  const { padding } = useMapViewport();
  const liveCamera = useLiveCamera();
  const mapRef = useRef<OnlineMapHandle>(null);
  const setOnlineCamera = useCallback((camera: OnlineMapCamera) => mapRef.current?.setCamera(camera), []);

  useAnimatedReaction(
    () => liveCamera.get(),
    (camera) => {
      const center = unprojectFromScreen(camera, computeBoxCenter(computeVisibleArea(camera, padding)));
      scheduleOnRN(setOnlineCamera, { center, zoom: camera.zoom, headingDeg: camera.headingDeg });
    },
  );

  return <OnlineMapView ref={mapRef} mapType={mapType} padding={padding} />;
}
