import { expect, it } from 'vitest';

import { createUserPointFixture } from '../../../dev/testing/userPointFixtures';
import { sortUserPoints } from './sortUserPoints';

it('sorts user points by name, with numbers by value and without regard to case or accents', () => {
  const userPoints = ['LZ 10', 'lz 2', 'Étang', 'Farm'].map((name) => createUserPointFixture({ name }));

  expect(sortUserPoints(userPoints).map(({ name }) => name)).toEqual(['Étang', 'Farm', 'lz 2', 'LZ 10']);
});
