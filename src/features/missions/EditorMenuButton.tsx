import Ellipsis from 'lucide-react-native/icons/ellipsis';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { useRouteExportActions } from '../importExport';
import { useMissionEditor } from '../missionEditor';
import { MissionDetailsSheet } from './MissionDetailsSheet';
import { MissionMenu } from './MissionMenu';

/** The editor's menu, and the details sheet that it opens. */
export function EditorMenuButton(): ReactElement {
  const { t } = useTranslation(['missions', 'common']);
  const { storedMission, isReadOnly, editMission, areDetailsOpen, openDetails, closeDetails } = useMissionEditor();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const exportActions = useRouteExportActions(storedMission);
  const detailsAction = {
    title: t('menu.details'),
    subtitle: t('menu.detailsHint'),
    icon: SlidersHorizontal,
    onPress: openDetails,
  };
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
          onSubmit={(details) => editMission((mission) => ({ ...mission, ...details }))}
          onClose={closeDetails}
        />
      )}
    </>
  );
}
