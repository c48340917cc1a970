import { describe, expect, it } from 'vitest';

import { readSampleBytes, readSampleText } from '../../../dev/testing/conformanceFiles';
import { decodeInChunks, isValidFix } from '../../../dev/testing/positionFixtures';
import type { LatLon } from '../../domain/geodesy/latLon';
import { createNmeaDecoder } from './createNmeaDecoder';

const MS_PER_DAY = 86_400_000;
/** gpsd's statuses from 5 on are dead reckoning, surveyed and simulated positions. */
const FIRST_STATUS_WITHOUT_SATELLITES = 5;
const CAPTURES = [
  'beidou-bd',
  'bu353-glonass',
  'garmin-10x',
  'garmin17n',
  'gp-320fw-2019-04-07-coldboot',
  'mtk-3301',
  'neo-m8n',
  'sl869',
];

interface GpsdReport extends LatLon {
  readonly mode: number;
  readonly status?: number;
  readonly time?: string;
  readonly altMSL?: number;
  readonly speed?: number;
  readonly track?: number;
}

function readGpsdReports(capture: string) {
  return readSampleText(`nmea/${capture}.expected.jsonl`)
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line) as GpsdReport)
    .filter(({ mode, lat, status = 1 }) => mode >= 2 && lat !== undefined && status < FIRST_STATUS_WITHOUT_SATELLITES);
}

function decodeCapture(capture: string) {
  return decodeInChunks(createNmeaDecoder(), readSampleBytes(`nmea/${capture}.nmea`), 17);
}

function isSamePosition(left: LatLon, right: LatLon) {
  return Math.abs(left.lat - right.lat) < 1e-8 && Math.abs(left.lon - right.lon) < 1e-8;
}

describe('createNmeaDecoder on receiver captures', () => {
  it.each(CAPTURES)('returns only positions that gpsd reports for %s', (capture) => {
    const reports = readGpsdReports(capture);

    // gpsd does not report a cycle that the end of the capture cuts short.
    const unmatchedFixes = decodeCapture(capture)
      .slice(0, -1)
      .filter((fix) => !reports.some((report) => isSamePosition(fix, report)));

    expect(unmatchedFixes).toEqual([]);
  });

  // Dates are not compared, because gpsd moves them by whole GPS week rollovers.
  it.each(CAPTURES)('matches the final gpsd report of every cycle for %s', (capture) => {
    const fixesByTimeOfDay = new Map(decodeCapture(capture).map((fix) => [(fix.timeMs ?? NaN) % MS_PER_DAY, fix]));
    const timedReports = readGpsdReports(capture).filter(({ time }) => time !== undefined);
    // Until a cycle's RMC arrives, gpsd reports a speed of its own estimation.
    const finalReports = new Map(timedReports.map((report) => [report.time, report]));

    expect(finalReports.size).toBeGreaterThan(0);
    for (const { time = '', lat, lon, altMSL, speed, track } of finalReports.values()) {
      expect(fixesByTimeOfDay.get(Date.parse(time) % MS_PER_DAY), time).toMatchObject({
        lat: expect.closeTo(lat, 7),
        lon: expect.closeTo(lon, 7),
        ...(altMSL !== undefined && { altFt: expect.closeTo(altMSL / 0.3048, 2) }),
        ...(speed !== undefined && { gsKt: expect.closeTo((speed * 3600) / 1852, 2) }),
        ...(track !== undefined && { trackTrueDeg: expect.closeTo(track, 2) }),
      });
    }
  });

  it('returns no fix from a handheld in simulator mode', () => {
    expect(decodeCapture('gpsmap-76s')).toEqual([]);
  });

  it('returns a valid fix for every RMC time of a FLARM flight', () => {
    const rmcTimes = new Set(readSampleText('nmea/flarm-in-flight.nmea').match(/(?<=\$GPRMC,)[\d.]+/g));

    const fixes = decodeCapture('flarm-in-flight').filter(isValidFix);

    expect(new Set(fixes.map(({ timeMs }) => timeMs)).size).toBeGreaterThanOrEqual(rmcTimes.size);
  });
});
