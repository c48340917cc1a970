export { findChartFeatures, type ChartFeature } from './chartFeature';
export { ChartMap } from './ChartMap';
export { MapChrome } from './controls/MapChrome';
export { MapLayersButton } from './controls/MapLayersButton';
export { MapToolbar, MapToolbarButton } from './controls/MapToolbar';
export { MapZoomButtons } from './controls/MapZoomButtons';
export { ChartFeatureCard } from './details/ChartFeatureCard';
export { listFrequencies } from './details/describeChartFeature';
export { TerrainAwarenessLayer } from './terrain/TerrainAwarenessLayer';
