import { describe, expect, it } from 'vitest';

import { KG_PER_POUND } from '../../domain/units/conversionFactors';
import { DEFAULT_UNIT_PREFERENCES } from '../../domain/units/unitPreferences';
import { parsePassengerList } from './parsePassengerList';

const METRIC = { units: DEFAULT_UNIT_PREFERENCES, fuelDensityKgPerL: null };

describe('parsePassengerList', () => {
  it.each([
    ['tabs without headings', 'Ada Moreno\t68.5\nLi Wei\t74'],
    ['semicolons and decimal commas', 'Ada Moreno;68,5\r\nLi Wei;74\r\n'],
    ['a byte order mark and quotes', '\uFEFFName,Weight\n"Ada Moreno","68,5"\nLi Wei,74'],
    ['a title, empty rows and a total', 'Manifest\t\n\t\nName\tWeight\nAda Moreno\t68.5\n\nLi Wei\t74\nTotal\t142.5'],
    [
      'reordered and unknown columns',
      '#\tMass\tCompany name\tPassenger\n1\t68.5\tAcme\tAda Moreno\n2\t74\tAcme\tLi Wei',
    ],
    ['first and last name columns', 'First name\tLast name\tkg\nAda\tMoreno\t68.5\nLi\tWei\t74'],
    ['an empty first column', '\tAda Moreno\t68.5 kg\n\tLi Wei\t74kg'],
  ])('reads %s', (_description, text) => {
    expect(parsePassengerList(text, METRIC)).toMatchObject([
      { name: 'Ada Moreno', weightKg: 68.5 },
      { name: 'Li Wei', weightKg: 74 },
    ]);
  });

  it.each([
    ['a heading', 'Name\tWeight (lbs)\nAda\t150'],
    ['a row of units', 'Name\tWeight\n\t[lb]\nAda\t150'],
    ['a cell', 'Name\tWeight (kg)\nAda\t150 lb'],
  ])('takes pounds from %s', (_description, text) => {
    expect(parsePassengerList(text, METRIC)[0]?.weightKg).toBeCloseTo(150 * KG_PER_POUND);
  });

  it("uses the user's unit where the text names none", () => {
    const [passenger] = parsePassengerList('Ada\t150', { ...METRIC, units: { ...METRIC.units, weight: 'lb' } });

    expect(passenger?.weightKg).toBeCloseTo(150 * KG_PER_POUND);
  });

  it('reads the seat, baggage and stops', () => {
    expect(
      parsePassengerList('Name\tBody weight\tBag weight\tSeat\tFrom\tTo\nAda\t68\t12\t1A\tKAPA\t19CO', METRIC),
    ).toEqual([{ name: 'Ada', weightKg: 68, baggageKg: 12, seatName: '1A', fromName: 'KAPA', toName: '19CO' }]);
  });

  it.each([
    ['Ada\t68\nLi\t7o', 'notNumber in row 2: "7o"'],
    ['Ada\t\nLi\t74', 'missingCell in row 1: "Ada"'],
    ['Ada\t680', 'outOfRange in row 1: "680"'],
    ['Name\tWeight kg\tWeight lb\nAda\t68\t150', 'duplicateColumn in row 1: "Weight lb"'],
    ['"Ada\t68\nLi\t74', 'unclosedQuote'],
    ['Name\tWeight', 'empty'],
  ])('rejects %j', (text, expectedMessage) => {
    expect(() => parsePassengerList(text, METRIC)).toThrow(expectedMessage);
  });

  it('rejects more than 100 rows', () => {
    expect(() => parsePassengerList('Ada\t68\n'.repeat(101), METRIC)).toThrow('tooLarge');
  });
});
