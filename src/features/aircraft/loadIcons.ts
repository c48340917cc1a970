import type { LucideIcon } from 'lucide-react-native';
import FishingHook from 'lucide-react-native/icons/fishing-hook';
import Headset from 'lucide-react-native/icons/headset';
import Luggage from 'lucide-react-native/icons/luggage';
import Package from 'lucide-react-native/icons/package';
import UserRound from 'lucide-react-native/icons/user-round';

import type { StationKind } from '../../domain/aircraft/loadingData';

/** For a station, and for the kind of load that it takes. */
export const LOAD_ICONS: Record<StationKind, LucideIcon> = {
  crew: Headset,
  passenger: UserRound,
  baggage: Luggage,
  cargo: Package,
  hook: FishingHook,
};
