import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { StatusPill } from '../../components/StatusPill';
import type { Formatters } from '../../config/createFormatters';
import type { UserPoint, UserPointFields } from '../../domain/userPoints/userPoint';
import { useFormatters } from '../../hooks/useFormatters';

export function formatUserPointLocation(
  point: Pick<UserPointFields, 'lat' | 'lon' | 'elevationFt'>,
  { formatPosition, formatQuantity }: Formatters,
): string {
  const position = formatPosition(point);
  return point.elevationFt === null ? position : `${position} · ${formatQuantity('altitude', point.elevationFt)}`;
}

interface UserPointRowProps {
  readonly userPoint: UserPoint;
  readonly onPress: (userPoint: UserPoint) => void;
}

export const UserPointRow = memo(function UserPointRow({ userPoint, onPress }: UserPointRowProps): ReactElement {
  const { t } = useTranslation('userPoints');
  const formatters = useFormatters();
  return (
    <ListRow
      icon={userPoint.source === 'inflightMark' ? Flag : MapPin}
      title={userPoint.name}
      subtitle={formatUserPointLocation(userPoint, formatters)}
      trailing={userPoint.isLandingSite && <StatusPill tone="info" label={t('site')} />}
      onPress={() => onPress(userPoint)}
    />
  );
});
