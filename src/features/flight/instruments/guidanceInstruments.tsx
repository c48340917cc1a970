import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { computeReserveFuelKg } from '../../../domain/guidance/flight';
import { computeMagneticBearingDeg } from '../../../domain/position/magneticBearing';
import { MS_PER_SECOND } from '../../../domain/units/conversionFactors';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePosition } from '../position/positionStore';
import { useFlight } from '../state/flightStore';
import { Instrument, type InstrumentProps } from './Instrument';
import { useFixTone, useFuelOnBoardKg, useNavigationData } from './instrumentHooks';

/** A smaller cross-track error rounds to zero, so it has no side. */
const MIN_SIDED_CROSS_TRACK_NM = 0.005;

export interface LiveInstrumentProps extends Pick<InstrumentProps, 'style'> {
  readonly isInline?: boolean;
}

export function BearingInstrument({ style }: LiveInstrumentProps): ReactElement {
  const { t } = useTranslation('flight');
  const { ownship, timeMs } = usePosition((state) => state);
  const bearingDeg = computeMagneticBearingDeg(useNavigationData()?.bearingTrueDeg ?? null, ownship, timeMs);
  const parts = useFormatters().formatBearingParts(bearingDeg, 'M');
  return <Instrument label={t('instruments.bearing')} {...parts} tone={useFixTone()} style={style} />;
}

export function DistanceInstrument({ style }: LiveInstrumentProps): ReactElement {
  const { t } = useTranslation('flight');
  const distanceNm = useNavigationData()?.distanceNm ?? null;
  const parts = useFormatters().formatQuantityParts('distance', distanceNm, {
    decimals: selectDistanceDecimals(distanceNm ?? 0),
  });
  return <Instrument label={t('instruments.distance')} {...parts} tone={useFixTone()} style={style} />;
}

export function TimeToGoInstrument({ isInline, style }: LiveInstrumentProps): ReactElement {
  const { t } = useTranslation('flight');
  const timeToGoMs = useNavigationData()?.timeToGoMs ?? null;
  return (
    <Instrument
      label={t('instruments.timeToGo')}
      inlineLabel={isInline ? t('instruments.timeToGoShort') : undefined}
      value={useFormatters().formatStopwatch(timeToGoMs === null ? null : timeToGoMs / MS_PER_SECOND)}
      tone={useFixTone()}
      style={style}
    />
  );
}

export function EtaInstrument({ style }: LiveInstrumentProps): ReactElement {
  const { t } = useTranslation('flight');
  const etaMs = useNavigationData()?.etaMs ?? null;
  const value = useFormatters().formatEta(etaMs, 'HH:mm');
  return (
    <Instrument
      label={t('instruments.eta')}
      value={value}
      unit={etaMs === null ? '' : 'Z'}
      tone={useFixTone()}
      style={style}
    />
  );
}

export function CrossTrackInstrument({ isInline, style }: LiveInstrumentProps): ReactElement {
  const { t } = useTranslation('flight');
  const crossTrackNm = useNavigationData()?.crossTrackNm ?? null;
  const errorNm = crossTrackNm === null ? null : Math.abs(crossTrackNm);
  const { value, unit } = useFormatters().formatQuantityParts('distance', errorNm, {
    decimals: selectDistanceDecimals(errorNm ?? 0),
  });
  const hasSide = crossTrackNm !== null && Math.abs(crossTrackNm) >= MIN_SIDED_CROSS_TRACK_NM;
  return (
    <Instrument
      label={t('instruments.crossTrack')}
      inlineLabel={isInline ? t('instruments.crossTrackShort') : undefined}
      value={value}
      unit={hasSide ? t(crossTrackNm > 0 ? 'instruments.right' : 'instruments.left', { unit }) : unit}
      tone={useFixTone()}
      style={style}
    />
  );
}

/** Shows the fuel on board when there is no time to go. Below the reserve it is red. */
export function FuelInstrument({ isInline, style }: LiveInstrumentProps): ReactElement {
  const { t } = useTranslation('flight');
  const arrivalFuelKg = useNavigationData()?.arrivalFuelKg ?? null;
  const reserveFuelKg = useFlight(computeReserveFuelKg);
  const fuelOnBoardKg = useFuelOnBoardKg();
  const fixTone = useFixTone();

  const fuelKg = arrivalFuelKg === null ? fuelOnBoardKg : Math.max(0, arrivalFuelKg);
  const labelKey = arrivalFuelKg === null ? 'fuelNow' : 'fuelThere';
  const isBelowReserve = fuelKg !== null && reserveFuelKg !== null && fuelKg < reserveFuelKg;
  return (
    <Instrument
      label={t(`instruments.${labelKey}`)}
      inlineLabel={isInline ? t(`instruments.${labelKey}Short`) : undefined}
      {...useFormatters().formatQuantityParts('fuel', fuelKg, { rounding: 'down' })}
      tone={isBelowReserve ? 'danger' : fixTone}
      style={style}
    />
  );
}

function selectDistanceDecimals(distanceNm: number): number {
  if (distanceNm < 1) return 2;
  return distanceNm < 100 ? 1 : 0;
}
