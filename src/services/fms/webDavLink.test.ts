import { once } from 'node:events';
import { existsSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import http from 'node:http';
import net, { type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { v2 as webdav } from 'webdav-server';

import { createTransferOptions, ROUTE_FILE, USER_WAYPOINT_FILE } from '../../../dev/testing/fmsFixtures';
import { LOOPBACK_HOST, startTcpServer } from '../../../dev/testing/loopbackSockets';
import { transferFiles, type TransferOptions } from './transferFiles';
import { webDavLink } from './webDavLink';

const FILES = [USER_WAYPOINT_FILE, ROUTE_FILE];
/** The first two of the three points of `ROUTE_FILE`: a valid flight plan that ends early. */
const TRUNCATED_ROUTE = 'FPN/RI:F:N39000W105000:F:N39300W105000';

async function startHttpServer(handleRequest: http.RequestListener) {
  const server = http.createServer(handleRequest).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const { port } = server.address() as AddressInfo;
  return { port, address: `${LOOPBACK_HOST}:${port}` };
}

/** Serves a temporary directory with the webdav-server package. */
async function startCardServer(initialFiles: Record<string, string> = {}) {
  const directory = mkdtempSync(path.join(tmpdir(), 'hoverline-card-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  for (const [filePath, content] of Object.entries(initialFiles)) {
    mkdirSync(path.dirname(path.join(directory, filePath)), { recursive: true });
    writeFileSync(path.join(directory, filePath), content);
  }
  const server = new webdav.WebDAVServer({ rootFileSystem: new webdav.PhysicalFileSystem(directory) });
  return {
    ...(await startHttpServer((request, response) => server.executeRequest(request, response))),
    directory,
    readText: (filePath: string) => readFileSync(path.join(directory, filePath), 'ascii'),
  };
}

/** Relays to `card`, and closes both connections once the server has stored `TRUNCATED_ROUTE` of the route's upload. */
async function startInterruptingRelay(card: Awaited<ReturnType<typeof startCardServer>>) {
  const relay = await startTcpServer((client) => {
    const upstream = net.connect(card.port, LOOPBACK_HOST);
    upstream.on('error', () => client.destroy()).pipe(client);
    client.on('error', () => upstream.destroy()).on('close', () => upstream.destroy());
    client.on('data', async (chunk: Buffer) => {
      const bodyIndex = chunk.indexOf(TRUNCATED_ROUTE);
      upstream.write(bodyIndex < 0 ? chunk : chunk.subarray(0, bodyIndex + TRUNCATED_ROUTE.length));
      if (bodyIndex < 0) return;
      await vi.waitFor(() => expect(card.readText('FPL/HOVERLIN.TMP')).toBe(TRUNCATED_ROUTE), { timeout: 4000 });
      client.destroy();
    });
  });
  onTestFinished(relay.closeServer);
  return `${LOOPBACK_HOST}:${relay.port}`;
}

function runTransfer(address: string, overrides: Partial<TransferOptions> = {}) {
  return transferFiles(webDavLink, FILES, createTransferOptions({ address, ...overrides }));
}

it('writes the files to an empty card', async () => {
  const card = await startCardServer();

  expect(await runTransfer(card.address)).toBe('completed');
  expect(FILES.map((file) => card.readText(file.path))).toEqual(FILES.map(({ content }) => content));
});

it('replaces a longer file in an existing directory', async () => {
  const card = await startCardServer({ [ROUTE_FILE.path]: 'X'.repeat(500) });

  await runTransfer(card.address);

  expect(card.readText(ROUTE_FILE.path)).toBe(ROUTE_FILE.content);
});

it('keeps an existing file when the overwrite is declined', async () => {
  const card = await startCardServer({ 'user.wpt': 'OLD' });

  await runTransfer(card.address, { confirmOverwrite: () => Promise.resolve(false) });

  expect(card.readText('user.wpt')).toBe('OLD');
});

it('writes below the directory of the address', async () => {
  const card = await startCardServer({ 'sd/other.txt': '' });

  await runTransfer(`${card.address}/sd`);

  expect(card.readText(`sd/${ROUTE_FILE.path}`)).toBe(ROUTE_FILE.content);
});

it('deletes a file', async () => {
  const { address, directory } = await startCardServer({ 'user.wpt': 'OLD' });
  const card = await webDavLink.openCard(createTransferOptions({ address }));

  await card?.deleteFile('user.wpt');

  expect(existsSync(path.join(directory, 'user.wpt'))).toBe(false);
});

describe('a disconnection in the middle of an upload', () => {
  it('fails and leaves the previous flight plan intact', async () => {
    const card = await startCardServer({ [ROUTE_FILE.path]: 'OLD' });

    await expect(runTransfer(await startInterruptingRelay(card))).rejects.toMatchObject({ code: 'disconnected' });
    expect(card.readText(ROUTE_FILE.path)).toBe('OLD');
  });

  it('leaves no temporary file after a successful retry', async () => {
    const card = await startCardServer();
    await expect(runTransfer(await startInterruptingRelay(card))).rejects.toThrow('PUT /FPL/HOVERLIN.TMP');

    expect(await runTransfer(card.address)).toBe('completed');
    expect(readdirSync(path.join(card.directory, 'FPL'))).toEqual(['TEST.gfp']);
  });
});

it('reports a directory that the server does not have', async () => {
  const card = await startCardServer();

  await expect(runTransfer(`${card.address}/missing`)).rejects.toMatchObject({ code: 'notWebDav' });
});

it.each([
  [200, 'notWebDav'],
  [401, 'authenticationRequired'],
])('reports status %i of the first request as %s', async (status, expectedCode) => {
  const { address } = await startHttpServer((_request, response) => response.writeHead(status).end('<html>'));

  await expect(runTransfer(address)).rejects.toMatchObject({ code: expectedCode });
});

it.each([
  [403, 'refused'],
  [507, 'cardFull'],
])('reports status %i of an upload as %s', async (status, expectedCode) => {
  const statusesByMethod: Record<string, number> = { PROPFIND: 207, PUT: status };
  const { address } = await startHttpServer(({ method = '' }, response) =>
    response.writeHead(statusesByMethod[method] ?? 404).end(),
  );

  await expect(runTransfer(address)).rejects.toMatchObject({ code: expectedCode });
});

it('cancels a request that the server does not answer', async () => {
  const controller = new AbortController();
  const { address } = await startHttpServer(() => controller.abort());

  expect(await runTransfer(address, { signal: controller.signal })).toBe('cancelled');
});
