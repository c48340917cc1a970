export type Axis = 'lat' | 'lon';

/** The latitude and the longitude of one position share a notation. */
type Notation =
  | 'separated'
  | 'dottedDegrees'
  | 'dottedMinutes'
  | 'dottedSeconds'
  | 'compactMinutes'
  | 'compactTenths'
  | 'compactSeconds';

interface Interpretation {
  readonly notation: Notation;
  /** Degrees, then minutes and seconds where present. */
  readonly components: readonly string[];
}

export interface ParsedAngle {
  /** Set by a hemisphere letter or a label. */
  readonly axis: Axis | null;
  readonly hemispherePosition: 'prefix' | 'suffix' | null;
  readonly hasDegreeMark: boolean;
  readonly componentCount: number;
  readonly readings: readonly { readonly notation: Notation; readonly angleDeg: number }[];
}

const ANGLE_PATTERN = /^(?:(LAT|LON) )?(?:([NSEW])[ :.]?)?([+-])?(\d[\d .,:°'"-]*?)[ ,]*([NSEW])?$/;
const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const SEPARATED_PATTERN = new RegExp(
  `^${NUMBER}(?: ?°|(?: ?° ?|[ :-])${NUMBER}(?: ?'|(?: ?' ?|[ :-])${NUMBER}(?: ?")?)?)?$`,
);
const MAX_DEGREE_DIGIT_COUNT = 3;
const SEXAGESIMAL_BASE = 60;

/** Each template rewrites the text as space-separated components. */
type NotationRule = readonly [Notation, RegExp, string];

const DOTTED_RULES: readonly NotationRule[] = [
  ['dottedDegrees', /^(\d{1,3})\.(\d{1,2})\.(\d+)$/, '$1.$2$3'],
  ['dottedMinutes', /^(\d{1,3})\.(\d{1,2}[.,]\d+)$/, '$1 $2'],
  ['dottedSeconds', /^(\d{1,3})\.(\d{1,2})\.(\d{2}(?:[.,]\d+)?)$/, '$1 $2 $3'],
];

/** ICAO and NMEA forms, and Garmin's tenths of a minute. A latitude's digit count identifies the notation. */
function createCompactRules(degreeDigits: string): NotationRule[] {
  return [
    ['compactMinutes', new RegExp(String.raw`^(${degreeDigits})(\d{2}(?:[.,]\d+)?)$`), '$1 $2'],
    ['compactTenths', new RegExp(String.raw`^(${degreeDigits})(\d{2})(\d)$`), '$1 $2.$3'],
    ['compactSeconds', new RegExp(String.raw`^(${degreeDigits})(\d{2})(\d{2}(?:[.,]\d+)?)$`), '$1 $2 $3'],
  ];
}

const RULES_BY_AXIS: Record<Axis, readonly NotationRule[]> = {
  lat: [...DOTTED_RULES, ...createCompactRules(String.raw`\d{2}`)],
  lon: [...DOTTED_RULES, ...createCompactRules(String.raw`\d{2,3}`)],
};

const AXIS_BY_MARKER: Readonly<Record<string, Axis>> = {
  N: 'lat',
  S: 'lat',
  LAT: 'lat',
  E: 'lon',
  W: 'lon',
  LON: 'lon',
};

function listInterpretations(digits: string, hemisphereAxis: Axis | undefined): Interpretation[] {
  const separated = SEPARATED_PATTERN.exec(digits);
  if (separated && digits.search(/\D|$/) <= MAX_DEGREE_DIGIT_COUNT) {
    return [{ notation: 'separated', components: separated.slice(1).filter(Boolean) }];
  }
  return (hemisphereAxis ? RULES_BY_AXIS[hemisphereAxis] : DOTTED_RULES)
    .filter(([, pattern]) => pattern.test(digits))
    .map(([notation, pattern, template]) => ({ notation, components: digits.replace(pattern, template).split(' ') }));
}

/** Returns null when minutes or seconds reach 60, or when a fraction is followed by another component. */
function sumComponentsDeg(components: readonly string[]): number | null {
  if (components.slice(0, -1).some((component) => /[.,]/.test(component))) return null;
  const [degrees = 0, minutes = 0, seconds = 0] = components.map((component) => Number(component.replace(',', '.')));
  if (minutes >= SEXAGESIMAL_BASE || seconds >= SEXAGESIMAL_BASE) return null;
  return degrees + minutes / SEXAGESIMAL_BASE + seconds / SEXAGESIMAL_BASE ** 2;
}

/** Parses one latitude or longitude from the output of `normalizeCoordinateText`. */
export function parseAngle(normalizedText: string): ParsedAngle | null {
  const [, label = '', prefix, sign, digits, suffix] = ANGLE_PATTERN.exec(normalizedText) ?? [];
  if (!digits || (prefix && suffix)) return null;

  const hemisphere = prefix ?? suffix ?? '';
  const hemisphereAxis = AXIS_BY_MARKER[hemisphere];
  const labelAxis = AXIS_BY_MARKER[label];
  if (hemisphereAxis && labelAxis && hemisphereAxis !== labelAxis) return null;

  const isNegative = hemisphere ? hemisphere === 'S' || hemisphere === 'W' : sign === '-';
  if (sign && isNegative !== (sign === '-')) return null;

  const interpretations = listInterpretations(digits, hemisphereAxis);
  const hemispherePosition = prefix ? 'prefix' : 'suffix';
  return {
    axis: hemisphereAxis ?? labelAxis ?? null,
    hemispherePosition: hemisphere ? hemispherePosition : null,
    hasDegreeMark: digits.includes('°'),
    componentCount: digits.split(/[ :°'"-]+/).filter(Boolean).length,
    readings: interpretations.flatMap(({ notation, components }) => {
      const magnitudeDeg = sumComponentsDeg(components);
      // Subtraction avoids the -0 that negation gives.
      return magnitudeDeg === null ? [] : [{ notation, angleDeg: isNegative ? 0 - magnitudeDeg : magnitudeDeg }];
    }),
  };
}
