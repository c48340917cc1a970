import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Line, Path, Rect } from 'react-native-svg';

import { colors } from '../../config/theme';
import type { MissionPlan } from '../../domain/plan/missionPlan';
import type { ProfileGeometry } from '../../domain/terrain/profileGeometry';
import { createLinePath } from '../../domain/terrain/profileScales';
import type { FreezingLevelPoint } from '../../domain/weather/freezingLevel';
import { useFormatters } from '../../hooks/useFormatters';
import { FlightPathLine } from './FlightPathLine';
import { getRouteAnalysis } from './getRouteAnalysis';
import { ProfileAirspace } from './ProfileAirspace';
import { ProfileHazards } from './ProfileHazards';
import { estimateTextWidth, ProfileText } from './ProfileText';
import { ProfileWaypoints } from './ProfileWaypoints';
import { ProfileWinds } from './ProfileWinds';
import { TerrainArea } from './TerrainArea';

const MIN_NO_DATA_LABEL_WIDTH = 84;

export interface ProfileContent {
  readonly plan: MissionPlan;
  readonly isLoading: boolean;
  readonly freezingLevel: readonly FreezingLevelPoint[];
  readonly selectedWaypointId: string | null;
}

interface ProfileDrawingProps extends ProfileContent {
  readonly geometry: ProfileGeometry;
  readonly width: number;
}

/** Leaves out the stretches where the level is at the surface or outside the plot. */
function createFreezingLevelPath(geometry: ProfileGeometry, points: readonly FreezingLevelPoint[]): string {
  const { plot, altitudeScale } = geometry;
  const isDrawn = ({ altFt, isAtSurface }: FreezingLevelPoint): boolean =>
    !isAtSurface && altitudeScale(altFt) >= plot.top && altitudeScale(altFt) <= plot.bottom;
  return points
    .map((_, index) => points.slice(index, index + 2))
    .filter((segment) => segment.every(isDrawn))
    .map((segment) => createLinePath(geometry, segment))
    .join('');
}

/** Everything in the chart except the cursor, back to front. Moving the cursor does not render it again. */
export const ProfileDrawing = memo(function ProfileDrawing(props: ProfileDrawingProps): ReactElement {
  const { plan, isLoading, freezingLevel, selectedWaypointId, geometry, width } = props;
  const { t } = useTranslation('terrain');
  const { formatQuantityParts } = useFormatters();
  const { plot } = geometry;
  const labelledSpans = geometry.noDataSpans.filter((span) => !isLoading && span.width >= MIN_NO_DATA_LABEL_WIDTH);
  return (
    <G>
      {geometry.altitudeTicks.map(({ altFt, y }) => (
        <G key={altFt}>
          <Line x1={plot.left} x2={plot.right} y1={y} y2={y} stroke={colors.control} />
          <ProfileText text={formatQuantityParts('altitude', altFt).value} x={plot.left - 8} y={y + 4} anchor="end" />
        </G>
      ))}
      {geometry.searchSpans.map((span) => (
        <Rect
          key={span.x}
          {...span}
          y={plot.top}
          height={plot.bottom - plot.top}
          fill={colors.textPrimary}
          fillOpacity={0.05}
        />
      ))}
      <ProfileAirspace geometry={geometry} passages={getRouteAnalysis(plan).airspacePassages}>
        <Path
          d={createFreezingLevelPath(geometry, freezingLevel)}
          fill="none"
          stroke={colors.info}
          strokeWidth={1.25}
          strokeDasharray="1 4"
          strokeLinecap="round"
        />
        <TerrainArea geometry={geometry} hasHatching={!isLoading} />
      </ProfileAirspace>
      <ProfileHazards geometry={geometry} selectedWaypointId={selectedWaypointId} />
      <FlightPathLine geometry={geometry} strokeWidth={2.5} />
      {geometry.searchSpans
        .filter((span) => span.width >= estimateTextWidth(t('search')))
        .map((span) => (
          <ProfileText
            key={span.x}
            text={t('search')}
            color={colors.textPrimary}
            x={span.x + span.width / 2}
            y={plot.bottom - 5}
          />
        ))}
      {labelledSpans.map((span) => (
        <ProfileText key={span.x} hasHalo text={t('noTerrainData')} x={span.x + span.width / 2} y={plot.bottom - 24} />
      ))}
      <ProfileWinds geometry={geometry} legs={plan.legs} />
      <ProfileWaypoints geometry={geometry} width={width} selectedWaypointId={selectedWaypointId} />
    </G>
  );
});
