import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Third-party files that the conformance tests read in place. Relative paths resolve from the repository root. */
const SAMPLES_DIRECTORY = path.resolve(process.env.SAMPLES_DIRECTORY ?? '../shared/samples');
export const PACK_SOURCE_DIRECTORY = path.resolve(process.env.PACK_SOURCE_DIRECTORY ?? '../shared/data');

export function getSamplePath(relativePath: string): string {
  return path.join(SAMPLES_DIRECTORY, relativePath);
}

/** Returns the paths, relative to `SAMPLES_DIRECTORY`, of the files in one of its subdirectories. */
export function listSamples(directory: string): string[] {
  return readdirSync(getSamplePath(directory)).map((fileName) => `${directory}/${fileName}`);
}

export function readSampleBytes(relativePath: string): Uint8Array {
  return new Uint8Array(readFileSync(getSamplePath(relativePath)));
}

export function readSampleText(relativePath: string): string {
  return readFileSync(getSamplePath(relativePath), 'utf8');
}
