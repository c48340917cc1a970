import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Columns } from '../components/layout/Columns';
import { PanelScreen } from '../components/layout/PanelScreen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { ScrollContent } from '../components/layout/ScrollContent';
import { AccountCard, SubscriptionCard, SupportCard } from '../features/account';
import { PositionSourceCard, useEndFlight } from '../features/flight';
import { AboutCard, PlanningDefaultsCard, UnitsCard } from '../features/settings';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useLayout } from '../hooks/useLayout';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { isWide } = useLayout();
  const { goBack } = useAppNavigation();
  const endFlight = useEndFlight();
  return (
    <PanelScreen variant="wide">
      <ScreenHeader title={t('title')} onBack={isWide ? undefined : goBack} />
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
