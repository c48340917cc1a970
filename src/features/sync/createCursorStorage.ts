import type { UserScope } from '../../services/UserScope';
import { getStorageHealthStore } from '../records';
import type { CursorStorage } from './engine/createPuller';
import { getSyncProgressStore } from './syncStatusStore';

export function createCursorStorage(scope: UserScope): CursorStorage {
  const progressStore = getSyncProgressStore(scope);
  const healthStore = getStorageHealthStore(scope);
  // Read before the user can dismiss the notice that lists them.
  const hasDamagedFiles = healthStore.getState().fileProblems.length > 0;

  return {
    async loadCursor() {
      await progressStore.waitUntilLoaded();
      // Pulling everything again restores the records whose files are damaged.
      return hasDamagedFiles ? 0 : progressStore.getState().value.cursor;
    },

    async saveCursor(cursor) {
      // A pulled record that is only in memory has to be pulled again after a restart.
      const hasUnsavedRecords = Object.keys(healthStore.getState().failedWrites).length > 0;
      if (hasUnsavedRecords || cursor === progressStore.getState().value.cursor) return;
      await progressStore.updateValue((progress) => ({ ...progress, cursor }));
    },
  };
}
