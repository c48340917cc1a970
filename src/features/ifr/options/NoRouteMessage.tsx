import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '../../../components/Button';
import type { NoClearRouteReason } from '../../../domain/ifr/findClearRoutes';
import { CEILING_RANGE_FT, MAX_DIRECT_LEG_NM, MAX_SECTOR_NM } from '../../../domain/ifr/ifrLimits';
import { getSectorSites } from '../../../domain/ifr/sectorSites';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMissionEditor } from '../../missionEditor';
import { PanelMessage } from './PanelMessage';
import type { SectorSearchProps } from './sectorSearchProps';

interface NoRouteMessageProps extends SectorSearchProps {
  readonly reason: NoClearRouteReason;
}

/** Says why there is no route, and offers the remedy where there is one. */
export function NoRouteMessage({ reason, sector, ceilingFt, onCeilingChange }: NoRouteMessageProps): ReactElement {
  const { t } = useTranslation('ifr');
  const { formatQuantity } = useFormatters();
  const { openAircraftEditor } = useAppNavigation();
  const { plan } = useMissionEditor();
  const ceiling = formatQuantity('altitude', ceilingFt);

  function renderAltitudeMessage(requiredAltFt: number, message: string, canRaiseCeiling: boolean): ReactElement {
    const altitude = formatQuantity('altitude', requiredAltFt);
    const action: ButtonProps = {
      label: t('noRoute.raiseCeiling', { altitude }),
      onPress: () => onCeilingChange(requiredAltFt),
    };
    return (
      <PanelMessage
        icon={MountainSnow}
        tone="caution"
        title={t('noRoute.aboveCeilingTitle', { altitude })}
        message={message}
        action={canRaiseCeiling ? action : undefined}
      />
    );
  }

  if (reason.kind === 'terrain') {
    const { requiredCeilingFt } = reason;
    return renderAltitudeMessage(
      requiredCeilingFt,
      t('noRoute.terrain', { ceiling }),
      requiredCeilingFt <= CEILING_RANGE_FT.max,
    );
  }
  if (reason.kind === 'aboveCeiling') {
    const { meaFt, requiredCeilingFt } = reason;
    if (requiredCeilingFt === null) return renderAltitudeMessage(meaFt, t('noRoute.noCruisingLevel'), false);
    const mea = formatQuantity('altitude', meaFt);
    return renderAltitudeMessage(requiredCeilingFt, t('noRoute.aboveCeiling', { mea, ceiling }), true);
  }

  const { departure, destination } = getSectorSites(plan, sector);
  const values = {
    from: departure.name,
    to: destination.name,
    registration: plan.aircraft.registration,
    maxDirect: formatQuantity('distance', MAX_DIRECT_LEG_NM, { decimals: 0 }),
    maxSector: formatQuantity('distance', MAX_SECTOR_NM, { decimals: 0 }),
  };
  const editAircraftAction = { label: t('editAircraft'), onPress: () => openAircraftEditor(plan.aircraft.id) };
  return (
    <PanelMessage
      icon={RouteOff}
      tone="neutral"
      title={t(`noRoute.${reason.kind}.title`, values)}
      message={t(`noRoute.${reason.kind}.message`, values)}
      action={reason.kind === 'gnssRequired' ? editAircraftAction : undefined}
    />
  );
}
