import { createContext, useContext } from 'react';

import { createFormatters, type Formatters } from '../config/createFormatters';
import { DEFAULT_UNIT_PREFERENCES } from '../domain/units/unitPreferences';

export const FormattersContext = createContext<Formatters>(createFormatters(DEFAULT_UNIT_PREFERENCES, null));

export function useFormatters(): Formatters {
  return useContext(FormattersContext);
}
