import type { UserPoint } from '../../src/domain/userPoints/userPoint';

export function createUserPointFixture(overrides: Partial<UserPoint> = {}): UserPoint {
  return {
    id: 'user-point-1',
    userId: 'user-1',
    name: 'Ridge LZ',
    lat: 44.5,
    lon: -35.25,
    createdAt: '2027-01-09T12:00:00.000Z',
    source: 'manual',
    isLandingSite: false,
    elevationFt: null,
    notes: '',
    ...overrides,
  };
}
