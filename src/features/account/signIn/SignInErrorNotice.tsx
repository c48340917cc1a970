import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { describeApiError } from '../describeApiError';

export function SignInErrorNotice({ error }: { readonly error: Error }): ReactElement {
  const { t } = useTranslation('account');
  return <Notice tone="danger" title={t('signIn.failed')} message={describeApiError(error)} />;
}
