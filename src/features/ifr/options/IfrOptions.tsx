import Route from 'lucide-react-native/icons/route';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { computeDefaultCeilingFt, getSectorSites } from '../../../domain/ifr/sectorSites';
import { useBackHandler } from '../../../hooks/useBackHandler';
import { useLayout } from '../../../hooks/useLayout';
import { useEditorFrame, useMissionEditor } from '../../missionEditor';
import { useIfrSettings } from '../ifrSettingsStore';
import { OptionsHeader } from './OptionsHeader';
import { SectorOptions } from './SectorOptions';

/** In a shorter window the half-height sheet cannot show the figures of one option. */
const MIN_HALF_SHEET_WINDOW_HEIGHT = 620;
const SECTOR_FIELD_ALLOWANCE = 110;

/** The IFR router: its settings, and the options for the chosen sector. */
export function IfrOptions(): ReactElement {
  const { t } = useTranslation('ifr');
  const { plan, openTab } = useMissionEditor();
  const [settings, updateSettings] = useIfrSettings(plan.mission.id);
  const sector = plan.sectors[settings.sectorIndex] ?? plan.sectors[0];
  const openRouteTab = (): void => openTab('Route');
  useBackHandler(openRouteTab);

  const { setPanelSize } = useEditorFrame();
  const needsFullHeight =
    useLayout().height < MIN_HALF_SHEET_WINDOW_HEIGHT + (plan.sectors.length > 1 ? SECTOR_FIELD_ALLOWANCE : 0);
  useEffect(() => {
    if (needsFullHeight) setPanelSize('expanded');
  }, [needsFullHeight, setPanelSize]);

  if (!sector) {
    return (
      <ScrollContent>
        <EmptyState
          icon={Route}
          title={t('unavailable.noSectorTitle')}
          message={t('unavailable.noSector')}
          action={{ label: t('backToRoute'), onPress: openRouteTab }}
        />
      </ScrollContent>
    );
  }

  const ceilingFt = settings.ceilingFt ?? computeDefaultCeilingFt(getSectorSites(plan, sector));
  const searchProps = {
    sector,
    ceilingFt,
    onCeilingChange: (selectedCeilingFt: number) => updateSettings({ ceilingFt: selectedCeilingFt }),
    onClose: openRouteTab,
  };
  return (
    <>
      <OptionsHeader {...searchProps} />
      <SectorOptions key={`${sector.index}:${ceilingFt}`} {...searchProps} />
    </>
  );
}
