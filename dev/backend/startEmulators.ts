import { existsSync, mkdirSync, mkdtempSync, openSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getSubscriptionEndpoint } from '../../src/contract/accountEndpoints';
import { getBackendProfile, getFunctionsUrl, PROJECT_ID } from './backendAddresses';
import type { ProcessSupervisor } from './ProcessSupervisor';
import { waitForHttpStatus } from './waitForHttpStatus';
import { getEmulatorProjectDirectory, writeEmulatorProject } from './writeEmulatorProject';

export function getEmulatorLogPath(): string {
  return path.relative('.', path.join(getEmulatorProjectDirectory(), 'emulators.log'));
}

/** Keeps the Firebase CLI on loopback: no update check, message of the day, telemetry or metadata server lookup. */
function createCliEnvironment(): NodeJS.ProcessEnv {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'hl-'));
  process.on('exit', () => rmSync(temporaryDirectory, { recursive: true, force: true }));
  const configDirectory = path.join(temporaryDirectory, 'configstore');
  mkdirSync(configDirectory);
  writeFileSync(path.join(configDirectory, 'firebase-tools.json'), JSON.stringify({ motd: { fetched: Date.now() } }));

  return {
    ...process.env,
    REPOSITORY_DIRECTORY: process.cwd(),
    XDG_CONFIG_HOME: temporaryDirectory,
    // The CLI locates its hub through a file in TMPDIR named after the project, which both profiles share.
    TMPDIR: temporaryDirectory,
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    FUNCTIONS_EMULATOR_PARALLEL: process.env.FUNCTIONS_EMULATOR_PARALLEL ?? '4',
  };
}

function getPersistenceArguments(): string[] {
  if (getBackendProfile() === 'test') return [];
  const dataDirectory = path.resolve('.cache/emulatorData');
  const hasExport = existsSync(path.join(dataDirectory, 'firebase-export-metadata.json'));
  return [...(hasExport ? ['--import', dataDirectory] : []), '--export-on-exit', dataDirectory];
}

export async function startEmulators(supervisor: ProcessSupervisor): Promise<void> {
  await writeEmulatorProject();
  const logFile = openSync(getEmulatorLogPath(), 'w');
  const cliArguments = ['emulators:start', '--project', PROJECT_ID, '--only', 'auth,firestore,functions'];
  const cli = supervisor.spawnProcess('firebase', [...cliArguments, ...getPersistenceArguments()], {
    cwd: getEmulatorProjectDirectory(),
    env: createCliEnvironment(),
    stdio: ['ignore', logFile, logFile],
    // In its own process group it receives only the supervisor's SIGINT. A second one would skip the clean shutdown.
    detached: true,
  });
  cli.once('exit', (exitCode) => {
    if (!cli.killed) console.error(`The Firebase emulators exited with code ${exitCode}: see ${getEmulatorLogPath()}`);
  });
  // The emulators report ready even when the functions fail to load, so readiness is a function's own answer to GET.
  await waitForHttpStatus(`${getFunctionsUrl()}/${getSubscriptionEndpoint.name}`, 405, getEmulatorLogPath());
}
