import { isWorldwideBox } from '../geodesy/boxIntersection';
import {
  getPackKey,
  isPackExpired,
  PACK_KINDS,
  type PackKind,
  type PublishedPack,
  type Region,
  type RegionPack,
} from './dataPack';
import type { PackDownload } from './packDownload';

export type PackState = 'none' | 'downloading' | 'installed' | 'expired';
export type DownloadAction = 'resume' | 'update' | 'download';
export type RegionStatus = PackState | 'stopped' | 'damaged' | 'updateAvailable' | 'partlyInstalled';

/** One pack as the user sees it. Its version is the one on the device, or else the one to download. */
export interface DataPack extends PublishedPack {
  readonly state: PackState;
  readonly isOnDevice: boolean;
  readonly isDamaged: boolean;
  readonly download: PackDownload | null;
  /** The published build, unless it is installed or being downloaded. */
  readonly offer: (RegionPack & { readonly action: DownloadAction }) | null;
}

export interface RegionListing {
  readonly region: Region;
  readonly status: RegionStatus;
  readonly packs: readonly DataPack[];
}

export interface PackInventory {
  readonly publishedPacks: readonly RegionPack[];
  readonly installedPacks: readonly RegionPack[];
  readonly damagedPacks: readonly RegionPack[];
  readonly downloads: readonly PackDownload[];
}

function computePackState(installed: RegionPack | null, download: PackDownload | null, nowMs: number): PackState {
  if (download && download.failure === null) return 'downloading';
  if (!installed) return 'none';
  return isPackExpired(installed.pack, nowMs) ? 'expired' : 'installed';
}

function selectDownloadAction(
  installed: RegionPack | null,
  download: PackDownload | null,
  published: RegionPack,
): DownloadAction {
  if (download?.pack.buildId === published.pack.buildId) return 'resume';
  return installed ? 'update' : 'download';
}

function createDataPack(inventory: PackInventory, regionId: string, kind: PackKind, nowMs: number): DataPack | null {
  const findEntry = <Entry extends RegionPack>(entries: readonly Entry[]): Entry | null =>
    entries.find(({ pack }) => getPackKey(pack) === getPackKey({ regionId, kind })) ?? null;
  const published = findEntry(inventory.publishedPacks);
  const installed = findEntry(inventory.installedPacks);
  const damaged = findEntry(inventory.damagedPacks);
  const download = findEntry(inventory.downloads);
  const shownEntry = installed ?? damaged ?? published ?? download;
  if (!shownEntry) return null;

  const state = computePackState(installed, download, nowMs);
  const isOffered = published !== null && state !== 'downloading' && published.pack.buildId !== installed?.pack.buildId;
  return {
    ...shownEntry.pack,
    state,
    isOnDevice: installed !== null || damaged !== null,
    isDamaged: damaged !== null,
    download,
    offer: isOffered ? { ...published, action: selectDownloadAction(installed, download, published) } : null,
  };
}

/** The most urgent condition of any pack is the region's. */
function computeRegionStatus(packs: readonly DataPack[]): RegionStatus {
  if (packs.some(({ state }) => state === 'downloading')) return 'downloading';
  if (packs.some(({ download }) => download !== null)) return 'stopped';
  if (packs.some(({ isDamaged }) => isDamaged)) return 'damaged';
  if (packs.some(({ state }) => state === 'expired')) return 'expired';
  if (packs.some(({ offer }) => offer?.action === 'update')) return 'updateAvailable';
  if (packs.every(({ isOnDevice }) => isOnDevice)) return 'installed';
  return packs.some(({ isOnDevice }) => isOnDevice) ? 'partlyInstalled' : 'none';
}

function compareRegions(first: Region, second: Region): number {
  const worldOrder = Number(isWorldwideBox(second.bounds)) - Number(isWorldwideBox(first.bounds));
  return worldOrder || first.name.localeCompare(second.name);
}

/** Lists every region that is published or has a pack on the device: the world first, then by name. */
export function listRegions(inventory: PackInventory, nowMs: number): RegionListing[] {
  const { publishedPacks, installedPacks, damagedPacks, downloads } = inventory;
  // Later entries take precedence, so the coverage shown is that of the installed data.
  const entries = [...downloads, ...publishedPacks, ...damagedPacks, ...installedPacks];
  return [...new Map(entries.map(({ region }) => [region.id, region])).values()].sort(compareRegions).map((region) => {
    const packs = PACK_KINDS.flatMap((kind) => createDataPack(inventory, region.id, kind, nowMs) ?? []);
    return { region, status: computeRegionStatus(packs), packs };
  });
}
