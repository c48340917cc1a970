import { z } from 'zod';

import { formatFixKey } from '../../domain/ifr/airwayLeg';
import type { AirwayNetwork } from '../../domain/ifr/airwayNetwork';
import { type AirwayFix, type AirwaySegment, formatAirwaySegmentId } from '../../domain/navdb/airway';

/** Paths are relative to the root of the pack store. The app never downloads these files. */
export const AIRWAY_DIRECTORY = 'airways';
export const AIRWAY_CATALOGUE_PATH = `${AIRWAY_DIRECTORY}/catalogue.json`;

const altitudeSchema = z.number().nullable();
const fixRowSchema = z.tuple([z.string(), z.enum(['fix', 'navaid']), z.number(), z.number()]);
const segmentRowSchema = z.tuple([
  z.string(),
  z.int(),
  z.int(),
  z.boolean(),
  altitudeSchema,
  altitudeSchema,
  altitudeSchema,
]);
const graphFileSchema = z.object({
  formatVersion: z.literal(1),
  fixes: z.array(fixRowSchema),
  segments: z.array(segmentRowSchema),
});

type NetworkRef = Pick<AirwayNetwork, 'id' | 'buildId'>;

export function getAirwayBuildDirectory({ id, buildId }: NetworkRef): string {
  return `${AIRWAY_DIRECTORY}/${id}/${buildId}`;
}

export function getAirwayGraphPath(network: NetworkRef): string {
  return `${getAirwayBuildDirectory(network)}/graph.json`;
}

/** The file holds low-level segments only, without their published distances. */
export function serializeAirwayGraphFile(segments: readonly AirwaySegment[]): string {
  const file: z.infer<typeof graphFileSchema> = { formatVersion: 1, fixes: [], segments: [] };
  const fixIndexesByKey = new Map<string, number>();

  function internFix(fix: AirwayFix): number {
    const key = formatFixKey(fix);
    const fixIndex = fixIndexesByKey.get(key) ?? file.fixes.length;
    fixIndexesByKey.set(key, fixIndex);
    file.fixes[fixIndex] = [fix.ident, fix.kind, fix.lat, fix.lon];
    return fixIndex;
  }

  for (const { airway, from, to, isRnav, meaFt, reverseMeaFt, maxAltFt } of segments) {
    file.segments.push([airway, internFix(from), internFix(to), isRnav, meaFt, reverseMeaFt, maxAltFt]);
  }
  return JSON.stringify(file);
}

export function parseAirwayGraphFile(text: string): AirwaySegment[] {
  const file = graphFileSchema.parse(JSON.parse(text));
  const fixes = file.fixes.map(([ident, kind, lat, lon]) => ({ ident, kind, lat, lon }));
  return file.segments.map(([airway, fromIndex, toIndex, isRnav, meaFt, reverseMeaFt, maxAltFt]) => {
    const from = fixes[fromIndex];
    const to = fixes[toIndex];
    if (!from || !to) {
      throw new RangeError(`fix indexes of ${airway} must be < ${fixes.length}, got ${fromIndex} and ${toIndex}`);
    }
    const id = formatAirwaySegmentId(airway, from, to);
    return { id, airway, from, to, level: 'low', isRnav, meaFt, reverseMeaFt, maxAltFt, publishedDistanceNm: null };
  });
}
