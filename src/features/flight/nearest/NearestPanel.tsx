import Fuel from 'lucide-react-native/icons/fuel';
import LandPlot from 'lucide-react-native/icons/land-plot';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { SegmentedControl } from '../../../components/fields/SegmentedControl';
import { LoadingState } from '../../../components/LoadingState';
import { isSamePosition } from '../../../domain/geodesy/latLon';
import { convertRoutePointToTarget } from '../../../domain/guidance/guidanceLeg';
import type { LandingSite } from '../../../domain/guidance/landingSite';
import { useLayout } from '../../../hooks/useLayout';
import { useArePacksLoaded } from '../../packs';
import { FlightSheet } from '../panels/FlightSheet';
import { usePanelActions } from '../panels/panelStore';
import { panelStyles } from '../panels/panelStyles';
import { usePosition } from '../position/positionStore';
import { useFlightActions } from '../state/flightActions';
import { useFlight } from '../state/flightStore';
import { NearestRow } from './NearestRow';
import { useNearestSites } from './useNearestSites';

const FILTERS = ['all', 'heliport', 'airport', 'userSite'] as const;

export function NearestPanel(): ReactElement {
  const { t } = useTranslation('flight');
  const { isWide } = useLayout();
  const { openPanel, closePanel } = usePanelActions();
  const { goDirectTo } = useFlightActions();
  const arePacksLoaded = useArePacksLoaded();
  const quality = usePosition((state) => state.quality);
  const target = useFlight(({ flight }) => flight.guidance.diversion?.target);
  const isFuelKnown = useFlight(({ flight }) => flight.fuel !== null);
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const { sites, holdOrder, releaseOrder } = useNearestSites(filter === 'all' ? null : filter);

  function goDirectToSite(site: LandingSite): void {
    goDirectTo(
      convertRoutePointToTarget({ ...site, name: site.ident ?? site.name, description: site.ident && site.name }),
    );
    closePanel();
  }

  function renderEmptyList(): ReactElement {
    if (quality === 'none')
      return (
        <EmptyState icon={LocateOff} title={t('nearest.noPositionTitle')} message={t('nearest.noPositionMessage')} />
      );
    if (!sites || !arePacksLoaded) return <LoadingState label={t('nearest.loading')} />;
    return (
      <EmptyState
        icon={LandPlot}
        title={t('nearest.emptyTitle')}
        message={t(filter === 'userSite' ? 'nearest.emptyUserSites' : 'nearest.emptyMessage')}
      />
    );
  }

  const fuelButton = isFuelKnown ? null : (
    <Button size="flight" icon={Fuel} label={t('nearest.enterFuel')} onPress={() => openPanel({ kind: 'fuel' })} />
  );
  const hint = t(sites?.some(({ hover }) => hover?.isIsaAssumed) ? 'nearest.hintIsa' : 'nearest.hint');
  return (
    <FlightSheet
      title={t('nearest.title')}
      subtitle={quality === 'lost' ? t('nearest.lastKnown') : hint}
      footer={isWide && fuelButton}
    >
      <FlatList
        role="list"
        aria-label={t('nearest.list')}
        data={sites}
        keyExtractor={({ site }) => site.id}
        renderItem={({ item }) => (
          <NearestRow
            assessment={item}
            isTarget={isSamePosition(item.site, target)}
            onPress={() => goDirectToSite(item.site)}
          />
        )}
        ListHeaderComponent={
          <SegmentedControl
            size="flight"
            label={t('nearest.filter')}
            isLabelHidden
            options={FILTERS.map((value) => ({ value, label: t(`nearest.filters.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        }
        ListFooterComponent={isWide ? null : fuelButton}
        ListEmptyComponent={renderEmptyList()}
        onTouchStart={holdOrder}
        onScrollBeginDrag={holdOrder}
        onTouchEnd={releaseOrder}
        onTouchCancel={releaseOrder}
        onScrollEndDrag={releaseOrder}
        contentContainerStyle={panelStyles.list}
      />
    </FlightSheet>
  );
}
