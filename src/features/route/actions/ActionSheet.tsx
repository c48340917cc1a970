import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFieldValidity } from '../../../components/fields/useFieldValidity';
import { Sheet } from '../../../components/overlays/Sheet';
import { removeAction } from '../../../domain/mission/actionEdits';
import type { LegAction } from '../../../domain/mission/legAction';
import type { PlanRow } from '../../../domain/plan/planRow';
import type { PlanStep } from '../../../domain/plan/planStep';
import { useFormatters } from '../../../hooks/useFormatters';
import { ActionLoadEditor } from '../../loading';
import { useMissionEditor } from '../../missionEditor';
import { EditSheetFooter } from '../EditSheetFooter';
import { ConfigChangeFields } from './ConfigChangeFields';
import { findActionStep } from './describeAction';
import { FuelBurnCard } from './FuelBurnCard';
import { HoverFields } from './HoverFields';
import { LandingFields } from './LandingFields';
import { SearchFields } from './SearchFields';
import { SearchPreview } from './SearchPreview';

interface ActionSheetProps {
  readonly action: LegAction;
  readonly row: PlanRow;
  readonly onClose: () => void;
}

function isBurningFuel(action: LegAction): boolean {
  return action.kind === 'landing' ? action.params.isRotorsRunning : action.kind !== 'configChange';
}

export function ActionSheet({ action, row, onClose }: ActionSheetProps): ReactElement {
  const { t } = useTranslation('route');
  const { formatQuantity } = useFormatters();
  const { isReadOnly, editMission } = useMissionEditor();
  const validity = useFieldValidity();
  const sharedProps = { row, fieldState: { validity, isDisabled: isReadOnly } };
  const step = findActionStep(row, action);

  function formatStepTotals({ kind, distanceNm, durationMin, fuelBurnKgPerH, fuelUsedKg }: PlanStep): string {
    const burn = t('burn.sum', {
      duration: formatQuantity('duration', durationMin),
      rate: formatQuantity('fuelFlow', fuelBurnKgPerH),
      fuel: formatQuantity('fuel', fuelUsedKg),
    });
    return kind === 'sarPattern' ? `${formatQuantity('distance', distanceNm)} · ${burn}` : burn;
  }

  function removeAndClose(): void {
    editMission((mission) => removeAction(mission, action));
    onClose();
  }

  return (
    <>
      {action.kind === 'sarPattern' && <SearchPreview start={row.waypoint} pattern={action.params.pattern} />}
      <Sheet
        title={t('action.sheetTitle', { action: t(`action.titles.${action.kind}`), name: row.waypoint.name })}
        subtitle={step && isBurningFuel(action) ? formatStepTotals(step) : undefined}
        isModal={action.kind !== 'sarPattern'}
        onClose={onClose}
        footer={!isReadOnly && <EditSheetFooter validity={validity} onRemove={removeAndClose} onDone={onClose} />}
      >
        {action.kind === 'hover' && <HoverFields action={action} {...sharedProps} />}
        {action.kind === 'landing' && <LandingFields action={action} {...sharedProps} />}
        {action.kind === 'sarPattern' && <SearchFields action={action} {...sharedProps} />}
        {action.kind === 'configChange' && <ConfigChangeFields action={action} {...sharedProps} />}
        {(action.kind === 'hover' || action.kind === 'landing') && <ActionLoadEditor actionId={action.id} />}
        {isBurningFuel(action) && <FuelBurnCard action={action} {...sharedProps} />}
      </Sheet>
    </>
  );
}
