export { applyOpacity } from './applyOpacity';
export type { Camera } from './camera/camera';
export type { FollowMode } from './camera/cameraMotion';
export type { MapCamera } from './camera/createCameraController';
export { computeBoxCenter, computeVisibleArea, type MapPadding } from './camera/visibleArea';
export type {
  MapDragEvent,
  MapDragHandlers,
  MapGestureHandlers,
  MapPressEvent,
} from './gestures/createGestureDispatcher';
export { MapGestureSurface } from './MapGestureSurface';
export { MapHost } from './MapHost';
export type * from './mapLayer';
export { MapProvider } from './MapProvider';
export type { MapVehicle, TrackVectorSegment } from './scene/drawVehicle';
export { listBoundaryAnchors } from './scene/listBoundaryAnchors';
export { projectToScreen, unprojectFromScreen, type MapView } from './scene/mapView';
export { createFillPaint } from './scene/paints';
export { createCirclePath, createRegularPolygonPath } from './symbolPaths';
export { useLiveCamera, useMapCamera, useMapView, useMapViewport } from './useMapCamera';
export { useMapLayer } from './useMapLayer';
export { useMapPadding } from './useMapPadding';
export { useMapVehicle, type MoveVehicle, type VehiclePosition } from './useMapVehicle';
