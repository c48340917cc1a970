import Mountain from 'lucide-react-native/icons/mountain';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '../../components/AppText';
import { colors, spacing } from '../../config/theme';
import type { LatLon } from '../../domain/geodesy/latLon';
import type { ProfileSample } from '../../domain/terrain/sampleProfile';
import { listFreezingLevelPoints } from '../../domain/weather/freezingLevel';
import type { EditablePlan } from './ClearanceStatus';
import { getRouteAnalysis } from './getRouteAnalysis';
import { ProfileChart } from './ProfileChart';
import { PROFILE_HEADER_HEIGHT, ProfileHeader } from './ProfileHeader';
import { TerrainDetailsSheet } from './TerrainDetailsSheet';

const MIN_REGULAR_WIDTH = 600;

interface VerticalProfileProps extends EditablePlan {
  readonly isLoading: boolean;
  readonly selectedWaypointId: string | null;
  readonly onSelectWaypoint: (waypointId: string) => void;
  /** Reports the position under a finger that drags along the chart, and null when it lifts. */
  readonly onCursorChange: (position: LatLon | null) => void;
  readonly style?: StyleProp<ViewStyle>;
}

/** Fills its parent, which supplies the background. */
export function VerticalProfile(props: VerticalProfileProps): ReactElement {
  const { plan, isLoading, selectedWaypointId, onSelectWaypoint, onCursorChange, onEditMission, style } = props;
  const { t } = useTranslation('terrain');
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [cursor, setCursor] = useState<ProfileSample | null>(null);
  const [isDetailsOpen, setIsDetailsOpen] = useState(false);
  const { profile } = getRouteAnalysis(plan);
  const grid = plan.weather?.grid;
  const freezingLevel = useMemo(() => (grid ? listFreezingLevelPoints(profile, grid) : []), [profile, grid]);

  function moveCursor(sample: ProfileSample | null): void {
    setCursor(sample);
    onCursorChange(sample?.position ?? null);
  }

  return (
    <View
      testID="vertical-profile"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={[styles.container, style]}
    >
      {profile.distanceNm === 0 ? (
        <View style={styles.empty}>
          <Mountain size={24} color={colors.textSecondary} />
          <AppText tone="neutral" align="center">
            {t('empty')}
          </AppText>
        </View>
      ) : (
        <View style={StyleSheet.absoluteFill}>
          <ProfileHeader
            plan={plan}
            isLoading={isLoading}
            isCompact={size.width < MIN_REGULAR_WIDTH}
            freezingLevel={freezingLevel}
            cursor={cursor}
            onEditMission={onEditMission}
            onOpenDetails={() => setIsDetailsOpen(true)}
          />
          {size.width > 0 && (
            <ProfileChart
              plan={plan}
              isLoading={isLoading}
              freezingLevel={freezingLevel}
              selectedWaypointId={selectedWaypointId}
              width={size.width}
              height={size.height - PROFILE_HEADER_HEIGHT}
              cursor={cursor}
              onCursorChange={moveCursor}
              onSelectWaypoint={onSelectWaypoint}
            />
          )}
        </View>
      )}
      {isDetailsOpen && (
        <TerrainDetailsSheet plan={plan} onEditMission={onEditMission} onClose={() => setIsDetailsOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: 150 },
  empty: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
});
