import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Mission } from '../../../domain/mission/mission';
import { useFormatters } from '../../../hooks/useFormatters';
import { getAircraftStore, useRecord, useWeatherSet } from '../../records';
import { ConflictCard } from './ConflictCard';
import { listDifferences, type RecordSection } from './listDifferences';
import { copyMission } from './recordCopies';
import { listMissionSections } from './recordSections';
import type { Conflict } from './useConflicts';

function useMissionSections(mission: Mission | null): RecordSection[] {
  const formatters = useFormatters();
  const aircraft = useRecord(getAircraftStore, mission?.aircraftId);
  const { weatherSet } = useWeatherSet(mission?.appliedWeatherSetId ?? null);
  return mission ? listMissionSections(mission, { aircraft, weatherSet }, formatters) : [];
}

export function MissionConflictCard({ conflict }: { readonly conflict: Conflict<Mission> }): ReactElement {
  const { t } = useTranslation('sync');
  const formatters = useFormatters();
  const differences = listDifferences(
    useMissionSections(conflict.local),
    useMissionSections(conflict.remote),
    formatters,
  );
  return (
    <ConflictCard
      conflict={conflict}
      differences={differences}
      copyRecord={copyMission}
      describeEdit={({ updatedAt }) => t('conflicts.edited', { time: formatters.formatDateTime(updatedAt) })}
    />
  );
}
