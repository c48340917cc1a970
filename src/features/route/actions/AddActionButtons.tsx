import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../../../config/theme';
import { saveAction } from '../../../domain/mission/actionEdits';
import type { LegAction } from '../../../domain/mission/legAction';
import type { PlanRow } from '../../../domain/plan/planRow';
import { useServices } from '../../../hooks/useServices';
import { useMissionEditor } from '../../missionEditor';
import { ToolButton } from '../ToolButton';
import { ACTION_ICONS, ACTION_KINDS } from './actionKinds';
import { createDefaultAction } from './createDefaultAction';

interface AddActionButtonsProps {
  readonly row: PlanRow;
  readonly onAdded: (actionId: string) => void;
}

/** One button for each kind of action. It adds the action with its default values. */
export function AddActionButtons({ row, onAdded }: AddActionButtonsProps): ReactElement[] {
  const { t } = useTranslation('route');
  const { createId } = useServices();
  const { editMission } = useMissionEditor();

  function addAction(kind: LegAction['kind']): void {
    const action = createDefaultAction(kind, createId(), row);
    editMission((mission) => saveAction(mission, action));
    onAdded(action.id);
  }

  return ACTION_KINDS.map((kind) => (
    <ToolButton
      key={kind}
      icon={ACTION_ICONS[kind]}
      iconColor={colors.info}
      label={t(`action.shortTitles.${kind}`)}
      accessibilityLabel={t(`action.add.${kind}`)}
      onPress={() => addAction(kind)}
    />
  ));
}
