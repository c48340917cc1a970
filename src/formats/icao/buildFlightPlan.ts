import { utc } from '@date-fns/utc';
import { format } from 'date-fns/format';

import { getSectorSites } from '../../domain/ifr/sectorSites';
import type { Alternate } from '../../domain/mission/legAction';
import type { RoutePoint } from '../../domain/mission/mission';
import { isLocationIndicator } from '../../domain/navdb/isLocationIndicator';
import type { MissionPlan } from '../../domain/plan/missionPlan';
import { MS_PER_MINUTE } from '../../domain/units/conversionFactors';
import type { FlightPlanMessage } from './flightPlanMessage';
import { formatElapsedTime, formatIcaoPosition, NO_CODE, sanitizeFreeText } from './icaoFields';
import { type FlownSector, listFiledLegs, sumDelaysMin } from './listFiledLegs';
import { type FiledLeg, serializeRouteText } from './serializeRouteText';

const MAX_LIGHT_WAKE_WEIGHT_KG = 7000;

export const FLIGHT_TYPES = ['G', 'N', 'S', 'M', 'X'] as const;
export const SPECIAL_STATUSES = ['SAR', 'HOSP', 'MEDEVAC', 'FFR', 'HUM', 'STATE'] as const;

/** What a flight plan needs and a mission does not record. */
export interface FilingDetails {
  readonly flightType: (typeof FLIGHT_TYPES)[number];
  readonly specialStatus: (typeof SPECIAL_STATUSES)[number] | null;
  /** Written in `NAV/` when item 10a has `Z`. */
  readonly otherEquipment: string;
  readonly remarks: string;
}

export const DEFAULT_FILING_DETAILS: FilingDetails = {
  flightType: 'G',
  specialStatus: null,
  otherEquipment: '',
  remarks: '',
};

interface FiledSite {
  readonly code: string;
  /** The name and position for item 18. Empty for a site that has an ICAO code. */
  readonly description: string;
}

function describeSite(site: Alternate & Partial<RoutePoint>): FiledSite {
  const { navRef, kind, name, description } = site;
  const hasIcaoCode = navRef !== null && isLocationIndicator(navRef) && kind !== 'navaid' && kind !== 'fix';
  if (hasIcaoCode) return { code: navRef, description: '' };
  const fullName = navRef === null ? name : (description ?? name);
  return { code: NO_CODE, description: `${sanitizeFreeText(fullName)} ${formatIcaoPosition(site)}`.trim() };
}

function selectRulesLetter(legs: readonly FiledLeg[]): string {
  const startsIfr = legs[0]?.flightRules === 'ifr';
  const isMixed = legs.some(({ flightRules }) => flightRules !== legs[0]?.flightRules);
  if (isMixed) return startsIfr ? 'Y' : 'Z';
  return startsIfr ? 'I' : 'V';
}

/** The plan has no taxi time, so the off-block time is the take-off time. */
export function buildFlightPlan(plan: MissionPlan, sector: FlownSector, details: FilingDetails): FlightPlanMessage {
  const { registration, icao } = plan.aircraft;
  const sites = getSectorSites(plan, sector);
  const departure = describeSite(sites.departure);
  const destination = describeSite(sites.destination);
  const alternateSite = sector.endAction?.params.alternate;
  const alternate = alternateSite ? describeSite(alternateSite) : null;

  const delaysMin = sumDelaysMin(plan, sector);
  const legs = listFiledLegs(plan, sector, delaysMin);
  const flightMin = Math.round((sector.landing.timeMs - sector.takeOff.timeMs) / MS_PER_MINUTE);
  const totalDelayMin = [...delaysMin.values()].reduce((sumMin, delayMin) => sumMin + delayMin, 0);

  return {
    identification: registration.replace(/[^A-Z\d]/g, ''),
    flightRules: selectRulesLetter(legs),
    flightType: details.flightType,
    aircraftType: plan.typeModel.icaoTypeDesignator,
    wakeCategory: plan.typeModel.mtowKg <= MAX_LIGHT_WAKE_WEIGHT_KG ? 'L' : 'M',
    equipment: icao.equipment,
    surveillance: icao.surveillance,
    departure: departure.code,
    departureTime: format(sector.takeOff.timeMs, 'HHmm', { in: utc }),
    route: serializeRouteText(legs),
    destination: destination.code,
    // The total must exceed the delays even where rounding makes them equal.
    totalTime: formatElapsedTime(Math.max(flightMin, totalDelayMin + 1)),
    alternates: alternate ? [alternate.code] : [],
    otherInformation: {
      STS: details.specialStatus ?? '',
      PBN: icao.pbn,
      NAV: icao.equipment.includes('Z') ? sanitizeFreeText(details.otherEquipment) : '',
      DEP: departure.description,
      DEST: destination.description,
      DOF: format(sector.takeOff.timeMs, 'yyMMdd', { in: utc }),
      DLE: [...delaysMin].map(([point, delayMin]) => point + formatElapsedTime(delayMin)).join(' '),
      PER: 'H',
      ALTN: alternate?.description ?? '',
      RMK: sanitizeFreeText(details.remarks),
    },
  };
}
