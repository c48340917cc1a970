import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { PlanningSettingsFields, usePreferences, useUpdatePreferences } from '../preferences';

export function PlanningDefaultsCard(): ReactElement {
  const { t } = useTranslation('settings');
  const { planningDefaults } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  return (
    <Card title={t('planning.title')}>
      <PlanningSettingsFields
        settings={planningDefaults}
        onChange={(settings) => updatePreferences({ planningDefaults: settings })}
      />
    </Card>
  );
}
