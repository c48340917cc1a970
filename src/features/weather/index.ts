export { WeatherQueueRunner } from './download/WeatherQueueRunner';
export { WeatherOverlay } from './overlay/WeatherOverlay';
export { describeReportSource, describeSigmetCoverage } from './panel/describeReports';
export { listSiteWeather } from './panel/listSiteWeather';
export { WeatherPanel } from './panel/WeatherPanel';
export { WeatherMap } from './WeatherMap';
