import type { ReportedConditions, Taf, TafPeriod } from './aeroReport';
import type { TimeRange } from './gridExtent';

const UNKNOWN_CONDITIONS: ReportedConditions = { wind: null, visibility: null, ceilingFt: null, weatherCodes: null };

/** A time during which no group of a TAF starts or ends. */
export interface TafInterval extends TimeRange {
  readonly prevailing: ReportedConditions;
  /** TEMPO and PROB groups, and BECMG groups in transition. `prevailing` fills what they leave unchanged. */
  readonly changes: readonly TafPeriod[];
}

function applyChange(prevailing: ReportedConditions, change: ReportedConditions): ReportedConditions {
  return {
    wind: change.wind ?? prevailing.wind,
    visibility: change.visibility ?? prevailing.visibility,
    ceilingFt: change.ceilingFt ?? prevailing.ceilingFt,
    weatherCodes: change.weatherCodes ?? prevailing.weatherCodes,
  };
}

function createInterval(periods: readonly TafPeriod[], startMs: number, endMs: number): TafInterval {
  let prevailing = UNKNOWN_CONDITIONS;
  const changes: TafPeriod[] = [];
  for (const period of periods.filter(({ validFrom }) => Date.parse(validFrom) <= startMs)) {
    const { change, conditions, establishedAt, validFrom, validTo } = period;
    const isEstablished = change === 'becoming' && Date.parse(establishedAt ?? validFrom) <= startMs;
    if (change === 'initial' || change === 'from') prevailing = conditions;
    else if (isEstablished) prevailing = applyChange(prevailing, conditions);
    else if (Date.parse(validTo) > startMs) changes.push(period);
  }
  return {
    startMs,
    endMs,
    prevailing,
    changes: changes.map((period) => ({ ...period, conditions: applyChange(prevailing, period.conditions) })),
  };
}

/** Returns consecutive intervals that cover the TAF's validity. */
export function buildTafTimeline({ validFrom, validTo, periods }: Taf): TafInterval[] {
  const times = [
    validFrom,
    validTo,
    ...periods.flatMap((period) => [period.validFrom, period.validTo, period.establishedAt ?? period.validFrom]),
  ];
  const boundariesMs = [...new Set(times.map((time) => Date.parse(time)))]
    .filter((timeMs) => timeMs >= Date.parse(validFrom) && timeMs <= Date.parse(validTo))
    .sort((first, second) => first - second);
  return boundariesMs.flatMap((startMs, index) => {
    const endMs = boundariesMs[index + 1];
    return endMs === undefined ? [] : [createInterval(periods, startMs, endMs)];
  });
}
