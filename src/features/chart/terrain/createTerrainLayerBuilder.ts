import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkImage,
  type SkRect,
  type SkRuntimeEffect,
} from '@shopify/react-native-skia';

import {
  applyOpacity,
  computeBoxCenter,
  createFillPaint,
  type MapLayerBuilder,
  type MapView,
} from '../../../components/map';
import { projectBounds, type Box } from '../../../domain/geodesy/mercator';
import { colors, mapColors } from '../../../config/theme';
import type { ElevationBlock, ElevationReader } from '../../../domain/elevation/elevationReader';
import { CAUTION_CLEARANCE_FT, WARNING_CLEARANCE_FT } from '../../../domain/guidance/clearanceBands';
import { listWorldCopies } from '../../../domain/math/boxGeometry';
import { METRES_PER_FOOT } from '../../../domain/units/conversionFactors';
import type { ImageCache } from '../tiles/createImageCache';
import { createSkiaData } from '../tiles/createSkiaData';
import { TERRAIN_SHADER_SOURCE } from './terrainShader';

interface TerrainLayerOptions {
  readonly elevationReader: ElevationReader;
  readonly cache: ImageCache;
  readonly effect: SkRuntimeEffect;
  /** Above mean sea level. */
  readonly altFt: number;
}

/** Coarse blocks reach at least 100 NM from the centre of the view at this count, up to latitude 45°. */
export const MAX_SHADED_BLOCKS = 96;

const MIN_FULL_RESOLUTION_ZOOM = 13.5;
/** The day opacity would hide the relief of the dark night chart. */
const SHADE_OPACITIES = { day: 0.52, night: 0.33 };
const VOID_COLOR = applyOpacity(colors.track, 0.45);

export function compileTerrainEffect(): SkRuntimeEffect {
  const effect = Skia.RuntimeEffect.Make(TERRAIN_SHADER_SOURCE);
  if (!effect) throw new Error('TERRAIN_SHADER_SOURCE did not compile');
  return effect;
}

async function loadBlockImage(block: ElevationBlock): Promise<SkImage | null> {
  const samples = await block.loadSamples();
  const data = createSkiaData(new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength));
  const width = block.columnCount * Int16Array.BYTES_PER_ELEMENT;
  const imageInfo = { width, height: block.rowCount, colorType: ColorType.Alpha_8, alphaType: AlphaType.Premul };
  const image = Skia.Image.MakeImage(imageInfo, data, width);
  data.dispose();
  return image;
}

/** Rows are evenly spaced in latitude, not in Mercator y. Returns the coefficient of the quadratic correction. */
function computeRowCurvature({ bounds }: ElevationBlock): number {
  const { top, bottom } = projectBounds(bounds);
  const middleY = projectBounds({ ...bounds, south: (bounds.north + bounds.south) / 2 }).bottom;
  const middleFraction = (middleY - top) / (bottom - top);
  return (0.5 - middleFraction) / (middleFraction * (1 - middleFraction));
}

function drawBlock(
  canvas: SkCanvas,
  rect: SkRect,
  block: ElevationBlock,
  image: SkImage,
  effect: SkRuntimeEffect,
  sharedUniforms: readonly number[],
): void {
  const { columnCount, rowCount } = block;
  const samples = image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Nearest, MipmapMode.None);
  const shader = effect.makeShaderWithChildren(
    [columnCount, rowCount, computeRowCurvature(block), ...sharedUniforms],
    [samples],
  );
  const paint = Skia.Paint();
  paint.setAntiAlias(false);
  paint.setShader(shader);

  canvas.save();
  canvas.translate(rect.x, rect.y);
  canvas.scale(rect.width / columnCount, rect.height / rowCount);
  canvas.drawRect(Skia.XYWHRect(0, 0, columnCount, rowCount), paint);
  canvas.restore();
  [paint, shader, samples].forEach((resource) => resource.dispose());
}

function drawUnreadableBlock(canvas: SkCanvas, rect: SkRect): void {
  const paint = createFillPaint(VOID_COLOR);
  canvas.drawRect(rect, paint);
  paint.dispose();
}

/** Returns the blocks that have something to shade, nearest to the centre of the view first. */
function listShadedBlocks(
  elevationReader: ElevationReader,
  view: MapView,
  minElevationM: number,
): { block: ElevationBlock; worldBox: Box }[] {
  return elevationReader
    .findBlocks(view.bounds, view.zoom >= MIN_FULL_RESOLUTION_ZOOM ? 'full' : 'coarse')
    .filter(({ maxElevationM, hasVoids }) => hasVoids || (maxElevationM !== null && maxElevationM >= minElevationM))
    .flatMap((block) =>
      listWorldCopies(projectBounds(block.bounds), view.worldBox).map((worldBox) => {
        const center = computeBoxCenter(worldBox);
        return { block, worldBox, distance: Math.hypot(center.x - view.camera.x, center.y - view.camera.y) };
      }),
    )
    .sort((first, second) => first.distance - second.distance)
    .slice(0, MAX_SHADED_BLOCKS);
}

function listColorUniforms(isNight: boolean): number[] {
  const opacity = isNight ? SHADE_OPACITIES.night : SHADE_OPACITIES.day;
  const shadeColors = [mapColors.terrainCaution, mapColors.terrainWarning].map((color) => applyOpacity(color, opacity));
  return [...shadeColors, VOID_COLOR].flatMap((color) => [...Skia.Color(color)]);
}

export function createTerrainLayerBuilder({
  elevationReader,
  cache,
  effect,
  altFt,
}: TerrainLayerOptions): MapLayerBuilder {
  const cautionElevationM = (altFt - CAUTION_CLEARANCE_FT) * METRES_PER_FOOT;
  const warningElevationM = (altFt - WARNING_CLEARANCE_FT) * METRES_PER_FOOT;

  return (view, requestUpdate) => ({
    drawRaster(canvas, projectBox) {
      const sharedUniforms = [cautionElevationM, warningElevationM, ...listColorUniforms(view.isNight)];
      for (const { block, worldBox } of listShadedBlocks(elevationReader, view, cautionElevationM)) {
        cache.requestImage(block.id, () => loadBlockImage(block), requestUpdate);
        const image = cache.getImage(block.id);
        if (image) drawBlock(canvas, projectBox(worldBox), block, image, effect, sharedUniforms);
        else if (image === null) drawUnreadableBlock(canvas, projectBox(worldBox));
      }
    },
  });
}
