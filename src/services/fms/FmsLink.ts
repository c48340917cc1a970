export const FMS_LINK_KINDS = ['cable', 'wireless'] as const;
export type FmsLinkKind = (typeof FMS_LINK_KINDS)[number];

/**
 * The unit's SD card. A path is relative to its root and has at most one directory. Every method rejects with an
 * `FmsLinkError`.
 */
export interface FmsCard {
  /** Resolves with null when the file does not exist. */
  readFile(path: string): Promise<Uint8Array | null>;
  /** Creates the directory and replaces an existing file. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  deleteFile(path: string): Promise<void>;
}

export interface FmsConnectionOptions {
  /** The wireless address as the user entered it. The cable link does not use it. */
  readonly address: string;
  readonly signal: AbortSignal;
}

export interface FmsLink {
  /** Resolves with null when the user dismisses the system's picker, and rejects with an `FmsLinkError`. */
  openCard(options: FmsConnectionOptions): Promise<FmsCard | null>;
}

export type FmsLinks = Readonly<Record<FmsLinkKind, FmsLink>>;

export function splitCardPath(path: string): { directoryName: string | null; fileName: string } {
  const separatorIndex = path.indexOf('/');
  return {
    directoryName: separatorIndex < 0 ? null : path.slice(0, separatorIndex),
    fileName: path.slice(separatorIndex + 1),
  };
}
