import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { type AirwayCatalogue, airwayCatalogueSchema } from '../../src/contract/airwayCatalogueSchema';
import type { AirwayNetwork } from '../../src/domain/ifr/airwayNetwork';
import type { AirwaySegment } from '../../src/domain/navdb/airway';
import {
  AIRWAY_CATALOGUE_PATH,
  getAirwayBuildDirectory,
  getAirwayGraphPath,
  serializeAirwayGraphFile,
} from '../../src/formats/airways/airwayGraphFile';
import { DESIGNATOR_PATTERN, NAMED_POINT_PATTERN } from '../../src/formats/icao/icaoFields';
import { writeJsonAtomically } from '../output/packStore';

const BUILD_ID_LENGTH = 16;

export interface AirwayNetworkContent extends Omit<AirwayNetwork, 'buildId'> {
  readonly segments: readonly AirwaySegment[];
  /** Written beside the graph, for data whose licence must accompany it. */
  readonly licence?: string;
}

/** A segment is of no use to the router unless it is low-level and a flight plan can name it. */
function isRoutable({ level, airway, from, to }: AirwaySegment): boolean {
  const hasValidNames =
    DESIGNATOR_PATTERN.test(airway) && [from, to].every(({ ident }) => NAMED_POINT_PATTERN.test(ident));
  return level !== 'high' && hasValidNames;
}

export async function readBuiltNetworks(storeDirectory: string): Promise<readonly AirwayNetwork[]> {
  const cataloguePath = path.join(storeDirectory, AIRWAY_CATALOGUE_PATH);
  if (!existsSync(cataloguePath)) return [];
  return airwayCatalogueSchema.parse(JSON.parse(await readFile(cataloguePath, 'utf8'))).networks;
}

/** Writes a network's graph, then replaces the network's entry in the catalogue. Calls must not overlap. */
export async function writeAirwayNetwork(
  storeDirectory: string,
  { segments, licence, ...description }: AirwayNetworkContent,
): Promise<AirwayNetwork> {
  const graphText = serializeAirwayGraphFile(segments.filter(isRoutable));
  const buildId = createHash('sha256').update(graphText).digest('hex').slice(0, BUILD_ID_LENGTH);
  const network = { ...description, buildId };

  const buildDirectory = path.join(storeDirectory, getAirwayBuildDirectory(network));
  await mkdir(buildDirectory, { recursive: true });
  await writeFile(path.join(storeDirectory, getAirwayGraphPath(network)), graphText);
  if (licence !== undefined) await writeFile(path.join(buildDirectory, 'LICENSE.txt'), licence);

  const otherNetworks = (await readBuiltNetworks(storeDirectory)).filter(({ id }) => id !== network.id);
  const catalogue: AirwayCatalogue = { formatVersion: 1, networks: [...otherNetworks, network] };
  await writeJsonAtomically(path.join(storeDirectory, AIRWAY_CATALOGUE_PATH), catalogue);
  return network;
}
