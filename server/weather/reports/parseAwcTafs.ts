import { z } from 'zod';

import type { Taf, TafPeriod } from '../../../src/domain/weather/aeroReport';
import {
  conditionsSchema,
  optionalNumberSchema,
  optionalTextSchema,
  parseConditions,
  parseRecords,
  stationShape,
  timeSchema,
} from './awcFields';

const CHANGE_BY_CODE: Readonly<Record<string, TafPeriod['change']>> = {
  FM: 'from',
  BECMG: 'becoming',
  PROB: 'probable',
};

const periodSchema = conditionsSchema.extend({
  timeFrom: timeSchema,
  timeTo: timeSchema,
  timeBec: timeSchema.nullable().catch(null),
  fcstChange: optionalTextSchema,
  probability: optionalNumberSchema,
});

const tafSchema = z.object({
  ...stationShape,
  rawTAF: z.string().min(1),
  validTimeFrom: timeSchema,
  validTimeTo: timeSchema,
  /** Without one of its periods the others would be misleading, so only the raw text is then kept. */
  fcsts: z.array(periodSchema).catch([]),
});

function parsePeriod(period: z.infer<typeof periodSchema>): TafPeriod {
  return {
    // TEMPO, and Australia's INTER.
    change: period.fcstChange === null ? 'initial' : (CHANGE_BY_CODE[period.fcstChange] ?? 'temporary'),
    probabilityPct: period.probability,
    validFrom: period.timeFrom,
    validTo: period.timeTo,
    establishedAt: period.timeBec,
    conditions: parseConditions(period, period.vertVis),
  };
}

export function parseAwcTafs(json: unknown): Taf[] {
  return parseRecords(json, tafSchema).map((record) => ({
    type: 'TAF',
    station: record.icaoId,
    stationName: record.name,
    lat: record.lat,
    lon: record.lon,
    raw: record.rawTAF,
    validFrom: record.validTimeFrom,
    validTo: record.validTimeTo,
    polygon: null,
    periods: record.fcsts.map(parsePeriod).sort((first, second) => first.validFrom.localeCompare(second.validFrom)),
  }));
}
