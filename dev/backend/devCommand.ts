import { parseArgs } from 'node:util';

import { context as createBuildContext } from 'esbuild';

import { getFunctionsBuildOptions } from '../../scripts/functionsBundle';
import { getFunctionsUrl, getServiceUrl } from './backendAddresses';
import { ProcessSupervisor } from './ProcessSupervisor';
import { startBackend } from './startBackend';
import { getEmulatorLogPath } from './startEmulators';
import { TEST_LOGINS } from './testLogins';
import { getDevFunctionsPaths } from './writeEmulatorProject';

const METRO_PORT = 8081;
const METRO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' };

function startMetro(supervisor: ProcessSupervisor): void {
  const cliArguments = [require.resolve('expo/bin/cli'), 'start', 'dev', '--localhost', '--port', String(METRO_PORT)];
  supervisor.spawnProcess(process.execPath, cliArguments, {
    env: { ...process.env, ...METRO_ENVIRONMENT },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

function printAddresses(hasApp: boolean): void {
  const lines = [
    ...(hasApp ? [`App          http://localhost:${METRO_PORT}`] : []),
    `Portal       ${getFunctionsUrl()}/servePortal`,
    `Mail inbox   ${getServiceUrl('control')}/messages`,
    `Test logins  ${Object.values(TEST_LOGINS)
      .map(({ email }) => email)
      .join(', ')}`,
    `Server log   ${getEmulatorLogPath()}`,
  ];
  console.log(`\nHoverline is ready. Ctrl-C stops everything.\n\n  ${lines.join('\n  ')}\n`);
}

ProcessSupervisor.runCommand(async (supervisor) => {
  const { values } = parseArgs({ options: { 'backend-only': { type: 'boolean', default: false } } });
  const hasApp = !values['backend-only'];

  await startBackend(supervisor);
  // The emulator reloads the functions whenever their bundle changes.
  await (await createBuildContext(getFunctionsBuildOptions(getDevFunctionsPaths()))).watch();
  if (hasApp) startMetro(supervisor);
  printAddresses(hasApp);
});
