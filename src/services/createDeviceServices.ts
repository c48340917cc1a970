import { randomUUID } from 'expo-crypto';

import type { PlatformServices } from './AppServices';
import { systemClock } from './clock/systemClock';
import { deviceCockpitService } from './cockpit/deviceCockpitService';
import { createDeviceDocumentService } from './documents/createDeviceDocumentService';
import { DeviceHtmlView } from './documents/DeviceHtmlView';
import { createDeviceDownloadService } from './downloads/createDeviceDownloadService';
import { createDeviceFileStore } from './files/createDeviceFileStore';
import { cardReaderLink } from './fms/cardReaderLink';
import { webDavLink } from './fms/webDavLink';
import { createDeviceNetworkMonitor } from './network/createDeviceNetworkMonitor';
import { GoogleMapView } from './onlineMap/GoogleMapView';
import { devicePositionSources } from './position/devicePositionSources';
import { deviceTraceRecording } from './traceRecording/deviceTraceRecording';

export function createDeviceServices(): PlatformServices {
  return {
    clock: systemClock,
    cockpit: deviceCockpitService,
    createId: randomUUID,
    documentService: createDeviceDocumentService(),
    downloadService: createDeviceDownloadService(),
    fileStore: createDeviceFileStore(),
    HtmlView: DeviceHtmlView,
    fmsLinks: { cable: cardReaderLink, wireless: webDavLink },
    networkMonitor: createDeviceNetworkMonitor(),
    OnlineMapView: GoogleMapView,
    positionSources: devicePositionSources,
    traceRecording: deviceTraceRecording,
  };
}
