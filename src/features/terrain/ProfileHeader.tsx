import ListIcon from 'lucide-react-native/icons/list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { StatusPill } from '../../components/StatusPill';
import { Touchable } from '../../components/Touchable';
import { colors, sizes, spacing } from '../../config/theme';
import { listEnteredAirspace } from '../../domain/airspace/listEnteredAirspace';
import type { ProfileSample } from '../../domain/terrain/sampleProfile';
import { roundNumber } from '../../domain/units/formatNumber';
import type { FreezingLevelPoint } from '../../domain/weather/freezingLevel';
import { useFormatters } from '../../hooks/useFormatters';
import { ClearanceStatus, type EditablePlan } from './ClearanceStatus';
import { getRouteAnalysis } from './getRouteAnalysis';

export const PROFILE_HEADER_HEIGHT = 48;

interface ProfileHeaderProps extends EditablePlan {
  readonly isLoading: boolean;
  readonly isCompact: boolean;
  readonly freezingLevel: readonly FreezingLevelPoint[];
  readonly cursor: ProfileSample | null;
  readonly onOpenDetails: () => void;
}

export function ProfileHeader({
  freezingLevel,
  cursor,
  onOpenDetails,
  ...statusProps
}: ProfileHeaderProps): ReactElement {
  const { plan, isCompact } = statusProps;
  const { t } = useTranslation('terrain');
  const { formatQuantity, formatEta, getUnitLabel } = useFormatters();
  const { profile, airspacePassages } = getRouteAnalysis(plan);

  if (cursor) {
    return (
      <View style={[styles.header, styles.readout]}>
        <AppText variant="caption" numberOfLines={2} align="center">
          {t(cursor.groundElevationFt === null ? 'cursorWithoutGround' : 'cursor', {
            distance: formatQuantity('distance', cursor.distanceNm),
            time: formatEta(cursor.timeMs),
            altitude: formatQuantity('altitude', cursor.altFt),
            ground: formatQuantity('altitude', cursor.groundElevationFt),
          })}
        </AppText>
      </View>
    );
  }

  function describeFreezingLevel(): string {
    if (freezingLevel.some(({ isAtSurface }) => isAtSurface))
      return t(isCompact ? 'shortFreezingAtSurface' : 'freezingAtSurface');
    const lowestFt = Math.min(...freezingLevel.map(({ altFt }) => altFt));
    return t(isCompact ? 'shortFreezingLevel' : 'freezingLevel', {
      altitude: formatQuantity('altitude', roundNumber(lowestFt, -2, 'down')),
    });
  }

  const lacksObstacleData = profile.legs.some(({ scan }) => scan?.highestPoint && !scan.hasObstacleData);
  const notes = [lacksObstacleData && t('noObstacleData'), freezingLevel.length > 0 && describeFreezingLevel()].filter(
    Boolean,
  );
  const airspaceCount = listEnteredAirspace(airspacePassages).length;
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText variant="label" role="heading" numberOfLines={1}>
          {t(isCompact ? 'shortTitle' : 'title', { unit: getUnitLabel('altitude') })}
        </AppText>
        {notes.length > 0 && (
          <AppText variant="secondary" numberOfLines={2} style={styles.notes}>
            {notes.join(isCompact ? '\n' : ' · ')}
          </AppText>
        )}
      </View>
      {!isCompact && <AppText variant="secondary">{t('safeAltitudeLegend')}</AppText>}
      <ClearanceStatus {...statusProps} />
      <Touchable accessibilityLabel={t('details.title')} onPress={onOpenDetails} style={styles.detailsButton}>
        {isCompact ? (
          <ListIcon size={20} color={colors.textPrimary} />
        ) : (
          <StatusPill
            icon={ListIcon}
            tone={airspaceCount > 0 ? 'info' : 'neutral'}
            label={airspaceCount > 0 ? t('details.airspaceCount', { count: airspaceCount }) : t('details.open')}
          />
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: PROFILE_HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 18,
    paddingRight: spacing.md,
  },
  readout: { justifyContent: 'center' },
  titles: { flex: 1 },
  notes: { lineHeight: 14 },
  detailsButton: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
