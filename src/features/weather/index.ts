export { WeatherQueueRunner } from './download/WeatherQueueRunner';
export { WeatherOverlay } from './overlay/WeatherOverlay';
export { WeatherPanel } from './panel/WeatherPanel';
export { WeatherMap } from './WeatherMap';
