import type { PlatformServices } from '../../src/services/AppServices';
import { createTraceWriter } from '../../src/services/traceRecording/createTraceWriter';
import { offlineSwitchMonitor } from '../panel/devSettingsStore';
import { simulatedClock, simulatedPositionSources } from '../simulator/simulatedHardware';
import { browserDocumentService } from './browserDocumentService';
import { createBrowserFileStore } from './createBrowserFileStore';
import { createFetchDownloadService } from './createFetchDownloadService';
import { FakeBackgroundLocation } from './FakeBackgroundLocation';
import { FakeCockpitService } from './FakeCockpitService';
import { GraticuleMapView } from './GraticuleMapView';
import { simulatedFmsLink } from './simulatedFmsLink';
import { IframeHtmlView } from './IframeHtmlView';

/** Stand-ins for the device's hardware and native modules. */
export function createBrowserServices(): PlatformServices {
  const fileStore = createBrowserFileStore();
  const clock = simulatedClock;
  return {
    clock,
    cockpit: new FakeCockpitService(),
    createId: () => crypto.randomUUID(),
    documentService: browserDocumentService,
    downloadService: createFetchDownloadService(fileStore, offlineSwitchMonitor),
    fileStore,
    HtmlView: IframeHtmlView,
    fmsLinks: { cable: simulatedFmsLink, wireless: simulatedFmsLink },
    networkMonitor: offlineSwitchMonitor,
    OnlineMapView: GraticuleMapView,
    positionSources: simulatedPositionSources,
    traceRecording: { writer: createTraceWriter(fileStore, clock), backgroundLocation: new FakeBackgroundLocation() },
  };
}
