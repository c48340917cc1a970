import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '../../components/Notice';
import { spacing } from '../../config/theme';
import type { Balance } from '../../domain/loading/assessBalance';
import { listCabinSpans, listItemsInSpan } from '../../domain/loading/loadStops';
import type { MissionPlan } from '../../domain/plan/missionPlan';
import { EnvelopeCard } from '../aircraft';
import { useMissionEditor } from '../missionEditor';
import { WarningCard } from '../warnings';
import { CabinCard } from './CabinCard';
import { FuelCard } from './FuelCard';
import type { LoadItemValues } from './item/loadItemForm';
import { LoadItemSheet } from './item/LoadItemSheet';
import { LoadActions } from './LoadActions';
import { LoadingColumns } from './LoadingColumns';
import { LoadList } from './LoadList';
import { LoadSummary } from './LoadSummary';
import { SectorSelector } from './SectorSelector';
import { useLoadEditor } from './useLoadEditor';

const ENVELOPE_AXES = ['longitudinal', 'lateral'] as const;

/** A null `actionId` is the departure. */
function findBalanceAfter(plan: MissionPlan, actionId: string | null): Balance | null {
  if (actionId === null) return plan.takeOff.balance;
  return plan.steps.find((step) => step.action?.id === actionId)?.end.balance ?? null;
}

export function LoadingTab(): ReactElement {
  const { t } = useTranslation(['loading', 'common']);
  const { plan } = useMissionEditor();
  const { mission, stops, isReadOnly } = useLoadEditor();
  const [selectedStopIndex, setSelectedStopIndex] = useState(0);
  const [editedValues, setEditedValues] = useState<LoadItemValues | null>(null);
  const [movingItemId, setMovingItemId] = useState<string | null>(null);

  const spans = listCabinSpans(mission.loadItems, stops);
  const span = spans.findLast(({ onIndex }) => onIndex <= selectedStopIndex) ?? { onIndex: 0, offIndex: 1 };
  const startStop = stops[span.onIndex];
  const startActionId = startStop?.actionId ?? null;
  const balance = findBalanceAfter(plan, startActionId);
  const movingPerson = listItemsInSpan(mission.loadItems, stops, span).find(({ id }) => id === movingItemId) ?? null;

  function startMove(itemId: string): void {
    setEditedValues(null);
    setMovingItemId(itemId);
  }

  const warnings = plan.warnings
    .filter((warning) => warning.target === 'loading' || warning.kind === 'hoverLimit')
    .map((warning) => <WarningCard key={warning.id} warning={warning} currentTarget="loading" />);

  return (
    <View style={styles.tab}>
      {spans.length > 1 && (
        <SectorSelector spans={spans} selectedSpan={span} onSelect={({ onIndex }) => setSelectedStopIndex(onIndex)} />
      )}
      <LoadingColumns
        summary={<LoadSummary balance={balance} isTakeOff={startStop?.kind !== 'hover'} />}
        cabin={
          <CabinCard
            span={span}
            movingPerson={movingPerson}
            onChangeMovingPerson={setMovingItemId}
            onOpenItem={setEditedValues}
          />
        }
        fuel={<FuelCard startActionId={startActionId} />}
        warnings={warnings}
        actions={!isReadOnly && <LoadActions span={span} onOpenItem={setEditedValues} />}
        list={<LoadList span={span} onOpenItem={setEditedValues} />}
        envelopes={ENVELOPE_AXES.map((axis) => (
          <EnvelopeCard
            key={axis}
            plan={plan}
            axis={axis}
            selectedPoint={spans.length > 1 ? balance : null}
            minChartHeight={160}
            style={styles.envelope}
          />
        ))}
      />
      {movingPerson && (
        <Notice
          tone="info"
          icon={ArrowLeftRight}
          title={t('cabin.moveTitle', { name: movingPerson.name })}
          message={t('cabin.moveMessage')}
          action={{ label: t('common:cancel'), onPress: () => setMovingItemId(null) }}
          style={styles.moveNotice}
        />
      )}
      {editedValues && (
        <LoadItemSheet
          initialValues={editedValues}
          onMove={
            editedValues.onIndex <= span.onIndex && editedValues.offIndex >= span.offIndex ? startMove : undefined
          }
          onClose={() => setEditedValues(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1 },
  envelope: { flexGrow: 1, gap: spacing.sm },
  moveNotice: { marginHorizontal: spacing.md, marginVertical: spacing.sm },
});
