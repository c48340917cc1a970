import type { Formatters } from '../../config/createFormatters';
import { i18n } from '../../config/i18n/i18n';
import { MAX_DIRECT_LEG_NM } from '../../domain/ifr/ifrLimits';
import type { FlightPlanFault } from '../../domain/ifr/validation/flightPlanFault';

const t = i18n.getFixedT(null, 'ifr');

export function describeFault(fault: FlightPlanFault, { formatQuantity }: Formatters): string {
  switch (fault.kind) {
    case 'unexpectedElement':
    case 'outOfRange':
      return t(`faults.${fault.kind}`, { element: fault.element });
    case 'unknownPoint':
    case 'delayPointNotInRoute':
      return t(`faults.${fault.kind}`, { point: fault.point });
    case 'missingExitFix':
    case 'gnssRequired':
      return t(`faults.${fault.kind}`, { airway: fault.airway });
    case 'notOnAirway':
    case 'unknownAirway':
      return t(`faults.${fault.kind}`, { point: fault.point, airway: fault.airway });
    case 'airwayGap':
    case 'unknownMea':
      return t(`faults.${fault.kind}`, { airway: fault.airway, from: fault.from, to: fault.to });
    case 'belowMea':
    case 'aboveMaxAltitude':
    case 'wrongCruisingLevel':
      return t(`faults.${fault.kind}`, { ...fault, altitude: formatQuantity('altitude', fault.altFt) });
    case 'missingLevel':
      return t('faults.missingLevel', { from: fault.from, to: fault.to });
    case 'directLegTooLong': {
      const maxDirect = formatQuantity('distance', MAX_DIRECT_LEG_NM, { decimals: 0 });
      return t('faults.directLegTooLong', {
        ...fault,
        distance: formatQuantity('distance', fault.distanceNm),
        maxDirect,
      });
    }
    case 'malformedItem':
      return t('faults.malformedItem', { item: fault.item, itemName: t(`items.item${fault.item}`) });
    case 'missingEntry':
    case 'conflictingEntry':
      return t(`faults.${fault.kind}`, { ...fault });
    default:
      return t(`faults.${fault.kind}`);
  }
}

/** Several legs can have the same fault, which is then described once. */
export function describeFaults(faults: readonly FlightPlanFault[], formatters: Formatters): string[] {
  return [...new Set(faults.map((fault) => describeFault(fault, formatters)))];
}
