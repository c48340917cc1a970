import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsScreenFocused } from '../../../hooks/useIsScreenFocused';
import { useServices } from '../../../hooks/useServices';
import { createFileName } from '../../../services/documents/createFileName';
import type { PageLayout } from '../../../services/documents/DocumentService';
import { useRequireSubscription } from '../../account';
import { useFileExport } from '../../importExport';
import { useMissionEditor } from '../../missionEditor';
import type { DocumentKind } from '../renderDocuments';
import { useDocumentRenderer } from './useDocumentRenderer';

interface Generation {
  readonly kind: DocumentKind;
  readonly status: 'running' | 'failed';
}

export interface DocumentSharing {
  readonly generation: Generation | null;
  /** Opens the Subscription gate without a subscription. */
  readonly shareDocument: (kind: DocumentKind) => void;
  readonly cancelGeneration: () => void;
}

export function useDocumentSharing(layout: PageLayout): DocumentSharing {
  const { t } = useTranslation('documents');
  const { documentService } = useServices();
  const { mission } = useMissionEditor();
  const renderDocuments = useDocumentRenderer(layout);
  const requireSubscription = useRequireSubscription();
  const exportFile = useFileExport();
  const isFocused = useIsScreenFocused();
  const [generation, setGeneration] = useState<Generation | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  // The system's share sheet must not open over another screen, such as the in-flight map.
  useEffect(() => () => controllerRef.current?.abort(), [isFocused]);

  async function generateAndShare(kind: DocumentKind): Promise<void> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    signal.addEventListener('abort', () => setGeneration(null));
    setGeneration({ kind, status: 'running' });
    try {
      const content = await documentService.generatePdf(renderDocuments()[kind].html, layout);
      // The print engines cannot be interrupted, so cancelling discards the result.
      if (signal.aborted) return;
      setGeneration(null);
      const fileName = createFileName(`${t(`kinds.${kind}.title`)} - ${mission.name}`, 'pdf');
      await exportFile({ fileName, mimeType: 'application/pdf', content });
    } catch {
      if (!signal.aborted) setGeneration({ kind, status: 'failed' });
    }
  }

  return {
    generation,
    shareDocument: (kind) => void (requireSubscription() && generateAndShare(kind)),
    cancelGeneration: () => controllerRef.current?.abort(),
  };
}
