import { scaleLinear, scaleUtc } from 'd3-scale';
import { area, line } from 'd3-shape';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path, Text } from 'react-native-svg';

import { CHART_TEXT_PROPS } from '../../../components/chartTextProps';
import { colors, fontFamilies } from '../../../config/theme';
import { type FuelPoint, listFuelPoints } from '../../../domain/plan/fuelTrace';
import type { MissionPlan } from '../../../domain/plan/missionPlan';
import { convertToDisplay } from '../../../domain/units/displayUnit';
import { formatNumber } from '../../../domain/units/formatNumber';
import { useElementSize } from '../../../hooks/useElementSize';
import { useFormatters } from '../../../hooks/useFormatters';
import { getShortfallTone } from './getShortfallTone';

/** The label goes below the reserve line where it fits, because the fuel line stays above it. */
const RESERVE_LABEL_HEIGHT = 16;
const PADDING = { top: 8, right: 20, bottom: 22, left: 40 };
const MIN_TIME_TICK_SPACING = 80;
const FUEL_TICK_COUNT = 3;

interface FuelChartProps {
  readonly plan: MissionPlan;
  readonly selectedPoint: FuelPoint | null;
}

function FuelPlot({
  plan,
  selectedPoint,
  width,
  height,
}: FuelChartProps & { readonly width: number; readonly height: number }): ReactElement {
  const { t } = useTranslation('performance');
  const { getUnit, formatTime, formatQuantity } = useFormatters();
  const unit = getUnit('fuel');
  const points = listFuelPoints(plan);
  const { reserveFuelKg } = plan.totals;
  const [left, right, bottom] = [PADDING.left, width - PADDING.right, height - PADDING.bottom];

  const maxFuelKg = points.reduce((maxKg, { fuelKg }) => Math.max(maxKg, fuelKg), Math.max(reserveFuelKg, 1));
  const displayScale = scaleLinear([0, convertToDisplay(maxFuelKg, unit)], [bottom, PADDING.top]).nice();
  const timeScale = scaleUtc(
    [plan.takeOff.timeMs, points[points.length - 1]?.timeMs ?? plan.takeOff.timeMs],
    [left, right],
  );
  const computeX = ({ timeMs }: FuelPoint): number => timeScale(timeMs);
  const computeY = ({ fuelKg }: Pick<FuelPoint, 'fuelKg'>): number =>
    displayScale(convertToDisplay(Math.max(0, fuelKg), unit));
  const reserveY = computeY({ fuelKg: reserveFuelKg });
  const color = points.some(({ fuelKg }) => getShortfallTone(fuelKg - reserveFuelKg)) ? colors.danger : colors.fuel;

  return (
    <Svg width={width} height={height} style={styles.drawing}>
      {displayScale.ticks(FUEL_TICK_COUNT).map((tick) => (
        <Fragment key={tick}>
          <Line x1={left} x2={right} y1={displayScale(tick)} y2={displayScale(tick)} stroke={colors.outline} />
          <Text {...CHART_TEXT_PROPS} x={left - 7} y={displayScale(tick) + 4} textAnchor="end">
            {formatNumber(tick)}
          </Text>
        </Fragment>
      ))}
      {timeScale.ticks(Math.floor((right - left) / MIN_TIME_TICK_SPACING)).map((tick) => (
        <Text key={tick.getTime()} {...CHART_TEXT_PROPS} x={timeScale(tick)} y={bottom + 18} textAnchor="middle">
          {formatTime(tick.getTime())}
        </Text>
      ))}
      <Path d={area(computeX, () => bottom, computeY)(points) ?? ''} fill={color} fillOpacity={0.12} />
      <Path
        d={line(computeX, computeY)(points) ?? ''}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Line x1={left} x2={right} y1={reserveY} y2={reserveY} stroke={colors.textPrimary} strokeDasharray="4 4" />
      <Text
        {...CHART_TEXT_PROPS}
        fontFamily={fontFamilies.semiBold}
        fill={colors.textPrimary}
        x={left + 8}
        y={bottom - reserveY >= RESERVE_LABEL_HEIGHT ? reserveY + 13 : Math.max(reserveY - 6, 12)}
      >
        {t('fuel.reserveLine', {
          duration: formatQuantity('duration', plan.mission.settings.reserveMin),
          fuel: formatQuantity('fuel', reserveFuelKg, { rounding: 'up' }),
        })}
      </Text>
      {selectedPoint && <Circle cx={computeX(selectedPoint)} cy={computeY(selectedPoint)} r={5} fill={colors.accent} />}
    </Svg>
  );
}

/** Fuel on board against time. It grows to fill its parent. */
export function FuelChart({ plan, selectedPoint }: FuelChartProps): ReactElement {
  const { t } = useTranslation('performance');
  const { formatQuantity } = useFormatters();
  const { width, height, onLayout } = useElementSize();
  const label = t('fuel.chartLabel', {
    start: formatQuantity('fuel', plan.takeOff.fuelKg, { rounding: 'down' }),
    end: formatQuantity('fuel', plan.totals.landingFuelKg, { rounding: 'down' }),
  });
  return (
    <View accessible role="img" aria-label={label} onLayout={onLayout} style={styles.chart}>
      {width > 0 && <FuelPlot plan={plan} selectedPoint={selectedPoint} width={width} height={height} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1, minHeight: 150 },
  drawing: { position: 'absolute' },
});
