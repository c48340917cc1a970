import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline, Text } from 'react-native-svg';

import { AppText } from '../../../components/AppText';
import { CHART_TEXT_PROPS } from '../../../components/chartTextProps';
import { colors, fontFamilies } from '../../../config/theme';
import type { Balance } from '../../../domain/loading/assessBalance';
import {
  computeEnvelopeChartLayout,
  formatSvgPoints,
  type EnvelopeChartLayout,
  type EnvelopeModel,
} from '../../../domain/loading/envelopeChartLayout';
import type { EnvelopeAxis, EnvelopeTrace } from '../../../domain/loading/envelopeTrace';
import { useElementSize } from '../../../hooks/useElementSize';
import { useFormatters } from '../../../hooks/useFormatters';

const BASELINE_OFFSET = 4;

interface EnvelopeChartProps extends Partial<EnvelopeTrace> {
  readonly model: EnvelopeModel;
  readonly axis: EnvelopeAxis;
  readonly selectedPoint?: Balance | null;
  readonly outlineColor?: string;
  /** The chart grows beyond it to fill its parent. */
  readonly minHeight?: number;
}

function ChartAxes({ layout: { plot, xAxis, yAxis } }: { readonly layout: EnvelopeChartLayout }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {yAxis.ticks.map(({ position, text }) => (
        <Fragment key={text}>
          <Line x1={plot.left} x2={plot.right} y1={position} y2={position} stroke={colors.outline} />
          <Text {...CHART_TEXT_PROPS} x={plot.left - 7} y={position + BASELINE_OFFSET} textAnchor="end">
            {text}
          </Text>
        </Fragment>
      ))}
      <Text {...CHART_TEXT_PROPS} x={0} y={plot.bottom + 18}>
        {t(`units.${yAxis.unit.id}`)}
      </Text>
      {xAxis.ticks.map(({ position, text }) => (
        <Text key={text} {...CHART_TEXT_PROPS} x={position} y={plot.bottom + 18} textAnchor="middle">
          {`${text} ${t(`units.${xAxis.unit.id}`)}`}
        </Text>
      ))}
    </>
  );
}

function ChartTrace({ layout }: { readonly layout: EnvelopeChartLayout }): ReactElement {
  const { t } = useTranslation('aircraft');
  const lineProps = { fill: 'none', stroke: colors.textPrimary, strokeWidth: 1.5, strokeLinejoin: 'round' } as const;
  return (
    <>
      {layout.trace.length > 1 && <Polyline {...lineProps} points={formatSvgPoints(layout.trace)} />}
      {layout.zeroFuelLine.length > 1 && (
        <Polyline {...lineProps} points={formatSvgPoints(layout.zeroFuelLine)} strokeDasharray="3 3" />
      )}
      {layout.markers.map(({ x, y, isOutside, isZeroFuel }, index) => {
        const color = isOutside ? colors.danger : colors.textPrimary;
        return (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={3.5}
            fill={isZeroFuel ? colors.card : color}
            stroke={color}
            strokeWidth={1.5}
          />
        );
      })}
      {layout.selection && (
        <Circle
          cx={layout.selection.x}
          cy={layout.selection.y}
          r={6}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2.5}
        />
      )}
      {layout.labels.map(({ role, x, y, anchor }) => (
        <Text
          key={role}
          {...CHART_TEXT_PROPS}
          fontFamily={fontFamilies.semiBold}
          fill={colors.textPrimary}
          x={x}
          y={y + BASELINE_OFFSET}
          textAnchor={anchor}
        >
          {t(`envelope.${role}`)}
        </Text>
      ))}
    </>
  );
}

export function EnvelopeChart(props: EnvelopeChartProps): ReactElement {
  const {
    model,
    axis,
    points = [],
    zeroFuelPoints = [],
    selectedPoint,
    outlineColor = colors.success,
    minHeight = 200,
  } = props;
  const { t } = useTranslation('aircraft');
  const { units } = useFormatters();
  const { width, height, onLayout } = useElementSize();
  const layout =
    width > 0
      ? computeEnvelopeChartLayout({ model, axis, points, zeroFuelPoints, selectedPoint, units, width, height })
      : null;

  return (
    <View
      accessible
      role="img"
      aria-label={t('envelope.chartLabel', { title: t(`envelope.${axis}`) })}
      onLayout={onLayout}
      style={[styles.chart, { minHeight }]}
    >
      {width > 0 && !layout && (
        <AppText variant="secondary" align="center">
          {t('envelope.placeholder')}
        </AppText>
      )}
      {layout && (
        <Svg width={width} height={height} style={styles.drawing}>
          <ChartAxes layout={layout} />
          <Polygon
            points={formatSvgPoints(layout.polygon)}
            fill={outlineColor}
            fillOpacity={0.08}
            stroke={outlineColor}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
          <ChartTrace layout={layout} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1, justifyContent: 'center' },
  drawing: { position: 'absolute' },
});
