import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../components/overlays/ToastProvider';
import type { UserPointFields } from '../../domain/userPoints/userPoint';
import { useUserScope } from '../../hooks/useUserScope';
import { getUserPointStore } from '../records';
import { createUserPoint } from '../userPoints';

const BATCH_SIZE = 200;

interface UserPointImport {
  /** From 0 to 1 while points are being saved, and otherwise null. */
  readonly progress: number | null;
  /** Resolves to true once every point is on disk. It stops after a failed write, and when the caller unmounts. */
  importUserPoints(points: readonly UserPointFields[]): Promise<boolean>;
}

export function useUserPointImport(): UserPointImport {
  const { t } = useTranslation(['importExport', 'common']);
  const scope = useUserScope();
  const showToast = useShowToast();
  const [progress, setProgress] = useState<number | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function importUserPoints(points: readonly UserPointFields[]): Promise<boolean> {
    const store = getUserPointStore(scope);
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const savedIds: string[] = [];

    while (savedIds.length < points.length && !signal.aborted) {
      setProgress(savedIds.length / points.length);
      // A device writes synchronously, so the progress is rendered only if each batch yields a frame.
      await new Promise(requestAnimationFrame);
      const batch = points
        .slice(savedIds.length, savedIds.length + BATCH_SIZE)
        .map((fields) => createUserPoint(scope, fields, 'manual'));
      // The record store shows a failed write itself, with Retry.
      if (!(await store.saveRecords(batch))) break;
      savedIds.push(...batch.map(({ id }) => id));
    }

    setProgress(null);
    if (savedIds.length > 0) {
      const action = { label: t('common:undo'), onPress: () => void store.deleteRecords(savedIds) };
      showToast({ message: t('preview.added', { count: savedIds.length }), action });
    }
    return savedIds.length === points.length && !signal.aborted;
  }

  return { progress, importUserPoints };
}
