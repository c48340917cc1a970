import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../../components/AppText';
import { radii, spacing, tones } from '../../../config/theme';
import { computeMissionPlan } from '../../../domain/plan/computeMissionPlan';
import type { MissionPlan } from '../../../domain/plan/missionPlan';
import { useFormatters } from '../../../hooks/useFormatters';
import { useUserScope } from '../../../hooks/useUserScope';
import { useWeatherSet } from '../../records';
import type { MissionWeather } from '../useMissionWeather';
import { getWeatherStore } from '../weatherStore';
import { describeWeatherEffect } from './describeWeatherEffect';

interface WeatherEffectProps extends MissionWeather {
  readonly plan: MissionPlan;
}

/** What applying the forecast changed, or would change. Both plans are computed for the mission as it is now. */
export function WeatherEffect({ plan, weatherSet, isApplied }: WeatherEffectProps): ReactElement | null {
  const { t } = useTranslation('weather');
  const formatters = useFormatters();
  const download = useStore(getWeatherStore(useUserScope()), ({ value }) => value.downloadByMissionId[plan.mission.id]);
  const previous = useWeatherSet(
    isApplied && download?.weatherSetId === weatherSet.id ? download.previousWeatherSetId : null,
  );
  const otherWeather = isApplied ? previous.weatherSet : weatherSet;
  const otherTotals = useMemo(
    () => computeMissionPlan({ ...plan, weather: otherWeather }).totals,
    [plan, otherWeather],
  );
  if (previous.isLoading) return null;

  const [before, after] = isApplied ? [otherTotals, plan.totals] : [plan.totals, otherTotals];
  const appliedCaption = otherWeather ? t('effect.againstPrevious') : t('effect.againstStandard');
  return (
    <View accessible role="status" style={styles.box}>
      <AppText variant="secondary" tone="info">
        {isApplied ? appliedCaption : t('effect.pending')}
      </AppText>
      <AppText variant="strong">{describeWeatherEffect(before, after, formatters)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: tones.info.container,
  },
});
