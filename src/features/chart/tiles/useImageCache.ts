import { useEffect, useState } from 'react';

import { createImageCache, type ImageCache } from './createImageCache';

export function useImageCache(maxImageCount: number): ImageCache {
  const [cache] = useState(() => createImageCache(maxImageCount));
  useEffect(() => cache.clearImages, [cache]);
  return cache;
}
