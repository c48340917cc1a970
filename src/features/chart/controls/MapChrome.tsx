import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { useMapView } from '../../../components/map';
import { Notice } from '../../../components/Notice';
import { spacing } from '../../../config/theme';
import { intersectsBox } from '../../../domain/geodesy/boxIntersection';
import { joinPhrases } from '../../../domain/text/joinPhrases';
import { useUserScope } from '../../../hooks/useUserScope';
import { useArePacksLoaded, useTileSources } from '../../packs';
import { getMapFailureStore } from '../mapFailureStore';
import { useOnlineMapType } from '../useOnlineMapType';
import { CompassButton } from './CompassButton';
import { MapCaption } from './MapCaption';
import { ScaleBar } from './ScaleBar';
import { useUncoveredLayers } from './useUncoveredLayers';

interface MapChromeProps {
  /** Replaces turning the map north-up, for a screen whose camera follows the aircraft. */
  readonly onCompassPress?: () => void;
  readonly style?: StyleProp<ViewStyle>;
}

/** Height of the logo that the online provider draws in the bottom left corner of the visible area. */
const ONLINE_LOGO_HEIGHT_DP = 28;
/** From this zoom a pilot could take an empty chart to mean that there is no airspace or obstacle. */
const MIN_COVERAGE_NOTE_ZOOM = 8;

function CoverageNote(): ReactElement | null {
  const { t } = useTranslation('chart');
  const uncoveredLayers = useUncoveredLayers();
  const isDetailed = useMapView(({ zoom }) => zoom >= MIN_COVERAGE_NOTE_ZOOM);
  if (!isDetailed || uncoveredLayers.length === 0) return null;
  if (uncoveredLayers.length > 1) return <MapCaption text={t('coverage.noAirspaceOrObstacles')} />;
  return <MapCaption text={t(uncoveredLayers.includes('airspace') ? 'coverage.noAirspace' : 'coverage.noObstacles')} />;
}

function TileAttribution(): ReactElement | null {
  const { t } = useTranslation('chart');
  const tileSources = useTileSources();
  const attribution = useMapView((view) => {
    const credits = tileSources
      .filter(({ bounds }) => intersectsBox(bounds, view.bounds))
      .map((source) => source.attribution);
    return credits.length === 0 ? t('coverage.noMap') : joinPhrases([...new Set(credits)]);
  });
  return attribution === '' ? null : <MapCaption text={attribution} />;
}

/** The compass, scale bar and attribution. Place it along the bottom edge of the visible map area. */
export function MapChrome({ onCompassPress, style }: MapChromeProps): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const isOnlineMap = useOnlineMapType() !== null;
  const arePacksLoaded = useArePacksLoaded();
  const { retryRender } = useStore(getMapFailureStore(useUserScope()));
  if (retryRender) {
    return (
      <View style={[styles.chrome, style]}>
        <Notice tone="danger" title={t('failure')} action={{ label: t('common:retry'), onPress: retryRender }} />
      </View>
    );
  }

  return (
    <View style={[styles.chrome, isOnlineMap && styles.aboveOnlineLogo, style]}>
      <CompassButton onPress={onCompassPress} />
      <View style={styles.captions}>
        <ScaleBar />
        {arePacksLoaded && (
          <View style={styles.notes}>
            <CoverageNote />
            {!isOnlineMap && <TileAttribution />}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chrome: { alignSelf: 'stretch', gap: spacing.sm, pointerEvents: 'box-none' },
  aboveOnlineLogo: { paddingBottom: ONLINE_LOGO_HEIGHT_DP },
  captions: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm, pointerEvents: 'none' },
  notes: { flex: 1, alignItems: 'flex-end', gap: 2 },
});
