import { parseArgs } from 'node:util';

import { getFunctionsUrl, getServiceUrl } from './backendAddresses';
import { assertPortAvailable } from './checkPrerequisites';
import { ProcessSupervisor } from './ProcessSupervisor';
import { startBackend } from './startBackend';
import { getEmulatorLogPath } from './startEmulators';
import { TEST_LOGINS } from './testLogins';
import { waitForHttpStatus } from './waitForHttpStatus';
import { warmUpFunctions } from './warmUpFunctions';
import { watchFunctions } from './watchFunctions';

const METRO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' };

/** Resolves with the app's URL once Metro listens. */
async function startMetro(supervisor: ProcessSupervisor, port: string): Promise<string> {
  const cliArguments = [require.resolve('expo/bin/cli'), 'start', 'dev', '--localhost', '--port', port];
  supervisor.spawnProcess(process.execPath, cliArguments, {
    env: { ...process.env, ...METRO_ENVIRONMENT },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const appUrl = `http://localhost:${port}`;
  await waitForHttpStatus(`${appUrl}/status`, 200, 'the output above');
  return appUrl;
}

function printAddresses(appUrl: string | null): void {
  const testEmails = Object.values(TEST_LOGINS).map(({ email }) => email);
  const lines = [
    ...(appUrl === null ? [] : [`App          ${appUrl}`]),
    `Portal       ${getFunctionsUrl()}/servePortal`,
    `Mail inbox   ${getServiceUrl('control')}/messages`,
    `Test logins  ${testEmails.join(', ')}`,
    `Server log   ${getEmulatorLogPath()}`,
  ];
  console.log(`\nHoverline is ready. Ctrl-C stops everything.\n\n  ${lines.join('\n  ')}\n`);
}

ProcessSupervisor.runCommand(async (supervisor) => {
  const { values } = parseArgs({
    options: { 'backend-only': { type: 'boolean', default: false }, port: { type: 'string', default: '8081' } },
  });
  const hasApp = !values['backend-only'];

  if (hasApp) await assertPortAvailable(Number(values.port));
  await startBackend(supervisor);
  await watchFunctions();
  printAddresses(hasApp ? await startMetro(supervisor, values.port) : null);
  await warmUpFunctions();
});
