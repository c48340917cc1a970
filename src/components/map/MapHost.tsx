import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Canvas, Picture, useTypeface } from '@shopify/react-native-skia';
import { memo, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { useMapEngine } from './MapContext';
import { createSpriteFactory } from './scene/createSpriteFactory';
import { drawScene } from './scene/drawScene';
import { drawVehicle } from './scene/drawVehicle';
import { recordPicture } from './scene/recordPicture';

/** The transparent canvas that draws every layer. It must fill the window, and it receives no touches. */
export const MapHost = memo(function MapHost({ isNight }: { readonly isNight: boolean }): ReactElement {
  const { cameraState, scene, cameraController, sceneController } = useMapEngine();
  const { camera, vehiclePose } = cameraState;
  const medium = useTypeface(Inter_500Medium);
  const bold = useTypeface(Inter_700Bold);
  const [failure, setFailure] = useState<{ readonly error: unknown } | null>(null);

  useEffect(() => {
    const sprites = createSpriteFactory(medium && bold ? { medium, bold } : null, isNight);
    return sceneController.attachHost({ sprites, isNight, onError: (error) => setFailure({ error }) });
  }, [bold, isNight, medium, sceneController]);

  const picture = useDerivedValue(() => {
    const currentScene = scene.get();
    const currentCamera = camera.get();
    const pose = vehiclePose.get();
    return recordPicture((canvas) => {
      if (!currentScene) return;
      drawScene(canvas, currentScene, currentCamera);
      if (currentScene.vehicle && pose) drawVehicle(canvas, currentScene.vehicle, pose, currentCamera);
    });
  });

  // Layers are built outside React. Rethrowing here delivers their failure to the map's error boundary.
  if (failure) throw failure.error;

  return (
    <View
      testID="map-host"
      style={styles.container}
      onLayout={({ nativeEvent: { layout } }) => cameraController.setSize(layout.width, layout.height)}
    >
      <Canvas style={styles.canvas} colorSpace="srgb">
        <Picture picture={picture} />
      </Canvas>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  canvas: { flex: 1 },
});
