import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Mountain from 'lucide-react-native/icons/mountain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Panel } from '../../../components/layout/Panel';
import { useMapPadding } from '../../../components/map';
import { radii } from '../../../config/theme';
import type { LatLon } from '../../../domain/geodesy/latLon';
import { useLayout } from '../../../hooks/useLayout';
import { MapChrome } from '../../chart';
import { useEditorFrame, useMissionEditor } from '../../missionEditor';
import { RouteCursorLayer } from '../../routeMap';
import { VerticalProfile } from '../../terrain';

const PROFILE_HEIGHT = 186;
/** In a shorter, narrow window, the profile is shown on request and takes the place of the waypoint list. */
const MIN_PERMANENT_PROFILE_WINDOW_HEIGHT = 1100;

function ProfilePanel(): ReactElement {
  const { mapInsets } = useEditorFrame();
  const { plan, isPlanLoading, isReadOnly, selectedWaypointId, selectWaypoint, editMission } = useMissionEditor();
  const [cursorPosition, setCursorPosition] = useState<LatLon | null>(null);
  useMapPadding({ bottom: mapInsets.bottom + PROFILE_HEIGHT });

  return (
    <Panel style={styles.profile}>
      <RouteCursorLayer position={cursorPosition} />
      <VerticalProfile
        plan={plan}
        isLoading={isPlanLoading}
        selectedWaypointId={selectedWaypointId}
        onSelectWaypoint={selectWaypoint}
        onCursorChange={setCursorPosition}
        onEditMission={isReadOnly ? null : editMission}
      />
    </Panel>
  );
}

/** The scale bar, the attribution and the vertical profile, along the bottom of the map. */
export function MapFooter(): ReactElement {
  const { t } = useTranslation('route');
  const { isWide, height } = useLayout();
  const { panelSize, setPanelSize } = useEditorFrame();
  const hasLegs = useMissionEditor().plan.legs.length > 0;
  const [isRequested, setIsRequested] = useState(false);
  const isAlwaysShown = isWide || height >= MIN_PERMANENT_PROFILE_WINDOW_HEIGHT;
  const isShown = isAlwaysShown || (isRequested && panelSize === 'collapsed');

  function toggleProfile(): void {
    setIsRequested(!isShown);
    setPanelSize(isShown ? 'regular' : 'collapsed');
  }

  return (
    <>
      {hasLegs && !isAlwaysShown && (
        <Panel style={styles.toggle}>
          <Button
            variant="plain"
            icon={isShown ? ChevronDown : Mountain}
            label={t('map.profile')}
            accessibilityLabel={t(isShown ? 'map.hideProfile' : 'map.showProfile')}
            onPress={toggleProfile}
          />
        </Panel>
      )}
      <MapChrome />
      {hasLegs && isShown && <ProfilePanel />}
    </>
  );
}

const styles = StyleSheet.create({
  profile: { height: PROFILE_HEIGHT },
  toggle: { alignSelf: 'flex-start', borderRadius: radii.pill },
});
