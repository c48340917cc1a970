import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Columns } from '../../../components/layout/Columns';
import { ValueTile } from '../../../components/ValueTile';
import { spacing } from '../../../config/theme';
import type { Waypoint } from '../../../domain/mission/mission';
import type { PlanStep } from '../../../domain/plan/planStep';
import { useFormatters } from '../../../hooks/useFormatters';
import { getShortfallTone } from './getShortfallTone';

interface TimeOnSceneCardProps {
  readonly steps: readonly PlanStep[];
  readonly waypoints: readonly Waypoint[];
  readonly style?: StyleProp<ViewStyle>;
}

/** The extra time and the time to leave of each hover and search among `steps`. Renders nothing without one. */
export function TimeOnSceneCard({ steps, waypoints, style }: TimeOnSceneCardProps): ReactElement | null {
  const { t } = useTranslation('performance');
  const { formatQuantity, formatQuantityParts, formatTime } = useFormatters();
  if (!steps.some(({ timeOnScene }) => timeOnScene)) return null;

  return (
    <Card title={t('scene.title')} style={style}>
      {steps.map(
        ({ kind, action, waypointIndex, durationMin, timeOnScene }) =>
          timeOnScene && (
            <View key={action?.id} style={styles.scene}>
              <AppText variant="caption">
                {t(kind === 'hover' ? 'scene.hover' : 'scene.sarPattern', {
                  name: waypoints[waypointIndex]?.name ?? '',
                  duration: formatQuantity('duration', durationMin),
                })}
              </AppText>
              <Columns minColumnWidth={88} gap={spacing.sm}>
                <ValueTile
                  label={t('scene.extraTime')}
                  tone={getShortfallTone(timeOnScene.extraTimeMin)}
                  {...formatQuantityParts('duration', timeOnScene.extraTimeMin, { rounding: 'down' })}
                />
                <ValueTile label={t('scene.leaveAt')} value={formatTime(timeOnScene.leaveAtMs)} />
                <ValueTile
                  label={t('scene.leaveWith')}
                  {...formatQuantityParts('fuel', timeOnScene.leaveFuelKg, { rounding: 'up' })}
                />
              </Columns>
            </View>
          ),
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  scene: { gap: 6 },
});
