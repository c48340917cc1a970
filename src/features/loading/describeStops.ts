import { i18n } from '../../config/i18n/i18n';
import type { LoadStop, StopSpan } from '../../domain/loading/loadStops';

export function describeStop(stop: LoadStop | undefined): string {
  return stop?.waypointName ?? i18n.t(`stops.${stop?.kind ?? 'destination'}`, { ns: 'loading' });
}

/** `KAPA → 19CO` */
export function describeSpan(stops: readonly LoadStop[], { onIndex, offIndex }: StopSpan): string {
  return `${describeStop(stops[onIndex])} → ${describeStop(stops[offIndex])}`;
}
