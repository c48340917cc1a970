const MAX_STEM_LENGTH = 60;
const RESERVED_CHARACTERS = /[\s/\\:*?"<>|#%[\]^{}`]+/g;

/** Builds a file name from user text that is valid on iOS, Android and FAT, and safe inside a file URI. */
export function createFileName(title: string, extension: string): string {
  const sanitizedTitle = title.replace(RESERVED_CHARACTERS, ' ').replace(/^[ .]+/, '');
  const stem = [...sanitizedTitle].slice(0, MAX_STEM_LENGTH).join('').trim();
  return `${stem || 'Hoverline'}.${extension}`;
}
