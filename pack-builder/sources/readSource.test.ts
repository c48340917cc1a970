import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { expect, it } from 'vitest';

import { createTemporaryDirectory } from '../../dev/testing/packSourceFixtures';
import { type Lines, parseSourceLines, visitCsvRows } from './readSource';

async function writeSource(fileName: string, content: string | Uint8Array) {
  return path.join(await createTemporaryDirectory({ [fileName]: content }), fileName);
}

async function readCsv(content: string | Uint8Array) {
  const rows: unknown[] = [];
  await visitCsvRows(await writeSource('sites.csv', content), ['ident', 'name'], (row) => rows.push(row));
  return rows;
}

async function parseIntegers(lines: Lines) {
  const integers: bigint[] = [];
  for await (const line of lines) integers.push(BigInt(line));
  return integers;
}

it.each([
  ['a byte order mark, CRLF and an empty row', '\ufeff"ident","name"\r\n\r\nXAAA,Hütte\r\n'],
  ['mixed line ends', 'ident,name\r\nXAAA,Hütte\n,\n'],
  ['reordered columns', 'name,ident\nHütte,XAAA'],
])('reads a CSV file with %s', async (_, content) => {
  expect(await readCsv(content)).toEqual([{ ident: 'XAAA', name: 'Hütte' }]);
});

it('decodes characters that span two chunks of a CSV file', async () => {
  const name = '€'.repeat(50_000);

  expect(await readCsv(`ident,name\nXAAA,${name}`)).toEqual([{ ident: 'XAAA', name }]);
});

it.each([
  ['ident;name\nXAAA;Mesa', 'sites.csv, row 1: the comma-separated header lacks ident, name'],
  ['ident,name\nXAAA,Mesa\nXBBB', 'sites.csv, row 3: expected 2 fields, got 1'],
  [Buffer.from('ident,name\nXAAA,Hütte', 'latin1'), 'not valid for encoding utf-8'],
  ['ident,name\n', 'the file has no data rows'],
])('names the cause of invalid CSV file %#', async (content, expectedMessage) => {
  await expect(readCsv(content)).rejects.toThrow(expectedMessage);
});

it('names the line that a parser rejects', async () => {
  await expect(parseSourceLines(await writeSource('data.txt', '1\n\nx\n4'), 'latin1', parseIntegers)).rejects.toThrow(
    'data.txt, line 3: ',
  );
});

it('rejects a truncated gzip file', async () => {
  const sourcePath = await writeSource('data.txt.gz', gzipSync('1\n'.repeat(1000)).subarray(0, -10));

  await expect(parseSourceLines(sourcePath, 'latin1', parseIntegers)).rejects.toThrow('unexpected end of file');
});
