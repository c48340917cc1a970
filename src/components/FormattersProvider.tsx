import { type ReactElement, type ReactNode, useMemo } from 'react';

import { createFormatters } from '../config/createFormatters';
import type { UnitPreferences } from '../domain/units/unitPreferences';
import { FormattersContext, useFormatters } from '../hooks/useFormatters';

interface FormattersProviderProps {
  /** Defaults to the units of the enclosing provider. */
  readonly units?: UnitPreferences;
  /** The aircraft's fuel density. Without it, fuel is shown by weight. */
  readonly fuelDensityKgPerL?: number | null;
  readonly children: ReactNode;
}

export function FormattersProvider({
  units,
  fuelDensityKgPerL = null,
  children,
}: FormattersProviderProps): ReactElement {
  const inheritedUnits = useFormatters().units;
  const formatters = useMemo(
    () => createFormatters(units ?? inheritedUnits, fuelDensityKgPerL),
    [units, inheritedUnits, fuelDensityKgPerL],
  );
  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}
