import { expect, it } from 'vitest';

import { readSampleText } from '../../../dev/testing/conformanceFiles';
import { parseFlightPlan } from './parseFlightPlan';
import { parseRouteText } from './parseRouteText';
import { serializeFlightPlan } from './serializeFlightPlan';
import { validateFlightPlan } from './validateFlightPlan';

/** IFPS rejected the last for a RAD restriction, which no local check can find. */
const SAMPLE_NAMES = [
  'coordinates-and-delay',
  'medevac-enbr-eham',
  'medevac-gclp-eddk',
  'ifps-accepted-level',
  'ifps-rejected-level',
];

function readMessageText(name: string) {
  return readSampleText(`icao-fpl/${name}.txt`);
}

function parseMessage(text: string) {
  const message = parseFlightPlan(text);
  if (Array.isArray(message)) throw new Error(`text must be a message, got ${JSON.stringify(message)}`);
  return message;
}

it.each(SAMPLE_NAMES)('finds no fault in %s', (name) => {
  expect(validateFlightPlan(readMessageText(name), null)).toEqual([]);
});

it.each(SAMPLE_NAMES)('reads the same fields from %s after writing it', (name) => {
  const message = parseMessage(readMessageText(name));

  expect(parseMessage(serializeFlightPlan(message))).toEqual(message);
});

it('writes the plan that IFPS accepted, character for character', () => {
  const text = readMessageText('ifps-accepted-level').trim();

  expect(serializeFlightPlan(parseMessage(text))).toBe(text);
});

it('reads item 15 of the three Austrian examples', () => {
  const routes = readMessageText('austrian-examples')
    .trim()
    .split('\n\n')
    .map((text) => parseRouteText(parseMessage(text).route));

  expect(routes).toMatchObject([
    { speedAndLevel: { speedKt: 80, levelFt: null }, steps: [{ point: 'LH' }, { point: 'MK' }, { point: 'VM' }] },
    { speedAndLevel: { speedKt: 458, levelFt: 34_000 }, steps: { length: 6 } },
    { steps: [{ point: 'TRAUN' }, { airway: 'L856' }, { airway: 'UL856' }, { airway: 'UM982', point: 'TINIL' }] },
  ]);
});
