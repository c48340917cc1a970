import { ApiError } from '../../src/api/ApiError';
import { packsEndpoint, type PacksRequest, type PacksResponse } from '../../src/contract/packsEndpoint';
import { getPackKey, type PublishedRegion, type RegionPack } from '../../src/domain/packs/dataPack';
import { getPackFilePath } from '../../src/domain/packs/packPaths';
import type { FakeApiClient } from './FakeApiClient';
import type { FakeDownloadService } from './FakeDownloadService';

/** Answers the `packs` endpoint of a `FakeApiClient` with URLs that a `FakeDownloadService` serves. */
export class FakePackServer {
  isSubscriptionActive = true;
  private readonly entriesByKey = new Map<string, RegionPack & { contents: readonly Uint8Array[] }>();
  private readonly downloadService: FakeDownloadService;
  private signatureCount = 0;

  constructor(services: { apiClient: FakeApiClient; downloadService: FakeDownloadService }) {
    this.downloadService = services.downloadService;
    services.apiClient.setHandler(packsEndpoint, (request) => this.handleRequest(request));
  }

  /** Replaces the pack's previous build. `contents` is in the order of `pack.files`. */
  publishPack(regionPack: RegionPack, contents: readonly Uint8Array[]): void {
    this.entriesByKey.set(getPackKey(regionPack.pack), { ...regionPack, contents });
  }

  withdrawPacks(): void {
    this.entriesByKey.clear();
  }

  expireUrls(): void {
    this.downloadService.contentByUrl.clear();
  }

  private listRegions(): PublishedRegion[] {
    const regionsById = new Map<string, PublishedRegion>();
    for (const { region, pack } of this.entriesByKey.values()) {
      regionsById.set(region.id, { ...region, packs: [...(regionsById.get(region.id)?.packs ?? []), pack] });
    }
    return [...regionsById.values()];
  }

  private handleRequest({ download }: PacksRequest): PacksResponse {
    if (!download) return { regions: this.listRegions(), downloadUrls: {} };
    if (!this.isSubscriptionActive) throw new ApiError('subscriptionRequired', 'isSubscriptionActive is false');
    const entry = this.entriesByKey.get(getPackKey(download));
    if (entry?.pack.buildId !== download.buildId)
      throw new ApiError('notFound', `buildId ${download.buildId} is not published`);

    this.signatureCount += 1;
    const downloadUrls: Record<string, string> = {};
    entry.pack.files.forEach(({ name }, fileIndex) => {
      const url = `http://127.0.0.1/${getPackFilePath(download, name)}?signature=${this.signatureCount}`;
      this.downloadService.contentByUrl.set(url, entry.contents[fileIndex] ?? new Uint8Array());
      downloadUrls[name] = url;
    });
    return { regions: this.listRegions(), downloadUrls };
  }
}
