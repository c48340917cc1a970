import type { HoverLimitTable } from '../aircraft/aircraft';
import type { AirConditions } from '../atmosphere/atmosphere';
import { CHART_GAP, createChartReading, HIGHER_THAN_CHART, HOTTER_THAN_CHART, type ChartReading } from './chartReading';
import { interpolateAxis } from './lookupTable';

/** Null cells at the end of a row or column are the chart's boundary; any other null cell is a gap. */
function classifyMissingLimit(table: HoverLimitTable, pressureAltFt: number, tempC: number): ChartReading {
  const rowIndex = table.pressureAltsFt.findIndex((rowAltFt) => rowAltFt >= pressureAltFt);
  const columnIndex = table.tempsC.findIndex((columnTempC) => columnTempC >= tempC);
  const hasLimitFrom = (firstColumnIndex: number): boolean =>
    table.limitsKg.slice(rowIndex).some((row) => row.slice(firstColumnIndex).some((limitKg) => limitKg !== null));

  if (rowIndex < 0 || !hasLimitFrom(0)) return HIGHER_THAN_CHART;
  if (columnIndex < 0 || !hasLimitFrom(columnIndex)) return HOTTER_THAN_CHART;
  return CHART_GAP;
}

export function readGridChart(table: HoverLimitTable, air: AirConditions): ChartReading {
  const pressureAltFt = Math.max(air.pressureAltFt, table.pressureAltsFt[0] ?? -Infinity);
  const tempC = Math.max(air.tempC, table.tempsC[0] ?? -Infinity);
  const limitKg = interpolateAxis(table.pressureAltsFt, pressureAltFt, (rowIndex) =>
    interpolateAxis(table.tempsC, tempC, (columnIndex) => table.limitsKg[rowIndex]?.[columnIndex]),
  );
  if (limitKg === null) return classifyMissingLimit(table, pressureAltFt, tempC);
  return createChartReading(limitKg, air.pressureAltFt < pressureAltFt, air.tempC < tempC);
}
