import type { SkImage } from '@shopify/react-native-skia';
import { LRUCache } from 'lru-cache';

export interface ImageCache {
  /** Null means that the image does not exist or could not be read; undefined, that it is not loaded. */
  getImage(key: string): SkImage | null | undefined;
  /**
   * Starts `loadImage` unless the key is cached or the concurrency limit is reached. Nothing is queued: when a load
   * settles, the latest `onSettled` runs, and its caller requests what it still needs.
   */
  requestImage(key: string, loadImage: () => Promise<SkImage | null>, onSettled: () => void): void;
  clearImages(): void;
}

/** This also limits how many new textures one frame uploads. */
const MAX_CONCURRENT_LOADS = 8;
const FAILED_LOAD_RETRY_MS = 10_000;

/** Disposing an evicted image is safe while it is on screen, because a recorded picture holds its own reference. */
export function createImageCache(maxImageCount: number): ImageCache {
  const entries = new LRUCache<string, { readonly image: SkImage | null }>({
    max: maxImageCount,
    dispose: ({ image }) => image?.dispose(),
  });
  const pendingKeys = new Set<string>();
  let notifySettled: (() => void) | null = null;

  return {
    getImage: (key) => entries.get(key)?.image,
    requestImage(key, loadImage, onSettled) {
      notifySettled = onSettled;
      if (entries.has(key) || pendingKeys.has(key) || pendingKeys.size >= MAX_CONCURRENT_LOADS) return;

      pendingKeys.add(key);
      void loadImage()
        .then(
          (image) => entries.set(key, { image }),
          () => entries.set(key, { image: null }, { ttl: FAILED_LOAD_RETRY_MS }),
        )
        .then(() => {
          pendingKeys.delete(key);
          notifySettled?.();
        });
    },
    clearImages: () => entries.clear(),
  };
}
