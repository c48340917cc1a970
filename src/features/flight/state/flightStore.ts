import { createStore, useStore } from 'zustand';

import { createFlightContext, type Flight, type FlightContext, NO_FLIGHT } from '../../../domain/guidance/flight';
import type { MissionPlan } from '../../../domain/plan/missionPlan';
import { useUserScope } from '../../../hooks/useUserScope';
import { memoizeByScope, type UserScope } from '../../../services/UserScope';
import { createPersistedStore } from '../../records';
import { getFlightClock } from '../position/positionStore';
import { flightSchema } from './flightSchema';

export const getFlightStore = memoizeByScope((scope) =>
  createPersistedStore<Flight>(scope, {
    name: 'flight',
    formatVersion: 1,
    schema: flightSchema,
    initialValue: NO_FLIGHT,
  }),
);

/** A plan arrives a render after its mission, so one for any other mission is dropped. */
function deriveContext(flight: Flight, plan: MissionPlan | null): FlightContext {
  return createFlightContext(flight, plan?.mission === flight.mission ? plan : null);
}

export const getFlightContextStore = memoizeByScope((scope) => {
  const flightStore = getFlightStore(scope);
  const store = createStore<FlightContext>(() => deriveContext(flightStore.getState().value, null));
  flightStore.subscribe(({ value }) => store.setState(({ plan }) => deriveContext(value, plan)));
  return store;
});

export function setFlightPlan(scope: UserScope, plan: MissionPlan | null): void {
  getFlightContextStore(scope).setState(({ flight }) => deriveContext(flight, plan));
}

/** Writes nothing when `computeFlight` returns the current flight. */
export function updateFlight(scope: UserScope, computeFlight: (context: FlightContext, nowMs: number) => Flight): void {
  const context = getFlightContextStore(scope).getState();
  const flight = computeFlight(context, getFlightClock(scope).getTimeMs());
  if (flight !== context.flight) void getFlightStore(scope).updateValue(() => flight);
}

export function useFlight<Selection>(selectState: (context: FlightContext) => Selection): Selection {
  return useStore(getFlightContextStore(useUserScope()), selectState);
}
