import type { SkImage } from '@shopify/react-native-skia';
import { describe, expect, it, vi } from 'vitest';

import { createImageCache, type ImageCache } from './createImageCache';
import { resolveTile } from './resolveTile';
import { listTiles, wrapTile, type TileAddress } from './tileGrid';

describe('listTiles', () => {
  it('continues with column 0 east of the antimeridian', () => {
    const tiles = listTiles({ left: 0.8, top: 0.3, right: 1.1, bottom: 0.4 }, 2);

    expect(tiles.map(wrapTile)).toEqual([
      { zoom: 2, x: 3, y: 1 },
      { zoom: 2, x: 0, y: 1 },
    ]);
  });

  it('lists no row beyond the poles', () => {
    expect(listTiles({ left: 0.1, top: -0.6, right: 0.2, bottom: 1.6 }, 1).map(({ y }) => y)).toEqual([0, 1]);
  });

  it('lists the central tile first', () => {
    expect(listTiles({ left: 0.1, top: 0.1, right: 0.7, bottom: 0.7 }, 2)[0]).toEqual({ zoom: 2, x: 1, y: 1 });
  });
});

describe('resolveTile', () => {
  const TILE = { zoom: 12, x: 853, y: 1565 };

  function createLoader(imagesByZoom: Record<number, string | null>) {
    return { getImage: ({ zoom }: TileAddress) => imagesByZoom[zoom], requestImage: vi.fn() };
  }

  it('returns the nearest loaded ancestor while the tile loads', () => {
    const resolved = resolveTile(TILE, 0, createLoader({ 8: 'zoom 8', 10: 'zoom 10' }));

    expect(resolved).toEqual({ image: 'zoom 10', imageTile: { zoom: 10, x: 213, y: 391 } });
  });

  it('requests only the tile itself when nothing is loaded', () => {
    const loader = createLoader({});

    resolveTile(TILE, 0, loader);

    expect(loader.requestImage.mock.calls).toEqual([[TILE]]);
  });

  it('requests the parent of a tile that the pack lacks', () => {
    const loader = createLoader({ 12: null });

    resolveTile(TILE, 0, loader);

    expect(loader.requestImage.mock.calls).toEqual([[{ zoom: 11, x: 426, y: 782 }]]);
  });
});

describe('createImageCache', () => {
  const createImage = () => ({ dispose: vi.fn() }) as unknown as SkImage;

  function loadIntoCache(cache: ImageCache, key: string, loadImage: () => Promise<SkImage>): Promise<void> {
    return new Promise((resolve) => cache.requestImage(key, loadImage, resolve));
  }

  it('disposes the least recently used image past its limit', async () => {
    const cache = createImageCache(2);
    const images = [createImage(), createImage(), createImage()];
    await loadIntoCache(cache, 'a', async () => images[0]);
    await loadIntoCache(cache, 'b', async () => images[1]);
    cache.getImage('a');

    await loadIntoCache(cache, 'c', async () => images[2]);

    expect(images.map(({ dispose }) => vi.mocked(dispose).mock.calls.length)).toEqual([0, 1, 0]);
  });

  it('reports an unreadable image as missing', async () => {
    const cache = createImageCache(2);

    await loadIntoCache(cache, 'a', () => Promise.reject(new Error('EIO')));

    expect(cache.getImage('a')).toBeNull();
  });

  it('starts at most 8 loads at a time', () => {
    const cache = createImageCache(100);
    const loadImage = vi.fn(async () => createImage());

    for (let index = 0; index < 20; index++) cache.requestImage(String(index), loadImage, vi.fn());

    expect(loadImage).toHaveBeenCalledTimes(8);
  });
});
