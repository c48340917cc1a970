import { packsEndpoint, type PacksRequest, type PacksResponse } from '../../src/contract/packsEndpoint';
import { findPublishedPack, type PublishedPack } from '../../src/domain/packs/dataPack';
import { getPackDirectory, getPackFilePath } from '../../src/domain/packs/packPaths';
import { MS_PER_HOUR } from '../../src/domain/units/conversionFactors';
import { assertActiveSubscription } from '../accounts/subscriptions';
import type { UserHandler } from '../http/EndpointHandler';
import { HttpError } from '../http/HttpError';
import type { ServerDependencies } from '../ServerDependencies';
import { readPublishedRegions } from './readPublishedRegions';

const URL_LIFETIME_MS = MS_PER_HOUR;

async function createDownloadUrls(
  { packStore, getNowMs }: ServerDependencies,
  pack: PublishedPack,
): Promise<Record<string, string>> {
  const expiresAtMs = getNowMs() + URL_LIFETIME_MS;
  const entries = pack.files.map(
    async ({ name }) => [name, await packStore.createSignedUrl(getPackFilePath(pack, name), expiresAtMs)] as const,
  );
  return Object.fromEntries(await Promise.all(entries));
}

export const packsHandler: UserHandler<PacksRequest, PacksResponse> = {
  endpoint: packsEndpoint,
  access: 'signedIn',
  maxBodyBytes: 1_024,
  maxRequestsPerHour: 1_000,
  async handleRequest({ download }, { dependencies, userId }) {
    const regions = await readPublishedRegions(dependencies.packStore);
    if (download === null) return { regions, downloadUrls: {} };

    await assertActiveSubscription(dependencies, userId);
    const pack = findPublishedPack(regions, download);
    if (pack === null) throw new HttpError('notFound', `The catalogue does not list ${getPackDirectory(download)}`);
    return { regions, downloadUrls: await createDownloadUrls(dependencies, pack) };
  },
};
