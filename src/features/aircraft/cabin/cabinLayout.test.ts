import { describe, expect, it } from 'vitest';

import { createAircraftModelFixture } from '../../../../dev/testing/aircraftFixtures';
import { listTypeModels } from '../../../domain/aircraft/typeModels';
import { computeCabinLayout } from './cabinLayout';

const models = [createAircraftModelFixture(), ...listTypeModels().filter(({ stations }) => stations.length > 0)];

describe.each(models)('cabin plan of the $name', ({ stations }) => {
  const { cells, otherStations, walls, width } = computeCabinLayout(stations);

  it('shows every station once', () => {
    expect(cells.length + otherStations.length).toBe(stations.length);
  });

  it('keeps every cell between the walls', () => {
    expect(cells.filter((cell) => cell.left < walls.left || cell.left + cell.width > walls.right)).toEqual([]);
  });

  it('has no overlapping cells', () => {
    const overlappingCells = cells.filter((cell) =>
      cells.some((other) => other !== cell && other.top === cell.top && Math.abs(other.left - cell.left) < cell.width),
    );

    expect(overlappingCells).toEqual([]);
  });

  it('draws the pilot on the right', () => {
    expect(cells.find((cell) => cell.station.id === 'pilot')?.left).toBeGreaterThan(width / 2);
  });
});
