import RadioTower from 'lucide-react-native/icons/radio-tower';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { listEnteredAirspace } from '../../domain/airspace/listEnteredAirspace';
import { isControlledAirspace } from '../../domain/navdb/airspace';
import { sampleProfile } from '../../domain/terrain/sampleProfile';
import { useFormatters } from '../../hooks/useFormatters';
import { formatVerticalLimits } from './formatVerticalLimits';
import type { RouteAnalysis } from './getRouteAnalysis';

interface EnteredAirspaceListProps {
  readonly analysis: RouteAnalysis;
}

export function EnteredAirspaceList({
  analysis: { profile, airspacePassages },
}: EnteredAirspaceListProps): ReactElement {
  const { t } = useTranslation('terrain');
  const formatters = useFormatters();
  const entries = listEnteredAirspace(airspacePassages);
  const hasAirspaceData = profile.legs.every(({ scan }) => scan?.hasAirspaceData);
  return (
    <>
      {entries.map(({ airspace, entryNm }) => {
        const isControlled = isControlledAirspace(airspace);
        const entryText = t(entryNm === 0 ? 'details.airspaceAtTakeOff' : 'details.airspaceEntry', {
          time: formatters.formatTime(sampleProfile(profile, entryNm)?.timeMs ?? null),
          distance: formatters.formatQuantity('distance', entryNm),
        });
        return (
          <ListRow
            key={airspace.id}
            icon={isControlled ? RadioTower : ShieldAlert}
            tone={isControlled ? 'info' : 'caution'}
            title={airspace.name}
            subtitle={`${t(`airspaceTypes.${airspace.type}`)} · ${formatVerticalLimits(airspace, formatters)}\n${entryText}`}
          />
        );
      })}
      {!hasAirspaceData && (
        <Notice tone="neutral" title={t('details.noAirspaceData')} message={t('details.noAirspaceDataMessage')} />
      )}
      {hasAirspaceData && entries.length === 0 && <Notice tone="success" title={t('details.noAirspace')} />}
    </>
  );
}
