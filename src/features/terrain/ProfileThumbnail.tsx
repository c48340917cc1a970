import { useMemo, type ReactElement } from 'react';
import Svg from 'react-native-svg';

import type { MissionPlan } from '../../domain/plan/missionPlan';
import { computeProfileGeometry } from '../../domain/terrain/profileGeometry';
import { FlightPathLine } from './FlightPathLine';
import { getRouteAnalysis } from './getRouteAnalysis';
import { TerrainArea } from './TerrainArea';

const WIDTH = 110;
const HEIGHT = 44;
const PLOT = { left: 1, top: 0, right: WIDTH - 1, bottom: HEIGHT };

interface ProfileThumbnailProps {
  readonly plan: MissionPlan;
}

/** Draws nothing until the terrain has loaded, or for a route without length. */
export function ProfileThumbnail({ plan }: ProfileThumbnailProps): ReactElement | null {
  const { profile } = getRouteAnalysis(plan);
  const geometry = useMemo(() => computeProfileGeometry(profile, PLOT), [profile]);
  if (!plan.terrain || profile.distanceNm === 0) return null;
  return (
    <Svg aria-hidden width={WIDTH} height={HEIGHT}>
      <TerrainArea geometry={geometry} hasHatching />
      <FlightPathLine geometry={geometry} strokeWidth={1.5} />
    </Svg>
  );
}
