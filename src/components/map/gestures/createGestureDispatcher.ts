import type { LatLon } from '../../../domain/geodesy/latLon';
import type { Point } from '../camera/mercator';
import type { MapEngine } from '../MapContext';
import type { MapTarget } from '../mapLayer';
import { unprojectFromScreen } from '../scene/mapView';
import type { GestureMessage } from './createMapGesture';

export interface MapPressEvent {
  readonly position: LatLon;
  /** Window coordinates in dp. */
  readonly screenPoint: Point;
  /** Symbols, nearest first; then labels and lines; then the polygons that contain the position. */
  readonly targets: readonly MapTarget[];
}

export interface MapDragEvent {
  /** The target as it was when the drag began. */
  readonly target: MapTarget;
  readonly position: LatLon;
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
  let pendingMove: MapDragEvent | null = null;

  function flushPendingMove(): void {
    if (pendingMove) handlers.drag?.onMove(pendingMove);
    pendingMove = null;
  }

  function dispatchDrag(type: 'dragStart' | 'dragMove' | 'dragEnd', event: MapDragEvent): void {
    if (type === 'dragStart') {
      cameraController.releaseFittedBounds();
      handlers.drag?.onStart?.(event);
    } else if (type === 'dragMove') {
      if (!pendingMove) requestAnimationFrame(flushPendingMove);
      pendingMove = event;
    } else {
      pendingMove = null;
      handlers.drag?.onEnd(event);
    }
  }

  function dispatchMessage(message: GestureMessage): void {
    switch (message.type) {
      case 'zoom':
        return cameraController.releaseFittedBounds();
      case 'pan':
        cameraController.releaseFittedBounds();
        return handlers.onUserPan?.();
      case 'tap':
      case 'longPress': {
        const { camera, screenPoint } = message;
        const handlePress = message.type === 'tap' ? handlers.onTap : handlers.onLongPress;
        const targets = sceneController.findTargets(camera, screenPoint);
        return handlePress?.({ position: unprojectFromScreen(camera, screenPoint), screenPoint, targets });
      }
      case 'handleTouch':
        dragTarget = sceneController.findDragTarget(message.sceneId, message.handleIndex);
        return;
      case 'dragCancel':
        pendingMove = null;
        return handlers.drag?.onCancel();
      case 'dragStart':
      case 'dragMove':
      case 'dragEnd':
        if (!dragTarget) return;
        dispatchDrag(message.type, {
          target: dragTarget,
          position: unprojectFromScreen(message.camera, message.screenPoint),
        });
    }
  }

  return {
    dispatchMessage,
    setHandlers(nextHandlers) {
      handlers = nextHandlers;
    },
  };
}
