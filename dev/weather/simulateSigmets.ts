import type { LatLon } from '../../src/domain/geodesy/latLon';
import { MS_PER_HOUR, MS_PER_SECOND } from '../../src/domain/units/conversionFactors';
import { formatDayAndTime } from './simulateStationReports';

const VALIDITY_MS = 6 * MS_PER_HOUR;
/** Degrees north and east of an area's centre. The ring is unclosed, as it can be in the real feed. */
const OUTLINE = [
  [0.55, -0.2],
  [0.4, 0.35],
  [-0.25, 0.45],
  [-0.55, 0.05],
  [-0.1, -0.45],
] as const;

/** The feeds take no area, so there is one SIGMET in each development region and one across the antimeridian. */
const INTERNATIONAL_SIGMETS = [
  { firId: 'LFMM', hazard: 'TS', qualifier: 'EMBD', top: 32_000, center: { lat: 43, lon: 7.7 } },
  { firId: 'LPPO', hazard: 'MTW', qualifier: 'SEV', top: 12_000, center: { lat: 44.9, lon: -34.7 } },
  { firId: 'NFFF', hazard: 'TS', qualifier: 'EMBD', top: 48_000, center: { lat: -17, lon: 180 } },
];
const US_SIGMET_CENTER = { lat: 39.4, lon: -105.7 };

function createOutline({ lat, lon }: LatLon): LatLon[] {
  return OUTLINE.map(([northDeg, eastDeg]) => ({ lat: lat + northDeg, lon: lon + eastDeg }));
}

function computeValidity(nowMs: number): { validTimeFrom: number; validTimeTo: number; text: string } {
  const startMs = nowMs - (nowMs % MS_PER_HOUR);
  const endMs = startMs + VALIDITY_MS;
  return {
    validTimeFrom: startMs / MS_PER_SECOND,
    validTimeTo: endMs / MS_PER_SECOND,
    text: `VALID ${formatDayAndTime(startMs)}/${formatDayAndTime(endMs)}`,
  };
}

export function simulateInternationalSigmets(nowMs: number): object[] {
  const { text, ...validity } = computeValidity(nowMs);
  return INTERNATIONAL_SIGMETS.map(({ center, ...sigmet }) => ({
    ...sigmet,
    ...validity,
    icaoId: sigmet.firId,
    seriesId: 'A01',
    base: null,
    geom: 'AREA',
    coords: createOutline(center),
    rawSigmet: `${sigmet.firId} SIGMET A01 ${text}\n${sigmet.qualifier} ${sigmet.hazard} FCST TOP FL${sigmet.top / 100} STNR NC SIMULATED=`,
  }));
}

export function simulateUsSigmets(nowMs: number): object[] {
  const { text, ...validity } = computeValidity(nowMs);
  return [
    {
      ...validity,
      icaoId: 'KKCI',
      airSigmetType: 'SIGMET',
      seriesId: 'UNIFORM 1',
      hazard: 'TURB',
      altitudeLow1: 14_000,
      altitudeHi1: 24_000,
      coords: createOutline(US_SIGMET_CENTER),
      rawAirSigmet: `SIGMET UNIFORM 1 ${text}\nCO OCNL SEV TURB BTN 140 AND FL240 DUE TO MTN WV ACT. SIMULATED.`,
    },
  ];
}
