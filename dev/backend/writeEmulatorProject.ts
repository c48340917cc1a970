import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { buildFunctionsBundle, type FunctionsBundlePaths } from '../../scripts/functionsBundle';
import baseConfig from '../firebase.json';
import { getBackendProfile, getPort, LOOPBACK_HOST } from './backendAddresses';

const EMULATOR_SERVICES = ['auth', 'functions', 'hub', 'logging', 'eventarc', 'tasks'] as const;

/** Not under `.cache`: the emulator's file watcher ignores every path with a dot segment. */
export function getEmulatorProjectDirectory(): string {
  return path.resolve('build/emulators', getBackendProfile());
}

export function getDevFunctionsPaths(): FunctionsBundlePaths {
  const outputDirectory = path.join(getEmulatorProjectDirectory(), baseConfig.functions.source);
  return { entryPath: 'dev/functions/index.ts', outputDirectory };
}

/** Assembles dev/firebase.json with the profile's ports, the rules and the functions bundle in one directory. */
export async function writeEmulatorProject(): Promise<void> {
  const projectDirectory = getEmulatorProjectDirectory();
  const emulators = {
    ...baseConfig.emulators,
    ...Object.fromEntries(
      EMULATOR_SERVICES.map((service) => [service, { host: LOOPBACK_HOST, port: getPort(service) }]),
    ),
    firestore: { host: LOOPBACK_HOST, port: getPort('firestore'), websocketPort: getPort('firestoreWebSocket') },
  };

  await mkdir(projectDirectory, { recursive: true });
  await writeFile(path.join(projectDirectory, 'firebase.json'), JSON.stringify({ ...baseConfig, emulators }));
  // The CLI reads no file outside the project directory, and a missing rules file means allow-all.
  await copyFile('server/rules/firestore.rules', path.join(projectDirectory, baseConfig.firestore.rules));
  await buildFunctionsBundle(getDevFunctionsPaths());
}
