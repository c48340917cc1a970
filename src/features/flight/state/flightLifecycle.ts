import { z } from 'zod';

import { type FlightContext, isUnderway, NO_FLIGHT } from '../../../domain/guidance/flight';
import { MS_PER_HOUR } from '../../../domain/units/conversionFactors';
import { memoizeByScope, type UserScope } from '../../../services/UserScope';
import { createPersistedStore, getMissionStore, getTraceStore } from '../../records';
import { getPositionSettingsStore } from '../position/positionSettingsStore';
import { getFlightClock } from '../position/positionStore';
import { resumeRecording, startBackgroundRecording, stopRecording } from '../recording/recordingActions';
import { getLiveTraceStore, getRecordingStore } from '../recording/recordingStore';
import { recoverRecording } from '../recording/recoverRecording';
import { getFlightSettingsStore } from './flightSettingsStore';
import { getFlightContextStore, getFlightStore, updateFlight } from './flightStore';

/** Longer than any turnaround, and shorter than a night. */
const FLIGHT_IDLE_TIMEOUT_MS = 6 * MS_PER_HOUR;

/** A document of its own, so that the update each minute does not rewrite the flight's mission. */
const getActivityStore = memoizeByScope((scope) =>
  createPersistedStore(scope, {
    name: 'flightActivity',
    formatVersion: 1,
    schema: z.object({ activeAtMs: z.number(), isOnScreen: z.boolean() }).nullable(),
    initialValue: null,
  }),
);

/** True while guidance has to follow the aircraft, whichever screen is open. */
export function isGuiding(context: FlightContext): boolean {
  return context.active !== null && isUnderway(context);
}

/** Saves a running trace, clears the mission, guidance and fuel estimate, and unmutes the alerts. */
export async function endFlight(scope: UserScope): Promise<void> {
  await stopRecording(scope);
  updateFlight(scope, () => NO_FLIGHT);
  await getFlightSettingsStore(scope).updateValue((settings) => ({ ...settings, isMuted: false }));
}

export async function recordFlightActivity(scope: UserScope, isOnScreen: boolean): Promise<void> {
  await endIdleFlight(scope);
  await getActivityStore(scope).updateValue(() => ({ activeAtMs: getFlightClock(scope).getTimeMs(), isOnScreen }));
}

export function isFlightOnScreen(scope: UserScope): boolean {
  return getActivityStore(scope).getState().value?.isOnScreen ?? false;
}

function getLastActivityMs(scope: UserScope): number {
  return Math.max(
    getActivityStore(scope).getState().value?.activeAtMs ?? 0,
    getFlightStore(scope).getState().value.fuel?.updatedAtMs ?? 0,
    getLiveTraceStore(scope).getState().path.at(-1)?.at(-1)?.t ?? 0,
  );
}

function isIdle(scope: UserScope): boolean {
  return getFlightClock(scope).getTimeMs() - getLastActivityMs(scope) > FLIGHT_IDLE_TIMEOUT_MS;
}

function hasStarted(scope: UserScope): boolean {
  return (
    getRecordingStore(scope).getState().value !== null || getFlightStore(scope).getState().value.departedFrom !== null
  );
}

/** Ends a flight that the pilot left running, so that its trace and fuel estimate do not join the next one. */
export async function endIdleFlight(scope: UserScope): Promise<void> {
  if (hasStarted(scope) && isIdle(scope)) await endFlight(scope);
}

/** Reads the stored flight once per scope, from local files only. Resolves to whether to reopen the in-flight screen. */
export const restoreFlight = memoizeByScope(async (scope): Promise<boolean> => {
  const storeGetters = [
    getFlightStore,
    getRecordingStore,
    getActivityStore,
    getFlightSettingsStore,
    getPositionSettingsStore,
  ];
  await Promise.all([
    ...storeGetters.map((getStore) => getStore(scope).waitUntilLoaded()),
    getMissionStore(scope).loadRecords(),
    getTraceStore(scope).loadRecords(),
  ]);
  await recoverRecording(scope);
  await resumeRecording(scope);
  // Without this, a system clock that was set back before the restart would put burned fuel back on board.
  if (hasStarted(scope)) getFlightClock(scope).advanceTo(getLastActivityMs(scope));
  await endIdleFlight(scope);
  void startBackgroundRecording(scope);

  const isRecording = getRecordingStore(scope).getState().value !== null;
  const wasOnScreen = isFlightOnScreen(scope) && !isIdle(scope);
  return isRecording || wasOnScreen || isGuiding(getFlightContextStore(scope).getState());
});
