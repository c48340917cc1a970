/** `KAPA · 5,885 ft`. Empty and absent phrases are omitted. */
export function joinPhrases(phrases: readonly (string | null | undefined | false)[]): string {
  return phrases.filter(Boolean).join(' · ');
}
