import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Panel } from '../../../components/layout/Panel';
import { Touchable } from '../../../components/Touchable';
import { colors, radii, sizes, spacing } from '../../../config/theme';
import { joinPhrases } from '../../../domain/text/joinPhrases';
import { getGridPeriod } from '../../../domain/weather/gridExtent';
import { useFormatters } from '../../../hooks/useFormatters';
import type { MissionWeather } from '../useMissionWeather';
import { OVERLAY_LAYERS } from '../weatherStore';
import type { OverlaySelection } from './useOverlaySelection';

interface OverlayPillProps extends MissionWeather {
  readonly selection: OverlaySelection;
  readonly isStale: boolean;
  readonly size: 'regular' | 'flight';
  readonly onPress: () => void;
}

export function OverlayPill({
  weatherSet,
  isApplied,
  selection,
  isStale,
  size,
  onPress,
}: OverlayPillProps): ReactElement {
  const { t } = useTranslation('weather');
  const { formatQuantity, formatTime } = useFormatters();

  function describeSelection(): string {
    const { altFt, timeMs, hiddenLayers } = selection;
    const { startMs, endMs } = getGridPeriod(weatherSet.grid);
    if (hiddenLayers.length === OVERLAY_LAYERS.length) return t('overlay.hidden');
    if (timeMs < startMs || timeMs > endMs) return t('overlay.noForecast', { time: formatTime(timeMs) });
    const name = weatherSet.providerName;
    const source = weatherSet.grid.levelCount > 1 ? name : t('overlay.surfaceOnly', { name });
    return [source, formatQuantity('altitude', altFt), formatTime(timeMs)].join(' · ');
  }

  const text = joinPhrases([
    isStale && t('forecast.stale'),
    !isApplied && t('forecast.notApplied'),
    describeSelection(),
  ]);
  return (
    <Panel style={styles.panel}>
      <Touchable
        accessibilityLabel={t('overlay.title')}
        accessibilityHint={text}
        onPress={onPress}
        style={[styles.button, size === 'flight' && styles.flightButton]}
      >
        {isStale ? <TriangleAlert size={18} color={colors.caution} /> : <Wind size={18} color={colors.info} />}
        <AppText variant="caption" numberOfLines={2} style={styles.text}>
          {text}
        </AppText>
      </Touchable>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, maxWidth: '100%', borderRadius: radii.pill },
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
  },
  flightButton: { minHeight: sizes.flightTouchTarget },
  text: { flexShrink: 1 },
});
