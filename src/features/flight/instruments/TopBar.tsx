import Menu from 'lucide-react-native/icons/menu';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { Panel } from '../../../components/layout/Panel';
import { Touchable } from '../../../components/Touchable';
import { colors, sizes, spacing } from '../../../config/theme';
import { useLayout } from '../../../hooks/useLayout';
import { useFlightLayout } from '../layout/useFlightLayout';
import { usePanelActions } from '../panels/panelStore';
import {
  BearingInstrument,
  CrossTrackInstrument,
  DistanceInstrument,
  EtaInstrument,
  FuelInstrument,
  TimeToGoInstrument,
} from './guidanceInstruments';
import { SourcePill } from './SourcePill';
import { TargetButton } from './TargetButton';

/** The menu and the figures for the next waypoint. */
export function TopBar(): ReactElement {
  const { t } = useTranslation('flight');
  const { safeArea } = useLayout();
  const { isPortrait, isNarrow, isShort, sideInsets } = useFlightLayout();
  const { openPanel } = usePanelActions();

  const menuButton = (
    <IconButton
      icon={Menu}
      size="flight"
      variant={isNarrow ? 'plain' : 'filled'}
      accessibilityLabel={t('tools.menu')}
      onPress={() => openPanel({ kind: 'menu' })}
    />
  );
  const instruments = (
    <>
      <BearingInstrument style={styles.cell} />
      <DistanceInstrument style={styles.wideCell} />
      {!isNarrow && <TimeToGoInstrument style={styles.cell} />}
      <EtaInstrument style={styles.cell} />
      {!isNarrow && (
        <View style={styles.fuelCell}>
          <FuelInstrument />
          <Touchable
            accessibilityLabel={t('instruments.correctFuel')}
            onPress={() => openPanel({ kind: 'fuel' })}
            style={styles.fuelButton}
          />
        </View>
      )}
    </>
  );

  if (!isPortrait) {
    return (
      <Panel
        style={[
          styles.floatingBar,
          isShort && styles.shortBar,
          { marginTop: safeArea.top + sizes.panelInset, marginLeft: sideInsets.left, marginRight: sideInsets.right },
        ]}
      >
        {menuButton}
        <TargetButton style={styles.targetCell} />
        {instruments}
      </Panel>
    );
  }
  return (
    <Panel style={[styles.dockedBar, { paddingTop: safeArea.top + spacing.sm }]}>
      <View style={[styles.titleRow, isNarrow && styles.narrowTitleRow]}>
        {menuButton}
        <TargetButton style={styles.cell} />
        <SourcePill />
      </View>
      <View style={styles.row}>{instruments}</View>
      {isNarrow && (
        <View style={styles.inlineRow}>
          <CrossTrackInstrument isInline />
          <TimeToGoInstrument isInline />
          <FuelInstrument isInline style={styles.shrinkable} />
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  floatingBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: 13,
  },
  shortBar: { gap: spacing.sm, paddingLeft: spacing.xs, paddingVertical: 2 },
  dockedBar: {
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingBottom: 10,
    borderWidth: 0,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  narrowTitleRow: { gap: spacing.xs, marginLeft: -spacing.lg },
  row: { flexDirection: 'row', gap: spacing.xs },
  inlineRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingTop: 6,
    borderTopWidth: 1,
    borderTopColor: colors.control,
  },
  cell: { flex: 1 },
  wideCell: { flex: 1.1 },
  fuelCell: { flex: 1.2 },
  targetCell: { flex: 1.7 },
  shrinkable: { flexShrink: 1 },
  fuelButton: { position: 'absolute', inset: -spacing.sm },
});
