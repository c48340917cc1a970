import { expect, it } from 'vitest';

import { createFileName } from './createFileName';

it.each([
  ['Hütte 2', 'Hütte 2.gpx'],
  ['KAPA/19CO: 50% #1?', 'KAPA 19CO 50 1.gpx'],
  ['../route', 'route.gpx'],
  ['///', 'Hoverline.gpx'],
])('converts the title %j', (title, expectedFileName) => {
  expect(createFileName(title, 'gpx')).toBe(expectedFileName);
});
