import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { StatusPill } from '../../../components/StatusPill';
import { colors, spacing } from '../../../config/theme';
import { isMissionEditable } from '../../../domain/mission/missionStatus';
import { isWeatherStale } from '../../../domain/weather/weatherSet';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMissionEditor } from '../../missionEditor';
import type { MissionWeather } from '../useMissionWeather';
import { DownloadControls } from './DownloadControls';
import { WeatherEffect } from './WeatherEffect';

interface ForecastCardProps {
  readonly weather: MissionWeather | null;
  readonly nowMs: number;
}

export function ForecastCard({ weather, nowMs }: ForecastCardProps): ReactElement {
  const { t } = useTranslation('weather');
  const { formatAge, formatDateTime } = useFormatters();
  const { mission, plan, editMission } = useMissionEditor();
  const isEditable = isMissionEditable(mission);

  if (!weather) {
    return (
      <Card>
        <View style={styles.header}>
          <CloudSun size={28} color={colors.textSecondary} />
          <View style={styles.titles}>
            <AppText variant="heading" role="heading">
              {t(mission.appliedWeatherSetId === null ? 'forecast.none' : 'forecast.missing')}
            </AppText>
            <AppText variant="secondary">{t(isEditable ? 'forecast.noneMessage' : 'forecast.noneReadOnly')}</AppText>
          </View>
        </View>
        {isEditable && <DownloadControls missionId={mission.id} isPrimary />}
      </Card>
    );
  }

  const { weatherSet, isApplied } = weather;
  const { id, providerName, fetchedAt, grid } = weatherSet;
  const isStale = isEditable && isWeatherStale(weatherSet, nowMs);
  return (
    <Card>
      <View>
        <View style={styles.titleRow}>
          <AppText variant="heading" role="heading" style={styles.titles}>
            {providerName}
          </AppText>
          {isStale && <StatusPill tone="caution" icon={Clock} label={t('forecast.stale')} />}
          {isApplied && !isStale && <StatusPill tone="success" icon={Check} label={t('forecast.applied')} />}
          {!isApplied && <StatusPill label={t('forecast.notApplied')} />}
        </View>
        <AppText variant="secondary">
          {t('forecast.downloaded', { time: formatDateTime(fetchedAt), age: formatAge(fetchedAt, nowMs) })}
        </AppText>
        {grid.levelCount === 1 && (
          <AppText variant="secondary" tone="caution">
            {t('forecast.surfaceOnly')}
          </AppText>
        )}
      </View>
      {isEditable && <WeatherEffect plan={plan} {...weather} />}
      {!isApplied && (
        <Button
          label={t(mission.status === 'planned' ? 'forecast.applyAsDraft' : 'forecast.apply')}
          variant="primary"
          onPress={() => editMission((current) => ({ ...current, appliedWeatherSetId: id }))}
        />
      )}
      {isEditable && <DownloadControls missionId={mission.id} isPrimary={isApplied && isStale} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  titles: { flex: 1 },
});
