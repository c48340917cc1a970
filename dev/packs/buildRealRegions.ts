import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { getSourceDirectory } from '../../pack-builder/commandOptions';
import { writeCatalogue } from '../../pack-builder/output/packStore';
import { computeCodeDigest } from './computeCodeDigest';

const BUILD_COMMAND_PATH = 'pack-builder/buildCommand.ts';
const CACHE_KEY_FILE_NAME = 'cacheKey.json';

async function computeCacheKey(sourceDirectory: string): Promise<string> {
  const sourceVersions = (await readdir(sourceDirectory, { recursive: true })).sort().map(async (relativePath) => {
    const { size, mtimeMs } = await stat(path.join(sourceDirectory, relativePath));
    return [relativePath, size, mtimeMs];
  });
  return JSON.stringify([await computeCodeDigest(BUILD_COMMAND_PATH), await Promise.all(sourceVersions)]);
}

/** A process per region uses every core and returns the build's memory afterwards. */
async function buildRegionIfStale(regionId: string, storeDirectory: string, cacheKey: string): Promise<void> {
  const cacheKeyPath = path.join(storeDirectory, regionId, CACHE_KEY_FILE_NAME);
  if (existsSync(cacheKeyPath) && (await readFile(cacheKeyPath, 'utf8')) === cacheKey) return;

  const nodeArguments = ['--import', 'tsx', BUILD_COMMAND_PATH, regionId, '--store', storeDirectory, '--offline'];
  const [exitCode] = await once(spawn(process.execPath, nodeArguments, { stdio: 'inherit' }), 'exit');
  if (exitCode === 0) await writeFile(cacheKeyPath, cacheKey);
  else console.warn(`[packs] ${regionId}: skipped`);
}

/** Builds each region whose sources are in the source directory, unless it is cached. It downloads nothing. */
export async function buildRealRegions(storeDirectory: string, regionIds: readonly string[]): Promise<void> {
  const sourceDirectory = getSourceDirectory();
  if (!existsSync(sourceDirectory)) {
    console.warn(`[packs] No real region is built: ${sourceDirectory} does not exist. See docs/data-packs.md.`);
    return;
  }
  const cacheKey = await computeCacheKey(sourceDirectory);
  await Promise.all(regionIds.map((regionId) => buildRegionIfStale(regionId, storeDirectory, cacheKey)));
  await writeCatalogue(storeDirectory);
}
