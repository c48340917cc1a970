import { expect, it, vi } from 'vitest';

import { mapInBatches } from './mapInBatches';

const ITEMS = Array.from({ length: 250 }, (_, index) => index);

it('returns the results of all batches in input order', async () => {
  expect(await mapInBatches(ITEMS, async (item) => String(item))).toEqual(ITEMS.map(String));
});

it('starts only the first 100 operations concurrently', () => {
  const runOperation = vi.fn(() => new Promise(() => undefined));

  void mapInBatches(ITEMS, runOperation);

  expect(runOperation).toHaveBeenCalledTimes(100);
});
