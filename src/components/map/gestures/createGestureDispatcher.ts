import type { LatLon } from '../../../domain/geodesy/latLon';
import type { Point } from '../../../domain/geodesy/mercator';
import type { MapEngine } from '../MapContext';
import type { MapTarget } from '../mapLayer';
import { unprojectFromScreen } from '../scene/mapView';
import type { GestureMessage, PointerMessage } from './gestureMessage';

export interface MapPressEvent {
  readonly position: LatLon;
  /** Window coordinates in dp. */
  readonly screenPoint: Point;
  /** Symbols, nearest first; then labels and lines; then the polygons that contain the position. */
  readonly targets: readonly MapTarget[];
}

export interface MapDragEvent extends MapPressEvent {
  /** The dragged target, as it was when the drag began. */
  readonly target: MapTarget;
}

export interface MapDragHandlers {
  onStart?(event: MapDragEvent): void;
  /** Called at most once per frame. */
  onMove(event: MapDragEvent): void;
  onEnd(event: MapDragEvent): void;
  /** The system interrupted the drag. */
  onCancel(): void;
}

export interface MapGestureHandlers {
  readonly onTap?: (event: MapPressEvent) => void;
  readonly onLongPress?: (event: MapPressEvent) => void;
  /** A one-finger pan began, which also stops the camera from following the vehicle. */
  readonly onUserPan?: () => void;
  /** Receives the drags that begin on a marker or a line with `isDraggable`. */
  readonly drag?: MapDragHandlers;
}

interface GestureDispatcher {
  setHandlers(handlers: MapGestureHandlers): void;
  dispatchMessage(message: GestureMessage): void;
}

/** Converts the messages of the UI thread to calls of a screen's handlers. */
export function createGestureDispatcher({ cameraController, sceneController }: MapEngine): GestureDispatcher {
  let handlers: MapGestureHandlers = {};
  let dragTarget: MapTarget | null = null;
  let pendingMove: PointerMessage | null = null;

  function createPressEvent({ camera, screenPoint }: PointerMessage): MapPressEvent {
    const targets = sceneController.findTargets(camera, screenPoint);
    return { position: unprojectFromScreen(camera, screenPoint), screenPoint, targets };
  }

  function dispatchDrag(handlerName: 'onStart' | 'onMove' | 'onEnd', message: PointerMessage): void {
    pendingMove = null;
    if (dragTarget) handlers.drag?.[handlerName]?.({ ...createPressEvent(message), target: dragTarget });
  }

  function flushPendingMove(): void {
    if (pendingMove) dispatchDrag('onMove', pendingMove);
  }

  function dispatchMessage(message: GestureMessage): void {
    switch (message.type) {
      case 'zoom':
        return cameraController.releaseFittedBounds();
      case 'pan':
        cameraController.releaseFittedBounds();
        return handlers.onUserPan?.();
      case 'tap':
        return handlers.onTap?.(createPressEvent(message));
      case 'longPress':
        return handlers.onLongPress?.(createPressEvent(message));
      case 'handleTouch':
        dragTarget = sceneController.findDragTarget(message.sceneId, message.handleIndex);
        return;
      case 'dragStart':
        cameraController.releaseFittedBounds();
        return dispatchDrag('onStart', message);
      case 'dragMove':
        if (!pendingMove) requestAnimationFrame(flushPendingMove);
        pendingMove = message;
        return;
      case 'dragEnd':
        return dispatchDrag('onEnd', message);
      case 'dragCancel':
        pendingMove = null;
        return handlers.drag?.onCancel();
    }
  }

  return {
    dispatchMessage,
    setHandlers(nextHandlers) {
      handlers = nextHandlers;
    },
  };
}
