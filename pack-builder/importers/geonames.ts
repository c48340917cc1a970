import { type BoundingBox, containsPosition } from '../../src/domain/geodesy/boundingBox';
import { createTown } from '../../src/domain/navdb/createNavPoint';
import type { Town } from '../../src/domain/navdb/navPoint';
import type { Lines } from '../sources/readSource';
import { parseDecimalPosition, parseOptionalNumber } from './fieldParsers';

const FIELD_COUNT = 19;
const POPULATION_FIELD_INDEX = 14;
/** Sections of a town, and historical, abandoned or destroyed ones. */
const EXCLUDED_FEATURE_CODES = ['PPLX', 'PPLH', 'PPLCH', 'PPLQ', 'PPLW'];

export async function parseGeonamesTowns(lines: Lines, bounds: BoundingBox): Promise<Town[]> {
  const towns: Town[] = [];
  let isEmpty = true;
  for await (const line of lines) {
    isEmpty = false;
    const fields = line.split('\t');
    if (fields.length !== FIELD_COUNT)
      throw new RangeError(`expected ${FIELD_COUNT} tab-separated fields, got ${fields.length}`);
    const [, name = '', , , lat, lon, , featureCode = '', countryCode] = fields;
    const position = parseDecimalPosition(lat, lon);
    if (EXCLUDED_FEATURE_CODES.includes(featureCode) || !containsPosition(bounds, position)) continue;
    // The source writes 0 for an unknown population.
    const population = parseOptionalNumber('population', fields[POPULATION_FIELD_INDEX] ?? '') || null;
    towns.push(createTown({ ...position, name, population, countryCode: countryCode || null }));
  }
  if (isEmpty) throw new RangeError('the file is empty');
  return towns;
}
