import Mountain from 'lucide-react-native/icons/mountain';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Hazard } from '../../../domain/guidance/findHazards';
import { useFormatters } from '../../../hooks/useFormatters';
import { useUserScope } from '../../../hooks/useUserScope';
import { formatVerticalLimits } from '../../terrain';
import { dismissHazard, useAwareness } from '../awareness/awarenessStore';
import { Banner, type BannerProps } from './Banner';

export function HazardBanner(): ReactElement | null {
  const { t } = useTranslation(['flight', 'terrain']);
  const scope = useUserScope();
  const formatters = useFormatters();
  const currentHazard = useAwareness(({ hazard }) => hazard);

  function describeHazard(hazard: Hazard): BannerProps {
    const distance = formatters.formatQuantity('distance', hazard.distanceNm);
    switch (hazard.kind) {
      case 'terrain': {
        const elevation = formatters.formatQuantity('altitude', hazard.elevationFt);
        return {
          tone: 'danger',
          icon: Mountain,
          title: t('banners.terrain'),
          detail: t('banners.terrainDetail', { distance, elevation }),
        };
      }
      case 'obstacle': {
        const elevation = formatters.formatQuantity('altitude', hazard.obstacle.topElevationFt);
        const title = t('banners.obstacle', { type: t(`terrain:obstacleTypes.${hazard.obstacle.type}`) });
        return {
          tone: 'danger',
          icon: RadioTower,
          title,
          detail: t('banners.obstacleDetail', { distance, elevation }),
        };
      }
      case 'airspace': {
        const { airspace } = hazard;
        const isInside = hazard.distanceNm === 0;
        const title = t(isInside ? 'banners.airspaceInside' : 'banners.airspaceAhead', {
          type: t(`terrain:airspaceTypes.${airspace.type}`),
        });
        const details = [airspace.name, formatVerticalLimits(airspace, formatters)];
        return {
          tone: 'caution',
          icon: ShieldAlert,
          title,
          detail: (isInside ? details : [distance, ...details]).join(' · '),
        };
      }
    }
  }

  return (
    currentHazard && (
      <Banner isUrgent {...describeHazard(currentHazard)} onDismiss={() => dismissHazard(scope, currentHazard.id)} />
    )
  );
}
