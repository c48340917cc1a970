export type ChartDirection = 'higher' | 'hotter' | 'heavier' | 'lower' | 'colder';

/**
 * - `chartEdge`: only lower or colder than the chart; the limit is read at its edge and is a lower bound.
 * - `outsideChart`: higher or hotter than the chart.
 * - `chartGap`: beside a cell that has no data.
 */
export type ChartStatus = 'charted' | 'chartEdge' | 'outsideChart' | 'chartGap' | 'noChart';

export interface ChartReading {
  readonly status: ChartStatus;
  readonly limitKg: number | null;
  readonly outsideDirections: readonly ChartDirection[];
}

/** A curve that reaches MTOW holds it down to this altitude, the bottom of the H225's charts. */
export const MIN_PRESSURE_ALT_FT = -2000;

export const NO_CHART: ChartReading = { status: 'noChart', limitKg: null, outsideDirections: [] };
export const CHART_GAP: ChartReading = { status: 'chartGap', limitKg: null, outsideDirections: [] };
export const HIGHER_THAN_CHART: ChartReading = { status: 'outsideChart', limitKg: null, outsideDirections: ['higher'] };
export const HOTTER_THAN_CHART: ChartReading = { status: 'outsideChart', limitKg: null, outsideDirections: ['hotter'] };

export function createChartReading(limitKg: number, isLower: boolean, isColder: boolean): ChartReading {
  const outsideDirections: ChartDirection[] = [];
  if (isLower) outsideDirections.push('lower');
  if (isColder) outsideDirections.push('colder');
  return { status: isLower || isColder ? 'chartEdge' : 'charted', limitKg, outsideDirections };
}
