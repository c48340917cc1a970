import { strFromU8, strToU8 } from 'fflate';

import { decodeAsciiJson, encodeAsciiJson } from './asciiJson';
import { concatenateBytes, type RangeReader, readExactRange } from './rangeReader';

const SIGNATURE_LENGTH = 8;
const PREFIX_LENGTH = SIGNATURE_LENGTH + Uint32Array.BYTES_PER_ELEMENT;

/** Layout: an 8-character signature that includes the format version, the JSON's length as a uint32, then the JSON. */
export function encodePackFileHeader(signature: string, header: unknown): Uint8Array {
  const json = encodeAsciiJson(header);
  return concatenateBytes([strToU8(signature, true), new Uint8Array(Uint32Array.of(json.length).buffer), json]);
}

/** The header is not validated further: pack files are verified by digest when they are installed. */
export async function readPackFileHeader(
  readRange: RangeReader,
  expectedSignature: string,
): Promise<{ header: unknown; bodyOffset: number }> {
  const prefix = await readExactRange(readRange, 0, PREFIX_LENGTH);
  const signature = strFromU8(new Uint8Array(prefix, 0, SIGNATURE_LENGTH), true);
  if (signature !== expectedSignature) {
    throw new Error(`Pack file signature must be ${expectedSignature}, got ${JSON.stringify(signature)}`);
  }
  const jsonLength = new DataView(prefix).getUint32(SIGNATURE_LENGTH, true);
  const json = await readExactRange(readRange, PREFIX_LENGTH, jsonLength);
  return { header: decodeAsciiJson(new Uint8Array(json)), bodyOffset: PREFIX_LENGTH + jsonLength };
}
