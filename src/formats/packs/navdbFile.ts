import type { Navdb, NavdbContent } from '../../domain/navdb/navdb';
import { encodeNavdbSections, openNavdbSections } from './navdbSections';
import type { RangeReader } from './rangeReader';
import { encodeSectionFile, readSectionFile } from './sectionFile';

const SIGNATURE = 'HLNAVDB1';

export function encodeNavdbFile(content: NavdbContent): Uint8Array {
  return encodeSectionFile(SIGNATURE, encodeNavdbSections(content));
}

export async function openNavdbFile(readRange: RangeReader): Promise<Navdb> {
  return openNavdbSections(await readSectionFile(readRange, SIGNATURE));
}
