import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Helicopter from 'lucide-react-native/icons/helicopter';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Navigation from 'lucide-react-native/icons/navigation';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabBar, type TabItem } from '../components/layout/TabBar';
import type { MainRoutes } from '../config/routes';
import { useLayout } from '../hooks/useLayout';
import { NavigationRail } from './NavigationRail';

type Section = keyof MainRoutes;

const SECTION_ICONS: Record<Section, LucideIcon> = {
  MissionsTab: Route,
  Fly: Navigation,
  AircraftTab: Helicopter,
  TracesTab: History,
  DataPacks: Download,
  Settings,
  More: Ellipsis,
};
const PRIMARY_SECTIONS: readonly Section[] = ['MissionsTab', 'Fly', 'AircraftTab', 'TracesTab'];
/** These screens use the full height of the narrow layout. */
const FULL_HEIGHT_SCREENS = ['MissionEditor', 'AircraftEditor', 'TraceReplay'];

/** The navigation rail or the bottom tabs. The in-flight screen has neither. */
export function MainTabBar({ state, navigation }: BottomTabBarProps): ReactElement | null {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const activeRoute = state.routes[state.index];
  if (!activeRoute || activeRoute.name === 'Fly') return null;

  const createItem = (section: Section): TabItem => ({
    label: t(`navigation.${section}`),
    icon: SECTION_ICONS[section],
    isSelected: section === activeRoute.name,
    onPress() {
      // A stack that is already active returns to its first screen on this event.
      navigation.emit({
        type: 'tabPress',
        target: state.routes.find(({ name }) => name === section)?.key,
        canPreventDefault: true,
      });
      if (section !== activeRoute.name) navigation.navigate(section);
    },
  });
  const primaryItems = PRIMARY_SECTIONS.map(createItem);

  if (isWide)
    return <NavigationRail items={[...primaryItems, createItem('DataPacks')]} footerItem={createItem('Settings')} />;
  if (FULL_HEIGHT_SCREENS.includes(getFocusedRouteNameFromRoute(activeRoute) ?? '')) return null;
  const moreItem = { ...createItem('More'), isSelected: !primaryItems.some(({ isSelected }) => isSelected) };
  return <TabBar items={[...primaryItems, moreItem]} />;
}
