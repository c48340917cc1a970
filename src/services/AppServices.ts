import type { ApiClient } from '../api/ApiClient';
import type { AuthService } from './auth/AuthService';
import type { Clock } from './clock/Clock';
import type { DocumentService } from './documents/DocumentService';
import type { FileStore } from './files/FileStore';
import type { NetworkMonitor } from './network/NetworkMonitor';
import type { SubscriptionService } from './subscription/SubscriptionService';

/** Everything that the app needs from the outside world. Each entry point supplies its own implementations. */
export interface AppServices {
  readonly apiClient: ApiClient;
  readonly authService: AuthService;
  readonly clock: Clock;
  /** Returns a random UUID. */
  readonly createId: () => string;
  readonly documentService: DocumentService;
  readonly fileStore: FileStore;
  readonly networkMonitor: NetworkMonitor;
  readonly subscriptionService: SubscriptionService;
}
