import {
  createAirspaceFixture,
  createAirwaySegmentFixture,
  createNavaidFixture,
  createObstacleFixture,
  createSiteFixture,
} from '../../../../dev/testing/packFixtures';
import { createFormatters } from '../../../config/createFormatters';
import type { NavPoint, Runway } from '../../../domain/navdb/navPoint';
import { DEFAULT_UNIT_PREFERENCES } from '../../../domain/units/unitPreferences';
import type { ChartFeature } from '../chartFeature';
import { describeChartFeature } from './describeChartFeature';

const PAD: Runway = { name: 'H1', lengthFt: 100, widthFt: 50, surface: 'paved', isLighted: true, headingTrueDeg: null };

function getRowValue(feature: ChartFeature, label: string, altitude: 'ft' | 'm' = 'ft'): string | undefined {
  const { sections } = describeChartFeature(feature, createFormatters({ ...DEFAULT_UNIT_PREFERENCES, altitude }, null));
  return sections.flatMap(({ rows }) => rows).find((row) => row.label === label)?.value;
}

function createPointFeature(point: NavPoint): ChartFeature {
  return { kind: 'point', id: point.id, point };
}

describe('describeChartFeature', () => {
  it.each([
    ['ft', '100 × 50 ft · Paved · Lit'],
    ['m', '30 × 15 m · Paved · Lit'],
  ] as const)('gives the pad size in %s', (unit, expectedText) => {
    const heliport = createSiteFixture({ kind: 'heliport', runways: [PAD] });

    expect(getRowValue(createPointFeature(heliport), 'H1', unit)).toBe(expectedText);
  });

  it('shows an unknown elevation as "No data"', () => {
    expect(getRowValue(createPointFeature(createSiteFixture({ elevationFt: null })), 'Elevation')).toBe('No data');
  });

  it.each([
    ['VORTAC', 112_500, '112.50 MHz'],
    ['NDB', 407, '407 kHz'],
  ] as const)('gives the frequency of a %s in its own unit', (type, frequencyKhz, expectedText) => {
    expect(getRowValue(createPointFeature(createNavaidFixture({ type, frequencyKhz })), 'Frequency')).toBe(
      expectedText,
    );
  });

  it('does not report unknown obstacle lighting as unlit', () => {
    const obstacle = createObstacleFixture({ isLighted: null });

    expect(getRowValue({ kind: 'obstacle', id: obstacle.id, obstacle }, 'Lighting')).toBe('No data');
  });

  it.each([
    ['MEA towards BBBBB', '9,000 ft'],
    ['MEA towards AAAAA', '16,000 ft'],
  ])('gives a directional airway its %s', (label, expectedText) => {
    const segment = createAirwaySegmentFixture({ meaFt: 9000, reverseMeaFt: 16_000 });

    expect(getRowValue({ kind: 'airway', id: segment.id, segment }, label)).toBe(expectedText);
  });

  it('gives the type and vertical limits of an airspace', () => {
    const airspace = createAirspaceFixture();
    const formatters = createFormatters(DEFAULT_UNIT_PREFERENCES, null);

    const { subtitle } = describeChartFeature({ kind: 'airspace', id: airspace.id, airspace }, formatters);

    expect(subtitle).toBe('Restricted area · Surface to 12,000 ft');
  });
});
