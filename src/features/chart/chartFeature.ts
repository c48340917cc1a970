import type { MapTarget } from '../../components/map';
import type { Airspace } from '../../domain/navdb/airspace';
import type { AirwaySegment } from '../../domain/navdb/airway';
import type { NavPoint } from '../../domain/navdb/navPoint';
import type { Obstacle } from '../../domain/navdb/obstacle';

export type ChartFeature = MapTarget &
  (
    | { readonly kind: 'point'; readonly point: NavPoint }
    | { readonly kind: 'obstacle'; readonly obstacle: Obstacle }
    | { readonly kind: 'airway'; readonly segment: AirwaySegment }
    | { readonly kind: 'airspace'; readonly airspace: Airspace }
  );

const FEATURE_KINDS: readonly string[] = ['point', 'obstacle', 'airway', 'airspace'] satisfies ChartFeature['kind'][];

/** Returns the chart's features among the targets of a tap, in the same order. */
export function findChartFeatures(targets: readonly MapTarget[]): ChartFeature[] {
  return targets.filter((target): target is ChartFeature => FEATURE_KINDS.includes(target.kind));
}
