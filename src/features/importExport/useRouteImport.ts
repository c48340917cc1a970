import { useState } from 'react';

import { parseRouteFile } from '../../formats/routeFile/parseRouteFile';
import {
  MAX_ROUTE_FILE_BYTES,
  RouteFileError,
  type RouteFile,
  type RouteFileFailure,
} from '../../formats/routeFile/routeFile';
import { useServices } from '../../hooks/useServices';
import type { PickedFile } from '../../services/documents/DocumentService';
import { useRequireSubscription } from '../account';

export type ImportFailure = RouteFileFailure | { readonly code: 'unreadable' };

export type ImportState =
  | { readonly status: 'reading'; readonly fileName: string }
  | { readonly status: 'ready'; readonly fileName: string; readonly routeFile: RouteFile }
  | { readonly status: 'failed'; readonly fileName?: string; readonly failure: ImportFailure };

export interface RouteImport {
  /** Null while no file is open. */
  readonly state: ImportState | null;
  /** Opens the system's file picker, or the Subscription gate. */
  pickFile(): void;
  closeFile(): void;
}

async function readRouteFile(file: PickedFile): Promise<ImportState> {
  const fileName = file.name;
  if (file.sizeBytes > MAX_ROUTE_FILE_BYTES) return { status: 'failed', fileName, failure: { code: 'tooLarge' } };
  try {
    const bytes = await file.readBytes();
    // Parsing is synchronous, so the reading state must be rendered before it starts.
    await new Promise(requestAnimationFrame);
    return { status: 'ready', fileName, routeFile: parseRouteFile(bytes) };
  } catch (error) {
    return {
      status: 'failed',
      fileName,
      failure: error instanceof RouteFileError ? error.failure : { code: 'unreadable' },
    };
  }
}

/** Picks and parses a file. `RouteImportSheet` shows the result. */
export function useRouteImport(): RouteImport {
  const { documentService } = useServices();
  const requireSubscription = useRequireSubscription();
  const [state, setState] = useState<ImportState | null>(null);

  async function openFile(file: PickedFile | null): Promise<void> {
    if (!file) return;
    const readingState: ImportState = { status: 'reading', fileName: file.name };
    setState(readingState);
    const result = await readRouteFile(file);
    setState((currentState) => (currentState === readingState ? result : currentState));
  }

  return {
    state,
    pickFile() {
      if (!requireSubscription()) return;
      documentService.pickFile().then(openFile, () => setState({ status: 'failed', failure: { code: 'unreadable' } }));
    },
    closeFile: () => setState(null),
  };
}
