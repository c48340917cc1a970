import { WORLD_BOUNDS } from '../../src/domain/geodesy/boxIntersection';
import { isSite } from '../../src/domain/navdb/navPoint';
import { RNAV_DESIGNATOR } from '../importers/xplane';
import { loadCifp, loadXplaneAirways, loadXplaneLicence, XPLANE_COPYRIGHT } from '../navdb/loadEnrouteSources';
import { loadSiteContribution } from '../navdb/navdbContributions';
import type { SourceOptions } from '../sources/locateSource';
import { type AirwayNetworkContent, writeAirwayNetwork } from './airwayStore';
import { computeCountryCoverage } from './computeCountryCoverage';

/** The USA and the territories that the CIFP covers. */
const CIFP_COUNTRY_CODES = ['US', 'PR', 'VI', 'GU', 'MP', 'AS'];

type NetworkSource = Omit<AirwayNetworkContent, 'id'>;

async function loadCifpNetwork(options: SourceOptions): Promise<NetworkSource> {
  const { cycle, airwaySegments } = await loadCifp(options);
  const { points = [] } = await loadSiteContribution(WORLD_BOUNDS, options);
  return {
    edition: { name: 'FAA CIFP', cycle: cycle.ident, expiresAt: cycle.expiresAt, credit: 'FAA (public domain)' },
    coverage: computeCountryCoverage(points.filter(isSite), CIFP_COUNTRY_CODES),
    // The CIFP does not mark its offshore L, M and Y routes as RNAV.
    segments: airwaySegments.map((segment) => ({
      ...segment,
      isRnav: segment.isRnav || RNAV_DESIGNATOR.test(segment.airway),
    })),
  };
}

async function loadXplaneNetwork(options: SourceOptions): Promise<NetworkSource> {
  const { cycle, airwaySegments } = await loadXplaneAirways(options);
  const credit = `${XPLANE_COPYRIGHT} (GPL 2.0 or later)`;
  return {
    edition: { name: 'X-Plane airways', cycle: cycle.ident, expiresAt: cycle.expiresAt, credit },
    coverage: null,
    segments: airwaySegments,
    licence: await loadXplaneLicence(options),
  };
}

const NETWORK_LOADERS = { cifp: loadCifpNetwork, xplane: loadXplaneNetwork };

export const AIRWAY_NETWORK_IDS = Object.keys(NETWORK_LOADERS);

/** Writes the graphs that the `ifrRoutes` function searches. */
export async function buildAirwayNetworks(storeDirectory: string, options: SourceOptions): Promise<void> {
  for (const [id, loadNetwork] of Object.entries(NETWORK_LOADERS)) {
    const { edition } = await writeAirwayNetwork(storeDirectory, { id, ...(await loadNetwork(options)) });
    options.reportProgress(`built the graph of ${edition.name}, cycle ${edition.cycle}`);
  }
}
