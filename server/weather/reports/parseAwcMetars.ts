import { z } from 'zod';

import { MS_PER_MINUTE } from '../../../src/domain/units/conversionFactors';
import type { Metar } from '../../../src/domain/weather/aeroReport';
import {
  conditionsSchema,
  optionalNumberSchema,
  parseConditions,
  parseRecords,
  stationShape,
  timeSchema,
} from './awcFields';

/** An hourly report has been replaced by then. */
const METAR_VALIDITY_MS = 90 * MS_PER_MINUTE;
/** A METAR's `vertVis` is in hundreds of feet. */
const FEET_PER_VERTICAL_VISIBILITY_UNIT = 100;

const metarSchema = conditionsSchema.extend({
  ...stationShape,
  rawOb: z.string().min(1),
  obsTime: timeSchema,
  temp: optionalNumberSchema,
  dewp: optionalNumberSchema,
  altim: z.number().positive().nullable().catch(null),
});

/** An empty `clouds` also stands for a sky that was not observed, so only the text proves a clear one. */
function isClearSkyReported(raw: string): boolean {
  const [observation = ''] = raw.split(/ (?:RMK|TEMPO|BECMG) /);
  return /\b(?:CAVOK|CLR|SKC|NSC|NCD)\b/.test(observation);
}

export function parseAwcMetars(json: unknown): Metar[] {
  return parseRecords(json, metarSchema).map((record) => {
    const { rawOb: raw, vertVis } = record;
    const conditions = parseConditions(record, vertVis === null ? null : vertVis * FEET_PER_VERTICAL_VISIBILITY_UNIT);
    const isSkyClear = record.clouds.length === 0 && isClearSkyReported(raw);
    return {
      type: 'METAR',
      station: record.icaoId,
      stationName: record.name,
      lat: record.lat,
      lon: record.lon,
      raw,
      validFrom: record.obsTime,
      validTo: new Date(Date.parse(record.obsTime) + METAR_VALIDITY_MS).toISOString(),
      polygon: null,
      conditions: { ...conditions, ceilingFt: conditions.ceilingFt ?? (isSkyClear ? 'none' : null) },
      tempC: record.temp,
      dewPointC: record.dewp,
      qnhHpa: record.altim,
    };
  });
}
