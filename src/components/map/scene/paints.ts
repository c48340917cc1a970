import { PaintStyle, Skia, StrokeCap, StrokeJoin, type SkPaint } from '@shopify/react-native-skia';

import type { MapStroke } from '../mapLayer';

/** The caller disposes the paint. */
export function createFillPaint(color: string): SkPaint {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  return paint;
}

/** The caller disposes the paint. */
export function createStrokePaint({ color, width, dash }: MapStroke): SkPaint {
  'worklet';
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(width);
  paint.setStrokeJoin(StrokeJoin.Round);
  paint.setStrokeCap(dash ? StrokeCap.Butt : StrokeCap.Round);
  if (dash) {
    const dashEffect = Skia.PathEffect.MakeDash([dash[0], dash[1]], 0);
    paint.setPathEffect(dashEffect);
    dashEffect.dispose();
  }
  return paint;
}
