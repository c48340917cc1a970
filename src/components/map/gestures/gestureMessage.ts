import type { Point } from '../../../domain/geodesy/mercator';
import type { Camera } from '../camera/camera';

export interface PointerMessage {
  readonly type: 'tap' | 'longPress' | 'dragStart' | 'dragMove' | 'dragEnd';
  /** The camera at the time of the touch. */
  readonly camera: Camera;
  readonly screenPoint: Point;
}

/** What the gestures on the UI thread report to the JavaScript thread. */
export type GestureMessage =
  | PointerMessage
  | { readonly type: 'pan' | 'zoom' | 'dragCancel' }
  | { readonly type: 'handleTouch'; readonly sceneId: number; readonly handleIndex: number };
