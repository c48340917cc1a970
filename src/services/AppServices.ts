import type { ApiClient } from '../api/ApiClient';
import type { AuthService } from './auth/AuthService';
import type { Clock } from './clock/Clock';
import type { CockpitService } from './cockpit/CockpitService';
import type { DocumentService } from './documents/DocumentService';
import type { HtmlView } from './documents/HtmlView';
import type { DownloadService } from './downloads/DownloadService';
import type { FileStore } from './files/FileStore';
import type { FmsLinks } from './fms/FmsLink';
import type { NetworkMonitor } from './network/NetworkMonitor';
import type { OnlineMapView } from './onlineMap/OnlineMapView';
import type { PositionSources } from './position/PositionSource';
import type { SubscriptionService } from './subscription/SubscriptionService';
import type { TraceRecording } from './traceRecording/TraceRecording';

/** Everything that the app needs from the outside world. Each entry point supplies its own implementations. */
export interface AppServices {
  readonly apiClient: ApiClient;
  readonly authService: AuthService;
  readonly clock: Clock;
  readonly cockpit: CockpitService;
  /** Returns a random UUID. */
  readonly createId: () => string;
  readonly documentService: DocumentService;
  readonly downloadService: DownloadService;
  readonly fileStore: FileStore;
  readonly HtmlView: HtmlView;
  readonly fmsLinks: FmsLinks;
  readonly networkMonitor: NetworkMonitor;
  readonly OnlineMapView: OnlineMapView;
  readonly positionSources: PositionSources;
  readonly subscriptionService: SubscriptionService;
  readonly traceRecording: TraceRecording;
}

export type ServerServices = Pick<AppServices, 'apiClient' | 'authService' | 'subscriptionService'>;
export type PlatformServices = Omit<AppServices, keyof ServerServices>;
