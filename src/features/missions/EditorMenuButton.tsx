import Ellipsis from 'lucide-react-native/icons/ellipsis';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { moveDeparture } from '../../domain/mission/moveDeparture';
import { useRouteExportActions } from '../importExport';
import { useAircraftChange, useMissionEditor } from '../missionEditor';
import { MissionDetailsSheet, type MissionDetails } from './MissionDetailsSheet';
import { MissionMenu } from './MissionMenu';

/** The editor's menu, and the details sheet that it opens. */
export function EditorMenuButton(): ReactElement {
  const { t } = useTranslation(['missions', 'common']);
  const { storedMission, isReadOnly, editMission, areDetailsOpen, openDetails, closeDetails } = useMissionEditor();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const exportActions = useRouteExportActions(storedMission);
  const assignAircraft = useAircraftChange();
  const detailsAction = {
    title: t('menu.details'),
    subtitle: t('menu.detailsHint'),
    icon: SlidersHorizontal,
    onPress: openDetails,
  };

  function saveDetails({ name, settings, aircraftId, departureAt }: MissionDetails): void {
    editMission((mission) => moveDeparture(assignAircraft({ ...mission, name, settings }, aircraftId), departureAt));
  }

  return (
    <>
      <IconButton icon={Ellipsis} accessibilityLabel={t('menu.editorOptions')} onPress={() => setIsMenuOpen(true)} />
      {isMenuOpen && (
        <MissionMenu
          mission={storedMission}
          leadingActions={[detailsAction, ...exportActions]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {areDetailsOpen && (
        <MissionDetailsSheet
          title={t('menu.details')}
          submitLabel={t('common:save')}
          initialDetails={storedMission}
          fallbackName={storedMission.name}
          isReadOnly={isReadOnly}
          onSubmit={saveDetails}
          onClose={closeDetails}
        />
      )}
    </>
  );
}
