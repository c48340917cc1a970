import { expect, it } from 'vitest';

import { createMissionFixture, createRoutePointFixture } from '../../../dev/testing/missionFixtures';
import { listMissionSections } from './listMissionSections';

const MISSIONS = [
  createMissionFixture({ id: 'tomorrow', name: 'Évacuation', departureAt: '2027-01-11T10:00:00Z' }),
  createMissionFixture({ id: 'today', status: 'planned', points: [createRoutePointFixture({ name: 'KAPA' })] }),
  createMissionFixture({ id: 'lastWeek', departureAt: '2027-01-03T10:00:00Z', aircraftId: 'N139HL' }),
  createMissionFixture({ id: 'flown', status: 'flown', departureAt: '2027-01-10T09:00:00Z' }),
  createMissionFixture({ id: 'archived', name: 'Old survey', status: 'archived' }),
];

function listIdsBySection(query = {}) {
  const sections = listMissionSections(MISSIONS, {
    searchText: '',
    statusFilter: 'all',
    nowMs: Date.parse('2027-01-10T12:00:00Z'),
    getAircraftName: ({ aircraftId }) => aircraftId,
    ...query,
  });
  return Object.fromEntries(sections.map(({ key, data }) => [key, data.map(({ id }) => id)]));
}

it('lists upcoming missions soonest first and earlier ones latest first', () => {
  expect(listIdsBySection()).toEqual({ upcoming: ['today', 'tomorrow'], earlier: ['flown', 'lastWeek'] });
});

it('filters by status', () => {
  expect(listIdsBySection({ statusFilter: 'archived' })).toEqual({ earlier: ['archived'] });
});

it.each([
  ['name, ignoring accents', 'evac', { upcoming: ['tomorrow'] }],
  ['waypoint', 'kapa', { upcoming: ['today'] }],
  ['aircraft', 'n139', { earlier: ['lastWeek'] }],
  ['name, in the archive', 'survey old', { earlier: ['archived'] }],
])('finds a mission by its %s', (_field, searchText, expectedIds) => {
  expect(listIdsBySection({ searchText })).toEqual(expectedIds);
});
