import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';

import { readSampleBytes, readSampleText } from '../../../dev/testing/conformanceFiles';
import { decodeInChunks, encodeGdl90Frames } from '../../../dev/testing/positionFixtures';
import { createGdl90Decoder } from './createGdl90Decoder';

describe('createGdl90Decoder on Stratux captures', () => {
  it.each([1, 100, 1_000_000])('decodes the 843 fixes of a flight in chunks of %i bytes', (chunkLength) => {
    const csv = readSampleText('gdl90/stratux-takeoff-cruise-ownship.expected.csv');
    const rows = Papa.parse<Record<string, number>>(csv, {
      header: true,
      dynamicTyping: true,
      skipEmptyLines: true,
    }).data;
    const capture = readSampleBytes('gdl90/stratux-takeoff-cruise-ownship.bin');

    const fixes = decodeInChunks(createGdl90Decoder(), capture, chunkLength);

    expect(fixes).toHaveLength(843);
    expect(fixes).toMatchObject(
      rows.map((row, rowIndex) => ({
        lat: expect.closeTo(row.lat, 5),
        lon: expect.closeTo(row.lon, 5),
        // The first report precedes every geometric altitude.
        altFt: rowIndex === 0 ? row.pressureAltFt : row.geoAltFt,
        gsKt: row.speedKt,
        trackTrueDeg: row.trackDeg,
      })),
    );
  });

  it('decodes the 67 reports among ForeFlight extension messages', () => {
    // The capture ends between a report and its geometric altitude; a heartbeat releases that report.
    const chunks = [readSampleBytes('gdl90/stratux-foreflight-extensions.bin'), encodeGdl90Frames('008141dbd00802')];

    const fixes = chunks.flatMap(createGdl90Decoder().decodeBytes);

    expect(fixes).toHaveLength(67);
    expect(fixes.at(-1)?.altitudeDatum).toBe('ellipsoid');
  });
});
