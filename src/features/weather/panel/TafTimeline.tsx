import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { colors, spacing } from '../../../config/theme';
import type { Taf, TafPeriod } from '../../../domain/weather/aeroReport';
import { computeFlightCategory, selectWorstCategory } from '../../../domain/weather/flightCategory';
import { buildTafTimeline, type TafInterval } from '../../../domain/weather/tafTimeline';
import { useFormatters } from '../../../hooks/useFormatters';
import { getCategoryColor } from '../getCategoryColor';
import { CategoryPill } from './CategoryPill';
import { describeConditions } from './formatConditions';

interface TafTimelineProps {
  readonly taf: Taf;
  /** When the aircraft is at the site; null when it cannot be reached. */
  readonly timeMs: number | null;
  readonly isDeparture: boolean;
}

function getChangeColor({ changes }: TafInterval): string {
  if (changes.length === 0) return colors.transparent;
  return getCategoryColor(selectWorstCategory(changes.map(({ conditions }) => computeFlightCategory(conditions))));
}

/** The prevailing category as a bar, temporary changes as a line under it, and the forecast for `timeMs` in words. */
export function TafTimeline({ taf, timeMs, isDeparture }: TafTimelineProps): ReactElement {
  const { t } = useTranslation('weather');
  const formatters = useFormatters();
  const intervals = buildTafTimeline(taf);
  const validFromMs = Date.parse(taf.validFrom);
  const validityMs = Date.parse(taf.validTo) - validFromMs;
  const markedInterval = intervals.find(({ startMs, endMs }) => timeMs !== null && timeMs >= startMs && timeMs < endMs);
  const markerPct = (100 * ((timeMs ?? validFromMs) - validFromMs)) / validityMs;

  function describeChange({ change, probabilityPct }: TafPeriod): string {
    const texts = [t(`taf.changes.${change}`), probabilityPct && t('taf.probability', { percent: probabilityPct })];
    return `${texts.filter(Boolean).join(', ')}: `;
  }

  const forecasts = markedInterval && [
    { prefix: '', conditions: markedInterval.prevailing },
    ...markedInterval.changes.map((period) => ({ prefix: describeChange(period), conditions: period.conditions })),
  ];

  return (
    <>
      <View accessible role="img" aria-label={t('taf.timeline', { station: taf.station })} style={styles.timeline}>
        {markedInterval && (
          <View style={styles.row}>
            <View style={{ flexGrow: markerPct }} />
            <AppText variant="caption">
              {t(isDeparture ? 'taf.departureMarker' : 'taf.marker', { time: formatters.formatEta(timeMs) })}
            </AppText>
            <View style={{ flexGrow: 100 - markerPct }} />
          </View>
        )}
        <View style={styles.row}>
          {intervals.map((interval) => (
            <View
              key={interval.startMs}
              style={[styles.interval, { width: `${(100 * (interval.endMs - interval.startMs)) / validityMs}%` }]}
            >
              <View
                style={[
                  styles.prevailingBar,
                  { backgroundColor: getCategoryColor(computeFlightCategory(interval.prevailing)) },
                ]}
              />
              <View style={[styles.changeBar, { backgroundColor: getChangeColor(interval) }]} />
            </View>
          ))}
          {markedInterval && <View style={[styles.marker, { left: `${markerPct}%` }]} />}
        </View>
        <View style={[styles.row, styles.axis]}>
          <AppText variant="secondary">{formatters.formatDateTime(taf.validFrom)}</AppText>
          <AppText variant="secondary">{formatters.formatDateTime(taf.validTo)}</AppText>
        </View>
      </View>
      {forecasts?.map(({ prefix, conditions }, index) => (
        <View key={index} style={[styles.row, styles.forecast]}>
          <CategoryPill category={computeFlightCategory(conditions)} />
          <AppText variant="secondary" color={colors.textPrimary} style={styles.forecastText}>
            {prefix + describeConditions(conditions, taf.raw, formatters)}
          </AppText>
        </View>
      ))}
      {!markedInterval && timeMs !== null && (
        <AppText variant="secondary" tone="caution">
          {t('taf.outsideValidity', { time: formatters.formatDateTime(timeMs) })}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  timeline: { gap: spacing.xs },
  row: { flexDirection: 'row' },
  interval: { gap: 2, paddingTop: 2, paddingRight: 1 },
  prevailingBar: { height: 10, borderRadius: 3 },
  changeBar: { height: 4, borderRadius: 2 },
  marker: {
    position: 'absolute',
    top: -3,
    bottom: -2,
    width: 7,
    marginLeft: -3.5,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: 4,
    backgroundColor: colors.textPrimary,
  },
  axis: { justifyContent: 'space-between' },
  forecast: { alignItems: 'center', gap: spacing.sm },
  forecastText: { flex: 1 },
});
