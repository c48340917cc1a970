import KDBush from 'kdbush';

import { solveGeodesic } from '../../geodesy/geodesic';
import { computeMagneticVariationDeg, convertTrueToMagneticDeg } from '../../geodesy/magneticVariation';
import type { AirwayFix, AirwaySegment } from '../../navdb/airway';
import { formatFixKey, listAirwayLegs } from '../airwayLeg';
import { computeCruisingLevelFt } from '../cruisingLevels';
import { CEILING_RANGE_FT } from '../ifrLimits';
import { convertToEarthVector, type EarthVector } from '../earthVector';

export interface GraphNode extends EarthVector {
  readonly index: number;
  readonly fix: AirwayFix;
  readonly variationDeg: number;
  /** Outgoing. */
  readonly edges: GraphEdge[];
}

/** One direction of an airway segment. */
export interface GraphEdge {
  readonly from: GraphNode;
  readonly to: GraphNode;
  readonly airway: string;
  readonly isRnav: boolean;
  readonly distanceNm: number;
  readonly meaFt: number;
  /** The first cruising level at or above the MEA. It can exceed `maxAltFt`. */
  readonly levelFt: number;
  readonly maxAltFt: number;
}

export interface AirwayGraph {
  readonly nodes: readonly GraphNode[];
  /** Its ids are indexes of `nodes`. */
  readonly spatialIndex: KDBush;
}

/** A direction whose MEA is unknown has no edge. `timeMs` is the date of the magnetic variation. */
export function buildAirwayGraph(segments: readonly AirwaySegment[], timeMs: number): AirwayGraph {
  const nodesByKey = new Map<string, GraphNode>();

  function getNode(fix: AirwayFix): GraphNode {
    const key = formatFixKey(fix);
    let node = nodesByKey.get(key);
    if (!node) {
      const { x, y, z } = convertToEarthVector(fix);
      node = {
        x,
        y,
        z,
        index: nodesByKey.size,
        fix,
        variationDeg: computeMagneticVariationDeg(fix, timeMs),
        edges: [],
      };
      nodesByKey.set(key, node);
    }
    return node;
  }

  for (const leg of listAirwayLegs(segments)) {
    const { airway, isRnav, meaFt } = leg;
    if (meaFt === null) continue;
    const from = getNode(leg.from);
    const to = getNode(leg.to);
    const { distanceNm, courseTrueDeg } = solveGeodesic(leg.from, leg.to);
    const levelFt = computeCruisingLevelFt(meaFt, convertTrueToMagneticDeg(courseTrueDeg, from.variationDeg));
    const maxAltFt = leg.maxAltFt ?? CEILING_RANGE_FT.max;
    from.edges.push({ from, to, airway, isRnav, distanceNm, meaFt, levelFt, maxAltFt });
  }

  const nodes = [...nodesByKey.values()];
  const spatialIndex = new KDBush(nodes.length);
  for (const { fix } of nodes) spatialIndex.add(fix.lon, fix.lat);
  spatialIndex.finish();
  return { nodes, spatialIndex };
}
