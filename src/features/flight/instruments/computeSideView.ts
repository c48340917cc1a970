import { scaleLinear } from 'd3-scale';
import { area } from 'd3-shape';

import { CAUTION_CLEARANCE_FT, WARNING_CLEARANCE_FT } from '../../../domain/guidance/clearanceBands';
import type { ProjectedPath } from '../../../domain/guidance/findHazards';
import { TERRAIN_AHEAD_DISTANCE_NM, type TerrainSample } from '../../../domain/guidance/terrainAhead';

/** The vertical range changes in these steps, so that the picture does not rescale on every fix. */
const RANGE_STEP_FT = 500;
const AIRCRAFT_X = 14;
const TOP_MARGIN = 20;

export interface SideView {
  /** SVG path data, with a break wherever the elevation is unknown. */
  readonly terrainPath: string;
  readonly highestFt: number;
  /** Null when the altitude is unknown. Terrain above `cautionY` or `warningY` is within that clearance. */
  readonly aircraft: Record<'x' | 'y' | 'pathEndX' | 'pathEndY' | 'cautionY' | 'warningY', number> | null;
}

/** Returns null when no sample has an elevation. */
export function computeSideView(
  samples: readonly TerrainSample[],
  altFt: number | null,
  path: ProjectedPath | null,
  { width, height }: { readonly width: number; readonly height: number },
): SideView | null {
  const elevationsFt = samples.flatMap(({ elevationFt }) => elevationFt ?? []);
  if (elevationsFt.length === 0) return null;

  const highestFt = Math.max(...elevationsFt);
  const bottomFt = (Math.floor(Math.min(...elevationsFt) / RANGE_STEP_FT) - 0.5) * RANGE_STEP_FT;
  const topFt = Math.ceil(Math.max(highestFt, altFt ?? highestFt) / RANGE_STEP_FT) * RANGE_STEP_FT;
  const scaleX = scaleLinear([0, TERRAIN_AHEAD_DISTANCE_NM], [AIRCRAFT_X, width]);
  const scaleY = scaleLinear([bottomFt, topFt], [height, TOP_MARGIN]);
  const buildArea = area<TerrainSample>()
    .defined(({ elevationFt }) => elevationFt !== null)
    .x(({ distanceNm }) => (distanceNm === 0 ? 0 : scaleX(distanceNm)))
    .y0(height)
    .y1(({ elevationFt }) => scaleY(elevationFt ?? bottomFt))
    .digits(1);

  const terrain = { terrainPath: buildArea(samples) ?? '', highestFt };
  if (altFt === null) return { ...terrain, aircraft: null };
  return {
    ...terrain,
    aircraft: {
      x: AIRCRAFT_X,
      y: scaleY(altFt),
      pathEndX: scaleX(path?.distanceNm ?? 0),
      pathEndY: scaleY(altFt + (path ? path.climbFtPerNm * path.distanceNm : 0)),
      cautionY: scaleY(altFt - CAUTION_CLEARANCE_FT),
      warningY: scaleY(altFt - WARNING_CLEARANCE_FT),
    },
  };
}
