import { z } from 'zod';
import { useStore } from 'zustand';

import { useUserScope } from '../../../hooks/useUserScope';
import { memoizeByScope } from '../../../services/UserScope';
import { createPersistedStore } from '../../records';
import { PAPER_SIZES, type PaperSize } from '../layout/paperSizes';

interface PaperSizeState {
  /** Null until the stored choice is read. */
  readonly paperSize: PaperSize | null;
  readonly setPaperSize: (paperSize: PaperSize) => void;
}

const getDocumentSettingsStore = memoizeByScope((scope) =>
  createPersistedStore<{ readonly paperSize: PaperSize }>(scope, {
    name: 'documents',
    formatVersion: 1,
    schema: z.object({ paperSize: z.enum(PAPER_SIZES) }),
    initialValue: { paperSize: 'a4' },
  }),
);

export function usePaperSize(): PaperSizeState {
  const store = getDocumentSettingsStore(useUserScope());
  return {
    paperSize: useStore(store, ({ isLoaded, value }) => (isLoaded ? value.paperSize : null)),
    setPaperSize: (paperSize) => void store.updateValue(() => ({ paperSize })),
  };
}
