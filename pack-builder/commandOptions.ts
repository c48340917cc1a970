import path from 'node:path';

import { createConsoleProgressReporter } from './progressReporter';
import type { SourceOptions } from './sources/locateSource';

/** Relative to the repository root, in which npm runs the commands. */
export const DEFAULT_STORE_DIRECTORY = '.cache/packs';
const DEFAULT_SOURCE_DIRECTORY = '../shared/data';
const CACHE_DIRECTORY = '.cache/packSources';

export function getSourceDirectory(): string {
  return path.resolve(process.env.PACK_SOURCE_DIRECTORY ?? DEFAULT_SOURCE_DIRECTORY);
}

/** `label` prefixes the progress lines. */
export function createSourceOptions(label: string, { isOffline }: { readonly isOffline: boolean }): SourceOptions {
  return {
    sourceDirectory: getSourceDirectory(),
    cacheDirectory: path.resolve(CACHE_DIRECTORY),
    buildDate: new Date().toISOString().slice(0, 10),
    resolveDownloadUrl: (publisherUrl) => (isOffline ? null : publisherUrl),
    reportProgress: createConsoleProgressReporter(label),
  };
}

export function reportCommandError(error: unknown): void {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
