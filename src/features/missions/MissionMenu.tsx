import Archive from 'lucide-react-native/icons/archive';
import Copy from 'lucide-react-native/icons/copy';
import Navigation from 'lucide-react-native/icons/navigation';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu, type MenuAction } from '../../components/overlays/ActionMenu';
import type { Mission } from '../../domain/mission/mission';
import { MIN_WAYPOINT_COUNT } from '../../domain/mission/missionLimits';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMissionCommands } from './useMissionCommands';

interface MissionMenuProps {
  readonly mission: Mission;
  readonly leadingActions?: readonly MenuAction[];
  readonly onClose: () => void;
}

export function MissionMenu({ mission, leadingActions = [], onClose }: MissionMenuProps): ReactElement {
  const { t } = useTranslation('missions');
  const { openFlight } = useAppNavigation();
  const { openDuplicate, archiveWithUndo, deleteWithUndo } = useMissionCommands();
  const hasNoRoute = mission.waypoints.length < MIN_WAYPOINT_COUNT;
  const actions: MenuAction[] = [
    ...leadingActions,
    { title: t('menu.fly'), icon: Navigation, isDisabled: hasNoRoute, onPress: () => openFlight(mission.id) },
    { title: t('menu.duplicate'), icon: Copy, onPress: () => openDuplicate(mission) },
    {
      title: t('menu.archive'),
      icon: Archive,
      isDisabled: mission.status === 'archived',
      onPress: () => archiveWithUndo(mission),
    },
    { title: t('menu.delete'), icon: Trash, tone: 'danger', onPress: () => deleteWithUndo(mission) },
  ];
  return <ActionMenu title={mission.name} actions={actions} onClose={onClose} />;
}
