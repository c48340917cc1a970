import { beforeEach, describe, expect, it, vi } from 'vitest';
import { z } from 'zod';

import { MemoryFileStore } from '../../../dev/services/MemoryFileStore';
import { createDocumentDirectory } from './createDocumentDirectory';

const NEWER_DOCUMENT = JSON.stringify({ formatVersion: 2, content: { text: 'newer' } });

let fileStore;
let problems;

/** Each call simulates a launch of the app. */
function openDirectory() {
  return createDocumentDirectory({
    fileStore,
    directory: 'notes',
    formatVersion: 1,
    schema: z.string(),
    onProblem: (problem) => problems.push(problem),
  });
}

async function writeVersions(...contents) {
  const directory = openDirectory();
  await Promise.all(contents.map((content) => directory.writeDocument('note', content)));
}

beforeEach(() => {
  fileStore = new MemoryFileStore();
  problems = [];
});

it('reads the last of several concurrent writes after a restart', async () => {
  await writeVersions('first', 'second', 'third');

  expect(await openDirectory().readDocument('note')).toBe('third');
});

it('retains the two newest generations', async () => {
  await writeVersions(...'abcdefghijk');

  expect(await fileStore.listDirectory('notes')).toEqual(['note.10.json', 'note.11.json']);
});

it('rejects content that could not be read back', async () => {
  await expect(writeVersions(42)).rejects.toThrow(/expected string/);
});

it('deletes every generation of a document', async () => {
  await writeVersions('first', 'second');

  await openDirectory().deleteDocument('note');

  expect(await fileStore.listDirectory('notes')).toEqual([]);
});

describe('an interrupted write', () => {
  const nextText = JSON.stringify({ formatVersion: 1, content: 'next' });

  it.each([...nextText].map((_, byteCount) => byteCount))(
    'leaves the saved content after %d bytes',
    async (byteCount) => {
      await writeVersions('saved');
      await fileStore.writeFile('notes/note.2.json', nextText.slice(0, byteCount));

      expect(await openDirectory().readDocument('note')).toBe('saved');
    },
  );

  it('leaves the new content when the removal of an old generation fails', async () => {
    await writeVersions('first', 'second');
    vi.spyOn(fileStore, 'deleteFile').mockRejectedValueOnce(new Error('interrupted'));
    await expect(writeVersions('third')).rejects.toThrow('interrupted');

    expect(await openDirectory().readDocument('note')).toBe('third');
  });

  it('leaves no partial file when the disk is full', async () => {
    await writeVersions('saved');
    fileStore.capacityBytes = 45;
    await expect(writeVersions('next')).rejects.toThrow('No space left');

    expect(await fileStore.listDirectory('notes')).toEqual(['note.1.json']);
  });
});

describe('a damaged file', () => {
  beforeEach(() => fileStore.writeFile('notes/note.1.json', '{"formatVersion":1,"content":7}'));

  it('is reported', async () => {
    await openDirectory().readDocument('note');

    expect(problems).toEqual([{ path: 'notes/note.1.json', reason: 'unreadable' }]);
  });

  it('is retained by later writes', async () => {
    await writeVersions('first', 'second', 'third');

    expect(await fileStore.readText('notes/note.1.json')).toBe('{"formatVersion":1,"content":7}');
  });
});

describe('a document with a newer formatVersion', () => {
  beforeEach(async () => {
    await writeVersions('older');
    await fileStore.writeFile('notes/note.2.json', NEWER_DOCUMENT);
  });

  it('is reported instead of its outdated generation', async () => {
    expect(await openDirectory().readDocument('note')).toBeNull();
    expect(problems).toEqual([{ path: 'notes/note.2.json', reason: 'newerFormat' }]);
  });

  it('cannot be overwritten', async () => {
    await expect(writeVersions('edit')).rejects.toThrow('formatVersion above 1');
  });

  it('cannot be deleted', async () => {
    await expect(openDirectory().deleteDocument('note')).rejects.toThrow('formatVersion above 1');
  });
});
