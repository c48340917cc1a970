import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { BACKEND_SERVICES, getPort, LOOPBACK_HOST } from './backendAddresses';

const PREREQUISITES = [
  {
    probe: 'command -v firebase',
    message: 'The Firebase CLI is missing: run "npm install --global firebase-tools@14".',
  },
  { probe: 'java -version', message: 'Java is missing: the Firestore emulator needs a JDK, version 17 or later.' },
];

export async function assertPortAvailable(port: number): Promise<void> {
  const server = createServer();
  try {
    await once(server.listen(port, LOOPBACK_HOST), 'listening');
  } catch {
    throw new Error(`Port ${port} is in use: stop the other Hoverline command or the process that listens there.`);
  }
  await once(server.close(), 'close');
}

/** Rejects with a one-line message that names the first unmet prerequisite. */
export async function checkPrerequisites(): Promise<void> {
  for (const { probe, message } of PREREQUISITES) {
    if (spawnSync(probe, { shell: true, stdio: 'ignore' }).status !== 0) throw new Error(message);
  }
  for (const service of BACKEND_SERVICES) await assertPortAvailable(getPort(service));
}
