import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { QuantityField } from '../../components/fields/QuantityField';
import { useFieldValidity } from '../../components/fields/useFieldValidity';
import { Sheet } from '../../components/overlays/Sheet';
import { MISSION_RANGES } from '../../domain/mission/missionLimits';
import { updateWaypoint } from '../../domain/mission/waypointEdits';
import { useFormatters } from '../../hooks/useFormatters';
import { useMissionEditor } from '../missionEditor';

interface TemperatureSheetProps {
  readonly waypointIds: readonly string[];
  readonly onClose: () => void;
}

/** Takes the temperature at each site where ISA is assumed, as one edit. */
export function TemperatureSheet({ waypointIds, onClose }: TemperatureSheetProps): ReactElement {
  const { t } = useTranslation(['warnings', 'common']);
  const { formatQuantity } = useFormatters();
  const { plan, editMission } = useMissionEditor();
  const validity = useFieldValidity();
  const [tempCByWaypointId, setTempCByWaypointId] = useState<Record<string, number | null>>({});
  const entries = Object.entries(tempCByWaypointId).filter(([, tempC]) => tempC !== null);

  function saveTemperatures(): void {
    editMission((mission) => entries.reduce((edited, [id, tempC]) => updateWaypoint(edited, id, { tempC }), mission));
    onClose();
  }

  return (
    <Sheet
      title={t('temperature.title')}
      subtitle={t('temperature.subtitle')}
      hasUnsavedChanges={entries.length > 0}
      onClose={onClose}
      footer={
        <Button
          variant="primary"
          label={t('common:save')}
          isDisabled={validity.hasInvalidField || entries.length === 0}
          onPress={saveTemperatures}
        />
      }
    >
      {plan.rows
        .filter(({ waypoint }) => waypointIds.includes(waypoint.id))
        .map(({ waypoint, altFt, estimate }) => (
          <QuantityField
            key={waypoint.id}
            kind="temperature"
            label={t('temperature.field', { name: waypoint.name })}
            hint={t('temperature.hint', {
              altitude: formatQuantity('altitude', altFt),
              isa: formatQuantity('temperature', estimate?.governingHover.air?.tempC ?? null),
            })}
            {...MISSION_RANGES.tempC}
            isOptional
            validity={validity}
            value={tempCByWaypointId[waypoint.id] ?? null}
            onChange={(tempC) => setTempCByWaypointId((current) => ({ ...current, [waypoint.id]: tempC }))}
          />
        ))}
    </Sheet>
  );
}
