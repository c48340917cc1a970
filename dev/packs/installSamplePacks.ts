import { packsEndpoint } from '../../src/contract/packsEndpoint';
import { listRegionPacks, type PublishedRegion } from '../../src/domain/packs/dataPack';
import { downloadPacks } from '../../src/features/packs';
import type { UserScope } from '../../src/services/UserScope';
import { TRAINING_REGION } from '../trainingArea/trainingRegion';

/** Returns Colorado and the world where their sources were present at build time, else the Training Area. */
export async function fetchSampleRegions({ services }: UserScope): Promise<PublishedRegion[]> {
  const { regions } = await services.apiClient.callEndpoint(packsEndpoint, { download: null });
  const regionIds = regions.some(({ id }) => id === 'colorado') ? ['colorado', 'world'] : [TRAINING_REGION.id];
  return regionIds.flatMap((regionId) => regions.filter(({ id }) => id === regionId));
}

/** Installs the sample pilot's packs through the server, as the Data packs screen does. */
export async function installSamplePacks(scope: UserScope, regions: readonly PublishedRegion[]): Promise<void> {
  const failure = await downloadPacks(scope, regions.flatMap(listRegionPacks));
  if (failure) throw new Error(`Download of the sample packs failed: ${failure}`);
}
