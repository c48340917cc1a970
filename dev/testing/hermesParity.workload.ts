import { strToU8, zipSync } from 'fflate';

import { aircraftSchema } from '../../src/contract/aircraftSchema';
import { missionSchema } from '../../src/contract/missionSchema';
import { weatherSetSchema } from '../../src/contract/weatherSetSchema';
import { parseCoordinates } from '../../src/domain/coordinates/parseCoordinates';
import { FMS_VERSIONS } from '../../src/domain/fms/fmsExport';
import { solveGeodesic } from '../../src/domain/geodesy/geodesic';
import { computeMagneticVariationDeg } from '../../src/domain/geodesy/magneticVariation';
import type { PackKind } from '../../src/domain/packs/dataPack';
import { computeHoverLimitKg, listChartedBases } from '../../src/domain/performance/hoverLimit';
import { computeSeaLevelAltitudeFt, loadGeoid } from '../../src/domain/position/seaLevelAltitude';
import { computeSunTimes } from '../../src/domain/route/sunTimes';
import { summarizeTrace } from '../../src/domain/traces/summarizeTrace';
import { formatCoordinates } from '../../src/domain/units/formatCoordinates';
import { formatNumber } from '../../src/domain/units/formatNumber';
import { parseNumberEntry } from '../../src/domain/units/parseNumberEntry';
import { UNIT_OPTIONS } from '../../src/domain/units/unitPreferences';
import { sortUserPoints } from '../../src/domain/userPoints/sortUserPoints';
import { buildTafTimeline } from '../../src/domain/weather/tafTimeline';
import { createCardFiles } from '../../src/formats/garmin/createCardFiles';
import { createGdl90Decoder } from '../../src/formats/gdl90/createGdl90Decoder';
import { serializeGpx } from '../../src/formats/gpx/serializeGpx';
import { parseRouteText } from '../../src/formats/icao/parseRouteText';
import { serializeKml } from '../../src/formats/kml/serializeKml';
import { createNmeaDecoder } from '../../src/formats/nmea/createNmeaDecoder';
import { openElevationFile } from '../../src/formats/packs/elevationFile';
import { openNavdbFile } from '../../src/formats/packs/navdbFile';
import { openTileFile } from '../../src/formats/packs/tileFile';
import { parseRouteFile } from '../../src/formats/routeFile/parseRouteFile';
import { serializeTraceCsv } from '../../src/formats/trace/serializeTraceCsv';
import { parseTracePoints, serializeTracePoints } from '../../src/formats/trace/tracePointsFile';
import {
  createAircraftFixture,
  createAircraftModelFixture,
  createAw139Fixture,
  createR66Fixture,
} from './aircraftFixtures';
import {
  applyOwnships,
  createOffsetMission,
  createOwnshipAt,
  FLIGHT_START_MS,
  startFlightFixture,
} from './flightFixtures';
import { buildFmsExportFixture, createNamedPoints } from './fmsFixtures';
import { findClearFixtureRoutes, TWO_AIRWAY_SEGMENTS } from './ifrFixtures';
import { createMissionFixture, createNorthboundPoints } from './missionFixtures';
import { createAirspaceFixture, createMemoryRangeReader, createNavdbFixture, createSiteFixture } from './packFixtures';
import { addHover, addLanding, addSearch, computePlanFixture } from './planFixtures';
import { createFixFixture, encodeGdl90Frames, encodeNmeaSentences, GDL90_OWNSHIP_HEX } from './positionFixtures';
import {
  createBandBox,
  createNorthboundMission,
  createRidgeFixture,
  createTerrainSourcesFixture,
  planOverTerrain,
} from './terrainFixtures';
import { createTracePointsFixture } from './traceFixtures';
import { createUserPointFixture } from './userPointFixtures';
import { createTafFixture, createWeatherSetFixture } from './weatherFixtures';

export type PackFiles = Readonly<Record<PackKind, Uint8Array>>;

const DENVER = { lat: 39.8617, lon: -104.6731 };
const ISLET = { lat: 44.2, lon: -35.3 };
const POSITIONS = [DENVER, { lat: -16.69, lon: 179.88 }, { lat: 78.246, lon: 15.465 }];
const NAMES = ['Hôpital Nord', 'LZ 10', 'LZ 2', 'Ærø & <Sønderborg>', 'Łódź', '富士山'];
const USER_POINTS = NAMES.map((name, index) => createUserPointFixture({ id: name, name, lat: 44 + index / 7 }));
const FLEET = [createAircraftFixture(), createAw139Fixture(), createR66Fixture()];
const WEATHER = createWeatherSetFixture({ windDirDeg: 250, windKt: 35, isaDeviationC: 15 });
const ROUTE = createMissionFixture({ points: createNorthboundPoints([20, 15, 30, 25]) });
const MISSION = addLanding(addHover(addSearch(ROUTE, 1), 2), 3);
const CSV_TEXT = 'name;lat;lon\r\nHütte;46,5;8,25\r\n';

function encodeLatin1(text: string): Uint8Array {
  return strToU8(text, true);
}

function encodeUtf16(text: string): Uint8Array {
  return new Uint8Array(Uint16Array.from([0xfeff, ...encodeLatin1(text)]).buffer);
}

