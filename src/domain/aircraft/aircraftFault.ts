import type { z } from 'zod';

const FAULT_MESSAGES = {
  unknownTypeModel: 'typeModelId must name an installed type model',
  registrationFormat: 'registration must have 2 to 10 letters, digits or hyphens',
  burnRequired: 'fuelBurnKgPerH is required for a type model with no charted flow',
  aboveCruiseSpeed: 'minCruiseSpeedKt must be <= cruiseSpeedKt',
  belowCruiseSpeed: 'maxCruiseSpeedKt must be >= cruiseSpeedKt',
  farFromEnvelope: 'emptyArmM must be near the arms of the envelope',
  beyondFuelArms: 'maxFuelKg must be <= the last fuelKg of fuelArms',
  tooFewVertices: 'an envelope must have at least 3 distinct vertices',
  selfIntersecting: 'the edges of an envelope must not intersect',
  zeroArea: 'the vertices of an envelope must not be collinear',
  notAscending: 'values must be in strictly ascending order',
  duplicateStation: 'station ids and names must be unique',
  unknownStation: 'seat must be the id of a station',
  sharedSeat: 'two crew members must not have the same seat',
  incompleteTable: 'a hover table must have at least 2 altitudes, 2 temperatures, a cell for each pair and one limit',
  limitRises: 'a hover limit must not rise with altitude or temperature',
  unknownCode: 'the value must consist of ICAO flight plan codes',
  pbnMismatch: 'pbn must be set if and only if equipment contains R',
} as const;

export type AircraftFault = keyof typeof FAULT_MESSAGES;

/** Adds an issue whose `params.fault` lets a form show its own text. */
export function reportFault(context: z.RefinementCtx, path: readonly PropertyKey[], fault: AircraftFault): void {
  context.addIssue({ code: 'custom', path: [...path], message: FAULT_MESSAGES[fault], params: { fault } });
}

export function getIssueFault(issue: z.core.$ZodIssue): AircraftFault | null {
  return issue.code === 'custom' ? (issue.params?.fault ?? null) : null;
}
