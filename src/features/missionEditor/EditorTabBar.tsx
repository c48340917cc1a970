import CloudSun from 'lucide-react-native/icons/cloud-sun';
import FileText from 'lucide-react-native/icons/file-text';
import Gauge from 'lucide-react-native/icons/gauge';
import Route from 'lucide-react-native/icons/route';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabBar, type TabItem } from '../../components/layout/TabBar';
import { type EditorTab, useMissionEditor } from './useMissionEditor';

const TABS = [
  { tab: 'Route', icon: Route, warningTarget: 'route', childTab: 'IfrOptions' },
  { tab: 'Loading', icon: Weight, warningTarget: 'loading', childTab: null },
  { tab: 'Weather', icon: CloudSun, warningTarget: 'weather', childTab: null },
  { tab: 'Performance', icon: Gauge, warningTarget: 'performance', childTab: null },
  { tab: 'Documents', icon: FileText, warningTarget: null, childTab: 'FmsExport' },
] as const;

export function EditorTabBar({ activeTab }: { readonly activeTab: EditorTab }): ReactElement {
  const { t } = useTranslation('missions');
  const { plan, openTab } = useMissionEditor();
  const items = TABS.map(({ tab, icon, warningTarget, childTab }): TabItem => {
    const hasWarning = plan.warnings.some(({ severity, target }) => severity !== 'caution' && target === warningTarget);
    return {
      label: t(`tabs.${tab}`),
      icon,
      isSelected: activeTab === tab || activeTab === childTab,
      badgeTone: hasWarning && plan.rows.length > 1 ? 'danger' : undefined,
      onPress: () => openTab(tab),
    };
  });
  return <TabBar items={items} />;
}
