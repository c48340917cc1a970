import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerField } from '../../../components/fields/PickerField';
import { TextField } from '../../../components/fields/TextField';
import { useFieldValidity } from '../../../components/fields/useFieldValidity';
import { Sheet } from '../../../components/overlays/Sheet';
import type { PlanRow } from '../../../domain/plan/planRow';
import type { PlanWarning } from '../../../domain/plan/planWarning';
import { MAX_POINT_NAME_LENGTH } from '../../../domain/userPoints/userPoint';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLayout } from '../../../hooks/useLayout';
import { useMissionEditor } from '../../missionEditor';
import { getRouteAnalysis, OverheadNotice } from '../../terrain';
import { WarningCard } from '../../warnings';
import { EditSheetFooter } from '../EditSheetFooter';
import type { RouteToolProps } from '../routeTool';
import { useRouteEdits } from '../useRouteEdits';
import { ActionsCard } from './ActionsCard';
import { LegCard } from './LegCard';
import { SiteCard } from './SiteCard';
import { useWaypointEdits, type WaypointFieldsProps } from './useWaypointEdits';

/** While the text is blank, the waypoint has the name that it had when the field was mounted. */
function NameField({ row: { waypoint }, fieldState }: WaypointFieldsProps): ReactElement {
  const { t } = useTranslation('route');
  const { changeWaypoint } = useWaypointEdits(waypoint.id);
  const [originalName] = useState(waypoint.name);
  const [text, setText] = useState(originalName);

  function changeName(name: string): void {
    setText(name);
    changeWaypoint({ name: name.trim() || originalName });
  }

  return (
    <TextField
      label={t('waypoint.name')}
      value={text}
      placeholder={originalName}
      onChangeText={changeName}
      maxLength={MAX_POINT_NAME_LENGTH}
      autoCapitalize="characters"
      selectTextOnFocus
      isDisabled={fieldState.isDisabled}
    />
  );
}

export function WaypointSheet({ row, onOpenTool }: RouteToolProps & { readonly row: PlanRow }): ReactElement {
  const { t } = useTranslation('route');
  const { isWide } = useLayout();
  const { formatPosition, formatQuantity, formatEta } = useFormatters();
  const { plan, isReadOnly, editMission } = useMissionEditor();
  const { deleteWaypoint } = useRouteEdits();
  const validity = useFieldValidity();
  const fieldsProps = { row, fieldState: { validity, isDisabled: isReadOnly } };
  const { waypoint, estimate } = row;
  const waypointId = waypoint.id;
  const warnings = plan.warnings.filter(({ waypointIds }) => waypointIds.some((id) => id === waypointId));
  const overheadNotes = getRouteAnalysis(plan).profile.overheadNotes.filter((note) => note.waypointId === waypointId);
  const closeSheet = (): void => onOpenTool(null);

  function renderWarnings(target: PlanWarning['target']): ReactElement[] {
    return warnings
      .filter((warning) => warning.target === target)
      .map((warning) => (
        <WarningCard key={warning.id} warning={warning} currentTarget="route" onNavigate={closeSheet} />
      ));
  }

  function removeAndClose(): void {
    deleteWaypoint(waypoint);
    closeSheet();
  }

  const subtitle = t('waypoint.subtitle', {
    role: t(`waypoint.roles.${row.role}`),
    time: formatEta(estimate?.arrival.timeMs ?? null),
    fuel: formatQuantity('fuel', estimate?.arrival.fuelKg ?? null, { rounding: 'down' }),
  });

  return (
    <Sheet
      title={t('row.label', { number: waypoint.seq + 1, name: waypoint.name })}
      subtitle={subtitle}
      isModal={!isWide}
      onClose={closeSheet}
      footer={!isReadOnly && <EditSheetFooter validity={validity} onRemove={removeAndClose} onDone={closeSheet} />}
    >
      <NameField {...fieldsProps} />
      <PickerField
        label={t('waypoint.position')}
        icon={Pencil}
        valueText={formatPosition(waypoint)}
        hint={waypoint.description ?? undefined}
        onPress={() => onOpenTool({ kind: 'search', waypointId })}
        isDisabled={isReadOnly}
      />
      {row.leg && <LegCard leg={row.leg} {...fieldsProps} />}
      {renderWarnings('route')}
      {overheadNotes.map((note, noteIndex) => (
        <OverheadNotice key={noteIndex} plan={plan} note={note} onEditMission={isReadOnly ? null : editMission} />
      ))}
      <ActionsCard
        row={row}
        onOpenAction={(actionId) =>
          onOpenTool({ kind: 'action', waypointId, actionId, returnTool: { kind: 'waypoint', waypointId } })
        }
      />
      <SiteCard {...fieldsProps} />
      {renderWarnings('performance')}
    </Sheet>
  );
}
