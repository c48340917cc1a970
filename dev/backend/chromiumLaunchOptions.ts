import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
/** Keeps Chromium from contacting any host on its own. */
const OFFLINE_FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
];

/** Playwright launch options for the Chromium in `CHROMIUM_PATH`, or else on the PATH. */
export function getChromiumLaunchOptions(): { executablePath: string; args: string[] } {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const candidatePaths = EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find((candidatePath) => existsSync(candidatePath));
  if (executablePath === undefined) throw new Error('Chromium is required: put it on the PATH or set CHROMIUM_PATH.');
  return { executablePath, args: OFFLINE_FLAGS };
}
