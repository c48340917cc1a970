import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Panel } from '../../../components/layout/Panel';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { useMapPadding } from '../../../components/map';
import { sizes } from '../../../config/theme';
import { isWorldwideBox } from '../../../domain/geodesy/boxIntersection';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLayout } from '../../../hooks/useLayout';
import { formatByteCount } from '../packFormatters';
import { CoverageMap } from './CoverageMap';
import { RegionList } from './RegionList';
import { usePackListing } from './usePackListing';

/** Share of the window's height that the map keeps above the list in the narrow layout. */
const NARROW_MAP_HEIGHT_FRACTION = 0.28;

interface DataPackManagerProps {
  readonly selectedRegionId: string | null;
  /** Must have a stable identity. */
  readonly onSelectRegion: (regionId: string | null) => void;
  /** Placed along the bottom of the visible map. */
  readonly mapChrome: ReactNode;
}

export function DataPackManager({ selectedRegionId, onSelectRegion, mapChrome }: DataPackManagerProps): ReactElement {
  const { t } = useTranslation('packs');
  const { isWide, height, safeArea, contentInsets, workPanelWidth } = useLayout();
  const { goBack } = useAppNavigation();
  const listing = usePackListing();

  const panelTop = safeArea.top + Math.round(height * NARROW_MAP_HEIGHT_FRACTION);
  const mapInsets = isWide
    ? { ...contentInsets, right: contentInsets.right + workPanelWidth + sizes.panelInset }
    : { ...contentInsets, bottom: height - panelTop + sizes.panelInset };
  useMapPadding(mapInsets);

  const outlines = listing.regions
    .filter(({ region }) => !isWorldwideBox(region.bounds))
    .map(({ region, packs }) => ({
      region,
      isInstalled: packs.some(({ isOnDevice }) => isOnDevice),
      isSelected: region.id === selectedRegionId,
    }));
  const used = formatByteCount(listing.usedBytes);
  const content = (
    <>
      <ScreenHeader
        title={t('title')}
        subtitle={
          listing.freeBytes === null
            ? t('storageUsed', { used })
            : t('storageUsedAndFree', { used, free: formatByteCount(listing.freeBytes) })
        }
        onBack={isWide ? undefined : goBack}
      />
      <RegionList listing={listing} selectedRegionId={selectedRegionId} onSelectRegion={onSelectRegion} />
    </>
  );

  return (
    <>
      <CoverageMap outlines={outlines} onSelectRegion={onSelectRegion} />
      <View
        style={[
          styles.mapArea,
          isWide ? mapInsets : { left: mapInsets.left, right: mapInsets.right, height: height - mapInsets.bottom },
        ]}
      >
        {mapChrome}
      </View>
      {/* One panel for both layouts, so that a rotation keeps an open sheet. */}
      <Panel
        style={
          isWide
            ? [styles.floatingPanel, { ...contentInsets, left: undefined, width: workPanelWidth }]
            : [styles.dockedPanel, { top: panelTop, left: safeArea.left, right: safeArea.right }]
        }
      >
        {content}
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  mapArea: { position: 'absolute', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  floatingPanel: { position: 'absolute' },
  dockedPanel: {
    position: 'absolute',
    bottom: 0,
    overflow: 'hidden',
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
});
