import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { Notice } from '../../../components/Notice';
import { computeReplayFrame } from '../../../domain/traces/replayFrame';
import { computeTraceDurationMs, type Trace, type TracePoint } from '../../../domain/traces/trace';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMissionPlan } from '../../plan';
import { getMissionStore, useRecord } from '../../records';
import { AltitudeChart } from './AltitudeChart';
import { PlanComparison } from './PlanComparison';
import { ReplayControls } from './ReplayControls';
import { ReplayVehicle } from './ReplayVehicle';
import { usePlayback } from './usePlayback';

export function ReplayPlayer({
  trace,
  points,
}: {
  readonly trace: Trace;
  readonly points: readonly TracePoint[];
}): ReactElement | null {
  const { t } = useTranslation('traces');
  const { getUnitLabel } = useFormatters();
  const { plan } = useMissionPlan(useRecord(getMissionStore, trace.missionId));
  const gapCount = useMemo(() => points.filter(({ isAfterGap }) => isAfterGap).length, [points]);
  const startMs = Date.parse(trace.startedAt);
  const durationMs = computeTraceDurationMs(trace);
  const playback = usePlayback(durationMs);
  const timeMs = startMs + playback.elapsedMs;
  const frame = computeReplayFrame(points, timeMs);
  if (!frame) return null;

  return (
    <ScrollContent>
      <ReplayVehicle frame={frame} />
      <ReplayControls playback={playback} frame={frame} startMs={startMs} durationMs={durationMs} />
      <Card title={t('replay.chart', { unit: getUnitLabel('altitude') })}>
        {trace.maxAltFt === null ? (
          <AppText tone="neutral">{t('replay.noAltitude')}</AppText>
        ) : (
          <AltitudeChart
            traceId={trace.id}
            points={points}
            plan={plan}
            cursorTimeMs={timeMs}
            cursorAltFt={frame.altFt}
          />
        )}
        <PlanComparison trace={trace} plan={plan} />
      </Card>
      {gapCount > 0 && (
        <Notice tone="caution" title={t('replay.gaps', { count: gapCount })} message={t('replay.gapsMessage')} />
      )}
    </ScrollContent>
  );
}
