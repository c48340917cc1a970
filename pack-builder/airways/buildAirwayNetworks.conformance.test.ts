import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, describe, expect, it } from 'vitest';

import { PACK_SOURCE_DIRECTORY } from '../../dev/testing/conformanceFiles';
import { createPlainDijkstra } from '../../dev/testing/createPlainDijkstra';
import { createIfrQueryFixture, findFixtureRoutes, IFR_FIXTURE_TIME_MS } from '../../dev/testing/ifrFixtures';
import { createNavdbFixture } from '../../dev/testing/packFixtures';
import { createOfflineSourceOptions } from '../../dev/testing/packSourceFixtures';
import { createSeededRandom } from '../../dev/trainingArea/createSeededRandom';
import { WORLD_BOUNDS } from '../../src/domain/geodesy/boxIntersection';
import { solveGeodesic } from '../../src/domain/geodesy/geodesic';
import { selectAirwayNetwork } from '../../src/domain/ifr/airwayNetwork';
import type { IfrRouteQuery } from '../../src/domain/ifr/ifrRoute';
import { buildAirwayGraph } from '../../src/domain/ifr/router/airwayGraph';
import { createPathSearch } from '../../src/domain/ifr/router/createPathSearch';
import { findIfrRoutes } from '../../src/domain/ifr/router/findIfrRoutes';
import { isSite } from '../../src/domain/navdb/navPoint';
import { getAirwayGraphPath, parseAirwayGraphFile } from '../../src/formats/airways/airwayGraphFile';
import { createIfrRouteValidator } from '../../src/formats/icao/createIfrRouteValidator';
import { resolveTypedRoute } from '../../src/formats/icao/resolveTypedRoute';
import { loadSiteContribution } from '../navdb/navdbContributions';
import { readBuiltNetworks } from './airwayStore';
import { buildAirwayNetworks } from './buildAirwayNetworks';

const storeDirectory = await mkdtemp(path.join(tmpdir(), 'airways-'));
afterAll(() => rm(storeDirectory, { recursive: true }));

const sourceOptions = createOfflineSourceOptions(PACK_SOURCE_DIRECTORY, storeDirectory);
await buildAirwayNetworks(storeDirectory, sourceOptions);
const networks = await readBuiltNetworks(storeDirectory);
const [cifpSegments, xplaneSegments] = await Promise.all(
  networks.map(async (network) =>
    parseAirwayGraphFile(await readFile(path.join(storeDirectory, getAirwayGraphPath(network)), 'utf8')),
  ),
);
const sites = (await loadSiteContribution(WORLD_BOUNDS, sourceOptions)).points?.filter(isSite) ?? [];

function getSite(ident: string) {
  return sites.filter((site) => site.ident === ident)[0];
}

function listSegments(airway: string) {
  return cifpSegments.filter((segment) => segment.airway === airway);
}

function resolveText(text: string) {
  const navdb = createNavdbFixture({
    points: ['KPUB', 'KCOS'].map(getSite),
    airwaySegments: ['V8', 'V81'].flatMap(listSegments),
  });
  return resolveTypedRoute(text, { navdb, near: getSite('KPUB'), timeMs: IFR_FIXTURE_TIME_MS });
}

/** Routes on one airway from exactly one of its fixes to another. */
function routeAlongAirway(airway: string, fromIdent: string, toIdent: string) {
  const segments = listSegments(airway);
  const fixes = segments.flatMap(({ from, to }) => [from, to]);
  const idents = fixes.map(({ ident }) => ident);
  return findFixtureRoutes(segments, {
    departure: fixes[idents.indexOf(fromIdent)],
    destination: fixes[idents.indexOf(toIdent)],
    excludedEntryIdents: idents.filter((ident) => ident !== fromIdent),
    excludedExitIdents: idents.filter((ident) => ident !== toIdent),
  });
}

describe('V81', () => {
  it('has the published fixes and MEAs northbound', () => {
    const { waypoints } = routeAlongAirway('V81', 'PUB', 'BJC').routes[0];

    expect(waypoints.map(({ ident, meaFt }) => [ident, meaFt])).toEqual([
      ['PUB', null],
      ['ZITUG', 9500],
      ['JOWEE', 9500],
      ['BRK', 9500],
      ['HOHUM', 10_000],
      ['SIGNE', 9200],
      ['BJC', 9200],
    ]);
  });

  it('is within 0.2 NM of the published 102.8 NM', () => {
    expect(Math.abs(routeAlongAirway('V81', 'PUB', 'BJC').routes[0].distanceNm - 102.8)).toBeLessThan(0.2);
  });

  it('is expanded in route text', () => {
    const expectedNames = ['KPUB', 'PUB', 'ZITUG', 'JOWEE', 'BRK', 'KCOS'];

    expect(resolveText('KPUB PUB V81 BRK KCOS')).toMatchObject(expectedNames.map((name) => ({ point: { name } })));
  });
});

