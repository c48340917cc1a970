import { existsSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { ProgressReporter } from '../progressReporter';
import type { SourceFile } from './sourceFiles';

const COMPRESSION_EXTENSIONS = ['.gz', '.zip'];

export interface SourceOptions {
  readonly sourceDirectory: string;
  readonly cacheDirectory: string;
  /** `YYYY-MM-DD`. It selects the edition to download and never enters a pack built from the source directory. */
  readonly buildDate: string;
  /** Returns the URL from which a publisher's file is fetched, or null where downloads are disabled. */
  readonly resolveDownloadUrl: (publisherUrl: string) => string | null;
  readonly reportProgress: ProgressReporter;
}

type Downloader = (url: string, outputPath: string) => Promise<void>;

async function downloadFile(url: string, outputPath: string): Promise<void> {
  const response = await fetch(url);
  if (!response.ok || !response.body) throw new Error(`response has status ${response.status}`);
  await writeFile(outputPath, response.body);
}

/** Returns null when the source directory lacks the file. */
export function findLocalSource(
  relativePath: string,
  { sourceDirectory }: Pick<SourceOptions, 'sourceDirectory'>,
): string | null {
  const candidatePaths = ['', ...COMPRESSION_EXTENSIONS].map((extension) =>
    path.join(sourceDirectory, relativePath + extension),
  );
  return candidatePaths.find((candidatePath) => existsSync(candidatePath)) ?? null;
}

/** Returns the path of a source: in the source directory, else in the cache, into which it is downloaded if necessary. */
export async function locateSource(
  file: SourceFile,
  options: SourceOptions,
  download: Downloader = downloadFile,
): Promise<string> {
  const localPath = findLocalSource(file.path, options);
  if (localPath) return localPath;

  const extension = COMPRESSION_EXTENSIONS.find((candidate) => file.url.toLowerCase().endsWith(candidate)) ?? '';
  const cachePath = path.join(options.cacheDirectory, file.edition ?? 'static', file.path + extension);
  if (existsSync(cachePath)) return cachePath;

  const url = options.resolveDownloadUrl(file.url);
  if (url === null) {
    throw new Error(`${file.path} is not in ${options.sourceDirectory}, and downloads are disabled`);
  }
  options.reportProgress(`downloading ${url}`);
  await mkdir(path.dirname(cachePath), { recursive: true });
  const partialPath = `${cachePath}.${process.pid}.partial`;
  try {
    await download(url, partialPath);
  } catch (cause) {
    await rm(partialPath, { force: true });
    throw new Error(`Download of ${url} for ${file.path} failed: ${(cause as Error).message}`, { cause });
  }
  await rename(partialPath, cachePath);
  return cachePath;
}
