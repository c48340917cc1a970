import { aircraftSchema } from '../../contract/aircraftSchema';
import { missionSchema } from '../../contract/missionSchema';
import { traceSchema } from '../../contract/traceSchema';
import { userPointSchema } from '../../contract/userPointSchema';
import type { Aircraft } from '../../domain/aircraft/aircraft';
import type { Mission } from '../../domain/mission/mission';
import type { Trace } from '../../domain/traces/trace';
import type { UserPoint } from '../../domain/userPoints/userPoint';
import { memoizeByScope } from '../../services/UserScope';
import { createRecordStore } from './createRecordStore';

export const getMissionStore = memoizeByScope((scope) =>
  createRecordStore<Mission>(scope, 'missions', { formatVersion: 1, schema: missionSchema }),
);

export const getAircraftStore = memoizeByScope((scope) =>
  createRecordStore<Aircraft>(scope, 'aircraft', { formatVersion: 1, schema: aircraftSchema }),
);

export const getUserPointStore = memoizeByScope((scope) =>
  createRecordStore<UserPoint>(scope, 'userPoints', { formatVersion: 1, schema: userPointSchema }),
);

export const getTraceStore = memoizeByScope((scope) =>
  createRecordStore<Trace>(scope, 'traces', { formatVersion: 1, schema: traceSchema }),
);