describe('V134 between BINBE and FQF', () => {
  it('has an MEA of 10,000 ft eastbound', () => {
    expect(routeAlongAirway('V134', 'BINBE', 'FQF').routes).toMatchObject([
      { highestMeaFt: 10_000, arrivalAltFt: 11_000 },
    ]);
  });

  it('needs 16,500 ft westbound', () => {
    expect(routeAlongAirway('V134', 'FQF', 'BINBE').noRouteReason).toMatchObject({
      kind: 'aboveCeiling',
      meaFt: 16_500,
    });
  });
});

describe('the gap in V8 between CGT and MRB', () => {
  it('is not crossed by the router', () => {
    expect(routeAlongAirway('V8', 'CGT', 'MRB').noRouteReason).toEqual({ kind: 'notConnected' });
  });

  it('is reported in route text', () => {
    expect(resolveText('CGT V8 MRB')).toEqual({ kind: 'airwayGap', airway: 'V8', from: 'CGT', to: 'MRB' });
  });
});

describe('choice of network', () => {
  it.each([
    ['KPUB', 'KCOS', 'cifp'],
    ['KBUF', 'KDET', 'cifp'],
    ['PANC', 'PAFA', 'cifp'],
    ['PHNL', 'PHOG', 'cifp'],
    ['CYYZ', 'CYOW', 'xplane'],
    ['KSEA', 'CYLW', 'xplane'],
    ['LFMN', 'LFML', 'xplane'],
  ])('routes %s to %s on %s', (departureIdent, destinationIdent, expectedId) => {
    expect(selectAirwayNetwork(networks, [departureIdent, destinationIdent].map(getSite))?.id).toBe(expectedId);
  });

  it('has N86 between ADUDU and LERMA from 5,500 to 19,500 ft in the worldwide network', () => {
    expect(xplaneSegments.filter(({ from, to }) => from.ident === 'ADUDU' && to.ident === 'LERMA')).toMatchObject([
      { airway: 'N86', meaFt: 5500, maxAltFt: 19_500 },
    ]);
  });
});

describe('1,000 seeded pairs of US airports 50 to 300 NM apart', () => {
  function createSeededQueries(): IfrRouteQuery[] {
    const airports = sites.filter(({ kind, countryCode }) => kind === 'airport' && countryCode === 'US');
    const getRandom = createSeededRandom(8);
    const pickAirport = () => airports[Math.floor(getRandom() * airports.length)];
    const queries: IfrRouteQuery[] = [];
    while (queries.length < 1000) {
      const [departure, destination] = [pickAirport(), pickAirport()];
      const { distanceNm } = solveGeodesic(departure, destination);
      const limits = { ceilingFt: queries.length % 2 === 0 ? 17_000 : 10_000, hasGnss: queries.length % 3 > 0 };
      if (distanceNm >= 50 && distanceNm <= 300)
        queries.push(createIfrQueryFixture({ departure, destination, ...limits }));
    }
    return queries;
  }

  const graph = buildAirwayGraph(cifpSegments, IFR_FIXTURE_TIME_MS);
  // The search runs without the validator, which would otherwise hide its mistakes.
  const searches = createSeededQueries().map((query) => ({ query, ...findIfrRoutes(graph, query, () => true) }));

  it('finds a route for more than 85% of them', () => {
    expect(searches.filter(({ routes }) => routes.length > 0).length).toBeGreaterThan(850);
  });

  it('offers only routes that validate', () => {
    const validateRoute = createIfrRouteValidator(cifpSegments, IFR_FIXTURE_TIME_MS);

    expect(searches.flatMap(({ query, routes }) => routes.flatMap((route) => validateRoute(route, query)))).toEqual([]);
  });

  it('keeps every leg at or below the ceiling', () => {
    const waypointsAboveCeiling = searches.flatMap(({ query, routes }) =>
      routes.flatMap(({ waypoints }) => waypoints.filter(({ altFt }) => altFt > query.ceilingFt)),
    );

    expect(waypointsAboveCeiling).toEqual([]);
  });

  it('finds a shortest route of the same length as a plain Dijkstra search', () => {
    const computeShortestNm = createPlainDijkstra(cifpSegments, IFR_FIXTURE_TIME_MS);
    const expectedLengthsNm = searches.map(({ query }) => computeShortestNm(query, createPathSearch(graph, query)));

    expect(searches.map(({ routes }) => routes[0]?.distanceNm ?? null)).toEqual(
      expectedLengthsNm.map((lengthNm) => lengthNm && expect.closeTo(lengthNm, 6)),
    );
  });
});
