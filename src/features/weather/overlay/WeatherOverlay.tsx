import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { SwitchRow } from '../../../components/fields/SwitchRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { spacing } from '../../../config/theme';
import type { MissionPlan } from '../../../domain/plan/missionPlan';
import { MS_PER_MINUTE } from '../../../domain/units/conversionFactors';
import { isWeatherStale } from '../../../domain/weather/weatherSet';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsScreenFocused } from '../../../hooks/useIsScreenFocused';
import { useNow } from '../../../hooks/useNow';
import { useMissionWeather, type MissionWeather } from '../useMissionWeather';
import { OVERLAY_LAYERS } from '../weatherStore';
import { CategoryLegend } from './CategoryLegend';
import { OverlayPill } from './OverlayPill';
import { OverlaySliders } from './OverlaySliders';
import { useOverlaySelection } from './useOverlaySelection';
import { WeatherLayers } from './WeatherLayers';

interface WeatherOverlayProps {
  readonly plan: MissionPlan;
  /** `flight` has larger controls, and follows the clock instead of the departure time. */
  readonly size?: 'regular' | 'flight';
}

function LoadedOverlay({ plan, size = 'regular', ...weather }: WeatherOverlayProps & MissionWeather): ReactElement {
  const { t } = useTranslation('weather');
  const { formatAge, formatDateTime } = useFormatters();
  const { weatherSet } = weather;
  const { grid, fetchedAt } = weatherSet;
  const nowMs = useNow(MS_PER_MINUTE);
  const selection = useOverlaySelection(plan, weatherSet, size === 'flight' ? nowMs : null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <WeatherLayers
        weatherSet={weatherSet}
        selection={selection}
        lookAheadMs={(plan.totals.durationMin ?? Infinity) * MS_PER_MINUTE}
        nowMs={nowMs}
      />
      <OverlayPill
        {...weather}
        selection={selection}
        isStale={isWeatherStale(weatherSet, nowMs)}
        size={size}
        onPress={() => setIsSheetOpen(!isSheetOpen)}
      />
      {isSheetOpen && (
        <Sheet
          title={t('overlay.title')}
          subtitle={t('forecast.downloaded', { time: formatDateTime(fetchedAt), age: formatAge(fetchedAt, nowMs) })}
          isModal={false}
          size={size}
          onClose={() => setIsSheetOpen(false)}
        >
          <Card style={styles.sliderCard}>
            <OverlaySliders grid={grid} selection={selection} />
            <CategoryLegend grid={grid} />
          </Card>
          <Card style={styles.switchCard}>
            {OVERLAY_LAYERS.map((layer) => (
              <SwitchRow
                key={layer}
                label={t(`overlay.layers.${layer}`)}
                size={size}
                value={!selection.hiddenLayers.includes(layer)}
                onChange={(isShown) => selection.setLayerShown(layer, isShown)}
              />
            ))}
          </Card>
          <AppText variant="secondary" align="center">
            {weatherSet.attribution}
          </AppText>
        </Sheet>
      )}
    </>
  );
}

/** Draws the mission's newest weather on the map, and renders the pill that opens its controls. */
export function WeatherOverlay(props: WeatherOverlayProps): ReactElement | null {
  const weather = useMissionWeather(props.plan);
  const isFocused = useIsScreenFocused();
  return weather && isFocused ? <LoadedOverlay {...props} {...weather} /> : null;
}

const styles = StyleSheet.create({
  sliderCard: { gap: spacing.xs },
  switchCard: { gap: 0, paddingVertical: spacing.xs },
});
