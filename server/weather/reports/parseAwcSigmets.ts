import { z } from 'zod';

import { positionShape } from '../../../src/contract/missionFieldSchemas';
import { normalizeSignedAngleDeg } from '../../../src/domain/geodesy/angles';
import { isSamePosition, type LatLon } from '../../../src/domain/geodesy/latLon';
import { MS_PER_DAY } from '../../../src/domain/units/conversionFactors';
import type { Sigmet, SigmetHazard } from '../../../src/domain/weather/aeroReport';
import { optionalNumberSchema, optionalTextSchema, parseRecords, timeSchema } from './awcFields';

const MIN_CLOSED_RING_LENGTH = 4;
const HAZARD_BY_CODE: Readonly<Record<string, SigmetHazard>> = {
  TS: 'thunderstorm',
  TSGR: 'thunderstorm',
  CONVECTIVE: 'thunderstorm',
  TURB: 'turbulence',
  ICE: 'icing',
  ICING: 'icing',
  MTW: 'mountainWave',
  VA: 'volcanicAsh',
  ASH: 'volcanicAsh',
  TC: 'tropicalCyclone',
  SS: 'sandstorm',
  DS: 'sandstorm',
};

/** The fields of the international feed, then those of the US feed. */
const sigmetSchema = z.object({
  icaoId: optionalTextSchema,
  firId: optionalTextSchema,
  seriesId: optionalTextSchema,
  hazard: optionalTextSchema,
  validTimeFrom: timeSchema,
  validTimeTo: timeSchema,
  coords: z.array(z.unknown()).catch([]),
  rawSigmet: optionalTextSchema,
  base: optionalNumberSchema,
  top: optionalNumberSchema,
  rawAirSigmet: optionalTextSchema,
  altitudeLow1: optionalNumberSchema,
  altitudeLow2: optionalNumberSchema,
  altitudeHi1: optionalNumberSchema,
  altitudeHi2: optionalNumberSchema,
});

type SigmetRecord = z.infer<typeof sigmetSchema>;

/** Longitudes pass 180 at the antimeridian. */
const vertexSchema = z.object({ lat: positionShape.lat, lon: z.number().transform(normalizeSignedAngleDeg) });

const geoJsonRingSchema = z.array(z.tuple([z.number(), z.number()]).transform(([lon, lat]) => ({ lat, lon })));
const featureSchema = z.object({
  properties: z.record(z.string(), z.unknown()),
  geometry: z
    .object({ coordinates: z.array(geoJsonRingSchema) })
    .nullable()
    .catch(null),
});

/** Converts a `format=geojson` reply to the records of `format=json`, and returns any other value unchanged. */
function convertFeaturesToRecords(json: unknown): unknown {
  const collection = z.object({ features: z.array(z.unknown()) }).safeParse(json).data;
  if (!collection) return json;
  return parseRecords(collection.features, featureSchema).map(({ properties, geometry }) => ({
    ...properties,
    coords: geometry?.coordinates,
  }));
}

function closeRing(vertices: readonly LatLon[]): readonly LatLon[] {
  const [first] = vertices;
  const last = vertices.at(-1);
  return first && !isSamePosition(first, last) ? [...vertices, first] : vertices;
}

/** `coords` is one ring, or a list of rings when `geom` is "AREAS". */
function parsePolygons(coords: readonly unknown[]): (readonly LatLon[])[] {
  const rings = coords.some(Array.isArray) ? coords : [coords];
  return rings
    .map((ring) => closeRing(parseRecords(ring, vertexSchema)))
    .filter((ring) => ring.length >= MIN_CLOSED_RING_LENGTH);
}

function parseLevels(record: SigmetRecord, raw: string): Pick<Sigmet, 'baseFt' | 'topFt'> {
  const basesFt = [record.base, record.altitudeLow1, record.altitudeLow2].filter((altFt) => altFt !== null);
  const topsFt = [record.top, record.altitudeHi1, record.altitudeHi2].filter((altFt) => altFt !== null);
  const hasOpenTop = topsFt.length === 0 || /\bABV\s+FL/.test(raw);
  return { baseFt: basesFt.length === 0 ? null : Math.min(...basesFt), topFt: hasOpenTop ? null : Math.max(...topsFt) };
}

/** The decoded end of a US convective SIGMET can be an hour earlier than its text says. The later one is used. */
function parseValidTo({ validTimeFrom, validTimeTo }: SigmetRecord, raw: string): string {
  const [, hours, minutes] = /VALID UNTIL (\d\d)(\d\d)Z/.exec(raw) ?? [];
  if (!hours) return validTimeTo;
  const sameDayMs = new Date(validTimeFrom).setUTCHours(Number(hours), Number(minutes));
  const textEndMs = sameDayMs < Date.parse(validTimeFrom) ? sameDayMs + MS_PER_DAY : sameDayMs;
  return new Date(Math.max(textEndMs, Date.parse(validTimeTo))).toISOString();
}

/** Matches the whole word, because OCNL is common. */
function isCancellation(raw: string): boolean {
  return /\bCNL\b/.test(raw);
}

/** Counts the records that have content and give neither a SIGMET nor a cancellation. The feed can hold a bare `{}`. */
export function countUnreadableSigmets(records: readonly unknown[]): number {
  const readableCount = parseRecords(records, sigmetSchema).filter(
    (record) => record.rawSigmet ?? record.rawAirSigmet,
  ).length;
  return records.filter((record) => Object.keys(record ?? {}).length > 0).length - readableCount;
}

/** Parses either SIGMET feed. A bulletin gives one report for each area, or one without a polygon when it has none. */
export function parseAwcSigmets(json: unknown): Sigmet[] {
  return parseRecords(convertFeaturesToRecords(json), sigmetSchema).flatMap((record) => {
    const raw = record.rawSigmet ?? record.rawAirSigmet;
    if (raw === null || isCancellation(raw)) return [];

    const sigmet: Sigmet = {
      type: 'SIGMET',
      station: record.icaoId,
      raw,
      validFrom: record.validTimeFrom,
      validTo: parseValidTo(record, raw),
      polygon: null,
      name: [record.firId, record.seriesId].filter(Boolean).join(' '),
      hazard: HAZARD_BY_CODE[record.hazard ?? ''] ?? 'other',
      ...parseLevels(record, raw),
    };
    const polygons = parsePolygons(record.coords);
    return polygons.length === 0 ? [sigmet] : polygons.map((polygon) => ({ ...sigmet, polygon }));
  });
}
