import { createDevDependencies } from '../functions/createDevDependencies';
import { buildDevPacks } from '../packs/buildDevPacks';
import { createPublishedNavdbLoader } from '../weather/createPublishedNavdbLoader';
import { createWeatherServer } from '../weather/createWeatherServer';
import { getBackendProfile } from './backendAddresses';
import { checkPrerequisites } from './checkPrerequisites';
import type { InboxMessage } from './controlClient';
import { createControlServer } from './createControlServer';
import { createPackServer } from './createPackServer';
import { getPackStoreDirectory } from './getPackStoreDirectory';
import type { ProcessSupervisor } from './ProcessSupervisor';
import { seedTestAccount } from './seedTestAccount';
import { startEmulators } from './startEmulators';
import { startHttpServer } from './startHttpServer';
import { startSmtpServer } from './startSmtpServer';
import { TEST_LOGINS } from './testLogins';

/** Starts the backend of the current profile and resolves when it serves requests. */
export async function startBackend(supervisor: ProcessSupervisor): Promise<void> {
  await checkPrerequisites();
  await buildDevPacks({ outputDirectory: getPackStoreDirectory(), isTrainingAreaOnly: getBackendProfile() === 'test' });
  console.log('Starting the Firebase emulators...');
  await startEmulators(supervisor);

  const dependencies = createDevDependencies();
  const inbox: InboxMessage[] = [];
  await Promise.all([
    ...Object.values(TEST_LOGINS).map((account) => seedTestAccount(dependencies, account)),
    startSmtpServer((message) => inbox.unshift(message)),
    startHttpServer('control', createControlServer(dependencies, inbox)),
    startHttpServer('weather', createWeatherServer(createPublishedNavdbLoader(), Date.now)),
    startHttpServer('packs', createPackServer(getPackStoreDirectory())),
  ]);
}
