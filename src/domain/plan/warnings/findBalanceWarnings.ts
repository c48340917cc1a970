import type { Balance } from '../../loading/assessBalance';
import type { PlanContext } from '../planContext';
import type { PlanState } from '../planStep';
import type { NoCgData, OutsideEnvelope, WarningCause } from '../warningCause';
import { getStateWaypointIds, mergeFindings, type Finding } from './mergeFindings';

type Direction = OutsideEnvelope['direction'];

/** Leaves out a direction that only repeats an overweight or a longitudinal fault. */
function listOutsideDirections({ longitudinal, lateral, overweightKg }: Balance): Direction[] {
  const directions: Direction[] = [];
  const isOutsideLongitudinally = longitudinal !== 'inside' && longitudinal !== 'noData';
  if (isOutsideLongitudinally && !(longitudinal === 'overweight' && overweightKg > 0)) directions.push(longitudinal);
  if (lateral === 'left' || lateral === 'right') directions.push(lateral);
  if (lateral === 'outside' && !isOutsideLongitudinally && overweightKg === 0) directions.push(lateral);
  return directions;
}

/** An item without an arm, and fuel above capacity, have warnings of their own. */
function findMissingCgData({ balance, load }: PlanState, { model, aircraft }: PlanContext): NoCgData['missing'] | null {
  if (model.envelope.length === 0) return 'envelope';
  if (balance.armM === null) {
    return load.zeroFuelLoad.momentKgM !== null && balance.fuelKg <= aircraft.maxFuelKg ? 'fuelArm' : null;
  }
  if (model.lateralEnvelope === null) return 'lateralEnvelope';
  return balance.lateralArmM === null ? 'lateralArm' : null;
}

function isInsideLimits({ longitudinal, lateral, overweightKg }: Balance): boolean {
  return longitudinal === 'inside' && lateral === 'inside' && overweightKg === 0;
}

/** Checks weight and CG in every state, and at the zero-fuel weight of every load. */
export function findBalanceWarnings(states: readonly PlanState[], context: PlanContext): WarningCause[] {
  const findings: Finding[] = [];
  const zeroFuelFindings: Finding[] = [];

  for (const state of states) {
    const { balance } = state;
    const { zeroFuelBalance } = state.load;
    if (isInsideLimits(balance) && isInsideLimits(zeroFuelBalance)) continue;

    const waypointIds = getStateWaypointIds(state, context.mission);
    const missing = findMissingCgData(state, context);
    if (missing) findings.push({ cause: { kind: 'noCgData', waypointIds, missing }, key: missing });
    if (balance.overweightKg > 0) {
      findings.push({ cause: { kind: 'overMtow', waypointIds, balance }, magnitude: balance.overweightKg });
    }
    for (const direction of listOutsideDirections(balance)) {
      findings.push({
        cause: { kind: 'outsideEnvelope', waypointIds, direction, balance, isZeroFuelOnly: false },
        key: direction,
      });
    }
    for (const direction of listOutsideDirections(zeroFuelBalance)) {
      zeroFuelFindings.push({
        cause: { kind: 'outsideEnvelope', waypointIds, direction, balance: zeroFuelBalance, isZeroFuelOnly: true },
        key: direction,
      });
    }
  }

  const plannedKeys = new Set(findings.map(({ key }) => key));
  return mergeFindings([...findings, ...zeroFuelFindings.filter(({ key }) => !plannedKeys.has(key))]);
}
