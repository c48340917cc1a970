import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';

import { listSamples, readSampleText } from '../../dev/testing/conformanceFiles';
import { aeroReportSchema } from '../../src/contract/aeroReportSchema';
import { clipChordsToRing } from '../../src/domain/geodesy/clipChordsToRing';
import { computeFlightCategory } from '../../src/domain/weather/flightCategory';
import { buildTafTimeline } from '../../src/domain/weather/tafTimeline';
import { parseMetNorway } from './forecast/parseMetNorway';
import { parseOpenMeteo } from './forecast/parseOpenMeteo';
import { parseAwcMetars } from './reports/parseAwcMetars';
import { countUnreadableSigmets, parseAwcSigmets } from './reports/parseAwcSigmets';
import { parseAwcTafs } from './reports/parseAwcTafs';

const LEVELS_HPA = [1000, 850, 700];

function readSampleJson(relativePath: string) {
  return JSON.parse(readSampleText(relativePath));
}

function parseOpenMeteoSample(fileName: string) {
  return parseOpenMeteo(readSampleText(`open-meteo/${fileName}`), LEVELS_HPA);
}

describe('parseAwcMetars', () => {
  it.each(['metar-houston.json', 'metar-mixed.json', 'metar-us.json'])(
    "agrees with AWC's flight category for every record of %s",
    (fileName) => {
      const records: { fltCat: string }[] = readSampleJson(`awc-api/${fileName}`);

      const categories = parseAwcMetars(records).map(({ conditions }) => computeFlightCategory(conditions));

      expect(categories).toEqual(records.map(({ fltCat }) => fltCat.toLowerCase()));
    },
  );

  it('finds no report in a stationinfo reply', () => {
    expect(parseAwcMetars(readSampleJson('awc-api/stationinfo.json'))).toEqual([]);
  });

  it("never contradicts AWC's flight category in the worldwide corpus", () => {
    const [header = [], ...rows] = Papa.parse<string[]>(readSampleText('metar/metars-2026-03-20.csv').trim()).data;
    const parseNumber = (text?: string) => (text ? Number(text) : null);
    const comparisons = rows.flatMap((row) => {
      const getField = (name: string, offset = 0) => row[header.indexOf(name) + offset];
      const clouds = [0, 2, 4, 6].map((offset) => ({
        cover: getField('sky_cover', offset),
        base: parseNumber(getField('cloud_base_ft_agl', offset)),
      }));
      const record = {
        icaoId: 'XXXX',
        lat: 0,
        lon: 0,
        obsTime: 0,
        rawOb: getField('raw_text'),
        visib: getField('visibility_statute_mi'),
        vertVis: parseNumber(getField('vert_vis_ft')),
        clouds: clouds.filter(({ cover }) => cover),
      };
      return parseAwcMetars([record]).map(({ raw, conditions }) => ({
        raw,
        category: computeFlightCategory(conditions),
        expected: getField('flight_category')?.toLowerCase(),
      }));
    });

    const categorized = comparisons.filter(
      ({ category, expected }) => category !== null && expected && expected !== 'null',
    );
    expect(categorized.length).toBeGreaterThan(0.9 * rows.length);
    expect(categorized.filter(({ category, expected }) => category !== expected)).toEqual([]);
  });
});

describe('parseAwcTafs', () => {
  it.each(['taf-mixed.json', 'taf-us.json'])('keeps every period of %s', (fileName) => {
    const records: { fcsts: unknown[] }[] = readSampleJson(`awc-api/${fileName}`);

    expect(parseAwcTafs(records).map(({ periods }) => periods.length)).toEqual(
      records.map(({ fcsts }) => fcsts.length),
    );
  });

  it('decodes "FM242000 06008KT P6SM SCT030 BKN050 TEMPO 2420/2424 -SHRA BKN010"', () => {
    const timeline = parseAwcTafs(readSampleJson('awc-api/taf-mixed.json')).slice(0, 1).flatMap(buildTafTimeline);

    expect(timeline.find(({ startMs }) => startMs === Date.parse('2026-10-24T20:00Z'))).toMatchObject({
      prevailing: { wind: { windDirDeg: 60, windKt: 8 }, ceilingFt: 5000 },
      changes: [{ change: 'temporary', conditions: { wind: { windKt: 8 }, ceilingFt: 1000, weatherCodes: '-SHRA' } }],
    });
  });
});

