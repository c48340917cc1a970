import { createStore } from 'zustand/vanilla';

import type { FileProblem } from '../../services/files/createDocumentDirectory';
import { memoizeByScope, type UserScope } from '../../services/UserScope';

interface StorageHealth {
  readonly fileProblems: readonly FileProblem[];
  /** The function that repeats each failed write, by the path that it writes. */
  readonly failedWrites: Readonly<Record<string, () => Promise<boolean>>>;
}

export const getStorageHealthStore = memoizeByScope(() =>
  createStore<StorageHealth>(() => ({ fileProblems: [], failedWrites: {} })),
);

export function reportFileProblem(scope: UserScope, problem: FileProblem): void {
  getStorageHealthStore(scope).setState(({ fileProblems }) => ({
    fileProblems: [...fileProblems.filter(({ path }) => path !== problem.path), problem],
  }));
}

/**
 * Runs a write and resolves to whether it succeeded. A failure is shown to the user, with Retry, until a write of the
 * same `path` succeeds. `writeLatestContent` must write the current content, because a retry calls it again.
 */
export async function runReportedWrite(
  scope: UserScope,
  path: string,
  writeLatestContent: () => Promise<void>,
): Promise<boolean> {
  const healthStore = getStorageHealthStore(scope);
  try {
    await writeLatestContent();
  } catch {
    const retryWrite = (): Promise<boolean> => runReportedWrite(scope, path, writeLatestContent);
    healthStore.setState(({ failedWrites }) => ({ failedWrites: { ...failedWrites, [path]: retryWrite } }));
    return false;
  }
  const { [path]: resolvedWrite, ...failedWrites } = healthStore.getState().failedWrites;
  if (resolvedWrite) healthStore.setState({ failedWrites });
  return true;
}
