import { createNavdbFileWriter } from '../output/packContents';
import type { PackContent } from '../output/writePack';
import type { RegionDefinition } from '../regionDefinitions';
import type { SourceOptions } from '../sources/locateSource';
import {
  loadCifpContribution,
  loadNavaidContribution,
  loadObstacleContribution,
  loadSiteContribution,
  loadTownContribution,
  loadXplaneContribution,
  type NavdbContribution,
  removeDuplicateIds,
} from './navdbContributions';

const ENROUTE_LOADERS = { cifp: loadCifpContribution, xplane: loadXplaneContribution };

/** The pack takes its version and expiry from the cycle of its en-route source, or from its sites if it has none. */
export async function createNavdbPack(
  { bounds, sources }: RegionDefinition,
  options: SourceOptions,
): Promise<PackContent> {
  const sites = await loadSiteContribution(bounds, options);
  const enroute = sources.enroute && (await ENROUTE_LOADERS[sources.enroute](bounds, options));

  const contributions: NavdbContribution[] = enroute ? [enroute, sites] : [sites];
  if (sources.enroute !== 'cifp') contributions.push(await loadNavaidContribution(bounds, options));
  for (const fileName of sources.obstacleFiles ?? [])
    contributions.push(await loadObstacleContribution(fileName, bounds, options));
  contributions.push(await loadTownContribution(bounds, options));

  const mainFileWriter = createNavdbFileWriter('main', {
    points: removeDuplicateIds(contributions.flatMap(({ points = [] }) => points)),
    airwaySegments: contributions.flatMap(({ airwaySegments = [] }) => airwaySegments),
    airspaces: contributions.flatMap(({ airspaces = [] }) => airspaces),
    obstacles: removeDuplicateIds(contributions.flatMap(({ obstacles = [] }) => obstacles)),
    obstacleCoverage: contributions.flatMap(({ obstacleCoverage = [] }) => obstacleCoverage),
    airspaceCoverage: contributions.flatMap(({ airspaceCoverage = [] }) => airspaceCoverage),
  });
  const { version, expiresAt } = enroute ?? sites;
  return {
    kind: 'navdb',
    version,
    expiresAt,
    credits: contributions.flatMap(({ credit }) => credit ?? []),
    fileWriters: contributions.reduce((writers, { fileWriters }) => ({ ...writers, ...fileWriters }), mainFileWriter),
  };
}
