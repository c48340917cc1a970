import { expect, it } from 'vitest';

import { getTypeModel } from '../aircraft/typeModels';
import { computeIsaTempC } from '../atmosphere/atmosphere';
import { computeHoverLimitKg } from './hoverLimit';

it.each([
  ['h225', 'oge', 6000, 20, 9480 - (245 * 250) / 670],
  ['h225', 'oge', 9000, 0, 9190 - (240 * 20) / 670],
  ['h225', 'ige', 5000, 20, 10_745 - (255 * 410) / 640],
  ['h225', 'ige', 5300, 20, 9805 - (230 * 70) / 670],
  ['aw139', 'oge', 7000, computeIsaTempC(7000) + 25, 6000 + (400 * 2000) / 3900],
  ['aw139', 'oge', 10_000, computeIsaTempC(10_000), 6000 + (400 * 3000) / 5000],
  ['aw139', 'ige', 13_000, computeIsaTempC(13_000) + 20, 6000 + (400 * 1250) / 2000],
] as const)(
  'interpolates the %s %s limit at %d ft and %d °C',
  (typeModelId, basis, pressureAltFt, tempC, expectedKg) => {
    expect(computeHoverLimitKg(getTypeModel(typeModelId), { basis, pressureAltFt, tempC })).toBe(
      Math.floor(expectedKg),
    );
  },
);
