import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  decodeInChunks,
  encodeGdl90Frames,
  GDL90_OWNSHIP_HEX as OWNSHIP,
  isValidFix,
  parseHex,
} from '../../../dev/testing/positionFixtures';
import { createGdl90Decoder } from './createGdl90Decoder';
import { computeGdl90Crc } from './gdl90Framing';

const HEARTBEAT = '008141dbd00802';
const HEARTBEAT_WITHOUT_POSITION = '000141dbd00802';
const ALTITUDE_1000_FT = '0b00c8000a';
const ALTITUDE_MINUS_1000_FT = '0bff38000a';
const STRATUX_HEARTBEAT = 'cc07';
const FUZZ_OPTIONS = { seed: 90, numRuns: 500 };

function decodeMessages(...messageHexes: string[]) {
  return createGdl90Decoder().decodeBytes(encodeGdl90Frames(...messageHexes));
}

function replaceOwnshipBytes(offset: number, hex: string) {
  return OWNSHIP.slice(0, offset * 2) + hex + OWNSHIP.slice(offset * 2 + hex.length);
}

function createDeviceIdMessage(capabilitiesHex: string) {
  return `650001${'00'.repeat(32)}${capabilitiesHex}`;
}

describe('computeGdl90Crc', () => {
  it("matches the ICD's heartbeat example", () => {
    expect(computeGdl90Crc(parseHex(HEARTBEAT))).toBe(0x8bb3);
  });
});

describe('createGdl90Decoder', () => {
  it("decodes the ICD's position report", () => {
    expect(decodeMessages(OWNSHIP)).toEqual([
      {
        lat: expect.closeTo(44.90708, 4),
        lon: expect.closeTo(-122.99488, 4),
        altFt: 5000,
        altitudeDatum: 'pressure',
        gsKt: 123,
        trackTrueDeg: 45,
        timeMs: null,
      },
    ]);
  });

  it.each([
    ['a traffic report', [replaceOwnshipBytes(0, '14')]],
    ['a report with zero position and integrity', [replaceOwnshipBytes(5, '0000000000000f0909')]],
    ['a latitude above 90', [replaceOwnshipBytes(5, '500000')]],
    ['a truncated report', [OWNSHIP.slice(0, 40)]],
    ['a report after a heartbeat without a valid position', [HEARTBEAT_WITHOUT_POSITION, OWNSHIP]],
  ])('returns no fix for %s', (_, messages) => {
    expect(decodeMessages(...messages)).toEqual([]);
  });

  it('discards a frame whose CRC differs', () => {
    expect(createGdl90Decoder().decodeBytes(parseHex(`7e${OWNSHIP}00007e`))).toEqual([]);
  });

  it.each([
    ['an unknown altitude', replaceOwnshipBytes(11, 'fff9'), { altFt: null, altitudeDatum: null }],
    ['an unknown speed', replaceOwnshipBytes(14, 'fff0'), { gsKt: null }],
    ['a magnetic heading in place of the track', replaceOwnshipBytes(12, '0a'), { trackTrueDeg: null }],
  ])('returns null for %s', (_, message, expectedFields) => {
    expect(decodeMessages(message)).toMatchObject([expectedFields]);
  });

  it.each([0x7d, 0x7e])('unescapes the data byte %i', (byte) => {
    const [fix] = decodeMessages(replaceOwnshipBytes(17, byte.toString(16)));

    expect(fix?.trackTrueDeg).toBe((byte * 360) / 256);
  });

  it('pairs a report with the geometric altitude that follows it', () => {
    const fixes = decodeMessages(OWNSHIP, ALTITUDE_1000_FT, HEARTBEAT, OWNSHIP, ALTITUDE_MINUS_1000_FT);

    expect(fixes[1]).toMatchObject({ altFt: -1000, altitudeDatum: 'ellipsoid' });
  });

  it('releases a report at the next heartbeat when its geometric altitude is lost', () => {
    expect(decodeMessages(OWNSHIP, ALTITUDE_1000_FT, HEARTBEAT, OWNSHIP, HEARTBEAT)).toHaveLength(2);
  });

  it('stops using a geometric altitude that is no longer sent', () => {
    const fixes = decodeMessages(ALTITUDE_1000_FT, ...Array<string>(6).fill(OWNSHIP));

    expect(fixes.at(-1)?.altitudeDatum).toBe('pressure');
  });

  it.each([
    ['a device that declares sea level', [createDeviceIdMessage('00000001')], 'msl'],
    ['a Stratux that declares nothing', [STRATUX_HEARTBEAT], 'msl'],
    ['a Stratux that declares the ellipsoid', [STRATUX_HEARTBEAT, createDeviceIdMessage('00000000')], 'ellipsoid'],
  ])('selects the altitude datum of %s', (_, messages, expectedDatum) => {
    expect(decodeMessages(...messages, ALTITUDE_1000_FT, OWNSHIP)[0]?.altitudeDatum).toBe(expectedDatum);
  });

  it.each([1, 2, 7, 33])('returns the same fixes from chunks of %i bytes', (chunkLength) => {
    const messages = [HEARTBEAT, OWNSHIP, ALTITUDE_1000_FT, replaceOwnshipBytes(17, '7e'), ALTITUDE_1000_FT];

    const fixes = decodeInChunks(createGdl90Decoder(), encodeGdl90Frames(...messages), chunkLength);

    expect(fixes).toEqual(decodeMessages(...messages));
  });

  it('resynchronizes after random bytes', () => {
    const property = fc.property(fc.uint8Array({ maxLength: 1500, size: 'max' }), (noise) => {
      const decoder = createGdl90Decoder();

      expect([...decoder.decodeBytes(noise), ...decoder.decodeBytes(encodeGdl90Frames(OWNSHIP))]).toHaveLength(1);
    });
    fc.assert(property, FUZZ_OPTIONS);
  });

  it('returns only valid fixes from random reports with a correct CRC', () => {
    const property = fc.property(fc.uint8Array({ minLength: 27, maxLength: 27 }), (payload) => {
      expect(decodeMessages(`0a${Buffer.from(payload).toString('hex')}`).every(isValidFix)).toBe(true);
    });
    fc.assert(property, FUZZ_OPTIONS);
  });

  it('returns no fix from a frame with one damaged byte', () => {
    const frame = encodeGdl90Frames(OWNSHIP);
    const damage = fc.record({ offset: fc.integer({ min: 1, max: 30 }), mask: fc.integer({ min: 1, max: 255 }) });
    const property = fc.property(damage, ({ offset, mask }) => {
      const damagedFrame = frame.map((byte, index) => (index === offset ? byte ^ mask : byte));

      expect(createGdl90Decoder().decodeBytes(damagedFrame)).toEqual([]);
    });
    fc.assert(property, FUZZ_OPTIONS);
  });
});
