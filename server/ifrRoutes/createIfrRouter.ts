import { LRUCache } from 'lru-cache';

import { airwayCatalogueSchema } from '../../src/contract/airwayCatalogueSchema';
import { selectAirwayNetwork } from '../../src/domain/ifr/airwayNetwork';
import type { IfrRouteQuery, IfrRouteResult, IfrRoutesResponse } from '../../src/domain/ifr/ifrRoute';
import { buildAirwayGraph } from '../../src/domain/ifr/router/airwayGraph';
import { findIfrRoutes } from '../../src/domain/ifr/router/findIfrRoutes';
import {
  AIRWAY_CATALOGUE_PATH,
  getAirwayGraphPath,
  parseAirwayGraphFile,
} from '../../src/formats/airways/airwayGraphFile';
import { createIfrRouteValidator } from '../../src/formats/icao/createIfrRouteValidator';
import type { PackStore } from '../packs/PackStore';

const MAX_CACHED_GRAPH_COUNT = 3;

interface RouterDependencies {
  readonly packStore: Pick<PackStore, 'readFile'>;
  readonly getNowMs: () => number;
}

interface IfrRouter {
  findRoutes(query: IfrRouteQuery): Promise<IfrRoutesResponse>;
}

type NetworkSearch = (query: IfrRouteQuery) => IfrRouteResult;

/** Loads each graph once. The catalogue is read for every query, so a newly published cycle applies at once. */
export function createIfrRouter({ packStore, getNowMs }: RouterDependencies): IfrRouter {
  async function loadNetworkSearch(graphPath: string): Promise<NetworkSearch> {
    const content = await packStore.readFile(graphPath);
    if (!content) throw new Error(`${graphPath} is in the airway catalogue but not in the pack store`);
    const segments = parseAirwayGraphFile(content.toString('utf8'));
    const loadTimeMs = getNowMs();
    const graph = buildAirwayGraph(segments, loadTimeMs);
    const validateRoute = createIfrRouteValidator(segments, loadTimeMs);
    return (query) => findIfrRoutes(graph, query, (route) => validateRoute(route, query).length === 0);
  }

  const searchCache = new LRUCache<string, NetworkSearch>({
    max: MAX_CACHED_GRAPH_COUNT,
    fetchMethod: loadNetworkSearch,
  });

  return {
    async findRoutes(query) {
      const catalogue = await packStore.readFile(AIRWAY_CATALOGUE_PATH);
      const networks = catalogue ? airwayCatalogueSchema.parse(JSON.parse(catalogue.toString('utf8'))).networks : [];
      const network = selectAirwayNetwork(networks, [query.departure, query.destination]);
      if (!network) return { edition: null, routes: [], noRouteReason: { kind: 'noAirwayData' } };

      const searchNetwork = await searchCache.forceFetch(getAirwayGraphPath(network));
      return { edition: network.edition, ...searchNetwork(query) };
    },
  };
}
