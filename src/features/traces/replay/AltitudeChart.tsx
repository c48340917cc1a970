import { useQuery } from '@tanstack/react-query';
import { Fragment, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop, Text } from 'react-native-svg';

import { CHART_TEXT_PROPS } from '../../../components/chartTextProps';
import { colors } from '../../../config/theme';
import type { MissionPlan } from '../../../domain/plan/missionPlan';
import { sampleGroundProfile } from '../../../domain/terrain/sampleGroundProfile';
import type { TracePoint } from '../../../domain/traces/trace';
import { buildTraceProfile } from '../../../domain/traces/traceProfile';
import { useElementSize } from '../../../hooks/useElementSize';
import { useFormatters } from '../../../hooks/useFormatters';
import { useElevationReader } from '../../packs';
import { getRouteAnalysis } from '../../terrain';
import { CHART_HEIGHT, computeAltitudeChart, PLOT } from './computeAltitudeChart';

const GROUND_FILL_ID = 'traceGroundFill';

interface AltitudeChartProps {
  readonly traceId: string;
  readonly points: readonly TracePoint[];
  readonly plan: MissionPlan | null;
  readonly cursorTimeMs: number;
  readonly cursorAltFt: number | null;
}

/** Flown and planned altitude against the distance of each, over the ground below the trace. */
export function AltitudeChart({ traceId, points, plan, cursorTimeMs, cursorAltFt }: AltitudeChartProps): ReactElement {
  const { t } = useTranslation('traces');
  const { getUnit, getUnitLabel, formatQuantityParts } = useFormatters();
  const { width, onLayout } = useElementSize();
  const elevationReader = useElevationReader();
  const flown = useMemo(() => buildTraceProfile(points), [points]);
  const { data: groundElevationsFt } = useQuery({
    queryKey: ['traceGround', traceId, elevationReader.coverage],
    queryFn: () => sampleGroundProfile(elevationReader, flown),
  });

  const chart = useMemo(
    () =>
      computeAltitudeChart({
        flown,
        planned: plan ? getRouteAnalysis(plan).profile.legs.flatMap(({ path }) => path) : [],
        groundElevationsFt: groundElevationsFt ?? [],
        width,
        unitsPerFoot: getUnit('altitude').scale,
        unitsPerNm: getUnit('distance').scale,
      }),
    [flown, getUnit, groundElevationsFt, plan, width],
  );
  const cursorX = chart.convertTimeToX(cursorTimeMs);

  return (
    <View
      accessible
      role="img"
      aria-label={t('replay.chartLabel')}
      onLayout={onLayout}
      style={{ height: CHART_HEIGHT }}
    >
      <Svg width={width} height={CHART_HEIGHT}>
        <Defs>
          <LinearGradient id={GROUND_FILL_ID} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.terrainProfileTop} />
            <Stop offset={1} stopColor={colors.terrainProfileBottom} />
          </LinearGradient>
        </Defs>
        {chart.altitudeTicks.map(({ altFt, y }) => (
          <Fragment key={altFt}>
            <Line x1={PLOT.left} y1={y} x2={width} y2={y} stroke={colors.outline} />
            <Text {...CHART_TEXT_PROPS} x={PLOT.left - 6} y={y + 4} textAnchor="end">
              {formatQuantityParts('altitude', altFt).value}
            </Text>
          </Fragment>
        ))}
        {chart.distanceTicks.map(({ value, x }) => (
          <Text key={value} {...CHART_TEXT_PROPS} x={x} y={CHART_HEIGHT - 4} textAnchor="middle">
            {value === 0 ? `0 ${getUnitLabel('distance')}` : value}
          </Text>
        ))}
        <Path d={chart.groundPath} fill={`url(#${GROUND_FILL_ID})`} />
        <Path d={chart.plannedPath} stroke={colors.routeOnDark} strokeWidth={1.5} strokeDasharray="4 3" fill="none" />
        <Path d={chart.flownPath} stroke={colors.info} strokeWidth={2} strokeLinejoin="round" fill="none" />
        <Line x1={cursorX} y1={PLOT.top} x2={cursorX} y2={PLOT.bottom} stroke={colors.accent} />
        {cursorAltFt !== null && (
          <Circle cx={cursorX} cy={chart.convertAltitudeToY(cursorAltFt)} r={4} fill={colors.accent} />
        )}
      </Svg>
    </View>
  );
}
