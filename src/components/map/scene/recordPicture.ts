import { Skia, type SkCanvas, type SkPicture } from '@shopify/react-native-skia';

const HALF_EXTENT_DP = 16_384;

/** Unlike Skia's `createPicture`, this releases the recorder and does not cull negative coordinates. */
export function recordPicture(drawContent: (canvas: SkCanvas) => void): SkPicture {
  'worklet';
  const recorder = Skia.PictureRecorder();
  const bounds = Skia.XYWHRect(-HALF_EXTENT_DP, -HALF_EXTENT_DP, 2 * HALF_EXTENT_DP, 2 * HALF_EXTENT_DP);
  drawContent(recorder.beginRecording(bounds));
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
