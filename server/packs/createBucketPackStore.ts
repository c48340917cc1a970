import type { Storage } from 'firebase-admin/storage';

import { BUCKET_PACK_PREFIX } from '../../src/domain/packs/packPaths';
import type { PackStore } from './PackStore';

export function createBucketPackStore(bucket: ReturnType<Storage['bucket']>): PackStore {
  return {
    async readFile(path) {
      try {
        const [content] = await bucket.file(`${BUCKET_PACK_PREFIX}/${path}`).download();
        return content;
      } catch (error) {
        if (error instanceof Error && 'code' in error && error.code === 404) return null;
        throw error;
      }
    },

    async createSignedUrl(path, expiresAtMs) {
      const file = bucket.file(`${BUCKET_PACK_PREFIX}/${path}`);
      const [url] = await file.getSignedUrl({ version: 'v4', action: 'read', expires: expiresAtMs });
      return url;
    },
  };
}
