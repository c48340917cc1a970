import CloudSun from 'lucide-react-native/icons/cloud-sun';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { LoadingState } from '../../../components/LoadingState';
import { Notice } from '../../../components/Notice';
import { spacing } from '../../../config/theme';
import { findSigmetWarnings, listSigmets } from '../../../domain/weather/findWeatherWarnings';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNow } from '../../../hooks/useNow';
import { useMissionEditor } from '../../missionEditor';
import { describeWarning } from '../../warnings';
import { useMissionWeather } from '../useMissionWeather';
import { DownloadNotice } from './DownloadNotice';
import { ForecastCard } from './ForecastCard';
import { listSiteWeather } from './listSiteWeather';
import { ManualWeatherRow } from './ManualWeatherRow';
import { RouteSigmets } from './RouteSigmets';
import { SigmetCard } from './SigmetCard';
import { SiteWeatherCard } from './SiteWeatherCard';

export function WeatherPanel(): ReactElement {
  const { t } = useTranslation('weather');
  const formatters = useFormatters();
  const nowMs = useNow();
  const { mission, plan, isPlanLoading, isReadOnly, openTab } = useMissionEditor();
  const weather = useMissionWeather(plan);
  const weatherSet = weather?.weatherSet;
  const sites = useMemo(() => (weatherSet ? listSiteWeather(plan, weatherSet) : []), [plan, weatherSet]);
  const routeSigmets = useMemo(
    () => (weatherSet ? findSigmetWarnings(plan, weatherSet).map(({ sigmet }) => sigmet) : []),
    [plan, weatherSet],
  );

  if (plan.legs.length === 0) {
    const action = { label: t('noRoute.action'), onPress: () => openTab('Route') };
    return <EmptyState icon={CloudSun} title={t('noRoute.title')} message={t('noRoute.message')} action={action} />;
  }
  if (!weather && isPlanLoading && mission.appliedWeatherSetId !== null) return <LoadingState label={t('loading')} />;

  const incompleteReportTypes = weatherSet?.incompleteReportTypes ?? [];
  const otherSigmets = weatherSet ? listSigmets(weatherSet).filter((sigmet) => !routeSigmets.includes(sigmet)) : [];
  const coverageWarning = plan.warnings.find(({ kind }) => kind === 'outsideForecast');
  const coverageText = coverageWarning && describeWarning(coverageWarning, plan, formatters);

  const header = (
    <View style={styles.stack}>
      {!isReadOnly && <DownloadNotice missionId={mission.id} />}
      <ForecastCard weather={weather} nowMs={nowMs} />
      {coverageText && <Notice tone="caution" title={coverageText.title} message={coverageText.detail} />}
      {weatherSet && <RouteSigmets plan={plan} weatherSet={weatherSet} sigmets={routeSigmets} />}
      <ManualWeatherRow />
      {incompleteReportTypes.some((type) => type !== 'SIGMET') && (
        <Notice tone="caution" title={t('sites.incomplete')} />
      )}
    </View>
  );
  const footer = weatherSet && (
    <View style={styles.stack}>
      {otherSigmets.length > 0 && (
        <AppText variant="label" role="heading" style={styles.sectionTitle}>
          {t('sigmets.nearby')}
        </AppText>
      )}
      {otherSigmets.map((sigmet, index) => (
        <SigmetCard key={index} sigmet={sigmet} isOnRoute={false} />
      ))}
      <AppText variant="secondary" align="center">
        {weatherSet.attribution}
      </AppText>
    </View>
  );
  return (
    <FlatList
      data={sites}
      renderItem={({ item }) => (
        <SiteWeatherCard {...item} incompleteReportTypes={incompleteReportTypes} nowMs={nowMs} />
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      initialNumToRender={3}
      indicatorStyle="white"
      contentContainerStyle={[styles.stack, styles.list]}
    />
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  list: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  sectionTitle: { paddingHorizontal: 6, paddingTop: spacing.sm },
});
