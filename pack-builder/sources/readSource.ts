import { createReadStream, readFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline, Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

import { unzipSync } from 'fflate';
import Papa from 'papaparse';

const BYTE_ORDER_MARK = /^(\ufeff|\u00ef\u00bb\u00bf)/;
const CHUNK_SIZE_BYTES = 65_536;

export type Lines = AsyncIterable<string> | Iterable<string>;

/** Publishers zip one data file together with smaller documents. */
function* readLargestZipEntry(zipPath: string): Generator<Buffer> {
  const [content] = Object.values(unzipSync(readFileSync(zipPath))).sort(
    (first, second) => second.length - first.length,
  );
  if (!content) throw new Error('the archive has no entries');
  for (let offset = 0; offset < content.length; offset += CHUNK_SIZE_BYTES) {
    yield Buffer.from(content.subarray(offset, offset + CHUNK_SIZE_BYTES));
  }
}

/** `pipeline` also passes an error to its last stream, where the consumer receives it. */
function ignoreCompletion(): void {}

function openSourceStream(sourcePath: string): Readable {
  if (sourcePath.endsWith('.zip')) return Readable.from(readLargestZipEntry(sourcePath), { objectMode: false });
  const stream = createReadStream(sourcePath);
  return sourcePath.endsWith('.gz') ? pipeline(stream, createGunzip(), ignoreCompletion) : stream;
}

function createSourceError(location: string, cause: unknown): Error {
  return new Error(`${location}: ${(cause as Error).message}`, { cause });
}

/** Passes the unpacked content to `parseBytes`. An error names the file. */
export async function parseSourceBytes<Result>(
  sourcePath: string,
  parseBytes: (bytes: Buffer) => Result,
): Promise<Result> {
  try {
    return parseBytes(await buffer(openSourceStream(sourcePath)));
  } catch (cause) {
    throw createSourceError(sourcePath, cause);
  }
}

/** Streams the lines that are not blank, untrimmed, to `parseLines`. An error names the file and the line. */
export async function parseSourceLines<Result>(
  sourcePath: string,
  encoding: 'utf8' | 'latin1',
  parseLines: (lines: Lines) => Promise<Result>,
): Promise<Result> {
  const stream = openSourceStream(sourcePath).setEncoding(encoding);
  let lineNumber = 0;

  async function* readLines(): AsyncGenerator<string> {
    for await (const rawLine of createInterface({ input: stream, crlfDelay: Infinity })) {
      lineNumber += 1;
      const line = lineNumber === 1 ? rawLine.replace(BYTE_ORDER_MARK, '') : rawLine;
      if (line.trim() !== '') yield line;
    }
    lineNumber = 0;
  }

  try {
    return await parseLines(readLines());
  } catch (cause) {
    throw createSourceError(lineNumber > 0 ? `${sourcePath}, line ${lineNumber}` : sourcePath, cause);
  } finally {
    stream.destroy();
  }
}

async function* decodeUtf8(chunks: AsyncIterable<Buffer>): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  for await (const chunk of chunks) yield decoder.decode(chunk, { stream: true }).replace(/\r\n?/g, '\n');
}

/** Streams the rows of a UTF-8 CSV file, whose header must have `columns`. An error names the file and the row. */
export async function visitCsvRows<Column extends string>(
  sourcePath: string,
  columns: readonly Column[],
  visitRow: (row: Readonly<Record<Column, string>>) => void,
): Promise<void> {
  const parser = Papa.parse(Papa.NODE_STREAM_INPUT, { delimiter: ',', skipEmptyLines: 'greedy' });
  const rows: AsyncIterable<string[]> = pipeline(openSourceStream(sourcePath), decodeUtf8, parser, ignoreCompletion);
  let header: string[] | null = null;
  let rowNumber = 1;
  try {
    for await (const fields of rows) {
      const values = fields.map((field) => field.trim());
      if (header === null) {
        const missingColumns = columns.filter((column) => !values.includes(column));
        if (missingColumns.length > 0) throw new Error(`the comma-separated header lacks ${missingColumns.join(', ')}`);
        header = values;
      } else {
        if (values.length !== header.length) throw new Error(`expected ${header.length} fields, got ${values.length}`);
        visitRow(Object.fromEntries(header.map((column, index) => [column, values[index]])) as Record<Column, string>);
      }
      rowNumber += 1;
    }
    if (rowNumber <= 2) throw new Error('the file has no data rows');
  } catch (cause) {
    throw createSourceError(`${sourcePath}, row ${rowNumber}`, cause);
  }
}
