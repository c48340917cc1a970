export { formatVerticalLimit, formatVerticalLimits } from './formatVerticalLimits';
export { getRouteAnalysis } from './getRouteAnalysis';
export { OverheadNotice } from './OverheadNotice';
export { placeWaypointLabels, shortenWaypointName, sortByLabelPriority } from './placeWaypointLabels';
export { ProfileThumbnail } from './ProfileThumbnail';
export { useRouteTerrain } from './useRouteTerrain';
export { VerticalProfile } from './VerticalProfile';
