import { createFunctions } from '../../server/createFunctions';
import { createDevDependencies } from '../functions/createDevDependencies';
import { getFunctionsUrl } from './backendAddresses';

/** The emulator starts a function's worker at its first request, which can take seconds of the app's timeout. */
export async function warmUpFunctions(): Promise<void> {
  const functionNames = Object.keys(createFunctions(createDevDependencies));
  await Promise.allSettled(functionNames.map((name) => fetch(`${getFunctionsUrl()}/${name}`, { method: 'OPTIONS' })));
}
