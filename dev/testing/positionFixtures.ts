import type { LocationObject, LocationObjectCoords } from 'expo-location';

import type { Ownship } from '../../src/domain/position/ownship';
import type { PositionDecoder, PositionFix } from '../../src/domain/position/positionFix';
import { computeGdl90Crc, ESCAPE_BYTE, ESCAPE_MASK, FLAG_BYTE } from '../../src/formats/gdl90/gdl90Framing';
import { computeNmeaChecksum } from '../../src/formats/nmea/nmeaFraming';

/** The traffic report of ICD 560-1058-00 section 3.5.2 with the ownship id: 44.90708, -122.99488, 5,000 ft, 123 kt, 045. */
export const GDL90_OWNSHIP_HEX = '0a00ab45491fef15a889780f09a907b00120014e3832355620202000';

export function createFixFixture(overrides: Partial<PositionFix> = {}): PositionFix {
  return {
    lat: 39,
    lon: -105,
    altFt: 9000,
    altitudeDatum: 'msl',
    gsKt: 120,
    trackTrueDeg: 0,
    timeMs: null,
    ...overrides,
  };
}

export function createOwnshipFixture(overrides: Partial<Ownship> = {}): Ownship {
  const sample = { lat: 39, lon: -105, altFt: 9000, receivedAtMs: 0 };
  const rates = { gsKt: 120, trackTrueDeg: 0, verticalSpeedFtPerMin: 0 };
  return { ...sample, ...rates, source: 'onboard', rateReference: sample, ...overrides };
}

export function createLocationFixture(overrides: Partial<LocationObjectCoords> = {}): LocationObject {
  const coords = {
    latitude: 48,
    longitude: 11,
    altitude: 600,
    accuracy: 5,
    altitudeAccuracy: 8,
    speed: 50,
    heading: 90,
  };
  return { coords: { ...coords, ...overrides }, timestamp: 0 };
}

export function parseHex(hex: string): Uint8Array {
  return Uint8Array.from(hex.match(/../g) ?? [], (digits) => parseInt(digits, 16));
}

/** Adds the CRC, the escapes and the flags to each message. */
export function encodeGdl90Frames(...messageHexes: string[]): Uint8Array {
  return Uint8Array.from(
    messageHexes.map(parseHex).flatMap((message) => {
      const crc = computeGdl90Crc(message);
      const escapedBytes = [...message, crc & 0xff, crc >> 8].flatMap((byte) =>
        byte === FLAG_BYTE || byte === ESCAPE_BYTE ? [ESCAPE_BYTE, byte ^ ESCAPE_MASK] : [byte],
      );
      return [FLAG_BYTE, ...escapedBytes, FLAG_BYTE];
    }),
  );
}

/** Adds the `$`, the checksum and the line terminator to each body. */
export function encodeNmeaSentences(...bodies: string[]): Uint8Array {
  return new TextEncoder().encode(bodies.map((body) => `$${body}*${computeNmeaChecksum(body)}\r\n`).join(''));
}

export function decodeInChunks(decoder: PositionDecoder, bytes: Uint8Array, chunkLength: number): PositionFix[] {
  const fixes: PositionFix[] = [];
  for (let offset = 0; offset < bytes.length; offset += chunkLength) {
    fixes.push(...decoder.decodeBytes(bytes.subarray(offset, offset + chunkLength)));
  }
  return fixes;
}

export function isValidFix({ lat, lon, altFt, altitudeDatum, gsKt, trackTrueDeg, timeMs }: PositionFix): boolean {
  return (
    Math.abs(lat) <= 90 &&
    Math.abs(lon) <= 180 &&
    (altFt === null ? altitudeDatum === null : Number.isFinite(altFt) && altitudeDatum !== null) &&
    (gsKt === null || (gsKt >= 0 && Number.isFinite(gsKt))) &&
    (trackTrueDeg === null || (trackTrueDeg >= 0 && trackTrueDeg < 360)) &&
    (timeMs === null || Number.isFinite(timeMs))
  );
}
