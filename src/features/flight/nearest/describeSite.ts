import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Fuel from 'lucide-react-native/icons/fuel';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Formatters } from '../../../config/createFormatters';
import { i18n } from '../../../config/i18n/i18n';
import type { Tone } from '../../../config/theme';
import type { SiteAssessment, SiteHoverCheck } from '../../../domain/guidance/assessLandingSites';
import type { LandingSite } from '../../../domain/guidance/landingSite';

const NO_BREAK_SPACE = '\u00a0';
const t = i18n.getFixedT(null, 'flight');

interface SitePill {
  readonly label: string;
  readonly tone: Tone;
  readonly icon?: LucideIcon;
}

/** `CD79 · Heliport · 9,200 ft · Pad 40 × 40 ft` */
export function formatSiteDetails(site: LandingSite, formatters: Formatters): string {
  const elevation = site.elevationFt === null ? null : formatters.formatQuantity('altitude', site.elevationFt);
  return [site.ident, t(`nearest.kinds.${site.kind}`), elevation, formatLandingArea(site, formatters)]
    .flatMap((part) => part?.replaceAll(' ', NO_BREAK_SPACE) ?? [])
    .join(' · ');
}

function formatLandingArea(
  { kind, runway }: LandingSite,
  { formatQuantity, formatQuantityParts }: Formatters,
): string | null {
  if (!runway?.lengthFt) return null;
  if (kind === 'airport') return t('nearest.runway', { length: formatQuantity('altitude', runway.lengthFt) });
  if (!runway.widthFt) return null;
  return t('nearest.pad', {
    length: formatQuantityParts('altitude', runway.lengthFt).value,
    width: formatQuantity('altitude', runway.widthFt),
  });
}

export function describeHoverCheck(hover: SiteHoverCheck | null, { formatQuantity }: Formatters): SitePill {
  if (!hover || hover.status === 'noData') return { label: t('nearest.noMargin'), tone: 'neutral' };

  const { marginKg, chartBasis, status: chartStatus } = hover.assessment;
  const basis = t(chartBasis === 'ige' ? 'nearest.bases.ige' : 'nearest.bases.oge');
  if (marginKg === null) return { label: t('nearest.outsideChart', { basis }), tone: 'danger', icon: TriangleAlert };
  if (hover.status === 'failed') {
    const weight = formatQuantity('weight', -marginKg, { rounding: 'up' });
    return { label: t('nearest.overLimit', { basis, weight }), tone: 'danger', icon: TriangleAlert };
  }

  const weight = formatQuantity('weight', marginKg, { rounding: 'down' });
  if (hover.status === 'marginal')
    return { label: t('nearest.marginal', { basis, weight }), tone: 'caution', icon: TriangleAlert };
  return {
    label: t(chartStatus === 'chartEdge' ? 'nearest.marginAtLeast' : 'nearest.margin', { basis, weight }),
    tone: 'success',
    icon: Check,
  };
}

export function describeArrivalFuel(
  { arrivalFuelKg, isBelowReserve }: SiteAssessment,
  { formatQuantity }: Formatters,
): SitePill {
  if (arrivalFuelKg === null) return { label: i18n.t('noData'), tone: 'neutral', icon: Fuel };
  if (arrivalFuelKg <= 0) return { label: t('nearest.outOfRange'), tone: 'danger', icon: Fuel };
  const fuel = formatQuantity('fuel', arrivalFuelKg, { rounding: 'down' });
  return isBelowReserve
    ? { label: t('nearest.belowReserve', { fuel }), tone: 'danger', icon: Fuel }
    : { label: fuel, tone: 'neutral', icon: Fuel };
}
