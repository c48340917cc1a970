import { readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { type BuildResult, context as createBuildContext } from 'esbuild';

import { getFunctionsBuildOptions } from '../../scripts/functionsBundle';
import { getDevFunctionsPaths, getEmulatorProjectDirectory } from './writeEmulatorProject';

/** Replaces the bundle atomically, and only when it changed, because each reload restarts every worker. */
async function replaceBundle({ outputFiles = [] }: BuildResult): Promise<void> {
  const [bundle] = outputFiles;
  if (bundle === undefined || (await readFile(bundle.path)).equals(bundle.contents)) return;
  const temporaryPath = path.join(getEmulatorProjectDirectory(), 'bundle.tmp');
  await writeFile(temporaryPath, bundle.contents);
  await rename(temporaryPath, bundle.path);
}

/** Rebuilds the functions on each source change. The emulator reloads them when the bundle changes. */
export async function watchFunctions(): Promise<void> {
  const buildContext = await createBuildContext({
    ...getFunctionsBuildOptions(getDevFunctionsPaths()),
    // When esbuild writes the bundle itself, a failed rebuild deletes it and the emulator's requests hang.
    write: false,
    plugins: [{ name: 'replaceBundle', setup: (build) => build.onEnd(replaceBundle) }],
  });
  await buildContext.watch();
}
