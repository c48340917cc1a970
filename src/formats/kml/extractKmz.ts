import { Unzip, UnzipInflate, type UnzipFile } from 'fflate';

import { MAX_ROUTE_FILE_BYTES, MAX_ROUTE_FILE_SIZE_MB, RouteFileError } from '../routeFile/routeFile';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** Deflate expands by at most 1032:1, so one chunk cannot overshoot the size limit by much. */
const CHUNK_BYTES = 8192;
const SPREADSHEET_ENTRY_PATTERN = /^(?:xl\/|Index\/|content\.xml$)/;

export function isZipArchive(bytes: Uint8Array): boolean {
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

function isKmlEntry({ name }: UnzipFile): boolean {
  return /\.kml$/i.test(name) && !name.startsWith('__MACOSX/');
}

/** Returns the first `.kml` entry. It is inflated as a stream, because an entry's header need not state its size. */
export function extractKmz(archive: Uint8Array): Uint8Array {
  const output = new Uint8Array(MAX_ROUTE_FILE_BYTES);
  const entries: UnzipFile[] = [];
  let outputLength = 0;
  let isComplete = false;

  const unzip = new Unzip((entry) => {
    const isFirstKmlEntry = isKmlEntry(entry) && !entries.some(isKmlEntry);
    entries.push(entry);
    if (!isFirstKmlEntry) return;
    entry.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      if (outputLength + chunk.length <= output.length) output.set(chunk, outputLength);
      outputLength += chunk.length;
      isComplete = isFinal;
    };
    entry.start();
  });
  unzip.register(UnzipInflate);

  try {
    for (
      let offset = 0;
      offset < archive.length && !isComplete && outputLength <= output.length;
      offset += CHUNK_BYTES
    ) {
      unzip.push(archive.subarray(offset, offset + CHUNK_BYTES), offset + CHUNK_BYTES >= archive.length);
    }
  } catch (error) {
    throw new RouteFileError({ code: 'corruptArchive' }, `The zip archive is corrupt: ${String(error)}`);
  }

  if (outputLength > output.length) {
    throw new RouteFileError(
      { code: 'tooLarge' },
      `The unpacked KML exceeds the limit of ${MAX_ROUTE_FILE_SIZE_MB} MB`,
    );
  }
  if (isComplete) return output.subarray(0, outputLength);
  if (entries.some(({ name }) => SPREADSHEET_ENTRY_PATTERN.test(name))) {
    throw new RouteFileError({ code: 'spreadsheet' }, 'The file is a spreadsheet workbook, not CSV');
  }
  throw new RouteFileError({ code: 'noKmlInArchive' }, 'The zip archive has no .kml entry');
}
