import FileX from 'lucide-react-native/icons/file-x';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { Sheet } from '../../../components/overlays/Sheet';
import { getSectorSites } from '../../../domain/ifr/sectorSites';
import type { MissionPlan } from '../../../domain/plan/missionPlan';
import { prepareFlightPlan } from '../../../formats/icao/prepareFlightPlan';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNavdb } from '../../packs';
import { EquipmentNotice } from '../EquipmentNotice';
import { formatSectorName } from '../formatSectorName';
import { useIfrSettings } from '../ifrSettingsStore';
import { SectorField } from '../SectorField';
import { FilingDetailsCard } from './FilingDetailsCard';
import { FlightPlanActions } from './FlightPlanActions';
import { FlightPlanChecks } from './FlightPlanChecks';
import { MessageCard } from './MessageCard';

interface FlightPlanSheetProps {
  readonly plan: MissionPlan;
  /** Shown in place of the choice of sector. */
  readonly header?: ReactNode;
  readonly onClose: () => void;
}

/** Reviews, copies and shares the ICAO flight plan of each sector. */
export function FlightPlanSheet({ plan, header, onClose }: FlightPlanSheetProps): ReactElement {
  const { t } = useTranslation('ifr');
  const { formatDateTime } = useFormatters();
  const navdb = useNavdb();
  const [settings, updateSettings] = useIfrSettings(plan.mission.id);
  const sector = plan.sectors[settings.sectorIndex] ?? plan.sectors[0];
  const flightPlan = useMemo(
    () => sector && prepareFlightPlan(plan, sector.index, settings, navdb),
    [navdb, plan, sector, settings],
  );

  if (!sector || !flightPlan) {
    return (
      <Sheet title={t('flightPlan.title')} onClose={onClose}>
        {sector && (header ?? <SectorField plan={plan} sector={sector} />)}
        <EmptyState
          icon={FileX}
          title={t('flightPlan.unavailableTitle')}
          message={t(sector ? 'flightPlan.unflyable' : 'unavailable.noSector')}
        />
      </Sheet>
    );
  }

  const { departure, destination } = getSectorSites(plan, sector);
  const fileTitle = t('flightPlan.fileTitle', {
    mission: plan.mission.name,
    from: departure.name,
    to: destination.name,
  });
  return (
    <Sheet
      title={t('flightPlan.title')}
      subtitle={t('flightPlan.subtitle', {
        sector: formatSectorName(plan, sector),
        time: formatDateTime(sector.takeOff.timeMs),
      })}
      footer={<FlightPlanActions flightPlan={flightPlan} fileTitle={fileTitle} />}
      onClose={onClose}
    >
      {header ?? <SectorField plan={plan} sector={sector} />}
      <EquipmentNotice aircraft={plan.aircraft} />
      <MessageCard flightPlan={flightPlan} />
      <FlightPlanChecks plan={plan} sector={sector} flightPlan={flightPlan} />
      <FilingDetailsCard details={settings} equipment={plan.aircraft.icao.equipment} onChange={updateSettings} />
    </Sheet>
  );
}
