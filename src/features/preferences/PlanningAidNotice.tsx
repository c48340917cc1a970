import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { usePreferences, useUpdatePreferences } from './preferencesStore';

/** Shown once to each user of the device. */
export function PlanningAidNotice(): ReactElement | null {
  const { t } = useTranslation('settings');
  const updatePreferences = useUpdatePreferences();
  if (usePreferences().hasAcceptedPlanningNotice) return null;
  return (
    <ConfirmDialog
      title={t('planningNotice.title')}
      message={t('planningNotice.message')}
      confirmLabel={t('planningNotice.accept')}
      onConfirm={() => updatePreferences({ hasAcceptedPlanningNotice: true })}
    />
  );
}
