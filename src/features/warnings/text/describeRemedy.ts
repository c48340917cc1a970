import type { Formatters } from '../../../config/createFormatters';
import type { MissionPlan } from '../../../domain/plan/missionPlan';
import type { FuelChange, FuelRemedy, PayloadRemedy, Remedy } from '../../../domain/plan/remedies/remedy';
import { createTextContext, joinNames, type TextContext } from './textContext';

export interface RemedyText {
  readonly label: string;
  /** A sentence that follows the warning's detail. */
  readonly explanation?: string;
}

function formatFuelStop(
  { refuelAction, fuelKg }: FuelChange,
  { plan, formatQuantity }: TextContext,
): { fuel: string; name: string } {
  const { waypoints } = plan.mission;
  const waypoint = refuelAction ? waypoints.find(({ id }) => id === refuelAction.waypointId) : waypoints[0];
  return { fuel: formatQuantity('fuel', fuelKg), name: waypoint?.name ?? '' };
}

function describeFuelRemedy({ changes, aboveReserveKg }: FuelRemedy, context: TextContext): RemedyText {
  const { t, formatQuantity } = context;
  const surplus = formatQuantity('fuel', aboveReserveKg, { rounding: 'down' });
  const [change] = changes;
  if (!change || changes.length > 1) {
    const stops = joinNames(changes.map((stop) => t('remedies.fuelAtStop', formatFuelStop(stop, context))));
    return {
      label: t('remedies.lessFuelAtStops'),
      explanation: t('remedies.lessFuelAtStopsResult', { stops, surplus }),
    };
  }

  const fuel = formatQuantity('fuel', Math.abs(change.changeKg), { rounding: 'up' });
  const startFuelLabel = t(change.changeKg < 0 ? 'remedies.lessFuel' : 'remedies.moreFuel', { fuel });
  return {
    label: change.refuelAction ? t('remedies.fillTo', formatFuelStop(change, context)) : startFuelLabel,
    explanation: aboveReserveKg === null ? undefined : t('remedies.lessFuelResult', { fuel, surplus }),
  };
}

function describePayloadRemedy(
  { payloadKg, payloadAtMinimumFuelKg }: PayloadRemedy,
  { t, formatQuantity }: TextContext,
): RemedyText {
  return {
    label: t('remedies.changeLoad'),
    explanation: t(payloadAtMinimumFuelKg < payloadKg ? 'remedies.reducePayloadOrFuel' : 'remedies.reducePayload', {
      payload: formatQuantity('weight', payloadKg, { rounding: 'up' }),
      reduced: formatQuantity('weight', payloadAtMinimumFuelKg, { rounding: 'up' }),
    }),
  };
}

/** Explains why a reduction is greater than the excess that its warning states. */
function appendWorstCaseNote(text: RemedyText, isSizedForWorstCase: boolean, { t }: TextContext): RemedyText {
  return isSizedForWorstCase ? { ...text, explanation: `${text.explanation} ${t('remedies.coversWorstCase')}` } : text;
}

export function describeRemedy(remedy: Remedy, plan: MissionPlan, formatters: Formatters): RemedyText {
  const context = createTextContext([], plan, formatters);
  const { t, formatTime, formatQuantity } = context;
  switch (remedy.kind) {
    case 'changeFuel':
      return appendWorstCaseNote(describeFuelRemedy(remedy, context), remedy.isSizedForWorstCase, context);
    case 'reducePayload':
      return appendWorstCaseNote(describePayloadRemedy(remedy, context), remedy.isSizedForWorstCase, context);
    case 'raiseAltitude':
      return { label: t('remedies.raiseAltitude') };
    case 'moveDeparture':
      return { label: t('remedies.moveDeparture', { time: formatTime(remedy.departureAtMs) }) };
    case 'acceptArrival':
      return { label: t('remedies.acceptArrival', { time: formatTime(remedy.arrivalAtMs) }) };
    case 'reduceSpeed':
      return { label: t('remedies.reduceSpeed', { speed: formatQuantity('speed', remedy.speedKt) }) };
    case 'enterTemperature':
      return { label: t('remedies.enterTemperature') };
  }
}
