import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { useShowToast } from '../../components/overlays/ToastProvider';
import { applyRemedy, type Remedy } from '../../domain/plan/remedies/remedy';
import { useMissionEditor } from '../missionEditor';
import { TemperatureSheet } from './TemperatureSheet';

interface RemedyButtonProps {
  readonly remedy: Remedy;
  readonly label: string;
  readonly onNavigate?: () => void;
}

export function RemedyButton({ remedy, label, onNavigate }: RemedyButtonProps): ReactElement {
  const { t } = useTranslation(['warnings', 'common']);
  const { editMission, undoEdit, openTab } = useMissionEditor();
  const showToast = useShowToast();
  const [isEnteringTemperature, setIsEnteringTemperature] = useState(false);

  function handlePress(): void {
    if (remedy.kind === 'enterTemperature') {
      setIsEnteringTemperature(true);
    } else if (remedy.kind === 'reducePayload') {
      onNavigate?.();
      openTab('Loading');
    } else {
      editMission((mission) => applyRemedy(mission, remedy));
      showToast({ message: t('remedies.applied'), action: { label: t('common:undo'), onPress: undoEdit } });
    }
  }

  return (
    <>
      <Button label={label} onPress={handlePress} style={styles.button} />
      {isEnteringTemperature && remedy.kind === 'enterTemperature' && (
        <TemperatureSheet waypointIds={remedy.waypointIds} onClose={() => setIsEnteringTemperature(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
});
