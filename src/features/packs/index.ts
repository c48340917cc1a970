export { downloadPacks } from './downloads/packDownloader';
export {
  useArePacksLoaded,
  useElevationReader,
  useExpiredNavdbPacks,
  useInstalledPacks,
  useNavdb,
  useTileSources,
} from './library/usePackLibrary';
export { DataPackManager } from './list/DataPackManager';
export { MissingRegionOffer } from './MissingRegionOffer';
export { NotCurrentBanner } from './NotCurrentBanner';
export { formatPackVersion } from './packFormatters';
