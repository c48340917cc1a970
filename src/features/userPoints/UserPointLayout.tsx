import Scan from 'lucide-react-native/icons/scan';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HintPill } from '../../components/HintPill';
import { Panel } from '../../components/layout/Panel';
import { useMapPadding } from '../../components/map';
import { NON_MODAL_MAX_HEIGHT_FRACTION } from '../../components/overlays/Sheet';
import { sizes, spacing } from '../../config/theme';
import { useLayout } from '../../hooks/useLayout';
import { MapChrome, MapLayersButton, MapToolbar, MapToolbarButton, MapZoomButtons } from '../chart';

interface UserPointLayoutProps {
  readonly hint: string | null;
  /** Dims the panel and ignores touches on it, while a form is open above it. */
  readonly isPanelInert: boolean;
  readonly onFit: () => void;
  readonly children: ReactNode;
}

/** The panel lies beside the map in the wide layout, and below it otherwise. */
export function UserPointLayout({ hint, isPanelInert, onFit, children }: UserPointLayoutProps): ReactElement {
  const { t } = useTranslation('userPoints');
  const { width, height, isWide, contentInsets, workPanelWidth } = useLayout();
  const isSideBySide = isWide || width > height;
  const mapHeight = Math.round(height * (1 - NON_MODAL_MAX_HEIGHT_FRACTION));
  const { top, right, bottom, left } = contentInsets;
  useMapPadding(
    isSideBySide
      ? { ...contentInsets, right: right + workPanelWidth + sizes.panelInset }
      : { ...contentInsets, bottom: height - mapHeight },
  );

  return (
    <View style={[styles.screen, isSideBySide && [styles.row, { top, right, bottom, left }]]}>
      <View
        style={[
          styles.mapArea,
          isSideBySide
            ? styles.fill
            : { flexBasis: mapHeight, paddingTop: top, paddingRight: right, paddingLeft: left },
        ]}
      >
        <View style={styles.controls}>
          <View style={styles.fill}>{hint !== null && <HintPill hint={hint} />}</View>
          <MapToolbar>
            <MapLayersButton />
            <MapZoomButtons />
            <MapToolbarButton icon={Scan} label={t('fit')} onPress={onFit} />
          </MapToolbar>
        </View>
        <MapChrome />
      </View>
      <Panel style={isSideBySide ? { width: workPanelWidth } : [styles.bottomPanel, { minHeight: mapHeight }]}>
        <View aria-hidden={isPanelInert} style={[styles.fill, isPanelInert && styles.inert]}>
          {children}
        </View>
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, gap: spacing.xs, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', gap: sizes.panelInset },
  fill: { flex: 1, pointerEvents: 'box-none' },
  // The map area shrinks first when the keyboard opens.
  mapArea: { flexShrink: 1, justifyContent: 'space-between', pointerEvents: 'box-none' },
  controls: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm, pointerEvents: 'box-none' },
  bottomPanel: { flex: 1, borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  inert: { opacity: 0.35, pointerEvents: 'none' },
});
