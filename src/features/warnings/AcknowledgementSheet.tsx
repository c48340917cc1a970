import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useMarkPlanned } from './useMarkPlanned';
import { WarningsSheet } from './WarningsSheet';

const NOTE_KEYS = {
  loading: 'list.loading',
  blocked: 'acknowledgement.blocked',
  needsAcknowledgement: 'acknowledgement.statement',
} as const;

/** The warnings list with the confirmation of "Mark planned". It follows the plan as remedies are applied in it. */
export function AcknowledgementSheet({ onClose }: { readonly onClose: () => void }): ReactElement {
  const { t } = useTranslation('warnings');
  const { readiness, markPlanned } = useMarkPlanned();

  function confirmPlanned(): void {
    markPlanned?.();
    onClose();
  }

  const footer = (
    <>
      {readiness !== 'ready' && (
        <AppText variant="secondary" align="center">
          {t(NOTE_KEYS[readiness])}
        </AppText>
      )}
      {readiness !== 'blocked' && (
        <Button
          variant="primary"
          label={t(readiness === 'needsAcknowledgement' ? 'acknowledgement.confirm' : 'status.markPlanned')}
          isLoading={readiness === 'loading'}
          onPress={confirmPlanned}
        />
      )}
    </>
  );
  return <WarningsSheet title={t(`acknowledgement.titles.${readiness}`)} footer={footer} onClose={onClose} />;
}
