import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Panel } from '../../../components/layout/Panel';
import { sizes, spacing, tones } from '../../../config/theme';
import { computeSceneCountdown } from '../../../domain/guidance/timeOnScene';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../../../domain/units/conversionFactors';
import { useFormatters } from '../../../hooks/useFormatters';
import { MapPill } from '../banners/MapPill';
import { usePosition } from '../position/positionStore';
import { useFlight } from '../state/flightStore';
import { Instrument } from './Instrument';
import { useNavigationData } from './instrumentHooks';

const ON_TIME_TOLERANCE_MS = 15_000;
/** Fits the countdown into the height of the buttons beside it. */
const COUNTDOWN_FONT_SIZE = 24;
const LEAVE_SOON_MS = 5 * MS_PER_MINUTE;

/** Early or late against the next time constraint. */
export function SchedulePill(): ReactElement | null {
  const { t } = useTranslation('flight');
  const { formatStopwatch } = useFormatters();
  const delayMs = useNavigationData()?.delayMs ?? null;
  const name = useFlight(({ timeConstraint }) => timeConstraint?.waypointName);
  if (delayMs === null || name === undefined) return null;

  if (Math.abs(delayMs) <= ON_TIME_TOLERANCE_MS)
    return <MapPill icon={Clock} tone="success" label={t('guidance.onTime', { name })} />;
  const isLate = delayMs > 0;
  const label = t(isLate ? 'guidance.late' : 'guidance.early', {
    name,
    time: formatStopwatch(Math.abs(delayMs) / MS_PER_SECOND),
  });
  return <MapPill icon={Clock} tone={isLate ? 'caution' : 'info'} label={label} />;
}

/** The time until the fuel falls to the minimum, during a hover or a search. It keeps running without a position. */
export function SceneCountdown(): ReactElement | null {
  const { t } = useTranslation('flight');
  const { formatStopwatch, formatQuantity } = useFormatters();
  const context = useFlight((flightContext) => flightContext);
  const { ownship, timeMs } = usePosition((state) => state);
  const countdown = ownship && computeSceneCountdown(context, ownship, timeMs);
  if (!countdown) return null;

  const { remainingMs, leaveFuelKg } = countdown;
  if (remainingMs <= 0) {
    return (
      <Panel role="alert" style={[styles.countdown, { borderColor: tones.danger.foreground }]}>
        <Instrument
          label={t('guidance.belowMinimum')}
          value={t('guidance.leaveNow')}
          tone="danger"
          maxFontSize={COUNTDOWN_FONT_SIZE}
        />
      </Panel>
    );
  }
  return (
    <Panel style={styles.countdown}>
      <Instrument
        label={t('guidance.leaveIn')}
        value={formatStopwatch(Math.floor(remainingMs / MS_PER_SECOND))}
        unit={t('guidance.leaveAt', { fuel: formatQuantity('fuel', leaveFuelKg, { rounding: 'up' }) })}
        tone={remainingMs <= LEAVE_SOON_MS ? 'caution' : 'info'}
        maxFontSize={COUNTDOWN_FONT_SIZE}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  countdown: {
    minHeight: sizes.flightTouchTarget,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
  },
});
