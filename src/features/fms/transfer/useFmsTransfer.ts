import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../../components/overlays/ToastProvider';
import type { CardFile } from '../../../formats/garmin/createCardFiles';
import { useServices } from '../../../hooks/useServices';
import { FmsLinkError, type FmsLinkErrorCode } from '../../../services/fms/FmsLinkError';
import { transferFiles } from '../../../services/fms/transferFiles';
import { useRequireSubscription } from '../../account';
import type { FmsSettings } from '../setup/useFmsSettings';

export interface TransferRequest extends FmsSettings {
  readonly files: readonly CardFile[];
}

type TransferPhase =
  | { readonly status: 'connecting' | 'writing' | 'completed' }
  | {
      readonly status: 'confirming';
      readonly paths: readonly string[];
      readonly resolveConfirmation: (isConfirmed: boolean) => void;
    }
  | { readonly status: 'failed'; readonly errorCode: FmsLinkErrorCode | 'unknown' };

export interface Transfer {
  readonly request: TransferRequest;
  readonly phase: TransferPhase;
  readonly verifiedFileCount: number;
}

interface FmsTransferState {
  readonly transfer: Transfer | null;
  /** Opens the subscription gate instead when the subscription is not active. */
  readonly startTransfer: (request: TransferRequest) => Promise<void>;
  /** Cancels a running transfer, or dismisses its result. */
  readonly closeTransfer: () => void;
}

/** Unmounting cancels a running transfer. */
export function useFmsTransfer(): FmsTransferState {
  const { t } = useTranslation('fms');
  const { fmsLinks } = useServices();
  const showToast = useShowToast();
  const requireSubscription = useRequireSubscription();
  const [transfer, setTransfer] = useState<Transfer | null>(null);
  const abortControllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function startTransfer(request: TransferRequest): Promise<void> {
    if (!requireSubscription()) return;
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;

    function reportPhase(phase: TransferPhase, verifiedFileCount?: number): void {
      if (signal.aborted) return;
      setTransfer((current) => ({
        request,
        phase,
        verifiedFileCount: verifiedFileCount ?? current?.verifiedFileCount ?? 0,
      }));
    }

    function confirmOverwrite(paths: readonly string[]): Promise<boolean> {
      return new Promise((resolveConfirmation) => {
        signal.addEventListener('abort', () => resolveConfirmation(false));
        reportPhase({ status: 'confirming', paths, resolveConfirmation });
      });
    }

    reportPhase({ status: 'connecting' }, 0);
    try {
      const outcome = await transferFiles(fmsLinks[request.linkKind], request.files, {
        address: request.address,
        signal,
        confirmOverwrite,
        onProgress: (verifiedFileCount) => reportPhase({ status: 'writing' }, verifiedFileCount),
      });
      if (outcome === 'completed') {
        reportPhase({ status: 'completed' });
        return;
      }
      if (!signal.aborted) setTransfer(null);
      showToast({ message: t('transfer.cancelled') });
    } catch (error) {
      reportPhase({ status: 'failed', errorCode: error instanceof FmsLinkError ? error.code : 'unknown' });
    }
  }

  function closeTransfer(): void {
    abortControllerRef.current?.abort();
    setTransfer(null);
  }

  return { transfer, startTransfer, closeTransfer };
}
