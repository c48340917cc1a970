import { generateKeyPairSync } from 'node:crypto';

import { cert, initializeApp } from 'firebase-admin/app';
import { getStorage } from 'firebase-admin/storage';
import { expect, it } from 'vitest';

import { createBucketPackStore } from './createBucketPackStore';

it('signs a v4 URL for the file under the pack prefix', async () => {
  // With a private key the SDK signs locally and makes no request.
  const privateKey = generateKeyPairSync('rsa', { modulusLength: 2048 })
    .privateKey.export({ type: 'pkcs8', format: 'pem' })
    .toString();
  const app = initializeApp({
    credential: cert({ projectId: 'demo-hoverline', clientEmail: 'signer@hoverline.test', privateKey }),
  });
  const packStore = createBucketPackStore(getStorage(app).bucket('demo-bucket'));

  const url = new URL(await packStore.createSignedUrl('alps/map/1/map.pmtiles', Date.now() + 3_600_000));

  expect(url.pathname).toBe('/demo-bucket/packs/alps/map/1/map.pmtiles');
  expect(url.searchParams.get('X-Goog-Algorithm')).toBe('GOOG4-RSA-SHA256');
});
