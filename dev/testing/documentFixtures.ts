import { createFormatters } from '../../src/config/createFormatters';
import type { LoadItem } from '../../src/domain/mission/mission';
import type { MissionPlan } from '../../src/domain/plan/missionPlan';
import { DEFAULT_UNIT_PREFERENCES } from '../../src/domain/units/unitPreferences';
import type { DocumentInput } from '../../src/features/documents/documentContext';
import { createLoadItemFixture } from './missionFixtures';
import { createNavdbFixture } from './packFixtures';

export function createDocumentInputFixture(plan: MissionPlan, overrides: Partial<DocumentInput> = {}): DocumentInput {
  return {
    plan,
    formatters: createFormatters(DEFAULT_UNIT_PREFERENCES, plan.aircraft.fuelDensityKgPerL),
    navdb: createNavdbFixture({}),
    installedPacks: [],
    generatedAtMs: Date.parse('2027-01-10T14:30:00.000Z'),
    ...overrides,
  };
}

/** Returns an 80 kg passenger for each name, at an arm of 4.6 m on the centre line. */
export function createPassengerFixtures(names: readonly string[]): LoadItem[] {
  return names.map((name, index) =>
    createLoadItemFixture({ id: `passenger-${index}`, name, seat: null, armM: 4.6, lateralArmM: 0 }),
  );
}

/** Returns the body's text with one space between elements, as `readPdf` gives it. */
export function extractHtmlText(html: string): string {
  return html.slice(html.indexOf('<body>')).replace(/(<[^>]*>|\s)+/g, ' ');
}
