import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import Helicopter from 'lucide-react-native/icons/helicopter';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PanelScreen } from '../../components/layout/PanelScreen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import type { Mission } from '../../domain/mission/mission';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { AircraftSelectField } from './AircraftSelectField';
import type { EditorActions } from './createEditorStore';
import { useAircraftChange } from './useAircraftChange';

interface MissionUnavailableProps {
  readonly mission: Mission | null;
  readonly onEdit: EditorActions['editMission'];
}

/** Replaces the editor when another device has deleted the mission or its aircraft. */
export function MissionUnavailable({ mission, onEdit }: MissionUnavailableProps): ReactElement {
  const { t } = useTranslation('missions');
  const { openMissionList, openAircraftEditor } = useAppNavigation();
  const assignAircraft = useAircraftChange();
  return (
    <PanelScreen variant="work" hasBottomInset>
      <ScreenHeader title={mission?.name ?? t('title')} onBack={openMissionList} />
      {mission ? (
        <ScrollContent>
          <EmptyState
            icon={Helicopter}
            tone="caution"
            title={t('editor.noAircraftTitle')}
            message={t('editor.noAircraftMessage')}
          />
          <AircraftSelectField
            aircraftId={mission.aircraftId}
            onChange={(aircraftId) => onEdit((current) => assignAircraft(current, aircraftId))}
          />
          <Button label={t('checklist.aircraft')} onPress={() => openAircraftEditor()} />
        </ScrollContent>
      ) : (
        <EmptyState
          icon={FileQuestionMark}
          title={t('editor.deletedTitle')}
          action={{ label: t('editor.backToMissions'), onPress: openMissionList }}
        />
      )}
    </PanelScreen>
  );
}
