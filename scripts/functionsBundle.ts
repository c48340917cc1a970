import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { build, type BuildOptions } from 'esbuild';

import rootManifest from '../package.json';

/** The Functions runtime and the emulator load these two packages themselves. */
const EXTERNAL_PACKAGES = ['firebase-admin', 'firebase-functions'] as const;

export interface FunctionsBundlePaths {
  readonly entryPath: string;
  readonly outputDirectory: string;
}

export const PRODUCTION_FUNCTIONS_PATHS: FunctionsBundlePaths = {
  entryPath: 'server/index.ts',
  outputDirectory: 'build/functions',
};

export function getFunctionsBuildOptions({ entryPath, outputDirectory }: FunctionsBundlePaths): BuildOptions {
  return {
    entryPoints: [entryPath],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    external: [...EXTERNAL_PACKAGES],
    loader: { '.ttf': 'binary' },
    logLevel: 'warning',
  };
}

/** Writes a deployable functions directory and returns the paths of the bundled modules. */
export async function buildFunctionsBundle(paths: FunctionsBundlePaths): Promise<string[]> {
  const manifest = {
    name: 'hoverline-functions',
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies: Object.fromEntries(EXTERNAL_PACKAGES.map((name) => [name, rootManifest.dependencies[name]])),
  };
  await mkdir(paths.outputDirectory, { recursive: true });
  await writeFile(path.join(paths.outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));

  const { metafile } = await build({ ...getFunctionsBuildOptions(paths), metafile: true });
  return Object.keys(metafile.inputs);
}
