export { downloadPacks } from './packDownloader';
export { loadInstalledPacks } from './packLibrary';
export {
  useArePacksLoaded,
  useElevationReader,
  useExpiredNavdbPacks,
  useInstalledPacks,
  useNavdb,
  useTileSources,
} from './usePackLibrary';
