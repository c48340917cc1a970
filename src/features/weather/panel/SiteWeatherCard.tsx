import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { colors, spacing } from '../../../config/theme';
import { computeFlightCategory } from '../../../domain/weather/flightCategory';
import type { WeatherSet } from '../../../domain/weather/weatherSet';
import { useFormatters } from '../../../hooks/useFormatters';
import { CategoryPill } from './CategoryPill';
import { describeReportSource } from './describeReports';
import type { SiteWeather } from './listSiteWeather';
import { MetarValues } from './MetarValues';
import { RawReport } from './RawReport';
import { TafTimeline } from './TafTimeline';

/** Matches a change group with the space before it, to start each on a line of its own. */
const TAF_CHANGE_GROUP = / (FM\d{6}|BECMG|PROB\d\d(?: TEMPO)?|TEMPO)\b/g;

interface SiteWeatherCardProps extends SiteWeather, Pick<WeatherSet, 'incompleteReportTypes'> {
  readonly nowMs: number;
}

export function SiteWeatherCard({
  site,
  timeMs,
  metar,
  taf,
  incompleteReportTypes,
  nowMs,
}: SiteWeatherCardProps): ReactElement {
  const { t } = useTranslation('weather');
  const formatters = useFormatters();
  const { formatAge, formatEta } = formatters;

  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.fill}>
          <AppText variant="heading" role="heading" numberOfLines={1}>
            {site.name}
          </AppText>
          <AppText variant="secondary">{`${t(`sites.roles.${site.role}`)} · ${formatEta(timeMs)}`}</AppText>
        </View>
        <CategoryPill
          category={metar && computeFlightCategory(metar.report.conditions)}
          station={metar?.distanceNm ? metar.report.station : undefined}
        />
      </View>
      <View style={styles.section}>
        <View style={styles.row}>
          <AppText variant="caption" tone={metar ? undefined : 'neutral'} style={styles.fill}>
            {describeReportSource('METAR', metar, incompleteReportTypes, formatters)}
          </AppText>
          {metar && (
            <AppText variant="secondary" tone={nowMs > Date.parse(metar.report.validTo) ? 'caution' : 'neutral'}>
              {formatAge(metar.report.validFrom, nowMs)}
            </AppText>
          )}
        </View>
        {metar && <MetarValues metar={metar.report} />}
        {metar && <RawReport raw={metar.report.raw} />}
      </View>
      <View style={styles.section}>
        <AppText variant="caption" tone={taf ? undefined : 'neutral'}>
          {describeReportSource('TAF', taf, incompleteReportTypes, formatters)}
        </AppText>
        {taf && <TafTimeline taf={taf.report} timeMs={timeMs} isDeparture={site.role === 'takeOff'} />}
        {taf && <RawReport raw={taf.report.raw.replace(TAF_CHANGE_GROUP, '\n$1')} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  section: { gap: spacing.sm, paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.outline },
});
