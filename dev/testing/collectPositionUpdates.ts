import { onTestFinished } from 'vitest';

import type { PositionFix } from '../../src/domain/position/positionFix';
import type { LinkStatus, PositionSource } from '../../src/services/position/PositionSource';

interface PositionUpdates {
  readonly fixes: PositionFix[];
  readonly statuses: LinkStatus[];
  stopUpdates(): void;
}

/** Starts `source` for the duration of the current Vitest test. The arrays grow as updates arrive. */
export function collectPositionUpdates(source: PositionSource): PositionUpdates {
  const fixes: PositionFix[] = [];
  const statuses: LinkStatus[] = [];
  const stopUpdates = source.startUpdates({
    onFixes: (batch) => fixes.push(...batch),
    onStatus: (status) => statuses.push(status),
  });
  onTestFinished(stopUpdates);
  return { fixes, statuses, stopUpdates };
}
