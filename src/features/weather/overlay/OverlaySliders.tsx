import Slider from '@react-native-community/slider';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { Columns } from '../../../components/layout/Columns';
import { colors, sizes, spacing } from '../../../config/theme';
import { clampNumber } from '../../../domain/math/clampNumber';
import { MS_PER_MINUTE } from '../../../domain/units/conversionFactors';
import { getGridPeriod } from '../../../domain/weather/gridExtent';
import type { ForecastGrid } from '../../../domain/weather/weatherSet';
import { useFormatters } from '../../../hooks/useFormatters';
import { ALTITUDE_STEP_FT, MAX_OVERLAY_ALT_FT, type OverlaySelection } from './useOverlaySelection';

const TIME_STEP_MS = 30 * MS_PER_MINUTE;

interface StepSliderProps {
  readonly label: string;
  readonly valueText: string;
  readonly stepIndex: number;
  readonly stepCount: number;
  readonly onChange: (stepIndex: number) => void;
}

/** The native slider holds a 32-bit float, which cannot represent epoch milliseconds, so it counts steps. */
function StepSlider({ label, valueText, stepIndex, stepCount, onChange }: StepSliderProps): ReactElement {
  return (
    <View>
      <View style={styles.labelRow}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="strong">{valueText}</AppText>
      </View>
      <Slider
        accessibilityLabel={label}
        aria-valuetext={valueText}
        tapToSeek
        step={1}
        maximumValue={stepCount}
        value={clampNumber(Math.round(stepIndex), 0, stepCount)}
        onValueChange={onChange}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.track}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
    </View>
  );
}

interface OverlaySlidersProps {
  readonly grid: ForecastGrid;
  readonly selection: OverlaySelection;
}

export function OverlaySliders({ grid, selection }: OverlaySlidersProps): ReactElement {
  const { t } = useTranslation('weather');
  const { formatDateTime, formatQuantity } = useFormatters();
  const { startMs, endMs } = getGridPeriod(grid);
  return (
    <View style={styles.row}>
      <View style={styles.sliders}>
        <Columns minColumnWidth={200} gap={spacing.lg}>
          <StepSlider
            label={t('overlay.time')}
            valueText={formatDateTime(selection.timeMs)}
            stepIndex={(selection.timeMs - startMs) / TIME_STEP_MS}
            stepCount={(endMs - startMs) / TIME_STEP_MS}
            onChange={(stepIndex) => selection.moveSliders({ timeMs: startMs + stepIndex * TIME_STEP_MS })}
          />

          <StepSlider
            label={t('overlay.altitude')}
            valueText={formatQuantity('altitude', selection.altFt)}
            stepIndex={selection.altFt / ALTITUDE_STEP_FT}
            stepCount={MAX_OVERLAY_ALT_FT / ALTITUDE_STEP_FT}
            onChange={(stepIndex) => selection.moveSliders({ altFt: stepIndex * ALTITUDE_STEP_FT })}
          />
        </Columns>
      </View>
      <IconButton
        icon={RotateCcw}
        accessibilityLabel={t('overlay.reset')}
        isDisabled={!selection.isAdjusted}
        onPress={selection.resetSliders}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  sliders: { flex: 1 },
  labelRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  slider: { height: sizes.touchTarget },
});
