import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { computeBoxCenter, computeVisibleArea, useMapViewport, type MapPressEvent } from '../../../components/map';
import { spacing } from '../../../config/theme';
import { useLayout } from '../../../hooks/useLayout';
import { ChartFeatureCard, findChartFeatures } from '../../chart';
import { useEditorFrame, useMissionEditor } from '../../missionEditor';
import { getUserPointStore, useRecord } from '../../records';
import { isUserPointTarget } from '../../userPoints';
import type { RouteToolProps } from '../routeTool';
import { AddToRouteButtons } from './AddToRouteButtons';
import { PositionCard } from './PositionCard';

/** The details of what a tap hit, on the side of the map that is further from the tap. */
export function MapSelectionCard({
  event,
  onOpenTool,
}: RouteToolProps & { readonly event: MapPressEvent }): ReactElement {
  const { isWide } = useLayout();
  const { mapInsets } = useEditorFrame();
  const { padding, ...mapSize } = useMapViewport();
  const { isReadOnly } = useMissionEditor();
  const userPoint = useRecord(getUserPointStore, event.targets.find(isUserPointTarget)?.id);
  const [airspaceEvent, setAirspaceEvent] = useState<MapPressEvent | null>(null);
  const features = findChartFeatures(event.targets);
  const hasSymbol = !userPoint && features.some(({ kind }) => kind === 'point' || kind === 'obstacle');
  const closeCard = (): void => onOpenTool(null);

  const center = computeBoxCenter(computeVisibleArea(mapSize, padding));
  const farSide = event.screenPoint.x < center.x ? 'flex-end' : 'flex-start';
  const farEnd = event.screenPoint.y < center.y ? 'flex-end' : 'flex-start';
  const profileHeight = padding.bottom - mapInsets.bottom;
  const placementStyle: ViewStyle = isWide
    ? { alignItems: farSide, justifyContent: 'flex-end', paddingBottom: profileHeight + spacing.xxl }
    : { alignItems: 'center', justifyContent: farEnd, paddingBottom: profileHeight && profileHeight + spacing.sm };

  return (
    <View style={[styles.area, placementStyle]}>
      {hasSymbol || airspaceEvent === event ? (
        <ChartFeatureCard
          features={features}
          onClose={closeCard}
          renderActions={(point) => !isReadOnly && <AddToRouteButtons point={point} onAdded={closeCard} />}
        />
      ) : (
        <PositionCard
          tappedPosition={event.position}
          userPoint={userPoint}
          onShowAirspace={features.length > 0 ? () => setAirspaceEvent(event) : undefined}
          onOpenTool={onOpenTool}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
