import type { PlatformServices } from '../../src/services/AppServices';
import { systemClock } from '../../src/services/clock/systemClock';
import { createTraceWriter } from '../../src/services/traceRecording/createTraceWriter';
import { offlineSwitchMonitor } from '../panel/devSettingsStore';
import { browserDocumentService } from './browserDocumentService';
import { createBrowserFileStore } from './createBrowserFileStore';
import { createFetchDownloadService } from './createFetchDownloadService';
import { FakeBackgroundLocation } from './FakeBackgroundLocation';
import { FakeCockpitService } from './FakeCockpitService';
import { FakePositionSources } from './FakePositionSources';
import { GraticuleMapView } from './GraticuleMapView';

/** Stand-ins for the device's hardware and native modules. */
export function createBrowserServices(): PlatformServices {
  const fileStore = createBrowserFileStore();
  const clock = systemClock;
  return {
    clock,
    cockpit: new FakeCockpitService(),
    createId: () => crypto.randomUUID(),
    documentService: browserDocumentService,
    downloadService: createFetchDownloadService(fileStore, offlineSwitchMonitor),
    fileStore,
    networkMonitor: offlineSwitchMonitor,
    OnlineMapView: GraticuleMapView,
    positionSources: new FakePositionSources(),
    traceRecording: { writer: createTraceWriter(fileStore, clock), backgroundLocation: new FakeBackgroundLocation() },
  };
}
