import Bell from 'lucide-react-native/icons/bell';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Fuel from 'lucide-react-native/icons/fuel';
import LayoutList from 'lucide-react-native/icons/layout-list';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { SwitchRow } from '../../../components/fields/SwitchRow';
import { Columns } from '../../../components/layout/Columns';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { ListRow } from '../../../components/ListRow';
import { spacing } from '../../../config/theme';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFlightSettings } from '../state/flightSettingsStore';
import { useFlight } from '../state/flightStore';
import { useSecondTap } from '../layout/useSecondTap';
import { FlightSheet } from './FlightSheet';
import { usePanelActions } from './panelStore';
import { panelStyles } from './panelStyles';
import { useEndFlightAndExit } from './useEndFlightAndExit';

export function MenuPanel(): ReactElement {
  const { t } = useTranslation('flight');
  const { openSection } = useAppNavigation();
  const { openPanel } = usePanelActions();
  const { isMuted, updateSettings } = useFlightSettings();
  const mission = useFlight(({ flight }) => flight.mission);
  const endFlightAndExit = useEndFlightAndExit();
  const { isArmed, handleTap } = useSecondTap(() => void endFlightAndExit());

  const footer = (
    <Columns gap={spacing.sm}>
      <Button
        size="flight"
        icon={LayoutList}
        label={t('menu.leave')}
        accessibilityLabel={t('menu.leaveLabel')}
        onPress={() => openSection('MissionsTab')}
      />
      <Button
        size="flight"
        variant="danger"
        icon={CircleStop}
        label={t(isArmed ? 'menu.confirmEnd' : 'menu.end')}
        onPress={handleTap}
      />
    </Columns>
  );
  return (
    <FlightSheet title={t('menu.title')} subtitle={t('menu.subtitle')} footer={footer}>
      <ScrollContent contentContainerStyle={panelStyles.list}>
        <ListRow
          icon={Route}
          title={t('menu.route')}
          subtitle={mission?.name ?? t('instruments.noMission')}
          hasChevron
          onPress={() => openPanel({ kind: mission ? 'route' : 'missions' })}
          style={panelStyles.row}
        />
        <ListRow
          icon={Fuel}
          title={t('menu.fuel')}
          subtitle={t('menu.fuelHint')}
          hasChevron
          onPress={() => openPanel({ kind: 'fuel' })}
          style={panelStyles.row}
        />
        <ListRow
          icon={MapPin}
          title={t('menu.marks')}
          subtitle={t('menu.marksHint')}
          hasChevron
          onPress={() => openPanel({ kind: 'marks' })}
          style={panelStyles.row}
        />
        <Card style={styles.switchCard}>
          <SwitchRow
            size="flight"
            icon={Bell}
            label={t('menu.alerts')}
            hint={t('menu.alertsHint')}
            value={!isMuted}
            onChange={(isOn) => updateSettings({ isMuted: !isOn })}
          />
        </Card>
      </ScrollContent>
    </FlightSheet>
  );
}

const styles = StyleSheet.create({
  switchCard: { paddingVertical: spacing.xs },
});
