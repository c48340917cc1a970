import { memoizeByScope } from '../../services/UserScope';
import {
  getAircraftStore,
  getMissionStore,
  getTraceStore,
  getUserPointStore,
  loadWeatherSet,
  saveWeatherSet,
} from '../records';
import { createTraceAttachments } from './engine/createTraceAttachments';
import { createWeatherAttachments } from './engine/createWeatherAttachments';
import type { SyncContext } from './engine/syncContext';

export const getSyncCollections = memoizeByScope((scope): SyncContext['collections'] => ({
  aircraft: { store: getAircraftStore(scope) },
  userPoints: { store: getUserPointStore(scope) },
  missions: {
    store: getMissionStore(scope),
    attachments: createWeatherAttachments({
      loadWeatherSet: (id) => loadWeatherSet(scope, id),
      saveWeatherSet: (weatherSet) => saveWeatherSet(scope, weatherSet),
    }),
  },
  traces: {
    store: getTraceStore(scope),
    attachments: createTraceAttachments(scope.services.fileStore, scope.directory),
  },
}));
