import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import { useRecordCount } from '../../records';
import { describeApiError } from '../describeApiError';
import { useSessionActions } from '../SessionProvider';

export interface SignOutDialogProps {
  readonly onBeforeSignOut: () => Promise<void>;
  readonly onClose: () => void;
}

export function SignOutDialog({ onBeforeSignOut, onClose }: SignOutDialogProps): ReactElement {
  const { t } = useTranslation('account');
  const unsyncedCount = useRecordCount(({ isDirty }) => isDirty);
  const sessionActions = useSessionActions();
  const signOut = useMutation({ mutationFn: () => onBeforeSignOut().then(sessionActions.signOut) });
  return (
    <ConfirmDialog
      title={t('profile.signOutTitle')}
      message={t('profile.signOutMessage')}
      confirmLabel={t('profile.signOut')}
      isLoading={signOut.isPending}
      onConfirm={signOut.mutate}
      onCancel={onClose}
    >
      {unsyncedCount > 0 && (
        <Notice
          tone="caution"
          title={t('profile.unsynced', { count: unsyncedCount })}
          message={t('profile.unsyncedMessage')}
        />
      )}
      {signOut.error && <Notice tone="danger" title={describeApiError(signOut.error)} />}
    </ConfirmDialog>
  );
}
