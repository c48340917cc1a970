import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { computeHmac } from '../../server/computeHmac';
import type { PackStore } from '../../server/packs/PackStore';
import { getServiceUrl } from '../backend/backendAddresses';
import { getPackStoreDirectory } from '../backend/getPackStoreDirectory';

export function computePackUrlSignature(packPath: string, expiresAtMs: number): string {
  return computeHmac('development-pack-secret', [packPath, expiresAtMs]);
}

/** Stands in for the Storage bucket. `createPackServer` verifies the URLs. */
export const directoryPackStore: PackStore = {
  async readFile(packPath) {
    const filePath = path.join(getPackStoreDirectory(), packPath);
    return existsSync(filePath) ? readFile(filePath) : null;
  },

  async createSignedUrl(packPath, expiresAtMs) {
    const signature = computePackUrlSignature(packPath, expiresAtMs);
    return `${getServiceUrl('packs')}/${packPath}?expiresAtMs=${expiresAtMs}&signature=${signature}`;
  },
};
