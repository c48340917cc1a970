import type { Airspace } from '../navdb/airspace';
import type { Sigmet } from './aeroReport';

/** Expresses a SIGMET's levels as airspace limits, so that both are displayed alike. */
export function getSigmetLimits({ baseFt, topFt }: Sigmet): Pick<Airspace, 'lowerLimit' | 'upperLimit'> {
  return {
    lowerLimit: baseFt === null ? { altitudeFt: 0, reference: 'agl' } : { altitudeFt: baseFt, reference: 'msl' },
    upperLimit: topFt === null ? null : { altitudeFt: topFt, reference: 'msl' },
  };
}
