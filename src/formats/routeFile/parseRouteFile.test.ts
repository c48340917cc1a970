import { strToU8, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';

import {
  createGpxText,
  createKmlText,
  getRouteFileFailure,
  parseRouteFileText,
} from '../../../dev/testing/routeFileFixtures';
import { parseRouteFile } from './parseRouteFile';

const FIVE_MB = 5 * 1024 * 1024;
const GPX_POINT = createGpxText('<wpt lat="46.5" lon="7.75"><name>Hütte</name></wpt>');
const KML_POINT = createKmlText(
  '<Placemark><name>LZ</name><Point><coordinates>7.75,46.5</coordinates></Point></Placemark>',
);

function createGpxRoute(waypointCount: number): string {
  return `<rte><name>Survey</name>${'<rtept lat="46.5" lon="7.75"/>'.repeat(waypointCount)}</rte>`;
}

describe('parseRouteFile', () => {
  it.each([
    ['UTF-8', Buffer.from(GPX_POINT)],
    ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${GPX_POINT}`)],
    ['UTF-16LE', Buffer.from(`\ufeff${GPX_POINT}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\ufeff${GPX_POINT}`, 'utf16le').swap16()],
    ['Windows-1252', Buffer.from(GPX_POINT, 'latin1')],
  ])('decodes %s', (_encoding, bytes) => {
    expect(parseRouteFile(bytes).userPoints).toMatchObject([{ name: 'Hütte', lat: 46.5, lon: 7.75 }]);
  });

  it('reads the first KML entry of a KMZ, whatever its name', () => {
    const archive = zipSync({
      'images/icon.png': new Uint8Array(10),
      '__MACOSX/._Sites.kml': new Uint8Array(10),
      'Sites.KML': strToU8(KML_POINT),
      'other.kml': strToU8(createKmlText('')),
    });

    expect(parseRouteFile(archive).userPoints).toMatchObject([{ name: 'LZ', lat: 46.5, lon: 7.75 }]);
  });

  it('accepts a file of exactly 5 MB', () => {
    expect(parseRouteFileText(KML_POINT.padEnd(FIVE_MB)).userPoints).toHaveLength(1);
  });

  it('accepts a route of 1,000 waypoints', () => {
    expect(parseRouteFileText(createGpxText(createGpxRoute(1000))).routes[0]?.waypoints).toHaveLength(1000);
  });

  it('skips a route of 1,001 waypoints and keeps the other routes', () => {
    const { routes, skippedEntries } = parseRouteFileText(createGpxText(createGpxRoute(2) + createGpxRoute(1001)));

    expect(routes).toHaveLength(1);
    expect(skippedEntries).toEqual([
      { kind: 'route', ordinal: 2, name: 'Survey', reason: 'tooManyWaypoints', value: '1001' },
    ]);
  });

  it.each([
    ['a blank file', ' \r\n', { code: 'empty' }],
    ['a file over 5 MB', KML_POINT.padEnd(FIVE_MB + 1), { code: 'tooLarge' }],
    ['a KMZ over 5 MB unpacked', zipSync({ 'doc.kml': strToU8(KML_POINT.padEnd(FIVE_MB + 1)) }), { code: 'tooLarge' }],
    ['a truncated KMZ', zipSync({ 'doc.kml': strToU8(KML_POINT) }).slice(0, 80), { code: 'corruptArchive' }],
    ['a zip without KML', zipSync({ 'notes.txt': strToU8('LZ') }), { code: 'noKmlInArchive' }],
    ['an Excel workbook', zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') }), { code: 'spreadsheet' }],
    ['truncated XML', GPX_POINT.replace('</gpx>', ''), { code: 'malformedXml', lineNumber: 2 }],
    ['mismatched tags', createGpxText('\n<wpt></rte>\n'), { code: 'malformedXml', lineNumber: 3 }],
    ['other XML', '<svg></svg>', { code: 'unknownFormat' }],
    ['prose', 'Meet at the hangar, 12, 30', { code: 'unknownFormat' }],
    ['binary data', Uint8Array.from({ length: 512 }, (_, index) => index % 256), { code: 'unknownFormat' }],
    ['a GPX file without points', createGpxText(''), { code: 'noPoints', skippedEntries: [] }],
    [
      'one route of 1,001 waypoints',
      createGpxText(createGpxRoute(1001)),
      { code: 'tooManyWaypoints', waypointCount: 1001 },
    ],
  ])('refuses %s', (_description, content, expectedFailure) => {
    expect(getRouteFileFailure(content)).toEqual(expectedFailure);
  });
});
