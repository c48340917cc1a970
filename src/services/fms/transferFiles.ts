import { strToU8 } from 'fflate';

import type { CardFile } from '../../formats/garmin/createCardFiles';
import type { FmsCard, FmsConnectionOptions, FmsLink } from './FmsLink';
import { FmsLinkError } from './FmsLinkError';

export interface TransferOptions extends FmsConnectionOptions {
  /** Called before the first write, with the paths at which the card holds other content. */
  readonly confirmOverwrite: (paths: readonly string[]) => Promise<boolean>;
  /** Called with 0 before the first write, and again after each file is verified. */
  readonly onProgress: (verifiedFileCount: number) => void;
}

export type TransferOutcome = 'completed' | 'cancelled';

function hasContent(bytes: Uint8Array | null, content: string): boolean {
  const expectedBytes = strToU8(content);
  return bytes?.length === expectedBytes.length && bytes.every((byte, index) => byte === expectedBytes[index]);
}

async function findConflictingPaths(card: FmsCard, files: readonly CardFile[]): Promise<string[]> {
  const paths: string[] = [];
  for (const { path, content } of files) {
    const existingBytes = await card.readFile(path);
    if (existingBytes !== null && !hasContent(existingBytes, content)) paths.push(path);
  }
  return paths;
}

async function writeAndVerifyFile(card: FmsCard, { path, content }: CardFile): Promise<void> {
  await card.writeFile(path, strToU8(content));
  if (hasContent(await card.readFile(path), content)) return;

  // A truncated flight plan can still be valid, so it is deleted. The mismatch is reported even if that fails.
  const cause = await card.deleteFile(path).catch((error: unknown) => error);
  throw new FmsLinkError('verificationFailed', `The bytes read from ${path} differ from the bytes written`, { cause });
}

/** Writes `files` in order. Resolves with `completed` only after each was read back with identical bytes. */
export async function transferFiles(
  link: FmsLink,
  files: readonly CardFile[],
  { address, signal, confirmOverwrite, onProgress }: TransferOptions,
): Promise<TransferOutcome> {
  try {
    const card = await link.openCard({ address, signal });
    if (card === null) return 'cancelled';

    const conflictingPaths = await findConflictingPaths(card, files);
    if (signal.aborted) return 'cancelled';
    if (conflictingPaths.length > 0 && !(await confirmOverwrite(conflictingPaths))) return 'cancelled';

    onProgress(0);
    for (const [fileIndex, file] of files.entries()) {
      if (signal.aborted) return 'cancelled';
      await writeAndVerifyFile(card, file);
      onProgress(fileIndex + 1);
    }
    return 'completed';
  } catch (error) {
    if (signal.aborted) return 'cancelled';
    throw error;
  }
}
