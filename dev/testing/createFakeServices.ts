import type { AppServices } from '../../src/services/AppServices';
import { createTraceWriter } from '../../src/services/traceRecording/createTraceWriter';
import type { TraceRecording } from '../../src/services/traceRecording/TraceRecording';
import { FakeApiClient } from '../services/FakeApiClient';
import { FakeAuthService } from '../services/FakeAuthService';
import { FakeBackgroundLocation } from '../services/FakeBackgroundLocation';
import { FakeClock } from '../services/FakeClock';
import { FakeCockpitService } from '../services/FakeCockpitService';
import { FakeDocumentService } from '../services/FakeDocumentService';
import { FakeDownloadService } from '../services/FakeDownloadService';
import { FakeFmsLink } from '../services/FakeFmsLink';
import { FakeNetworkMonitor } from '../services/FakeNetworkMonitor';
import { FakePositionSources } from '../services/FakePositionSources';
import { FakeSubscriptionService } from '../services/FakeSubscriptionService';
import { MemoryFileStore } from '../services/MemoryFileStore';

export interface FakeServices extends AppServices {
  readonly apiClient: FakeApiClient;
  readonly authService: FakeAuthService;
  readonly clock: FakeClock;
  readonly cockpit: FakeCockpitService;
  readonly documentService: FakeDocumentService;
  readonly downloadService: FakeDownloadService;
  readonly fileStore: MemoryFileStore;
  readonly fmsLinks: { readonly cable: FakeFmsLink; readonly wireless: FakeFmsLink };
  readonly networkMonitor: FakeNetworkMonitor;
  readonly positionSources: FakePositionSources;
  readonly subscriptionService: FakeSubscriptionService;
  readonly traceRecording: TraceRecording & { readonly backgroundLocation: FakeBackgroundLocation };
}

let createdIdCount = 0;

/** Passing the `fileStore` of earlier services simulates a restart of the app. */
export function createFakeServices(fileStore: MemoryFileStore = new MemoryFileStore()): FakeServices {
  const clock = new FakeClock();
  return {
    apiClient: new FakeApiClient(),
    authService: new FakeAuthService(),
    clock,
    cockpit: new FakeCockpitService(),
    createId: () => `00000000-0000-4000-8000-${String(++createdIdCount).padStart(12, '0')}`,
    documentService: new FakeDocumentService(),
    downloadService: new FakeDownloadService(fileStore),
    fileStore,
    HtmlView: () => null,
    fmsLinks: { cable: new FakeFmsLink(), wireless: new FakeFmsLink() },
    networkMonitor: new FakeNetworkMonitor(),
    OnlineMapView: () => null,
    positionSources: new FakePositionSources(),
    subscriptionService: new FakeSubscriptionService(),
    traceRecording: { writer: createTraceWriter(fileStore, clock), backgroundLocation: new FakeBackgroundLocation() },
  };
}
