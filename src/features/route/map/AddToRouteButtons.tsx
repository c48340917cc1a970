import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Columns } from '../../../components/layout/Columns';
import type { RoutePoint } from '../../../domain/mission/mission';
import { MIN_WAYPOINT_COUNT } from '../../../domain/mission/missionLimits';
import { useMissionEditor } from '../../missionEditor';
import { useRouteEdits } from '../useRouteEdits';

interface AddToRouteButtonsProps {
  readonly point: RoutePoint;
  readonly onAdded: () => void;
}

export function AddToRouteButtons({ point, onAdded }: AddToRouteButtonsProps): ReactElement {
  const { t } = useTranslation('route');
  const { waypoints } = useMissionEditor().storedMission;
  const { placeMapPoint } = useRouteEdits();

  function addPoint(kind: 'append' | 'enRoute'): void {
    placeMapPoint(point, { kind });
    onAdded();
  }

  return (
    <Columns gap={6}>
      {waypoints.length >= MIN_WAYPOINT_COUNT && (
        <Button label={t('map.insertEnRoute')} onPress={() => addPoint('enRoute')} />
      )}
      <Button variant="primary" icon={Plus} label={t('map.addToRoute')} onPress={() => addPoint('append')} />
    </Columns>
  );
}
