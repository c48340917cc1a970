import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../../config/theme';
import { MapChrome } from '../../chart';
import { FlightMapToolbar } from '../map/FlightMapToolbar';
import { useFlightSettings } from '../state/flightSettingsStore';
import { FlightTools } from './FlightTools';
import { useFlightLayout } from './useFlightLayout';

/** The tool row and the scale bar above it. */
export const PORTRAIT_CONTROLS_HEIGHT = 104;
/** In a lower map area the zoom buttons would reach the banners; pinch and double tap remain. */
const MIN_ZOOM_BUTTON_HEIGHT = { portrait: 480, landscape: 226 };

interface MapOverlayProps {
  readonly sidePanelInset: number;
  readonly onRecenter: (() => void) | null;
  /** Stacked from the top left corner. */
  readonly banners: ReactNode;
  /** Below the banners. It never covers the tools, because a stray touch on the map can open it. */
  readonly children: ReactNode;
}

/** The controls between the two instrument bars. */
export function MapOverlay({ sidePanelInset, onRecenter, banners, children }: MapOverlayProps): ReactElement {
  const { isPortrait, isShort, sideInsets } = useFlightLayout();
  const { updateSettings } = useFlightSettings();
  const [height, setHeight] = useState(Infinity);
  const hasZoomButtons = height >= MIN_ZOOM_BUTTON_HEIGHT[isPortrait ? 'portrait' : 'landscape'];

  function showNorthUp(): void {
    updateSettings({ orientation: 'northUp' });
    onRecenter?.();
  }

  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[
        styles.overlay,
        isShort && styles.shortOverlay,
        { marginLeft: sideInsets.left, marginRight: sideInsets.right + sidePanelInset },
      ]}
    >
      <View style={styles.controlRow}>
        {!isPortrait && <FlightTools />}
        <MapChrome onCompassPress={showNorthUp} style={styles.chrome} />
        <FlightMapToolbar hasZoomButtons={hasZoomButtons} onRecenter={onRecenter} />
      </View>
      {isPortrait && <FlightTools />}
      <View style={[styles.stack, isShort && styles.shortStack]}>
        {banners}
        <View style={[styles.card, isPortrait && styles.aboveTools, !isPortrait && !isShort && styles.besideTools]}>
          {children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: spacing.sm,
    marginVertical: sizes.panelInset,
    pointerEvents: 'box-none',
  },
  shortOverlay: { marginVertical: spacing.sm },
  controlRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md, pointerEvents: 'box-none' },
  chrome: { flex: 1, alignSelf: 'flex-end' },
  stack: { position: 'absolute', inset: 0, alignItems: 'flex-start', gap: spacing.sm, pointerEvents: 'box-none' },
  card: { flexShrink: 1, maxWidth: '100%', pointerEvents: 'box-none' },
  aboveTools: { marginBottom: 80 },
  besideTools: { marginLeft: 88 },
  // The tool column takes the full height here, and a wider stack would cover the aircraft.
  shortStack: { left: 76, right: 66, maxWidth: 312 },
});
