import { act } from '@testing-library/react-native';

import type { LatLon } from '../../../src/domain/geodesy/latLon';
import type { Mission } from '../../../src/domain/mission/mission';
import type { PositionFix, PositionSourceKind } from '../../../src/domain/position/positionFix';
import { downloadPacks } from '../../../src/features/packs';
import type { UserScope } from '../../../src/services/UserScope';
import { FakePackServer } from '../../services/FakePackServer';
import { createAircraftFixture } from '../aircraftFixtures';
import { createFakeServices, type FakeServices } from '../createFakeServices';
import { createOffsetMission, getOffsetPosition } from '../flightFixtures';
import { createFixFixture } from '../positionFixtures';
import { publishTrainingArea } from '../trainingAreaFixtures';
import { pressButton, pressControl, renderApp } from './renderApp';

/** A, then B 10 NM north, then C 10 NM east of B, in the Training Area. */
export const FLIGHT_MISSION: Mission = { ...createOffsetMission([0, 10], [10, 10]), status: 'planned' };

interface RenderFlightOptions {
  readonly mission?: Mission | null;
  readonly device?: 'tablet' | 'phone';
  /** The Training Area pack to install. */
  readonly packKind?: 'navdb' | 'elevation';
}

/** Needs jest's fake timers. */
export function createFlightDriver(services: FakeServices) {
  async function advanceTime(durationMs: number) {
    services.clock.advanceTime(durationMs);
    await act(async () => jest.advanceTimersByTime(durationMs));
  }

  async function emitFix(fields: LatLon & Partial<PositionFix>, source: PositionSourceKind = 'onboard') {
    await act(async () => services.positionSources[source].emitFix(createFixFixture(fields)));
  }

  /** Emits one fix every 2 s along the first leg, at 180 kt. It runs no timer, so the map draws no frame. */
  async function flyNorth(startNorthNm: number, fixCount: number) {
    for (let fixIndex = 0; fixIndex < fixCount; fixIndex += 1) {
      services.clock.advanceTime(2000);
      await emitFix({ ...getOffsetPosition([0, startNorthNm + fixIndex * 0.1]), gsKt: 180 });
    }
  }

  return { advanceTime, emitFix, flyNorth };
}

/** Launches the app and opens `mission` on the in-flight screen. */
export async function renderFlight({ mission = FLIGHT_MISSION, device, packKind }: RenderFlightOptions = {}) {
  const services = createFakeServices();

  async function installPack(scope: UserScope) {
    const regionPacks = await publishTrainingArea(new FakePackServer(services));
    await downloadPacks(
      scope,
      regionPacks.filter(({ pack }) => pack.kind === packKind),
    );
  }

  const { scope } = await renderApp({
    services,
    device,
    aircraft: [createAircraftFixture({ id: FLIGHT_MISSION.aircraftId })],
    missions: mission ? [mission] : [],
    seedData: packKind && installPack,
  });
  await pressControl('tab', 'Fly');
  if (mission) {
    await pressButton('Choose mission');
    await pressButton(mission.name);
  }
  return { services, scope, ...createFlightDriver(services) };
}
