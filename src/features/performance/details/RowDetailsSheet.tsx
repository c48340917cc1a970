import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { SegmentedControl } from '../../../components/fields/SegmentedControl';
import { Sheet } from '../../../components/overlays/Sheet';
import type { PlanRow, RowEstimate } from '../../../domain/plan/planRow';
import { listRowWarnings } from '../../../domain/plan/rowStatus';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLayout } from '../../../hooks/useLayout';
import { useMissionEditor } from '../../missionEditor';
import { WarningCard } from '../../warnings';
import { TimeOnSceneCard } from '../fuel/TimeOnSceneCard';
import { formatRowRole } from '../performanceText';
import { ConditionsCard } from './ConditionsCard';
import { FuelAndLoadCard } from './FuelAndLoadCard';
import { LimitsCard } from './LimitsCard';
import { MarginCard } from './MarginCard';
import { OverridesCard } from './OverridesCard';
import { PowerCard } from './PowerCard';

function RowDetails({ row, estimate }: { readonly row: PlanRow; readonly estimate: RowEstimate }): ReactElement {
  const { t } = useTranslation('performance');
  const { plan, isReadOnly } = useMissionEditor();
  const { hoverChecks, governingHover, cruiseChecks } = estimate;
  const [checkIndex, setCheckIndex] = useState(hoverChecks.indexOf(governingHover));
  const check = hoverChecks[checkIndex] ?? governingHover;

  // The warnings follow the fields, so that a field does not move when an entry in it adds or clears one.
  return (
    <>
      {hoverChecks.length > 1 && (
        <SegmentedControl
          label={t('details.check')}
          isLabelHidden
          options={hoverChecks.map(({ phase }, value) => ({ value, label: t(`roles.${phase}`) }))}
          value={hoverChecks.indexOf(check)}
          onChange={setCheckIndex}
        />
      )}
      <MarginCard check={check} />
      {!isReadOnly && <OverridesCard row={row} check={check} />}
      {listRowWarnings(plan.warnings, row.waypoint.id).map((warning) => (
        <WarningCard key={warning.id} warning={warning} currentTarget="performance" />
      ))}
      <ConditionsCard row={row} check={check} providerName={plan.weather?.providerName} />
      <LimitsCard model={plan.model} check={check} />
      <PowerCard model={plan.model} check={check} cruiseChecks={cruiseChecks} />
      <FuelAndLoadCard estimate={estimate} />
      <TimeOnSceneCard steps={row.steps} waypoints={plan.mission.waypoints} />
    </>
  );
}

/** In the wide layout the sheet leaves the table usable, so that the pilot can step through its rows. */
export function RowDetailsSheet({
  row,
  onClose,
}: {
  readonly row: PlanRow;
  readonly onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('performance');
  const { formatEta } = useFormatters();
  const { isWide } = useLayout();
  const { waypoint, estimate } = row;
  const subtitle = estimate ? `${formatRowRole(row)} · ${formatEta(estimate.arrival.timeMs)}` : formatRowRole(row);

  return (
    <Sheet title={waypoint.name} subtitle={subtitle} isModal={!isWide} onClose={onClose}>
      {estimate ? (
        <RowDetails key={waypoint.id} row={row} estimate={estimate} />
      ) : (
        <AppText tone="neutral">{t('row.unreached')}</AppText>
      )}
    </Sheet>
  );
}
