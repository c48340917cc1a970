import type { WeatherDownload } from '../../src/contract/weatherEndpoint';
import { computeIsaTempC, STANDARD_QNH_HPA } from '../../src/domain/atmosphere/atmosphere';
import type { BoundingBox } from '../../src/domain/geodesy/boundingBox';
import type { LatLon } from '../../src/domain/geodesy/latLon';
import type { Metar, ReportedConditions, Sigmet, Taf, TafPeriod } from '../../src/domain/weather/aeroReport';
import { createForecastGrid } from '../../src/domain/weather/sounding';
import type { ForecastProviderInfo, WeatherSet } from '../../src/domain/weather/weatherSet';

const FIXTURE_VALIDITY = { validFrom: '2027-01-10T12:00:00.000Z', validTo: '2027-01-11T12:00:00.000Z' };
const FIXTURE_STATION = { station: 'KAPA', stationName: 'Centennial', lat: 39.57, lon: -104.849, polygon: null };

interface UniformWeatherOptions extends Partial<WeatherSet> {
  readonly windDirDeg?: number;
  readonly windKt?: number;
  readonly isaDeviationC?: number;
  readonly qnhHpa?: number;
  readonly visKm?: number | null;
  readonly bounds?: BoundingBox;
  readonly startAt?: string;
  readonly endAt?: string;
}

/** The same weather at every position and time. By default it is calm ISA, worldwide, from 2020 to 2040. */
export function createWeatherSetFixture({
  windDirDeg = 0,
  windKt = 0,
  isaDeviationC = 0,
  qnhHpa = STANDARD_QNH_HPA,
  visKm = 20,
  bounds = { west: -180, south: -90, east: 180, north: 90 },
  startAt = '2020-01-01T00:00:00.000Z',
  endAt = '2040-01-01T00:00:00.000Z',
  ...overrides
}: UniformWeatherOptions = {}): WeatherSet {
  const levels = [0, 20_000].map((altFt) => ({
    altFt,
    windDirDeg,
    windKt,
    tempC: computeIsaTempC(altFt) + isaDeviationC,
  }));
  const axes = { lat: [bounds.south, bounds.north], lon: [bounds.west, bounds.east], time: [startAt, endAt] };
  const soundings = Array.from({ length: 8 }, () => ({ levels, qnhHpa, visKm }));
  return {
    id: 'weather-1',
    missionId: 'mission-1',
    provider: 'gfs',
    providerName: 'GFS',
    attribution: 'Test fixture',
    fetchedAt: '2027-01-10T15:00:00.000Z',
    grid: createForecastGrid(axes, soundings),
    reports: [],
    incompleteReportTypes: [],
    ...overrides,
  };
}

export function createProviderInfoFixture(overrides: Partial<ForecastProviderInfo> = {}): ForecastProviderInfo {
  return {
    id: 'gfs',
    name: 'GFS',
    attribution: 'Test fixture',
    isSurfaceOnly: false,
    pastHours: 168,
    forecastHours: 360,
    ...overrides,
  };
}

/** One hour from Centennial to Colorado Springs. */
export function createWeatherDownloadFixture(overrides: Partial<WeatherDownload> = {}): WeatherDownload {
  return {
    missionId: 'mission-1',
    provider: 'gfs',
    bounds: { west: -104.849, south: 38.806, east: -104.701, north: 39.57 },
    startAt: '2027-01-10T16:00:00.000Z',
    endAt: '2027-01-10T17:00:00.000Z',
    sites: [{ lat: 39.57, lon: -104.849, station: 'KAPA' }],
    ...overrides,
  };
}

export function createConditionsFixture(overrides: Partial<ReportedConditions> = {}): ReportedConditions {
  return {
    wind: { windDirDeg: 270, windKt: 10, gustKt: null },
    visibility: { visKm: 16.1, isLowerBound: true },
    ceilingFt: 'none',
    weatherCodes: null,
    ...overrides,
  };
}

export function createMetarFixture(overrides: Partial<Metar> = {}): Metar {
  return {
    ...FIXTURE_STATION,
    type: 'METAR',
    raw: 'METAR KAPA 101453Z 27010KT 10SM FEW120 08/M06 A3002',
    validFrom: '2027-01-10T14:53:00.000Z',
    validTo: '2027-01-10T16:23:00.000Z',
    conditions: createConditionsFixture(),
    tempC: 8,
    dewPointC: -6,
    qnhHpa: 1016.6,
    ...overrides,
  };
}

export function createTafPeriodFixture(overrides: Partial<TafPeriod> = {}): TafPeriod {
  return {
    ...FIXTURE_VALIDITY,
    change: 'initial',
    probabilityPct: null,
    establishedAt: null,
    conditions: createConditionsFixture(),
    ...overrides,
  };
}

export function createTafFixture(overrides: Partial<Taf> = {}): Taf {
  return {
    ...FIXTURE_STATION,
    ...FIXTURE_VALIDITY,
    type: 'TAF',
    raw: 'TAF KAPA 101120Z 1012/1112 27010KT P6SM FEW120',
    periods: [createTafPeriodFixture()],
    ...overrides,
  };
}

export function createBoxRing({ west, south, east, north }: BoundingBox): LatLon[] {
  return [
    { lat: south, lon: west },
    { lat: south, lon: east },
    { lat: north, lon: east },
    { lat: north, lon: west },
    { lat: south, lon: west },
  ];
}

export function createSigmetFixture(overrides: Partial<Sigmet> = {}): Sigmet {
  return {
    ...FIXTURE_VALIDITY,
    type: 'SIGMET',
    station: 'KKCI',
    raw: 'SIGMET UNIFORM 1 VALID UNTIL 111200 OCNL SEV TURB BLW FL180',
    polygon: createBoxRing({ west: -106, south: 38, east: -104, north: 40 }),
    name: 'UNIFORM 1',
    hazard: 'turbulence',
    baseFt: null,
    topFt: 18_000,
    ...overrides,
  };
}
