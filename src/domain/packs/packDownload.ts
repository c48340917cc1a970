import type { RegionPack } from './dataPack';

/** `interrupted` is a download that was running when the app was closed; `withdrawn` a build that is no longer listed. */
export type DownloadFailure =
  | 'interrupted'
  | 'connection'
  | 'diskFull'
  | 'corrupt'
  | 'subscriptionRequired'
  | 'unauthenticated'
  | 'withdrawn'
  | 'server'
  | 'installation';

/** A download that has not been installed or cancelled. */
export interface PackDownload extends RegionPack {
  readonly downloadedBytes: number;
  /** Null while the download is queued or running. A stopped download keeps its parts and can be resumed. */
  readonly failure: DownloadFailure | null;
}
