/** Published packs. Paths are relative to the store's root. */
export interface PackStore {
  /** Resolves with null when the file does not exist. */
  readFile(path: string): Promise<Buffer | null>;
  /** Returns a URL that serves the file, with Range support, until `expiresAtMs`. */
  createSignedUrl(path: string, expiresAtMs: number): Promise<string>;
}
