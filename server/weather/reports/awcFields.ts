import { z } from 'zod';

import { positionShape } from '../../../src/contract/missionFieldSchemas';
import { MS_PER_SECOND } from '../../../src/domain/units/conversionFactors';
import type { ReportedConditions, ReportedVisibility } from '../../../src/domain/weather/aeroReport';
import { convertStatuteMilesToKm } from '../../../src/domain/weather/flightCategory';

const CEILING_COVERS = ['BKN', 'OVC', 'OVX', 'VV'];
const NO_CEILING_COVERS = ['FEW', 'SCT', 'CLR', 'SKC', 'NSC', 'NCD', 'CAVOK'];
/** The year 2100. A larger number is not a time in seconds. */
const MAX_EPOCH_S = 4_102_444_800;

/** An absent or malformed field becomes null, so that it does not lose the rest of its report. */
export const optionalNumberSchema = z.number().nullable().catch(null);
export const optionalTextSchema = z.string().trim().min(1).nullable().catch(null);

/** Epoch seconds in JSON replies, and ISO 8601 in GeoJSON replies. */
export const timeSchema = z
  .union([z.number().min(0).max(MAX_EPOCH_S), z.iso.datetime()])
  .transform((time) => new Date(typeof time === 'number' ? time * MS_PER_SECOND : time).toISOString());

export const stationShape = { icaoId: z.string().min(1), name: optionalTextSchema, ...positionShape };

export const conditionsSchema = z.object({
  /** "VRB" becomes null. */
  wdir: optionalNumberSchema,
  wspd: optionalNumberSchema,
  wgst: optionalNumberSchema,
  /** Statute miles: a number, or a string such as "6+". */
  visib: z
    .union([z.number(), z.string().regex(/^\d+(\.\d+)?\+?$/)])
    .nullable()
    .catch(null),
  wxString: optionalTextSchema,
  clouds: z.array(z.object({ cover: optionalTextSchema, base: optionalNumberSchema })).catch([]),
  vertVis: optionalNumberSchema,
});

type ConditionFields = z.infer<typeof conditionsSchema>;

/** Returns the records of a reply that satisfy `schema`. */
export function parseRecords<Parsed>(json: unknown, schema: z.ZodType<Parsed>): Parsed[] {
  const results = Array.isArray(json) ? json.map((record) => schema.safeParse(record)) : [];
  return results.flatMap((result) => (result.success ? [result.data] : []));
}

function parseVisibility(visib: ConditionFields['visib']): ReportedVisibility | null {
  if (visib === null) return null;
  const visKm = convertStatuteMilesToKm(Number.parseFloat(String(visib)));
  return { visKm, isLowerBound: String(visib).endsWith('+') };
}

/** A ceiling layer of unknown height, or a layer of unknown cover, makes the ceiling unknown. */
function parseCeilingFt(
  clouds: ConditionFields['clouds'],
  verticalVisibilityFt: number | null,
): ReportedConditions['ceilingFt'] {
  if (clouds.length === 0) return verticalVisibilityFt;
  // Layers are listed upwards.
  const layer = clouds.find(({ cover }) => !NO_CEILING_COVERS.includes(cover ?? ''));
  if (!layer) return 'none';
  if (!CEILING_COVERS.includes(layer.cover ?? '')) return null;
  return layer.cover === 'OVX' ? (verticalVisibilityFt ?? layer.base) : layer.base;
}

export function parseConditions(fields: ConditionFields, verticalVisibilityFt: number | null): ReportedConditions {
  return {
    wind: fields.wspd === null ? null : { windDirDeg: fields.wdir, windKt: fields.wspd, gustKt: fields.wgst },
    visibility: parseVisibility(fields.visib),
    ceilingFt: parseCeilingFt(fields.clouds, verticalVisibilityFt),
    weatherCodes: fields.wxString,
  };
}
