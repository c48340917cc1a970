import { describe, expect, it } from 'vitest';

import { DEFAULT_UNIT_PREFERENCES } from '../../domain/units/unitPreferences';
import { parseHoverLimitTable } from './parseHoverLimitTable';
import {
  parseEnvelopeTable,
  parseFuelArmTable,
  parseLateralEnvelopeTable,
  parseStationTable,
} from './parseOperatorTables';

const METRIC = { units: DEFAULT_UNIT_PREFERENCES, fuelDensityKgPerL: 0.8 };

describe('parseEnvelopeTable', () => {
  it.each([
    '4.525\t11,000',
    '4,525;11.000',
    'Weight\tArm (mm)\n11 000\t4,525',
    'CG in m,Mass,Moment\n4.525,11000,49775',
  ])('reads %j', (text) => {
    expect(parseEnvelopeTable(text, METRIC)).toEqual([{ armM: 4.525, weightKg: 11_000 }]);
  });

  it('rejects swapped columns without headings', () => {
    expect(() => parseEnvelopeTable('11000\t4.5', METRIC)).toThrow('outOfRange in row 1: "11000"');
  });
});

it('distinguishes the lateral from the longitudinal arm by its heading', () => {
  expect(parseLateralEnvelopeTable('Longitudinal CG\tLateral CG\n2.4\t−0.08', 'arm', METRIC).vertices).toEqual([
    { lateralArmM: -0.08, armM: 2.4 },
  ]);
});

describe('parseFuelArmTable', () => {
  it('converts litres and sorts by quantity', () => {
    expect(parseFuelArmTable('Fuel (L)\tArm\n2000\t4.8\n1000\t4.6', METRIC)).toEqual([
      { fuelKg: 800, armM: 4.6, lateralArmM: 0 },
      { fuelKg: 1600, armM: 4.8, lateralArmM: 0 },
    ]);
  });

  it('rejects a number that has two plausible readings', () => {
    expect(() => parseFuelArmTable('1,250\t4.6', METRIC)).toThrow('ambiguousNumber in row 1: "1,250"');
  });
});

describe('parseStationTable', () => {
  it('takes a missing kind from the name', () => {
    const stations = parseStationTable('Co-pilot\t1.3\n1A\t2.6\nBaggage\t7.8\nCargo hook\t4.67', METRIC);

    expect(stations.map(({ kind }) => kind)).toEqual(['crew', 'passenger', 'baggage', 'hook']);
  });

  it('leaves an empty lateral arm unknown', () => {
    expect(parseStationTable('1A\t2.6\t\t120', METRIC)).toMatchObject([{ lateralArmM: null, maxWeightKg: 120 }]);
  });

  it('rejects a station whose kind cannot be inferred', () => {
    expect(() => parseStationTable('Stretcher\t3.1', METRIC)).toThrow('unknownStationKind in row 1: "Stretcher"');
  });
});

describe('parseHoverLimitTable', () => {
  it.each([
    ['an empty corner', '\t0\t20\n0\t2900\t2800\n2000\t2700\t'],
    ['a trimmed corner', '0\t20\n0\t2900\t2800\n2000\t2700'],
    ['descending axes and labels', 'PA / OAT;+20 °C;0°C\n2,000 ft;-;2,700\nSL;2,800;2,900'],
    ['a title with other units and accents', 'Schwebeflug für 3 m Höhe\t\t\n\t0\t20\n0\t2900\t2800\n2000\t2700\tn/a'],
  ])('reads a grid with %s', (_description, text) => {
    expect(parseHoverLimitTable(text, METRIC)).toEqual({
      pressureAltsFt: [0, 2000],
      tempsC: [0, 20],
      limitsKg: [
        [2900, 2800],
        [2700, null],
      ],
    });
  });

  it('takes units from the title and the corner', () => {
    expect(parseHoverLimitTable('Weight (lb)\t\t\nm / °F\t32\t68\n304.8\t2000\t1000', METRIC)).toEqual({
      pressureAltsFt: [1000],
      tempsC: [0, 20],
      limitsKg: [[expect.closeTo(907.18), expect.closeTo(453.59)]],
    });
  });

  it.each([
    ['a transposed grid', '\t0\t2000\n0\t2900\t2700\n20\t2800\t2600', 'outOfRange in row 1: "2000"'],
    ['a grid without altitudes', '0\t20\n2900\t2800\n2700\t2600', 'noAltitudeColumn'],
    ['a weight without a temperature', '\t0\t20\n0\t2900\t2800\t2700', 'extraCell in row 2: "2700"'],
  ])('rejects %s', (_description, text, expectedMessage) => {
    expect(() => parseHoverLimitTable(text, METRIC)).toThrow(expectedMessage);
  });
});
