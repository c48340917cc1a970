import { strFromU8, strToU8 } from 'fflate';

const IS_LATIN1 = true;

/** Escapes non-ASCII characters, so that decoding needs no `TextDecoder`, which is a slow polyfill on Hermes. */
export function encodeAsciiJson(value: unknown): Uint8Array {
  const json = JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
  return strToU8(json, IS_LATIN1);
}

export function decodeAsciiJson(bytes: Uint8Array): unknown {
  return JSON.parse(strFromU8(bytes, IS_LATIN1));
}
