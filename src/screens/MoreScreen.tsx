import Download from 'lucide-react-native/icons/download';
import MapPin from 'lucide-react-native/icons/map-pin';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PanelScreen } from '../components/layout/PanelScreen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { ScrollContent } from '../components/layout/ScrollContent';
import { ListRow } from '../components/ListRow';
import { SubscriptionCard } from '../features/account';
import { AboutCard } from '../features/settings';
import { useAppNavigation } from '../hooks/useAppNavigation';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'missions']);
  const { openDataPacks, openUserPoints, openSection } = useAppNavigation();
  return (
    <PanelScreen variant="wide">
      <ScreenHeader title={t('more.title')} />
      <ScrollContent>
        <ListRow
          hasChevron
          icon={Download}
          title={t('more.dataPacks')}
          subtitle={t('more.dataPacksHint')}
          onPress={openDataPacks}
        />
        <ListRow
          hasChevron
          icon={MapPin}
          title={t('missions:menu.userPoints')}
          subtitle={t('missions:menu.userPointsHint')}
          onPress={openUserPoints}
        />
        <ListRow
          hasChevron
          icon={Settings}
          title={t('title')}
          subtitle={t('more.settingsHint')}
          onPress={() => openSection('Settings')}
        />
        <SubscriptionCard />
        <AboutCard />
      </ScrollContent>
    </PanelScreen>
  );
}
