import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { remoteRecordSchema } from '../../../src/contract/syncEndpoint';
import { MemoryFileStore } from '../../services/MemoryFileStore';
import { createFakeServices, type FakeServices } from '../createFakeServices';
import { createMemorySyncServer } from '../syncFixtures';

/** Its files were written by that app version. Never edit them: a changed format gets a directory of its own. */
const VERSION_DIRECTORY = path.resolve('dev/testing/storedFormats/1.0.0');
/** Less than a minute after the last write, while `trace-2` was being recorded. */
const RELAUNCH_TIME_MS = Date.parse('2027-01-10T16:01:00Z');

export const STORED_USER_ID = 'user-1';

const firestoreSchema = z.object({
  records: z.record(z.string(), remoteRecordSchema),
  attachments: z.record(z.string(), z.object({ body: z.string() })),
});

export type FilesByPath = Map<string, Uint8Array>;

export function readDeviceFiles(): FilesByPath {
  const directory = path.join(VERSION_DIRECTORY, 'device');
  const filePaths = readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
  return new Map(
    filePaths.map((filePath) => [
      path.relative(directory, filePath).replaceAll(path.sep, '/'),
      new Uint8Array(readFileSync(filePath)),
    ]),
  );
}

/** Creates the services of a device that has `files` and cannot reach the server. */
export function createServicesWithFiles(files = readDeviceFiles(), fileStore = new MemoryFileStore()): FakeServices {
  files.forEach((bytes, filePath) => fileStore.files.set(filePath, bytes));
  const services = createFakeServices(fileStore);
  services.clock.epochMs = RELAUNCH_TIME_MS;
  return services;
}

/** Answers sync requests from the stored Firestore documents. */
export function serveFirestoreDocuments({ apiClient }: FakeServices): void {
  const text = readFileSync(path.join(VERSION_DIRECTORY, 'firestore.json'), 'utf8');
  const { records, attachments } = firestoreSchema.parse(JSON.parse(text));
  const { repository } = createMemorySyncServer(apiClient);
  for (const record of Object.values(records)) repository.restoreRecord(record);
  for (const [key, { body }] of Object.entries(attachments)) repository.attachmentsByKey.set(key, body);
}
