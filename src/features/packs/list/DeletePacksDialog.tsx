import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import type { PublishedPack } from '../../../domain/packs/dataPack';
import { useUserScope } from '../../../hooks/useUserScope';
import { deletePacks } from '../downloads/packDownloader';
import { formatByteCount, sumPackBytes } from '../packFormatters';

export interface PackDeletion {
  readonly name: string;
  readonly packs: readonly PublishedPack[];
}

interface DeletePacksDialogProps {
  readonly deletion: PackDeletion;
  readonly onClose: () => void;
}

export function DeletePacksDialog({ deletion: { name, packs }, onClose }: DeletePacksDialogProps): ReactElement {
  const { t } = useTranslation(['packs', 'common']);
  const scope = useUserScope();
  const mutation = useMutation({ mutationFn: () => deletePacks(scope, packs), onSuccess: onClose });
  return (
    <ConfirmDialog
      isDestructive
      title={t('deletion.title', { name })}
      message={t('deletion.message', { size: formatByteCount(sumPackBytes(packs)) })}
      confirmLabel={t('common:delete')}
      isLoading={mutation.isPending}
      onConfirm={() => mutation.mutate()}
      onCancel={onClose}
    >
      {mutation.isError && <Notice tone="danger" title={t('deletion.failed')} />}
    </ConfirmDialog>
  );
}
