import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getApiErrorCode } from '../../../api/ApiError';
import { TextField } from '../../../components/fields/TextField';
import { Notice } from '../../../components/Notice';
import { ConfirmDialog } from '../../../components/overlays/ConfirmDialog';
import { deleteAccountEndpoint, emailSchema } from '../../../contract/accountEndpoints';
import { useUserScope } from '../../../hooks/useUserScope';
import { describeApiError } from '../describeApiError';
import { useSessionActions, useSessionEmail } from '../SessionProvider';
import type { SignOutDialogProps } from './SignOutDialog';

export function DeleteAccountDialog({ onBeforeSignOut, onClose }: SignOutDialogProps): ReactElement {
  const { t } = useTranslation('account');
  const { userId, directory, services } = useUserScope();
  const { removeFromDevice } = useSessionActions();
  const email = useSessionEmail();
  const [confirmationText, setConfirmationText] = useState('');
  const [isMismatchShown, setIsMismatchShown] = useState(false);
  const deletion = useMutation({
    async mutationFn(extent: 'serverAndDevice' | 'deviceOnly') {
      await onBeforeSignOut();
      if (extent === 'serverAndDevice') await services.apiClient.callEndpoint(deleteAccountEndpoint, { userId });
      await removeFromDevice(directory);
    },
  });

  function confirmDeletion(): void {
    const isConfirmed = emailSchema.safeParse(confirmationText).data === email;
    setIsMismatchShown(!isConfirmed);
    if (isConfirmed) deletion.mutate('serverAndDevice');
  }

  // The server also answers 401 when the account is already deleted: on another device, or after a lost reply.
  const isSessionLost = getApiErrorCode(deletion.error) === 'unauthenticated';
  return (
    <ConfirmDialog
      title={t('deletion.title')}
      message={t('deletion.message')}
      confirmLabel={t('deletion.open')}
      isDestructive
      isLoading={deletion.isPending}
      onConfirm={confirmDeletion}
      onCancel={deletion.isPending ? undefined : onClose}
    >
      <TextField
        label={t('deletion.confirmation')}
        hint={email}
        error={isMismatchShown ? t('deletion.mismatch', { email }) : undefined}
        value={confirmationText}
        onChangeText={setConfirmationText}
        inputMode="email"
        autoCapitalize="none"
      />
      {isSessionLost && (
        <Notice
          tone="caution"
          title={t('deletion.sessionLostTitle')}
          message={t('deletion.sessionLost')}
          action={{ label: t('deletion.removeLocal'), variant: 'danger', onPress: () => deletion.mutate('deviceOnly') }}
        />
      )}
      {deletion.error && !isSessionLost && (
        <Notice tone="danger" title={t('deletion.failed')} message={describeApiError(deletion.error)} />
      )}
    </ConfirmDialog>
  );
}
