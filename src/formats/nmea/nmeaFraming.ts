/** The standard allows 82 characters; receivers exceed that with extra decimals. */
const MAX_SENTENCE_LENGTH = 200;
const CHECKSUM_SUFFIX_LENGTH = '*hh'.length;

/** Returns the two upper-case hex digits for the text between `$` and `*`. */
export function computeNmeaChecksum(body: string): string {
  let checksum = 0;
  for (let index = 0; index < body.length; index += 1) checksum ^= body.charCodeAt(index);
  return checksum.toString(16).toUpperCase().padStart(2, '0');
}

/**
 * Returns a function that extracts the bodies of the sentences with a valid checksum from consecutive chunks.
 * A sentence ends at its checksum, because a datagram may have no line terminator.
 */
export function createNmeaSentenceReader(): (bytes: Uint8Array) => string[] {
  let sentence: string | null = null;

  return function readSentences(bytes) {
    const bodies: string[] = [];
    for (const byte of bytes) {
      const character = String.fromCharCode(byte);
      if (character === '$') sentence = '';
      else if (sentence !== null) sentence = sentence.length < MAX_SENTENCE_LENGTH ? sentence + character : null;

      if (sentence?.charAt(sentence.length - CHECKSUM_SUFFIX_LENGTH) !== '*') continue;
      const body = sentence.slice(0, -CHECKSUM_SUFFIX_LENGTH);
      if (sentence.slice(-2).toUpperCase() === computeNmeaChecksum(body)) bodies.push(body);
      sentence = null;
    }
    return bodies;
  };
}
