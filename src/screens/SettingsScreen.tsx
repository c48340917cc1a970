import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Columns } from '../components/layout/Columns';
import { PanelScreen } from '../components/layout/PanelScreen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { ScrollContent } from '../components/layout/ScrollContent';
import { AccountCard, SubscriptionCard, SupportCard } from '../features/account';
import { PositionSourceCard, useEndFlight } from '../features/flight';
import { AboutCard, PlanningDefaultsCard, UnitsCard } from '../features/settings';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const endFlight = useEndFlight();
  return (
    <PanelScreen variant="wide">
      <ScreenHeader title={t('title')} />
      <ScrollContent>
        <Columns minColumnWidth={330}>
          <>
            <UnitsCard />
            <PlanningDefaultsCard />
            <PositionSourceCard />
          </>
          <>
            <SubscriptionCard />
            <AccountCard onBeforeSignOut={endFlight} />
            <SupportCard />
            <AboutCard />
          </>
        </Columns>
      </ScrollContent>
    </PanelScreen>
  );
}
