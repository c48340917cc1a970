import { readdir, writeFile } from 'node:fs/promises';
import type { RequestListener } from 'node:http';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { zipSync } from 'fflate';
import { expect, it, vi } from 'vitest';

import {
  createLoopbackSourceOptions,
  createOfflineSourceOptions,
  createTemporaryDirectory,
} from '../../dev/testing/packSourceFixtures';
import { locateSource } from './locateSource';
import { parseSourceBytes } from './readSource';

const FILE = { path: 'towns.txt', url: 'https://publisher.example/towns.txt' };
const CONTENT = 'published content';

function createPublisher(body: string | Uint8Array = CONTENT) {
  return vi.fn<RequestListener>((_, response) => response.end(body));
}

it.each([
  ['towns.txt', CONTENT],
  ['towns.txt.gz', gzipSync(CONTENT)],
  ['TOWNS.ZIP', zipSync({ 'README.txt': Buffer.from('notes'), 'data.txt': Buffer.from(CONTENT) })],
])('downloads a missing source that is published as %s', async (fileName, body) => {
  const options = await createLoopbackSourceOptions(createPublisher(body));

  const sourcePath = await locateSource({ ...FILE, url: `https://publisher.example/${fileName}` }, options);

  expect(await parseSourceBytes(sourcePath, String)).toBe(CONTENT);
});

it('prefers a compressed file in the source directory to a download', async () => {
  const options = await createLoopbackSourceOptions(createPublisher());
  await writeFile(path.join(options.sourceDirectory, 'towns.txt.gz'), gzipSync('local content'));

  expect(await parseSourceBytes(await locateSource(FILE, options), String)).toBe('local content');
});

it('downloads each edition once', async () => {
  const publisher = createPublisher();
  const options = await createLoopbackSourceOptions(publisher);

  for (const edition of ['2701', '2701', '2702']) await locateSource({ ...FILE, edition }, options);

  expect(publisher).toHaveBeenCalledTimes(2);
});

it.each<[string, RequestListener]>([
  ['an error status', (_, response) => response.writeHead(404).end('Not found')],
  [
    'a dropped connection',
    (_, response) => response.writeHead(200, { 'Content-Length': 1000 }).write('part', () => response.destroy()),
  ],
])('caches nothing after %s', async (_, handleRequest) => {
  const options = await createLoopbackSourceOptions(handleRequest);

  await expect(locateSource(FILE, options)).rejects.toThrow('for towns.txt failed');
  expect(await readdir(path.join(options.cacheDirectory, 'static'))).toEqual([]);
});

it('names the missing file when downloads are disabled', async () => {
  const directory = await createTemporaryDirectory();

  await expect(locateSource(FILE, createOfflineSourceOptions(directory, directory))).rejects.toThrow(
    `towns.txt is not in ${directory}`,
  );
});
