import type { LucideIcon } from 'lucide-react-native';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Radar from 'lucide-react-native/icons/radar';
import Timer from 'lucide-react-native/icons/timer';
import Wrench from 'lucide-react-native/icons/wrench';

import type { LegAction } from '../../../domain/mission/legAction';

export const ACTION_KINDS = ['hover', 'landing', 'sarPattern', 'configChange'] as const;

export const ACTION_ICONS: Record<LegAction['kind'], LucideIcon> = {
  hover: Timer,
  landing: ArrowDownToLine,
  sarPattern: Radar,
  configChange: Wrench,
};