/** Each function computes the answers of one subject, as values that JSON can represent. */
export const WORKLOADS: Record<string, (packFiles: PackFiles) => unknown> = {
  geodesics: () => POSITIONS.slice(1).map((position) => solveGeodesic(DENVER, position)),
  'magnetic variation': () => POSITIONS.map((position) => computeMagneticVariationDeg(position, FLIGHT_START_MS)),
  'sun times': () => POSITIONS.map((position) => computeSunTimes(position, FLIGHT_START_MS)),
  'geoid heights': async () => {
    const geoid = await loadGeoid();
    return POSITIONS.map((position) =>
      computeSeaLevelAltitudeFt(createFixFixture({ ...position, altitudeDatum: 'ellipsoid' }), geoid),
    );
  },
  coordinates: () =>
    UNIT_OPTIONS.coordinates
      .flatMap((notation) => POSITIONS.map((position) => formatCoordinates(position, notation)))
      .concat('39°12′30″N 105°16′18″W', '−33,95 151,18')
      .map((text) => [text, parseCoordinates(text)]),
  'number formatting': () => [0.125, -0.004, 1.005, 1_234_567.891].map((value) => formatNumber(value, { decimals: 2 })),
  'number entry': () => ['6712,5', '1,250', '1 250.5', '−12', '1e3'].map((text) => parseNumberEntry(text)),
  'name sorting': () => sortUserPoints(USER_POINTS),
  'record validation': () => [
    missionSchema.parse(MISSION),
    weatherSetSchema.parse(WEATHER),
    FLEET.map((aircraft) => aircraftSchema.parse(aircraft)),
    missionSchema.safeParse({ ...MISSION, departureAt: '2027-02-30T00:00:00Z' }).success,
  ],
  'hover limits': () =>
    FLEET.map((aircraft) => createAircraftModelFixture(aircraft)).flatMap((model) =>
      listChartedBases(model).map((basis) =>
        [0, 4500, 9000, 30_000].map((pressureAltFt) => computeHoverLimitKg(model, { basis, pressureAltFt, tempC: 18 })),
      ),
    ),
  'mission plans': () => FLEET.map((aircraft) => computePlanFixture(MISSION, { aircraft, weather: WEATHER })),
  'terrain and airspace': () => {
    const airspaces = [createAirspaceFixture({ box: createBandBox(2, 4) })];
    return planOverTerrain(
      createNorthboundMission([6, 6]),
      createTerrainSourcesFixture(createRidgeFixture(8, 9, 5000), { airspaces }),
    );
  },
  'navdb queries': () => {
    const navdb = createNavdbFixture({
      points: NAMES.map((name, index) => createSiteFixture({ name, ident: `XS0${index}`, lat: 39 + index / 7 })),
    });
    return [
      ...['hopital', 'lodz', 'SØNDER', 'lz', 'xs0', '富士'].map((query) =>
        navdb.searchPoints(query, { near: DENVER, limit: 5 }),
      ),
      navdb.findNearestSites(DENVER, { limit: 3 }),
    ];
  },
  'pack files': async (packFiles) => {
    const navdb = await openNavdbFile(createMemoryRangeReader(packFiles.navdb));
    const elevationReader = await openElevationFile('elevation', createMemoryRangeReader(packFiles.elevation));
    const tileSource = await openTileFile('map', createMemoryRangeReader(packFiles.map));
    const sampler = await elevationReader.loadSampler([ISLET]);
    return [navdb.findPointsInBox(tileSource.bounds), sampler.getElevationM(ISLET), await tileSource.readTile(0, 0, 0)];
  },
  'IFR routes': () => findClearFixtureRoutes(TWO_AIRWAY_SEGMENTS),
  'ICAO route text': () => parseRouteText('N0140A090 DCT ALPHA V1 BRAVO/N0130F110 DCT 3912N10516W'),
  'TAF timelines': () => buildTafTimeline(createTafFixture()),
  guidance: () => {
    const ownships = [1, 5, 9.9, 10.1].map((northNm) => createOwnshipAt([0, northNm]));
    return applyOwnships(startFlightFixture(createOffsetMission([0, 10], [10, 10])), ownships);
  },
  'GPX, KML and KMZ files': () => {
    const document = { name: 'Points', userPoints: USER_POINTS };
    const gpxText = serializeGpx(document);
    const kmlText = serializeKml(document);
    const files = [strToU8(gpxText), strToU8(kmlText), zipSync({ 'doc.kml': strToU8(kmlText) })];
    return [gpxText, kmlText, files.map(parseRouteFile)];
  },
  'CSV encodings': () => [strToU8(CSV_TEXT), encodeLatin1(CSV_TEXT), encodeUtf16(CSV_TEXT)].map(parseRouteFile),
  'FMS card files': () => {
    const mission = createMissionFixture({ points: createNamedPoints(NAMES) });
    return FMS_VERSIONS.map((version) => createCardFiles(buildFmsExportFixture(mission, { version })));
  },
  'GDL 90 and NMEA streams': () => [
    createGdl90Decoder().decodeBytes(encodeGdl90Frames(GDL90_OWNSHIP_HEX)),
    createNmeaDecoder().decodeBytes(
      encodeNmeaSentences(
        'GPRMC,120000,A,4830.000,N,01115.000,E,110.5,84.4,100127,,,A',
        'GPGGA,120000,4830.000,N,01115.000,E,1,08,0.9,304.8,M,46.9,M,,',
      ),
    ),
  ],
  traces: () => {
    const points = parseTracePoints(serializeTracePoints(createTracePointsFixture(50, 20)));
    return [points, summarizeTrace(points), serializeTraceCsv(points)];
  },
};

export default async function computeAnswers(packFiles: PackFiles): Promise<Record<string, unknown>> {
  const answers: Record<string, unknown> = {};
  for (const [subject, runWorkload] of Object.entries(WORKLOADS)) answers[subject] = await runWorkload(packFiles);
  return answers;
}
