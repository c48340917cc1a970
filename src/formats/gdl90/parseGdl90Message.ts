import { isValidLatLon } from '../../domain/geodesy/latLon';
import type { PositionFix } from '../../domain/position/positionFix';

export type Gdl90Message =
  | { readonly kind: 'heartbeat'; readonly isPositionValid: boolean }
  /** `fix` has the pressure altitude, and is null when the device has no position. */
  | { readonly kind: 'ownship'; readonly fix: PositionFix | null }
  | { readonly kind: 'geometricAltitude'; readonly altFt: number }
  | { readonly kind: 'deviceId'; readonly isAltitudeAboveSeaLevel: boolean }
  | { readonly kind: 'stratuxHeartbeat' };

const HEARTBEAT = { id: 0x00, length: 7 };
const OWNSHIP = { id: 0x0a, length: 28 };
const GEOMETRIC_ALTITUDE = { id: 0x0b, length: 5 };
const FOREFLIGHT_DEVICE_ID = { id: 0x65, length: 39, subId: 0 };
const STRATUX_HEARTBEAT = { id: 0xcc, length: 2 };

const DEGREES_PER_COORDINATE_STEP = 180 / 2 ** 23;
const DEGREES_PER_DIRECTION_STEP = 360 / 256;
const FEET_PER_GEOMETRIC_STEP = 5;
const FEET_PER_PRESSURE_STEP = 25;
const PRESSURE_ALTITUDE_OFFSET_FT = -1000;
const UNKNOWN_12_BIT_VALUE = 0xfff;
const DIRECTION_TYPE_TRUE_TRACK = 1;

/** Layouts are from ICD 560-1058-00 Rev A and ForeFlight's extension. Returns null for every other message. */
export function parseGdl90Message(message: DataView): Gdl90Message | null {
  if (hasLayout(message, HEARTBEAT)) return { kind: 'heartbeat', isPositionValid: (message.getUint8(1) & 0x80) !== 0 };
  if (hasLayout(message, OWNSHIP)) return { kind: 'ownship', fix: parseOwnshipReport(message) };
  if (hasLayout(message, GEOMETRIC_ALTITUDE)) {
    return { kind: 'geometricAltitude', altFt: message.getInt16(1) * FEET_PER_GEOMETRIC_STEP };
  }
  if (hasLayout(message, FOREFLIGHT_DEVICE_ID) && message.getUint8(1) === FOREFLIGHT_DEVICE_ID.subId) {
    return { kind: 'deviceId', isAltitudeAboveSeaLevel: (message.getUint32(35) & 0x01) !== 0 };
  }
  return hasLayout(message, STRATUX_HEARTBEAT) ? { kind: 'stratuxHeartbeat' } : null;
}

function hasLayout(message: DataView, { id, length }: { id: number; length: number }): boolean {
  return message.byteLength === length && message.getUint8(0) === id;
}

function readInt24(message: DataView, offset: number): number {
  return message.getInt32(offset) >> 8;
}

function readUpper12Bits(message: DataView, offset: number): number | null {
  const value = message.getUint16(offset) >> 4;
  return value === UNKNOWN_12_BIT_VALUE ? null : value;
}

function parseOwnshipReport(message: DataView): PositionFix | null {
  const lat = readInt24(message, 5) * DEGREES_PER_COORDINATE_STEP;
  const lon = readInt24(message, 8) * DEGREES_PER_COORDINATE_STEP;
  const integrityCategory = message.getUint8(13) >> 4;
  const hasNoFix = lat === 0 && lon === 0 && integrityCategory === 0;
  if (hasNoFix || !isValidLatLon({ lat, lon })) return null;

  const altitudeSteps = readUpper12Bits(message, 11);
  // A helicopter's heading can differ from its track by any angle, so a heading is not used as a track.
  const isTrueTrack = (message.getUint8(12) & 0x03) === DIRECTION_TYPE_TRUE_TRACK;
  return {
    lat,
    lon,
    altFt: altitudeSteps === null ? null : altitudeSteps * FEET_PER_PRESSURE_STEP + PRESSURE_ALTITUDE_OFFSET_FT,
    altitudeDatum: altitudeSteps === null ? null : 'pressure',
    gsKt: readUpper12Bits(message, 14),
    trackTrueDeg: isTrueTrack ? message.getUint8(17) * DEGREES_PER_DIRECTION_STEP : null,
    timeMs: null,
  };
}
