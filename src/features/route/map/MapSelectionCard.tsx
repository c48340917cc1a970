import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapPressEvent } from '../../../components/map';
import { useLayout } from '../../../hooks/useLayout';
import { ChartFeatureCard, findChartFeatures } from '../../chart';
import { useEditorFrame, useMissionEditor } from '../../missionEditor';
import { getUserPointStore, useRecord } from '../../records';
import { isUserPointTarget } from '../../userPoints';
import type { RouteToolProps } from '../routeTool';
import { AddToRouteButtons } from './AddToRouteButtons';
import { PositionCard } from './PositionCard';

/** The details of what a tap hit, in the corner of the map that is furthest from the tap. */
export function MapSelectionCard({
  event,
  onOpenTool,
}: RouteToolProps & { readonly event: MapPressEvent }): ReactElement {
  const { width, height, isWide } = useLayout();
  const { top, right, bottom, left } = useEditorFrame().mapInsets;
  const { isReadOnly } = useMissionEditor();
  const userPoint = useRecord(getUserPointStore, event.targets.find(isUserPointTarget)?.id);
  const [airspaceEvent, setAirspaceEvent] = useState<MapPressEvent | null>(null);
  const features = findChartFeatures(event.targets);
  const hasSymbol = !userPoint && features.some(({ kind }) => kind === 'point' || kind === 'obstacle');
  const closeCard = (): void => onOpenTool(null);

  const isTapInTopHalf = event.screenPoint.y < (top + height - bottom) / 2;
  const farSide = event.screenPoint.x < (left + width - right) / 2 ? 'flex-end' : 'flex-start';

  return (
    <View
      style={[
        styles.area,
        { justifyContent: isTapInTopHalf ? 'flex-end' : 'flex-start', alignItems: isWide ? farSide : 'center' },
      ]}
    >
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
