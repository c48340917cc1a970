import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HintPill } from '../../../components/HintPill';
import { useMapPadding } from '../../../components/map';
import { sizes, spacing } from '../../../config/theme';
import { useBackHandler } from '../../../hooks/useBackHandler';
import { useLayout } from '../../../hooks/useLayout';
import { MapChrome } from '../../chart';
import { EditorMapOverlay, useEditorFrame, useMissionEditor } from '../../missionEditor';
import { NotCurrentBanner } from '../../packs';
import { WeatherOverlay } from '../../weather';
import type { RouteTool, RouteToolProps } from '../routeTool';
import { MapSearchBox, MapSearchButton } from '../search/MapSearchBox';
import { MapSelectionCard } from './MapSelectionCard';
import { ProfilePanel } from './ProfilePanel';
import { RouteGestureSurface } from './RouteGestureSurface';
import { RouteToolbar } from './RouteToolbar';
import { useProfileVisibility } from './useProfileVisibility';
import { useRouteCamera } from './useRouteCamera';

function PlacementHint({
  waypointId,
  onOpenTool,
}: RouteToolProps & { readonly waypointId: string | null }): ReactElement {
  const { t } = useTranslation(['route', 'common']);
  const { waypoints } = useMissionEditor().storedMission;
  const movedWaypoint = waypoints.find(({ id }) => id === waypointId);
  const endPlacement = (): void => onOpenTool(null);
  useBackHandler(endPlacement);

  return (
    <HintPill
      hint={
        movedWaypoint
          ? t('map.moveHint', { name: movedWaypoint.name })
          : t('map.addHint', { number: waypoints.length + 1 })
      }
      action={{ label: t(movedWaypoint ? 'common:cancel' : 'common:done'), onPress: endPlacement }}
    />
  );
}

export function RouteMapOverlay({
  tool,
  onOpenTool,
}: RouteToolProps & { readonly tool: RouteTool | null }): ReactElement {
  const { isWide, width, height } = useLayout();
  const { mapInsets } = useEditorFrame();
  const { plan, isReadOnly } = useMissionEditor();
  const profile = useProfileVisibility();
  const fitRoute = useRouteCamera();
  const [pillsHeight, setPillsHeight] = useState(0);
  // Keeps a fitted route clear of the pills and the toolbar.
  useMapPadding({ top: mapInsets.top + pillsHeight, right: mapInsets.right + sizes.touchTarget });

  return (
    <EditorMapOverlay gestures={<RouteGestureSurface tool={tool} onOpenTool={onOpenTool} />}>
      <View style={[styles.footer, profile.isShown && !isWide && width > height && styles.landscapeProfile]}>
        <MapChrome />
        {profile.isShown && <ProfilePanel />}
      </View>
      <View style={styles.header}>
        <View style={styles.messages}>
          <View style={styles.pills} onLayout={({ nativeEvent }) => setPillsHeight(nativeEvent.layout.height)}>
            {isWide && !isReadOnly && <MapSearchButton onOpenTool={onOpenTool} />}
            <WeatherOverlay plan={plan} />
            <NotCurrentBanner style={styles.banner} />
          </View>
          {tool?.kind === 'mapPlacement' && <PlacementHint waypointId={tool.waypointId} onOpenTool={onOpenTool} />}
        </View>
        <RouteToolbar profile={profile} onOpenTool={onOpenTool} onFitRoute={fitRoute} />
      </View>
      {tool?.kind === 'mapSelection' && <MapSelectionCard event={tool.event} onOpenTool={onOpenTool} />}
      {tool?.kind === 'search' && tool.waypointId === null && isWide && <MapSearchBox onOpenTool={onOpenTool} />}
    </EditorMapOverlay>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm, pointerEvents: 'box-none' },
  messages: { flex: 1, alignItems: 'flex-start', gap: spacing.sm, pointerEvents: 'box-none' },
  pills: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  banner: { alignSelf: 'center' },
  // On a phone in landscape the profile is as tall as the map, so it leaves room for the toolbar beside it.
  landscapeProfile: { right: '38%', zIndex: 1 },
  footer: { position: 'absolute', right: 0, bottom: 0, left: 0, gap: 6, pointerEvents: 'box-none' },
});
