export { FUEL_PARTS, listFuelParts } from './fuel/listFuelParts';
export { PerformanceTab } from './PerformanceTab';
export { formatMargin, formatOutsideChart, formatPower } from './performanceText';
