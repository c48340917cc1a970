import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type Camera, type MapType } from 'react-native-maps';

import type { OnlineMapCamera, OnlineMapType, OnlineMapViewProps } from './OnlineMapView';

const GOOGLE_MAP_TYPES: Record<OnlineMapType, MapType> = {
  map: 'standard',
  terrain: 'terrain',
  satellite: 'satellite',
};

function convertToGoogleCamera({ center, zoom, headingDeg }: OnlineMapCamera): Camera {
  return { center: { latitude: center.lat, longitude: center.lon }, zoom, heading: headingDeg, pitch: 0 };
}

export function GoogleMapView({ ref, mapType, padding }: OnlineMapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const latestCameraRef = useRef<Camera | null>(null);
  const [isReady, setIsReady] = useState(false);

  useImperativeHandle(
    ref,
    () => ({
      setCamera(camera) {
        latestCameraRef.current = convertToGoogleCamera(camera);
        if (isReady) mapRef.current?.setCamera(latestCameraRef.current);
      },
    }),
    [isReady],
  );

  useEffect(() => {
    if (isReady && latestCameraRef.current) mapRef.current?.setCamera(latestCameraRef.current);
  }, [isReady]);

  return (
    <MapView
      ref={mapRef}
      testID="google-map"
      provider={PROVIDER_GOOGLE}
      mapType={GOOGLE_MAP_TYPES[mapType]}
      // On Android, applying the padding dereferences the native map, which is null until it is ready.
      mapPadding={isReady ? padding : undefined}
      paddingAdjustmentBehavior="never"
      userInterfaceStyle="light"
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      showsCompass={false}
      showsBuildings={false}
      showsIndoors={false}
      onMapReady={() => setIsReady(true)}
      style={StyleSheet.absoluteFill}
    />
  );
}
