import { expect, it } from 'vitest';

import { createSignedInClient, emulatorDependencies } from '../../dev/testing/serverFixtures';
import { packsEndpoint } from '../../src/contract/packsEndpoint';
import { CATALOGUE_PATH, getPackFilePath } from '../../src/domain/packs/packPaths';

const { packStore } = emulatorDependencies;

it('returns a URL that serves a byte range of the pack file', async () => {
  const { apiClient } = await createSignedInClient();
  const { regions } = await apiClient.callEndpoint(packsEndpoint, { download: null });
  const { regionId, kind, buildId } = regions.at(-1)?.packs[0] ?? expect.unreachable();
  const download = { regionId, kind, buildId };

  const { downloadUrls } = await apiClient.callEndpoint(packsEndpoint, { download });

  const [fileName, url] = Object.entries(downloadUrls)[0] ?? expect.unreachable();
  const response = await fetch(url, { headers: { Range: 'bytes=4-19' } });
  const fileContent = await packStore.readFile(getPackFilePath(download, fileName));
  expect(response.status).toBe(206);
  expect(Buffer.from(await response.arrayBuffer())).toEqual(fileContent?.subarray(4, 20));
});

it('returns 404 for a build that the catalogue does not list', async () => {
  const { apiClient } = await createSignedInClient();

  const response = apiClient.callEndpoint(packsEndpoint, {
    download: { regionId: 'unlisted', kind: 'map', buildId: '1' },
  });

  await expect(response).rejects.toMatchObject({ code: 'notFound' });
});

it('serves no file for an expired URL', async () => {
  const url = await packStore.createSignedUrl(CATALOGUE_PATH, Date.now() - 1);

  expect((await fetch(url)).status).toBe(403);
});

it('serves no file for a URL that was signed for another path', async () => {
  const url = await packStore.createSignedUrl('other.json', Date.now() + 60_000);

  expect((await fetch(url.replace('other.json', CATALOGUE_PATH))).status).toBe(403);
});
