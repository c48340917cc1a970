import { utc } from '@date-fns/utc';
import { format } from 'date-fns/format';

import { isSite, type Site } from '../../src/domain/navdb/navPoint';
import { padDigits } from '../../src/domain/text/padDigits';
import {
  METRES_PER_KM,
  METRES_PER_STATUTE_MILE,
  MS_PER_HOUR,
  MS_PER_SECOND,
} from '../../src/domain/units/conversionFactors';
import { roundNumber } from '../../src/domain/units/formatNumber';
import { simulateWeather, type SimulatedWeather, type SimulationContext } from './simulateWeather';

const MAX_ROW_COUNT = 400;
const METAR_INTERVAL_MS = MS_PER_HOUR / 2;
const TAF_INTERVAL_MS = 6 * MS_PER_HOUR;
const TAF_LENGTH_HOURS = 24;
const TAF_GROUPS = [
  { fcstChange: null, startHour: 0, endHour: 8 },
  { fcstChange: 'TEMPO', startHour: 3, endHour: 7 },
  { fcstChange: 'FM', startHour: 8, endHour: 16 },
  { fcstChange: 'FM', startHour: 16, endHour: TAF_LENGTH_HOURS },
] as const;
const TEMPO_WEATHER = { visKm: 6, ceilingFt: 2000 };

export function formatDayAndTime(timeMs: number, pattern = 'ddHHmm'): string {
  return format(timeMs, pattern, { in: utc });
}

function formatDigits(value: number, digitCount: number): string {
  const wholeValue = Math.round(value);
  return (wholeValue < 0 ? 'M' : '') + padDigits(Math.abs(wholeValue), digitCount);
}

function simulateAtStation(station: Site, timeMs: number): SimulatedWeather {
  return simulateWeather(station, station.elevationFt ?? 0, station.elevationFt ?? 0, timeMs);
}

/** Returns the coded groups, and the same values as AWC's decoded fields. */
function encodeConditions({ windDirDeg, windKt, visKm, ceilingFt }: SimulatedWeather): {
  text: string;
  fields: object;
} {
  const wdir = roundNumber(windDirDeg, -1);
  const wspd = Math.round(windKt);
  const isClear = visKm >= 9.5;
  const visibilityM = roundNumber(visKm * METRES_PER_KM, visKm < 5 ? -2 : -3);
  const wxString = isClear ? null : '-RA';
  const cloud = ceilingFt === null ? { cover: 'FEW', base: 8000 } : { cover: 'BKN', base: roundNumber(ceilingFt, -2) };
  const groups = [
    `${formatDigits(wdir, 3)}${formatDigits(wspd, 2)}KT`,
    isClear ? '9999' : formatDigits(visibilityM, 4),
    wxString,
    cloud.cover + formatDigits(cloud.base / 100, 3),
  ];
  const visib = isClear ? '6+' : roundNumber(visibilityM / METRES_PER_STATUTE_MILE, 2);
  return { text: groups.filter(Boolean).join(' '), fields: { wdir, wspd, visib, wxString, clouds: [cloud] } };
}

function encodeStation({ ident, name, lat, lon }: Site): object {
  return { icaoId: ident, name, lat, lon };
}

/** Every airport with an ICAO code reports. `bbox` is south, west, north, east. */
export function findStations({ navdb }: SimulationContext, { bbox, ids }: Record<string, string>): Site[] {
  const [south = 0, west = 0, north = 0, east = 0] = bbox?.split(',').map(Number) ?? [];
  const points = ids
    ? ids.split(',').flatMap((ident) => navdb.findPointsByIdent(ident, null))
    : navdb.findPointsInBox({ west, south, east, north }, { kinds: ['airport'] });
  return points
    .filter(isSite)
    .filter(({ kind, icaoCode }) => kind === 'airport' && icaoCode !== null)
    .slice(0, MAX_ROW_COUNT);
}

export function simulateMetar(station: Site, nowMs: number): object {
  const observedAtMs = nowMs - (nowMs % METAR_INTERVAL_MS);
  const weather = simulateAtStation(station, observedAtMs);
  const { text, fields } = encodeConditions(weather);
  const [temp, dewp, altim] = [Math.round(weather.tempC), Math.round(weather.dewPointC), Math.round(weather.qnhHpa)];
  const airGroups = `${formatDigits(temp, 2)}/${formatDigits(dewp, 2)} Q${formatDigits(altim, 4)}`;
  const rawOb = `METAR ${station.ident} ${formatDayAndTime(observedAtMs)}Z ${text} ${airGroups} RMK SIMULATED`;
  return { ...encodeStation(station), ...fields, obsTime: observedAtMs / MS_PER_SECOND, temp, dewp, altim, rawOb };
}

export function simulateTaf(station: Site, nowMs: number): object {
  const startMs = nowMs - (nowMs % TAF_INTERVAL_MS);
  const getTimeMs = (hour: number): number => startMs + hour * MS_PER_HOUR;
  const formatPeriod = (startHour: number, endHour: number): string =>
    [startHour, endHour].map((hour) => formatDayAndTime(getTimeMs(hour), 'ddHH')).join('/');

  const groups = TAF_GROUPS.map(({ fcstChange, startHour, endHour }) => {
    const weather = simulateAtStation(station, getTimeMs((startHour + endHour) / 2));
    const { text, fields } = encodeConditions(fcstChange === 'TEMPO' ? { ...weather, ...TEMPO_WEATHER } : weather);
    const prefixes = {
      TEMPO: `TEMPO ${formatPeriod(startHour, endHour)}`,
      FM: `FM${formatDayAndTime(getTimeMs(startHour))}`,
    };
    return {
      text: `${fcstChange ? prefixes[fcstChange] : formatPeriod(0, TAF_LENGTH_HOURS)} ${text}`,
      period: {
        ...fields,
        fcstChange,
        timeFrom: getTimeMs(startHour) / MS_PER_SECOND,
        timeTo: getTimeMs(endHour) / MS_PER_SECOND,
      },
    };
  });
  return {
    ...encodeStation(station),
    validTimeFrom: startMs / MS_PER_SECOND,
    validTimeTo: getTimeMs(TAF_LENGTH_HOURS) / MS_PER_SECOND,
    rawTAF: `TAF ${station.ident} ${formatDayAndTime(startMs)}Z ${groups.map(({ text }) => text).join(' ')} RMK SIMULATED`,
    fcsts: groups.map(({ period }) => period),
  };
}
