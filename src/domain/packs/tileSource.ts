import type { BoundingBox } from '../geodesy/boundingBox';

/** Edge of a tile image. The map draws it at half this size in dp. */
export const TILE_IMAGE_SIZE_PX = 512;

/** The Web Mercator tiles of one map pack. Pixels outside `bounds` are transparent. */
export interface TileSource {
  /** Changes with the pack's version. */
  readonly id: string;
  readonly bounds: BoundingBox;
  /** True for the overview that covers the globe. */
  readonly isWorld: boolean;
  readonly minZoom: number;
  readonly maxZoom: number;
  /** Credit that the map must show while it draws these tiles; empty when none is required. */
  readonly attribution: string;
  /** Returns an encoded WebP image, or null where the pack has no tile. `y` counts from the north. */
  readTile(zoom: number, x: number, y: number): Promise<Uint8Array | null>;
}
