import { encodePackFileHeader, readPackFileHeader } from './packFileHeader';
import { concatenateBytes, type RangeReader, readExactRange } from './rangeReader';

/** Named buffers. Typed arrays are stored little-endian, the byte order of every supported device. */
export type Sections = Readonly<Record<string, ArrayBufferLike>>;

type SectionLengths = readonly (readonly [name: string, byteLength: number])[];

export function getSection(sections: Sections, name: string): ArrayBufferLike {
  const section = sections[name];
  if (!section) throw new Error(`Pack file has no section named ${name}`);
  return section;
}

export function encodeSectionFile(signature: string, sections: Sections): Uint8Array {
  const entries = Object.entries(sections);
  const lengths: SectionLengths = entries.map(([name, buffer]) => [name, buffer.byteLength]);
  return concatenateBytes([
    encodePackFileHeader(signature, lengths),
    ...entries.map(([, buffer]) => new Uint8Array(buffer)),
  ]);
}

/** Reads each section into a buffer of its own, which kdbush requires and which aligns every typed array. */
export async function readSectionFile(readRange: RangeReader, signature: string): Promise<Sections> {
  const { header, bodyOffset } = await readPackFileHeader(readRange, signature);
  const sections: Record<string, ArrayBuffer> = {};
  let offset = bodyOffset;
  for (const [name, byteLength] of header as SectionLengths) {
    sections[name] = await readExactRange(readRange, offset, byteLength);
    offset += byteLength;
  }
  return sections;
}
