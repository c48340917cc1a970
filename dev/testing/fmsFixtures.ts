import { buildFmsExport, type FmsExportInput } from '../../src/domain/fms/buildFmsExport';
import type { FmsExport } from '../../src/domain/fms/fmsExport';
import type { Mission, RoutePoint } from '../../src/domain/mission/mission';
import { createPositionPoint, formatPositionName } from '../../src/domain/route/positionPoint';
import type { TransferOptions } from '../../src/services/fms/transferFiles';
import { createRoutePointFixture } from './missionFixtures';
import { createNavdbFixture } from './packFixtures';

export const CENTENNIAL_AIRPORT = createRoutePointFixture({ name: 'KAPA', navRef: 'KAPA', lat: 39.57, lon: -104.85 });

export const USER_WAYPOINT_FILE = { path: 'user.wpt', content: 'LZ,LZ,39.0000000,-105.0000000\r\n' };
export const ROUTE_FILE = { path: 'FPL/TEST.gfp', content: 'FPN/RI:F:N39000W105000:F:N39300W105000:F:N40000W105000' };

/** Returns points 0.01 degree (1.1 km) apart, northbound from N39 W105. */
export function createNamedPoints(names: readonly string[]): RoutePoint[] {
  return names.map((name, index) => createPositionPoint(name, { lat: 39 + index / 100, lon: -105 }));
}

/** Returns WP1, WP2 and so on. */
export function createNumberedPoints(pointCount: number): RoutePoint[] {
  return createNamedPoints(Array.from({ length: pointCount }, (_, index) => formatPositionName(index + 1)));
}

export function buildFmsExportFixture(mission: Mission, overrides: Partial<FmsExportInput> = {}): FmsExport {
  return buildFmsExport({ mission, userPoints: [], version: 'gtn', navdb: createNavdbFixture(), ...overrides });
}

/** By default an overwrite is confirmed. */
export function createTransferOptions(overrides: Partial<TransferOptions> = {}): TransferOptions {
  return {
    address: '',
    signal: new AbortController().signal,
    confirmOverwrite: () => Promise.resolve(true),
    onProgress: () => undefined,
    ...overrides,
  };
}
