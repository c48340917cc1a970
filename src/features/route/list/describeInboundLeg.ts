import type { Formatters } from '../../../config/createFormatters';
import { i18n } from '../../../config/i18n/i18n';
import type { PlanRow } from '../../../domain/plan/planRow';

const t = i18n.getFixedT(null, 'route');

/** `243°M · 10.8 NM · 8,500 ft`. The altitude is always the leg's, as on the vertical profile. */
export function describeInboundLeg(
  { waypoint, leg, role }: PlanRow,
  { formatBearing, formatQuantity }: Formatters,
): string {
  const parts = leg
    ? [
        waypoint.airway,
        formatBearing(leg.courseMagneticDeg, 'M'),
        formatQuantity('distance', leg.distanceNm),
        leg.altFt !== null && formatQuantity('altitude', leg.altFt),
        role === 'landing' && t('row.landing'),
      ]
    : [t('waypoint.roles.takeOff')];
  return parts.filter(Boolean).join(' · ');
}
