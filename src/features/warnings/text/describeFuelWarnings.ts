import type { FuelAboveCapacity, FuelShortfall } from '../../../domain/plan/warningCause';
import type { TextContext, WarningText } from './textContext';

export function describeFuelShortfall(
  warning: FuelShortfall,
  { t, plan, waypointNames, formatQuantity }: TextContext,
): WarningText {
  const { kind, minimumKg, lowestFuelKg } = warning;
  const values = {
    first: waypointNames[0] ?? '',
    last: waypointNames[waypointNames.length - 1] ?? '',
    onBoard: formatQuantity('fuel', warning.onBoardKg, { rounding: 'down' }),
    lowest: formatQuantity('fuel', lowestFuelKg, { rounding: 'down' }),
    shortfall: formatQuantity('fuel', -lowestFuelKg, { rounding: 'up' }),
    reserve: formatQuantity('fuel', warning.reserveKg, { rounding: 'up' }),
    minimum: formatQuantity('fuel', minimumKg, { rounding: 'up' }),
    capacity: formatQuantity('fuel', plan.aircraft.maxFuelKg),
  };
  const requiredFuelText = t(minimumKg > plan.aircraft.maxFuelKg ? 'fuel.neededAboveCapacity' : 'fuel.needed', values);
  return {
    title: t(`fuel.${kind}.title`, values),
    detail: `${t(`fuel.${kind}.detail`, values)} ${requiredFuelText}`,
    label: t(`fuel.${kind}.label`),
  };
}

export function describeFuelAboveCapacity(
  { onBoardKg, capacityKg }: FuelAboveCapacity,
  { t, names, formatQuantity }: TextContext,
): WarningText {
  return {
    title: t('fuel.aboveCapacity.title', { names }),
    detail: t('fuel.aboveCapacity.detail', {
      onBoard: formatQuantity('fuel', onBoardKg, { rounding: 'up' }),
      capacity: formatQuantity('fuel', capacityKg, { rounding: 'down' }),
    }),
    label: t('fuel.aboveCapacity.label'),
  };
}
