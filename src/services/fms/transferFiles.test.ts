import { strFromU8, strToU8 } from 'fflate';
import { expect, it, vi } from 'vitest';

import { FakeFmsLink, type FmsLinkFault } from '../../../dev/services/FakeFmsLink';
import { createTransferOptions, ROUTE_FILE, USER_WAYPOINT_FILE } from '../../../dev/testing/fmsFixtures';
import { transferFiles, type TransferOptions } from './transferFiles';

const FILES = [USER_WAYPOINT_FILE, ROUTE_FILE];

function createLink(fault: FmsLinkFault = 'none', files: Record<string, Uint8Array> = {}) {
  const link = new FakeFmsLink();
  link.store.setState({ fault, files });
  return link;
}

function runTransfer(link: FakeFmsLink, overrides: Partial<TransferOptions> = {}) {
  return transferFiles(link, FILES, createTransferOptions(overrides));
}

function listCardFiles({ store }: FakeFmsLink) {
  return Object.entries(store.getState().files).map(([path, bytes]) => ({ path, content: strFromU8(bytes) }));
}

it('reports progress before the first write and after each verified file', async () => {
  const onProgress = vi.fn();

  await runTransfer(createLink(), { onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([0, 1, 2]);
});

it('asks to overwrite only the files whose content differs', async () => {
  const confirmOverwrite = vi.fn().mockResolvedValue(true);
  const files = { [USER_WAYPOINT_FILE.path]: strToU8(USER_WAYPOINT_FILE.content), [ROUTE_FILE.path]: strToU8('OLD') };

  await runTransfer(createLink('none', files), { confirmOverwrite });

  expect(confirmOverwrite).toHaveBeenCalledExactlyOnceWith([ROUTE_FILE.path]);
});

it('writes no file when the overwrite of the last one is declined', async () => {
  const link = createLink('none', { [ROUTE_FILE.path]: strToU8('OLD') });

  await runTransfer(link, { confirmOverwrite: () => Promise.resolve(false) });

  expect(listCardFiles(link)).toEqual([{ path: ROUTE_FILE.path, content: 'OLD' }]);
});

it('deletes a file that reads back truncated', async () => {
  const link = createLink('truncation');

  await expect(runTransfer(link)).rejects.toMatchObject({ code: 'verificationFailed' });
  expect(listCardFiles(link)).toEqual([]);
});

it('fails when the link drops between a write and its verification', async () => {
  await expect(runTransfer(createLink('dropOut'))).rejects.toMatchObject({ code: 'disconnected' });
});

it('writes no further file after the signal is aborted', async () => {
  const link = createLink();
  const controller = new AbortController();

  await runTransfer(link, {
    signal: controller.signal,
    onProgress: (fileCount) => fileCount === 1 && controller.abort(),
  });

  expect(listCardFiles(link)).toEqual([USER_WAYPOINT_FILE]);
});
