import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Panel } from '../../../components/layout/Panel';
import { sizes, spacing } from '../../../config/theme';
import { useLayout } from '../../../hooks/useLayout';
import { useFlightLayout } from '../layout/useFlightLayout';
import { useFlightSettings } from '../state/flightSettingsStore';
import { CrossTrackInstrument } from './guidanceInstruments';
import { AltitudeInstrument, GroundSpeedInstrument, HeightInstrument, TrackInstrument } from './ownshipInstruments';
import { TerrainSideView } from './TerrainSideView';

/** The bar's width, in instrument font sizes, from which it has five instruments, and then also the side view. */
const FIVE_INSTRUMENT_WIDTH = 20;
const SIDE_VIEW_WIDTH = 28;

/** The aircraft's own figures and the side view. `sidePanelInset` is the width that an open side panel takes. */
export function BottomBar({ sidePanelInset }: { readonly sidePanelInset: number }): ReactElement {
  const { width, safeArea } = useLayout();
  const { isPortrait, isShort, instrumentFontSize, sideInsets } = useFlightLayout();
  const { isSideViewShown } = useFlightSettings();
  const widthInFontSizes = (width - sideInsets.left - sideInsets.right - sidePanelInset) / instrumentFontSize;
  const hasFiveInstruments = widthInFontSizes >= FIVE_INSTRUMENT_WIDTH;

  const instruments = (
    <>
      <GroundSpeedInstrument style={styles.cell} />
      {hasFiveInstruments && <TrackInstrument style={styles.cell} />}
      {hasFiveInstruments && <CrossTrackInstrument style={styles.mediumCell} />}
      <AltitudeInstrument style={styles.wideCell} />
      <HeightInstrument style={styles.mediumCell} />
    </>
  );

  if (isPortrait) {
    return (
      <Panel style={[styles.dockedBar, { paddingBottom: safeArea.bottom + spacing.sm }]}>
        {isSideViewShown && <TerrainSideView style={hasFiveInstruments ? styles.tallSideView : styles.lowSideView} />}
        <View style={styles.row}>{instruments}</View>
      </Panel>
    );
  }
  const margins = {
    marginLeft: sideInsets.left,
    marginRight: sideInsets.right + sidePanelInset,
    marginBottom: safeArea.bottom + sizes.panelInset,
  };
  return (
    <Panel style={[styles.floatingBar, isShort && styles.shortBar, margins]}>
      {instruments}
      {isSideViewShown && widthInFontSizes >= SIDE_VIEW_WIDTH && <TerrainSideView style={styles.inlineSideView} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  floatingBar: {
    minHeight: 84,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingLeft: 28,
  },
  shortBar: { minHeight: 58, padding: 6, paddingLeft: spacing.lg },
  dockedBar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  row: { flexDirection: 'row', gap: spacing.xs },
  cell: { flex: 1 },
  mediumCell: { flex: 1.2 },
  wideCell: { flex: 1.4 },
  inlineSideView: { flex: 2.2, alignSelf: 'stretch' },
  lowSideView: { height: 54 },
  tallSideView: { height: 84 },
});