describe.each([
  { fileName: 'isigmet-2026-07-29.json', recordCount: 136 },
  { fileName: 'isigmet-2026-12-03.json', recordCount: 106 },
  { fileName: 'isigmet-2026-06-10.geojson', recordCount: 136 },
  { fileName: 'airsigmet.json', recordCount: 16 },
  { fileName: 'airsigmet-2026-07-18.geojson', recordCount: 16 },
])('parseAwcSigmets of $fileName', ({ fileName, recordCount }) => {
  const parseSample = () => parseAwcSigmets(readSampleJson(`awc-api/${fileName}`));

  it('returns at least one valid report for each record', () => {
    expect(aeroReportSchema.array().parse(parseSample()).length).toBeGreaterThanOrEqual(recordCount);
  });

  it('gives polygons that contain their first vertex and not the opposite longitude', () => {
    for (const { polygon, raw } of parseSample()) {
      const ring = polygon ?? [];
      const { lat = NaN, lon = NaN } = ring[0] ?? {};
      const countRanges = (startLon: number) =>
        clipChordsToRing([{ lat, lon: startLon, latSpanDeg: 0, lonSpanDeg: 0 }], ring).length;

      expect([countRanges(lon), countRanges(lon + 180)], raw).toEqual([1, 0]);
    }
  });
});

describe('countUnreadableSigmets', () => {
  it('does not count the bare {} of a real feed', () => {
    expect(countUnreadableSigmets(readSampleJson('awc-api/isigmet-2026-07-29.json'))).toBe(0);
  });
});

describe('parseOpenMeteo', () => {
  it.each([
    ['forecast-surface-variables.json', 1, '2026-10-02T22:00Z'],
    ['freezing-level.json', 1, '2026-10-24T00:00Z'],
    ['gfs-multi-location-pressure-levels.json', 18, '2026-12-14T06:00Z'],
    ['models-one-covering.json', 1, '2026-10-03T11:00Z'],
    ['pressure-levels-two-models.json', 1, '2026-10-03T11:00Z'],
  ])('reads the locations and UTC times of %s', (fileName, locationCount, firstTime) => {
    expect(parseOpenMeteoSample(fileName).map(([step]) => step?.timeMs)).toEqual(
      Array(locationCount).fill(Date.parse(firstTime)),
    );
  });

  it('converts the surface variables: 29 m, 9 km/h and 50,000 m', () => {
    expect(parseOpenMeteoSample('forecast-surface-variables.json')[0]?.[0]).toMatchObject({
      levels: [{ altFt: expect.closeTo(95.14), tempC: 11.8, windDirDeg: 142, windKt: expect.closeTo(4.86) }],
      qnhHpa: 1031.5,
      visKm: 50,
    });
  });

  it('reads a pressure level at its geopotential height of 1,548 m', () => {
    const levels = parseOpenMeteoSample('gfs-multi-location-pressure-levels.json')[0]?.[0]?.levels;

    expect(levels?.[1]).toEqual({ altFt: expect.closeTo(5078.74), tempC: 11, windDirDeg: 25, windKt: 8.8 });
  });

  it('reads the bare nan reply as a position without a forecast', () => {
    expect(parseOpenMeteoSample('not-covered-nan.txt')).toEqual([[]]);
  });
});

describe('parseMetNorway', () => {
  it.each(listSamples('met-norway').filter((path) => path.endsWith('.json')))(
    'converts every wind of %s from m/s',
    (path) => {
      // The recordings wrap the reply in `data`.
      const { data } = readSampleJson(path);
      const steps: { data: { instant: { details: { wind_speed: number } } } }[] = data.properties.timeseries;

      expect(parseMetNorway(data).map(({ levels }) => levels[0]?.windKt)).toEqual(
        steps.map((step) => expect.closeTo(step.data.instant.details.wind_speed * 1.94384)),
      );
    },
  );
});
