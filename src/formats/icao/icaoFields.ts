import type { LatLon } from '../../domain/geodesy/latLon';
import type { SpeedAndLevel } from '../../domain/ifr/filedRoute';
import { normalizeSearchText } from '../../domain/navdb/searchWords';
import { padDigits } from '../../domain/text/padDigits';
import { METRES_PER_FOOT, METRES_PER_NM, MINUTES_PER_HOUR } from '../../domain/units/conversionFactors';

export const NAMED_POINT_PATTERN = /^(?!(DCT|IFR|VFR)$)[A-Z]{2,5}$/;
/** Degrees, degrees and minutes, or a bearing and distance from a named point. */
export const POSITION_PATTERN = /^(\d{2}[NS]\d{3}[EW]|\d{2}[0-5]\d[NS]\d{3}[0-5]\d[EW]|[A-Z]{2,5}\d{6})$/;
/** An airway, a SID or a STAR. */
export const DESIGNATOR_PATTERN = /^(?=.{2,7}$)[A-Z]+\d[A-Z\d]*$/;
/** Written for a site or a type that has no ICAO code. */
export const NO_CODE = 'ZZZZ';

const SPEED_AND_LEVEL_PATTERN = /^([NK]\d{4}|M\d{3})([FA]\d{3}|[SM]\d{4}|VFR)$/;
const KT_PER_SPEED_UNIT: Readonly<Record<string, number>> = { N: 1, K: 1000 / METRES_PER_NM };
const FT_PER_LEVEL_UNIT: Readonly<Record<string, number>> = {
  F: 100,
  A: 100,
  S: 10 / METRES_PER_FOOT,
  M: 10 / METRES_PER_FOOT,
};

function parseMeasure(text: string, factorsByUnit: Readonly<Record<string, number>>): number | null {
  const factor = factorsByUnit[text.charAt(0)];
  return factor === undefined ? null : Math.round(Number(text.slice(1)) * factor);
}

export function parseSpeedAndLevel(text: string): SpeedAndLevel | null {
  const [, speed, level] = SPEED_AND_LEVEL_PATTERN.exec(text) ?? [];
  if (!speed || !level) return null;
  return { speedKt: parseMeasure(speed, KT_PER_SPEED_UNIT), levelFt: parseMeasure(level, FT_PER_LEVEL_UNIT) };
}

/** The data has no transition altitudes, so a level is always written as an altitude. */
export function formatLevel(levelFt: number | null): string {
  return levelFt === null ? 'VFR' : `A${padDigits(Math.round(levelFt / 100), 3)}`;
}

export function formatSpeed(speedKt: number): string {
  return `N${padDigits(Math.round(speedKt), 4)}`;
}

function formatSexagesimal(wholeMinutes: number, leadingDigitCount: number): string {
  return padDigits(Math.floor(wholeMinutes / 60), leadingDigitCount) + padDigits(wholeMinutes % 60, 2);
}

/** `HHMM` */
export function formatElapsedTime(wholeMinutes: number): string {
  return formatSexagesimal(wholeMinutes, 2);
}

export function parseElapsedTimeMin(text: string): number {
  return Number(text.slice(0, 2)) * MINUTES_PER_HOUR + Number(text.slice(2));
}

/** `4620N07805W`, to the nearest minute. */
export function formatIcaoPosition({ lat, lon }: LatLon): string {
  const latitude = formatSexagesimal(Math.round(Math.abs(lat) * 60), 2);
  const longitude = formatSexagesimal(Math.round(Math.abs(lon) * 60), 3);
  return `${latitude}${lat < 0 ? 'S' : 'N'}${longitude}${lon < 0 ? 'W' : 'E'}`;
}

/** Keeps letters and digits only: a hyphen, a bracket or a slash would begin an item or end the message. */
export function sanitizeFreeText(text: string): string {
  return normalizeSearchText(text)
    .toUpperCase()
    .replace(/['’]/g, '')
    .replace(/[^A-Z\d]+/g, ' ')
    .trim();
}
