import { parseDecimalPosition } from '../importers/fieldParsers';
import { RNAV_DESIGNATOR } from '../importers/xplane';
import { loadCifp, loadXplaneAirways, loadXplaneLicence, XPLANE_COPYRIGHT } from '../navdb/loadEnrouteSources';
import { locateOurAirportsTable } from '../navdb/navdbContributions';
import type { SourceOptions } from '../sources/locateSource';
import { visitCsvRows } from '../sources/readSource';
import { type AirwayNetworkContent, writeAirwayNetwork } from './airwayStore';
import { computeCountryCoverage, type SiteLocation } from './computeCountryCoverage';

/** The USA and the territories that the CIFP covers. */
const CIFP_COUNTRY_CODES = ['US', 'PR', 'VI', 'GU', 'MP', 'AS'];

type NetworkSource = Omit<AirwayNetworkContent, 'id'>;

async function loadSiteLocations(options: SourceOptions): Promise<SiteLocation[]> {
  const sites: SiteLocation[] = [];
  const sourcePath = await locateOurAirportsTable('airports', options);
  await visitCsvRows(sourcePath, ['type', 'latitude_deg', 'longitude_deg', 'iso_country'], (row) => {
    const { lat, lon } = parseDecimalPosition(row.latitude_deg, row.longitude_deg);
    if (row.type !== 'closed') sites.push({ lat, lon, countryCode: row.iso_country });
  });
  return sites;
}

async function loadCifpNetwork(options: SourceOptions): Promise<NetworkSource> {
  const { cycle, airwaySegments } = await loadCifp(options);
  return {
    edition: { name: 'FAA CIFP', cycle: cycle.ident, expiresAt: cycle.expiresAt, credit: 'FAA (public domain)' },
    coverage: computeCountryCoverage(await loadSiteLocations(options), CIFP_COUNTRY_CODES),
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
