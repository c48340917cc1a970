import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NO_VALUE } from '../../../config/timeFormatters';
import { computeMagneticBearingDeg } from '../../../domain/position/magneticBearing';
import { useFormatters } from '../../../hooks/useFormatters';
import { useAwareness } from '../awareness/awarenessStore';
import { useFlightLayout } from '../layout/useFlightLayout';
import { selectCurrentOwnship, usePosition } from '../position/positionStore';
import type { LiveInstrumentProps } from './guidanceInstruments';
import { Instrument } from './Instrument';
import { useFixTone } from './instrumentHooks';

/** A GPS altitude is not accurate to a foot, and a last digit that flickers is hard to read. */
const ALTITUDE_STEP_FT = 10;

function roundAltitudeFt(altFt: number | null): number | null {
  return altFt === null ? null : Math.round(altFt / ALTITUDE_STEP_FT) * ALTITUDE_STEP_FT;
}

function useAltitudeFt(): number | null {
  return usePosition((state) => selectCurrentOwnship(state)?.altFt ?? null);
}

export function GroundSpeedInstrument({ style }: LiveInstrumentProps): ReactElement {
  const { t } = useTranslation('flight');
  const { isNarrow, isShort } = useFlightLayout();
  const gsKt = usePosition((state) => selectCurrentOwnship(state)?.gsKt ?? null);
  const parts = useFormatters().formatQuantityParts('speed', gsKt);
  return (
    <Instrument
      label={t(isNarrow || isShort ? 'instruments.speed' : 'instruments.groundSpeed')}
      {...parts}
      tone={useFixTone()}
      style={style}
    />
  );
}

export function TrackInstrument({ style }: LiveInstrumentProps): ReactElement {
  const { t } = useTranslation('flight');
  const ownship = usePosition(selectCurrentOwnship);
  const timeMs = usePosition((state) => state.timeMs);
  const parts = useFormatters().formatBearingParts(
    computeMagneticBearingDeg(ownship?.trackTrueDeg ?? null, ownship, timeMs),
    'M',
  );
  return <Instrument label={t('instruments.track')} {...parts} tone={useFixTone()} style={style} />;
}

export function AltitudeInstrument({ style }: LiveInstrumentProps): ReactElement {
  const { t } = useTranslation('flight');
  const parts = useFormatters().formatQuantityParts('altitude', roundAltitudeFt(useAltitudeFt()));
  return <Instrument label={t('instruments.altitude')} {...parts} tone={useFixTone()} style={style} />;
}

export function HeightInstrument({ style }: LiveInstrumentProps): ReactElement {
  const { t } = useTranslation(['flight', 'common']);
  const { formatQuantityParts } = useFormatters();
  const altFt = useAltitudeFt();
  const terrain = useAwareness((state) => state.terrain);
  const tone = useFixTone();

  const label = t('instruments.aboveGround');
  if (terrain?.groundElevationFt === null) {
    return <Instrument label={label} value={NO_VALUE} unit={t('common:noData')} tone="neutral" style={style} />;
  }
  const heightFt = altFt === null || !terrain ? null : Math.max(0, altFt - terrain.groundElevationFt);
  return (
    <Instrument
      label={label}
      {...formatQuantityParts('altitude', roundAltitudeFt(heightFt))}
      tone={tone}
      style={style}
    />
  );
}
