import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ListRow';

interface UserPointSelectionRowProps {
  readonly selectedCount: number;
  readonly totalCount: number;
  readonly onPress: () => void;
}

export function UserPointSelectionRow({
  selectedCount,
  totalCount,
  onPress,
}: UserPointSelectionRowProps): ReactElement {
  const { t } = useTranslation('fms');
  const title = t('userPoints.label');
  if (totalCount === 0) return <ListRow icon={MapPin} title={title} subtitle={t('userPoints.noneSaved')} />;

  const subtitle =
    selectedCount === 0
      ? t('userPoints.noneChosen')
      : t('userPoints.chosen', { count: selectedCount, total: totalCount });
  return (
    <ListRow
      hasChevron
      icon={MapPin}
      title={title}
      subtitle={subtitle}
      accessibilityLabel={t('userPoints.choose')}
      onPress={onPress}
    />
  );
}
