import Cable from 'lucide-react-native/icons/cable';
import TowerControl from 'lucide-react-native/icons/tower-control';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ListRow';
import { FlightPlanSheet } from '../../ifr';
import { useMissionEditor } from '../../missionEditor';
import { ListGroup } from './ListGroup';

export function ExportList(): ReactElement {
  const { t } = useTranslation(['documents', 'ifr']);
  const { plan, openTab } = useMissionEditor();
  const [isFlightPlanOpen, setIsFlightPlanOpen] = useState(false);
  return (
    <ListGroup title={t('tab.exports')}>
      <ListRow
        icon={Cable}
        title={t('tab.fms.title')}
        subtitle={t('tab.fms.contents')}
        hasChevron
        onPress={() => openTab('FmsExport')}
      />
      <ListRow
        icon={TowerControl}
        title={t('ifr:flightPlan.title')}
        subtitle={t('tab.flightPlanContents')}
        hasChevron
        onPress={() => setIsFlightPlanOpen(true)}
      />
      {isFlightPlanOpen && <FlightPlanSheet plan={plan} onClose={() => setIsFlightPlanOpen(false)} />}
    </ListGroup>
  );
}
