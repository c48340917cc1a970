import { scaleLinear } from 'd3-scale';
import { Fragment, useImperativeHandle, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { G, Line, Text } from 'react-native-svg';

import { anchorCamera, convertWorldToScreen, type Camera } from '../../src/components/map/camera/camera';
import { computeBoxCenter, computeVisibleArea } from '../../src/components/map/camera/visibleArea';
import { createMapView } from '../../src/components/map/scene/mapView';
import { fontFamilies, mapColors } from '../../src/config/theme';
import { normalizeSignedAngleDeg } from '../../src/domain/geodesy/angles';
import { computeLongitudeSpanDeg } from '../../src/domain/geodesy/boundingBox';
import { projectToWorld, type Point } from '../../src/domain/geodesy/mercator';
import type { OnlineMapCamera, OnlineMapViewProps } from '../../src/services/onlineMap/OnlineMapView';

const LINE_SPACING_DP = 170;
/** Exceeds the diagonal of any window, so that a rotated line still crosses it. */
const LINE_HALF_LENGTH_DP = 4000;
const TEXT_PROPS = { fill: mapColors.townLabel, fontFamily: fontFamilies.medium, fontSize: 10 };

function formatDegrees(angleDeg: number, positiveSuffix: string, negativeSuffix: string): string {
  return `${Number(Math.abs(angleDeg).toFixed(4))}°${angleDeg < 0 ? negativeSuffix : positiveSuffix}`;
}

/** Draws north-up about the canvas centre, inside a group that the camera's heading rotates. */
function Graticule({ camera, labelOrigin }: { readonly camera: Camera; readonly labelOrigin: Point }): ReactElement {
  const { bounds, screenBox } = createMapView(camera, false);
  const northUpCamera = { ...camera, headingDeg: 0 };
  const longitudes = scaleLinear([bounds.west, bounds.west + computeLongitudeSpanDeg(bounds)], [0, 1]).ticks(
    (screenBox.right - screenBox.left) / LINE_SPACING_DP,
  );
  const latitudes = scaleLinear([bounds.south, bounds.north], [0, 1]).ticks(
    (screenBox.bottom - screenBox.top) / LINE_SPACING_DP,
  );
  return (
    <G transform={`rotate(${-camera.headingDeg} ${camera.width / 2} ${camera.height / 2})`}>
      {longitudes.map((lon) => {
        const { x } = convertWorldToScreen(northUpCamera, projectToWorld({ lat: 0, lon }));
        return (
          <Fragment key={lon}>
            <Line
              x1={x}
              x2={x}
              y1={-LINE_HALF_LENGTH_DP}
              y2={LINE_HALF_LENGTH_DP}
              stroke={mapColors.graticule}
              strokeWidth={0.5}
            />
            <Text x={x + 4} y={labelOrigin.y} {...TEXT_PROPS}>
              {formatDegrees(normalizeSignedAngleDeg(lon), 'E', 'W')}
            </Text>
          </Fragment>
        );
      })}
      {latitudes.map((lat) => {
        const { y } = convertWorldToScreen(northUpCamera, projectToWorld({ lat, lon: 0 }));
        return (
          <Fragment key={lat}>
            <Line
              x1={-LINE_HALF_LENGTH_DP}
              x2={LINE_HALF_LENGTH_DP}
              y1={y}
              y2={y}
              stroke={mapColors.graticule}
              strokeWidth={0.5}
            />
            <Text x={labelOrigin.x} y={y - 4} {...TEXT_PROPS}>
              {formatDegrees(lat, 'N', 'S')}
            </Text>
          </Fragment>
        );
      })}
    </G>
  );
}

/** Stands in for Google's view in the browser preview, where react-native-maps does not run. */
export function GraticuleMapView({ ref, mapType, padding }: OnlineMapViewProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const [onlineCamera, setOnlineCamera] = useState<OnlineMapCamera | null>(null);
  useImperativeHandle(ref, () => ({ setCamera: setOnlineCamera }), []);

  const area = computeVisibleArea({ width, height }, padding);
  const createCamera = ({ center, zoom, headingDeg }: OnlineMapCamera): Camera =>
    anchorCamera({ x: 0, y: 0, zoom, headingDeg, width, height }, projectToWorld(center), computeBoxCenter(area));
  return (
    <View style={styles.background}>
      <Svg width={width} height={height}>
        {onlineCamera && (
          <Graticule camera={createCamera(onlineCamera)} labelOrigin={{ x: area.left + 12, y: area.bottom - 72 }} />
        )}
        <Text x={area.left + 12} y={area.bottom - 14} {...TEXT_PROPS} fontSize={11}>
          {`Preview grid: a device shows Google's ${mapType} view here`}
        </Text>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { position: 'absolute', inset: 0, backgroundColor: mapColors.graticuleBackground },
});
