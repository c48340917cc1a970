import { Directory, File, Paths } from 'expo-file-system';

import { createTransferOptions, ROUTE_FILE, USER_WAYPOINT_FILE } from '../../../dev/testing/fmsFixtures';
import { cardReaderLink } from './cardReaderLink';
import { transferFiles } from './transferFiles';

const cardRoot = new Directory(Paths.cache, 'card');

function runTransfer(overrides = {}) {
  return transferFiles(cardReaderLink, [USER_WAYPOINT_FILE, ROUTE_FILE], createTransferOptions(overrides));
}

beforeEach(() => {
  if (cardRoot.exists) cardRoot.delete();
  cardRoot.create();
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(cardRoot);
});
afterEach(() => jest.restoreAllMocks());

it('creates the FPL directory and writes the flight plan into it', async () => {
  expect(await runTransfer()).toBe('completed');
  expect(await new File(cardRoot, ROUTE_FILE.path).text()).toBe(ROUTE_FILE.content);
});

it.each([
  ['differs in case', 'USER.WPT'],
  ['has the volume prefix of an Android document id', '1A2B-3C4D:user.wpt'],
])('asks before it overwrites a file whose name %s', async (_description, fileName) => {
  cardRoot.createFile(fileName, null).write('OLD');
  const confirmOverwrite = jest.fn().mockResolvedValue(false);

  await runTransfer({ confirmOverwrite });

  expect(confirmOverwrite).toHaveBeenCalledWith(['user.wpt']);
});

it('replaces a longer file', async () => {
  cardRoot.createFile('user.wpt', null).write('X'.repeat(500));

  await runTransfer();

  expect(await new File(cardRoot, 'user.wpt').text()).toBe(USER_WAYPOINT_FILE.content);
});

it.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])('treats %s as a cancellation', async (code) => {
  Directory.pickDirectoryAsync.mockRejectedValue(Object.assign(new Error('Cancelled'), { code }));

  expect(await runTransfer()).toBe('cancelled');
});

it('rejects the FPL directory as the root', async () => {
  Directory.pickDirectoryAsync.mockResolvedValue(cardRoot.createDirectory('FPL'));

  await expect(runTransfer()).rejects.toMatchObject({ code: 'notCardRoot' });
});

it('reports a card that is removed after the first file', async () => {
  const transfer = runTransfer({ onProgress: (fileCount) => fileCount === 1 && cardRoot.delete() });

  await expect(transfer).rejects.toMatchObject({ code: 'disconnected' });
});

it('leaves no partial file after a failed write', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('ENOSPC');
  });

  await expect(runTransfer()).rejects.toMatchObject({ code: 'refused' });
  expect(cardRoot.list()).toEqual([]);
});
