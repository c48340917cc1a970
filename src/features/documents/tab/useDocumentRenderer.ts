import { useCallback } from 'react';

import { useFormatters } from '../../../hooks/useFormatters';
import { useServices } from '../../../hooks/useServices';
import type { PageLayout } from '../../../services/documents/DocumentService';
import { useMissionEditor } from '../../missionEditor';
import { useInstalledPacks, useNavdb } from '../../packs';
import { type DocumentKind, renderDocuments, type RenderedDocument } from '../renderDocuments';

/** Returns a function that renders the open mission's documents, dated at the time of the call. */
export function useDocumentRenderer(layout: PageLayout): () => Record<DocumentKind, RenderedDocument> {
  const { plan } = useMissionEditor();
  const { clock } = useServices();
  const formatters = useFormatters();
  const navdb = useNavdb();
  const installedPacks = useInstalledPacks();
  return useCallback(
    () => renderDocuments({ plan, formatters, navdb, installedPacks, generatedAtMs: clock.getEpochMs() }, layout),
    [plan, formatters, navdb, installedPacks, clock, layout],
  );
}
