import { getAncestorTile, type TileAddress } from './tileGrid';

export interface TileLoader<Image> {
  /** Null for a tile that the source lacks; undefined for one that is not loaded. */
  getImage(tile: TileAddress): Image | null | undefined;
  requestImage(tile: TileAddress): void;
}

/** Returns the tile's image or its nearest loaded ancestor's, and requests the most detailed one that may exist. */
export function resolveTile<Image>(
  tile: TileAddress,
  minZoom: number,
  loader: TileLoader<Image>,
): { readonly image: Image; readonly imageTile: TileAddress } | null {
  let hasRequested = false;
  for (let zoom = tile.zoom; zoom >= minZoom; zoom--) {
    const imageTile = getAncestorTile(tile, zoom);
    const image = loader.getImage(imageTile);
    if (image) return { image, imageTile };
    if (image === undefined && !hasRequested) {
      loader.requestImage(imageTile);
      hasRequested = true;
    }
  }
  return null;
}
