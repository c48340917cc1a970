import type { LucideIcon } from 'lucide-react-native';
import Mountain from 'lucide-react-native/icons/mountain';
import Snowflake from 'lucide-react-native/icons/snowflake';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Formatters } from '../../../config/createFormatters';
import { i18n } from '../../../config/i18n/i18n';
import type { Tone } from '../../../config/theme';
import type { IfrOption } from '../../../domain/ifr/ifrOption';
import { describeWarning, getWarningTone } from '../../warnings';

const t = i18n.getFixedT(null, 'ifr');

interface OptionCaution {
  readonly label: string;
  readonly icon: LucideIcon;
  readonly tone: Tone;
}

export function listOptionCautions(option: IfrOption, formatters: Formatters): OptionCaution[] {
  const { route, plan, freezingAir, addedWarnings } = option;
  const cautions = addedWarnings
    .filter(({ kind }, index) => kind !== addedWarnings[index - 1]?.kind)
    .map((warning): OptionCaution => ({
      label: describeWarning(warning, plan, formatters).label,
      icon: TriangleAlert,
      tone: getWarningTone(warning),
    }));
  if (freezingAir) {
    const temperature = formatters.formatQuantity('temperature', freezingAir.tempC);
    const label =
      freezingAir.tempSource === 'standard' ? t('option.standardFreezing') : t('option.freezing', { temperature });
    cautions.push({ label, icon: Snowflake, tone: 'caution' });
  }
  if (!route.departureLeg.hasTerrainData || !route.arrivalLeg.hasTerrainData) {
    cautions.push({ label: t('option.terrainUnchecked'), icon: Mountain, tone: 'caution' });
  }
  return cautions;
}
