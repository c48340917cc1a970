import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { TracesRoutes } from '../config/routes';
import { TraceReplay } from '../features/traces';

export function TraceReplayScreen({ route }: NativeStackScreenProps<TracesRoutes, 'TraceReplay'>): ReactElement {
  return <TraceReplay traceId={route.params.traceId} />;
}
