import { scaleLinear } from 'd3-scale';

import type { Box } from '../geodesy/mercator';
import { clampNumber } from '../math/clampNumber';
import type { Waypoint } from '../mission/mission';
import { findColumnRanges, isBelowSafeAltitude, listProfileColumns, type ProfileColumn } from './profileColumns';
import {
  createAreaPath,
  createLinePath,
  createPlotSpan,
  createProfileScales,
  type PlotSpan,
  type ProfileScales,
} from './profileScales';
import {
  convertFractionToDistanceNm,
  type DistanceRange,
  type ProfileLeg,
  type ProfilePoint,
  type RouteProfile,
} from './routeProfile';
import type { CorridorPoint } from './routeTerrain';

const COLUMN_WIDTH = 1.5;
const MIN_TICK_SPACING = 32;
/** Lower obstacles are drawn only when they are the highest point of a leg. */
const MIN_DRAWN_OBSTACLE_HEIGHT_FT = 200;
const MIN_OBSTACLE_SYMBOL_HEIGHT = 6;

export interface PlottedPoint {
  readonly x: number;
  readonly y: number;
  readonly point: CorridorPoint;
  readonly waypointId: string;
  readonly isConflict: boolean;
}

export interface PlottedWaypoint {
  readonly waypoint: Waypoint;
  readonly x: number;
  /** Null when the altitude is unknown. */
  readonly y: number | null;
}

/** The vertical profile in drawing coordinates, with no colour or text. Each `...Path` is SVG path data. */
export interface ProfileGeometry extends ProfileScales {
  readonly plot: Box;
  readonly altitudeTicks: readonly { readonly altFt: number; readonly y: number }[];
  /** Area under the centre line's terrain. */
  readonly groundPath: string;
  /** Area under the corridor's highest terrain and obstacles. */
  readonly corridorPath: string;
  readonly flightPath: string;
  /** The legs of `flightPath` that are below their safe altitude. */
  readonly conflictFlightPath: string;
  readonly safeAltitudePath: string;
  readonly conflictSpans: readonly PlotSpan[];
  readonly noDataSpans: readonly PlotSpan[];
  readonly searchSpans: readonly PlotSpan[];
  readonly highestPoints: readonly PlottedPoint[];
  readonly obstacles: readonly PlottedPoint[];
  readonly waypoints: readonly PlottedWaypoint[];
}

export function createObstaclePath({ obstacles, altitudeScale, plot }: ProfileGeometry): string {
  return obstacles
    .map(({ x, y, point }) => {
      const baseY = altitudeScale(point.elevationFt - (point.obstacle?.heightAglFt ?? 0));
      const height = clampNumber(baseY - y, MIN_OBSTACLE_SYMBOL_HEIGHT, plot.bottom - y);
      return `M${x - 2.5},${y + height}l2.5,${-height}l2.5,${height}`;
    })
    .join('');
}

function listSafeAltitudePoints({ leg, clearance, heightAboveGroundFt }: ProfileLeg): ProfilePoint[] {
  const altFt = clearance?.safeAltFt ?? null;
  if (altFt === null || heightAboveGroundFt !== null) return [];
  return [0, 1].map((fraction) => ({ distanceNm: convertFractionToDistanceNm(leg, fraction), altFt }));
}

function listSearchRanges({ legs }: RouteProfile): DistanceRange[] {
  const rangeByActionId = new Map<string, DistanceRange>();
  for (const { leg } of legs) {
    if (leg.actionId === null) continue;
    const startNm = rangeByActionId.get(leg.actionId)?.startNm ?? leg.startDistanceNm;
    rangeByActionId.set(leg.actionId, { startNm, endNm: convertFractionToDistanceNm(leg, 1) });
  }
  return [...rangeByActionId.values()];
}

/** The highest point of a SAR pattern lies on only one of its legs. */
function listHighestPoints({ scan, clearance }: ProfileLeg): CorridorPoint[] {
  return scan?.highestPoint && scan.highestPoint === clearance?.highestPoint ? [scan.highestPoint] : [];
}

function listDrawnObstacles({ scan }: ProfileLeg): readonly CorridorPoint[] {
  return (scan?.obstacles ?? []).filter(
    (point) => point === scan?.highestPoint || (point.obstacle?.heightAglFt ?? 0) >= MIN_DRAWN_OBSTACLE_HEIGHT_FT,
  );
}

/** `unitsPerFoot` is the scale of the displayed altitude unit, in which the ticks are round numbers. */
export function computeProfileGeometry(profile: RouteProfile, plot: Box, unitsPerFoot = 1): ProfileGeometry {
  const columns = listProfileColumns(profile, (profile.distanceNm * COLUMN_WIDTH) / (plot.right - plot.left));
  const scales = createProfileScales(profile, columns, plot);
  const { distanceScale, altitudeScale } = scales;
  const hasConflict = (profileLeg: ProfileLeg): boolean =>
    isBelowSafeAltitude(profileLeg, profileLeg.clearance?.knownSafeAltFt ?? null);
  const findSpans = (isIncluded: (column: ProfileColumn) => boolean): PlotSpan[] =>
    findColumnRanges(columns, isIncluded).map((range) => createPlotSpan(scales, range));
  const plotPoints = (listPoints: (profileLeg: ProfileLeg) => readonly CorridorPoint[]): PlottedPoint[] =>
    profile.legs.flatMap((profileLeg) =>
      listPoints(profileLeg).map((point) => ({
        x: distanceScale(convertFractionToDistanceNm(profileLeg.leg, point.legFraction)),
        y: altitudeScale(point.elevationFt),
        point,
        waypointId: profileLeg.leg.waypointId,
        isConflict: hasConflict(profileLeg),
      })),
    );
  const ticks = scaleLinear()
    .domain(altitudeScale.domain().map((altFt) => altFt * unitsPerFoot))
    .ticks((plot.bottom - plot.top) / MIN_TICK_SPACING);

  return {
    ...scales,
    plot,
    altitudeTicks: ticks.map((tick) => ({ altFt: tick / unitsPerFoot, y: altitudeScale(tick / unitsPerFoot) })),
    groundPath: createAreaPath(scales, columns, 'groundElevationFt', plot.bottom),
    corridorPath: createAreaPath(scales, columns, 'maxElevationFt', plot.bottom),
    flightPath: createLinePath(
      scales,
      profile.legs.flatMap(({ path }) => path),
    ),
    conflictFlightPath: profile.legs
      .filter(hasConflict)
      .map(({ path }) => createLinePath(scales, path))
      .join(''),
    safeAltitudePath: profile.legs
      .map((profileLeg) => createLinePath(scales, listSafeAltitudePoints(profileLeg)))
      .join(''),
    conflictSpans: findSpans((column) => column.isConflict),
    noDataSpans: findSpans((column) => !column.isComplete),
    searchSpans: listSearchRanges(profile).map((range) => createPlotSpan(scales, range)),
    highestPoints: plotPoints(listHighestPoints),
    obstacles: plotPoints(listDrawnObstacles),
    waypoints: profile.waypoints.map(({ waypoint, distanceNm, altFt }) => ({
      waypoint,
      x: distanceScale(distanceNm),
      y: altFt === null ? null : altitudeScale(altFt),
    })),
  };
}
