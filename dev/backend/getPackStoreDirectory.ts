import path from 'node:path';

import { getBackendProfile } from './backendAddresses';

const DIRECTORIES = { development: '.cache/packs', test: '.cache/testPacks' };

/** Function workers do not run in the repository root, so the emulators pass it in `REPOSITORY_DIRECTORY`. */
export function getPackStoreDirectory(): string {
  return path.resolve(process.env.REPOSITORY_DIRECTORY ?? '.', DIRECTORIES[getBackendProfile()]);
}
