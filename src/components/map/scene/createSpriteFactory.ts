import {
  FontHinting,
  Skia,
  type SkCanvas,
  type SkFont,
  type SkPaint,
  type SkPicture,
  type SkTypeface,
} from '@shopify/react-native-skia';
import { LRUCache } from 'lru-cache';

import { mapColors } from '../../../config/theme';
import { applyOpacity } from '../applyOpacity';
import type { MapLabel, MapShape, MapSymbol, MapText } from '../mapLayer';
import { createFillPaint, createStrokePaint } from './paints';
import type { LabelSize } from './placeMarkers';
import { recordPicture } from './recordPicture';

interface MapTypefaces {
  readonly medium: SkTypeface;
  readonly bold: SkTypeface;
}

/** Records symbols and labels, centred on the origin. The garbage collector frees a picture after its eviction. */
export interface SpriteFactory {
  measureLabel(label: MapLabel): LabelSize;
  getLabelPicture(label: MapLabel): SkPicture;
  getSymbolPicture(symbol: MapSymbol): SkPicture;
}

const MAX_CACHED_PICTURES = 1500;
const MAX_CACHED_WIDTHS = 5000;
/** Inter's capital height, as a fraction of the font size. */
const CAP_HEIGHT = 0.727;
const FRACTION_LINE_HEIGHT = 1.35;
const RULE_HEIGHT_DP = 0.8;
const HALO_WIDTH_DP = 3;
const HALO_OPACITY = 0.85;
const PILL_PADDING_DP = { x: 9, y: 5 };
const PILL_RADIUS_DP = 7;

function getCached<Value extends object | number>(
  cache: LRUCache<string, Value>,
  key: string,
  createValue: () => Value,
): Value {
  const cachedValue = cache.get(key);
  if (cachedValue !== undefined) return cachedValue;
  const value = createValue();
  cache.set(key, value);
  return value;
}

function drawWithPaint(paint: SkPaint, drawContent: (paint: SkPaint) => void): void {
  drawContent(paint);
  paint.dispose();
}

function drawShape(canvas: SkCanvas, { path: pathData, fillColor, stroke }: MapShape): void {
  const path = Skia.Path.MakeFromSVGString(pathData);
  if (!path) throw new SyntaxError(`MapShape.path must be SVG path data, got "${pathData}"`);
  if (fillColor) drawWithPaint(createFillPaint(fillColor), (paint) => canvas.drawPath(path, paint));
  if (stroke) drawWithPaint(createStrokePaint(stroke), (paint) => canvas.drawPath(path, paint));
  path.dispose();
}

/** While `typefaces` is null, symbols are drawn without their text. */
export function createSpriteFactory(typefaces: MapTypefaces | null, isNight: boolean): SpriteFactory {
  const fonts = new Map<string, SkFont>();
  const textWidths = new LRUCache<string, number>({ max: MAX_CACHED_WIDTHS });
  const pictures = new LRUCache<string, SkPicture>({ max: MAX_CACHED_PICTURES });
  const symbolKeys = new WeakMap<MapSymbol, string>();
  const haloColor = applyOpacity(isNight ? mapColors.nightHalo : mapColors.casing, HALO_OPACITY);

  const formatFontKey = ({ fontSize, isBold = false }: MapText): string => `${fontSize} ${isBold}`;

  function getFont(text: MapText): SkFont | null {
    const cachedFont = fonts.get(formatFontKey(text));
    if (cachedFont || !typefaces) return cachedFont ?? null;

    const font = Skia.Font(text.isBold ? typefaces.bold : typefaces.medium, text.fontSize);
    font.setHinting(FontHinting.None);
    font.setLinearMetrics(true);
    fonts.set(formatFontKey(text), font);
    return font;
  }

  function measureTextWidth(text: MapText): number {
    return getCached(textWidths, `${formatFontKey(text)} ${text.text}`, () => {
      const font = getFont(text);
      if (!font || text.text === '') return 0;
      return font.getGlyphWidths(font.getGlyphIDs(text.text)).reduce((sum, width) => sum + width, 0);
    });
  }

  function measureLabel(label: MapLabel): LabelSize {
    const { pillColor, lowerText, fontSize } = label;
    const padding = pillColor ? PILL_PADDING_DP : { x: HALO_WIDTH_DP / 2, y: HALO_WIDTH_DP / 2 };
    const lowerWidth = lowerText ? measureTextWidth({ ...label, text: lowerText }) : 0;
    return {
      width: Math.max(measureTextWidth(label), lowerWidth) + 2 * padding.x,
      height: fontSize * (lowerText ? 1 + FRACTION_LINE_HEIGHT : 1) + 2 * padding.y,
    };
  }

  function drawText(canvas: SkCanvas, text: MapText, paint: SkPaint, centerY = 0): void {
    const font = getFont(text);
    const baselineY = centerY + (text.fontSize * CAP_HEIGHT) / 2;
    if (font) canvas.drawText(text.text, -measureTextWidth(text) / 2, baselineY, paint, font);
  }

  function drawLabelText(canvas: SkCanvas, label: MapLabel, paint: SkPaint): void {
    if (!label.lowerText) return drawText(canvas, label, paint);

    const lineOffset = (label.fontSize * FRACTION_LINE_HEIGHT) / 2;
    const ruleWidth = measureLabel(label).width - HALO_WIDTH_DP;
    drawText(canvas, label, paint, -lineOffset);
    canvas.drawRect(Skia.XYWHRect(-ruleWidth / 2, -RULE_HEIGHT_DP / 2, ruleWidth, RULE_HEIGHT_DP), paint);
    drawText(canvas, { ...label, text: label.lowerText }, paint, lineOffset);
  }

  function drawLabel(canvas: SkCanvas, label: MapLabel): void {
    if (label.pillColor) {
      const { width, height } = measureLabel(label);
      const pill = Skia.RRectXY(Skia.XYWHRect(-width / 2, -height / 2, width, height), PILL_RADIUS_DP, PILL_RADIUS_DP);
      drawWithPaint(createFillPaint(label.pillColor), (paint) => canvas.drawRRect(pill, paint));
    } else {
      const haloPaint = createStrokePaint({ color: haloColor, width: HALO_WIDTH_DP });
      drawWithPaint(haloPaint, (paint) => drawLabelText(canvas, label, paint));
    }
    drawWithPaint(createFillPaint(label.color), (paint) => drawLabelText(canvas, label, paint));
  }

  function drawSymbol(canvas: SkCanvas, { shapes, text }: MapSymbol): void {
    shapes.forEach((shape) => drawShape(canvas, shape));
    if (text) drawWithPaint(createFillPaint(text.color), (paint) => drawText(canvas, text, paint));
  }

  return {
    measureLabel,
    getLabelPicture(label) {
      const labelKey = `${formatFontKey(label)} ${label.color} ${label.pillColor} ${label.text}\n${label.lowerText}`;
      return getCached(pictures, labelKey, () => recordPicture((canvas) => drawLabel(canvas, label)));
    },
    getSymbolPicture(symbol) {
      const symbolKey = symbolKeys.get(symbol) ?? JSON.stringify(symbol);
      symbolKeys.set(symbol, symbolKey);
      return getCached(pictures, symbolKey, () => recordPicture((canvas) => drawSymbol(canvas, symbol)));
    },
  };
}
