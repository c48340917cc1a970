import { useMutation } from '@tanstack/react-query';
import Send from 'lucide-react-native/icons/send';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { z } from 'zod';
import { useStore } from 'zustand';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { TextField } from '../../../components/fields/TextField';
import { Notice } from '../../../components/Notice';
import { useShowToast } from '../../../components/overlays/ToastProvider';
import { APP_VERSION } from '../../../config/appVersion';
import {
  MAX_SUPPORT_MESSAGE_LENGTH,
  MAX_SUPPORT_SUBJECT_LENGTH,
  supportEndpoint,
  type SupportRequest,
  supportRequestSchema,
} from '../../../contract/supportEndpoint';
import { useUserScope } from '../../../hooks/useUserScope';
import { memoizeByScope } from '../../../services/UserScope';
import { createPersistedStore } from '../../records';
import { describeApiError } from '../describeApiError';
import { useSessionEmail } from '../SessionProvider';

const EMPTY_DRAFT = { subject: '', message: '' };
const MAX_LENGTHS = { subject: MAX_SUPPORT_SUBJECT_LENGTH, message: MAX_SUPPORT_MESSAGE_LENGTH };

/** Persisted, so that a message written without a connection survives until it can be sent. */
const getDraftStore = memoizeByScope((scope) =>
  createPersistedStore(scope, {
    name: 'supportDraft',
    formatVersion: 1,
    schema: z.object({ subject: z.string(), message: z.string() }),
    initialValue: EMPTY_DRAFT,
  }),
);

export function SupportCard(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const scope = useUserScope();
  const email = useSessionEmail();
  const showToast = useShowToast();
  const draftStore = getDraftStore(scope);
  const draft = useStore(draftStore, ({ value }) => value);
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const submission = useMutation({
    mutationFn: (supportRequest: SupportRequest) =>
      scope.services.apiClient.callEndpoint(supportEndpoint, supportRequest),
    onSuccess() {
      void draftStore.updateValue(() => EMPTY_DRAFT);
      showToast({ message: t('support.sent'), tone: 'success' });
    },
  });
  const request = supportRequestSchema.safeParse({
    ...draft,
    clientDescription: `${APP_VERSION}, ${Platform.OS} ${Platform.Version}`,
  });

  function submitDraft(): void {
    setAreErrorsShown(!request.success);
    if (request.success) submission.mutate(request.data);
  }

  function renderField(field: keyof typeof EMPTY_DRAFT): ReactElement {
    const issue = areErrorsShown ? request.error?.issues.find(({ path }) => path[0] === field) : undefined;
    const errorText =
      issue?.code === 'too_big'
        ? t('support.tooLong', { maxLength: MAX_LENGTHS[field] })
        : t(`support.${field}Required`);
    return (
      <TextField
        label={t(`support.${field}`)}
        placeholder={t(`support.${field}Placeholder`)}
        value={draft[field]}
        error={issue && errorText}
        multiline={field === 'message'}
        autoCorrect
        isDisabled={submission.isPending}
        onChangeText={(text) => void draftStore.updateValue((value) => ({ ...value, [field]: text }))}
      />
    );
  }

  return (
    <Card title={t('support.title')}>
      <AppText variant="secondary">{t('support.introduction', { email })}</AppText>
      {renderField('subject')}
      {renderField('message')}
      {submission.error && (
        <Notice tone="danger" title={t('support.failed')} message={describeApiError(submission.error)} />
      )}
      <Button
        icon={Send}
        label={submission.error ? t('common:retry') : t('support.send')}
        isLoading={submission.isPending}
        onPress={submitDraft}
      />
    </Card>
  );
}
