import type { Formatters, ValueParts } from '../../../config/createFormatters';
import { i18n } from '../../../config/i18n/i18n';
import type { FuelBreakdown } from '../../../domain/plan/missionPlan';

export const FUEL_PARTS = ['taxi', 'trip', 'contingency', 'alternate', 'reserve', 'extra'] as const;

interface FuelPart extends ValueParts {
  readonly label: string;
  readonly fuelKg: number;
}

/** Required fuel is rounded up, and extra fuel down. */
export function listFuelParts(breakdown: FuelBreakdown, { formatQuantityParts }: Formatters): FuelPart[] {
  return FUEL_PARTS.map((part) => {
    const fuelKg = breakdown[`${part}Kg`];
    const rounding = part === 'extra' ? 'down' : 'up';
    return {
      label: i18n.t(`performance:fuel.parts.${part}`),
      fuelKg,
      ...formatQuantityParts('fuel', fuelKg, { rounding }),
    };
  });
}
