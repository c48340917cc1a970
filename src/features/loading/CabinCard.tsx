import Armchair from 'lucide-react-native/icons/armchair';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ActionMenu } from '../../components/overlays/ActionMenu';
import { useShowToast } from '../../components/overlays/ToastProvider';
import { spacing } from '../../config/theme';
import type { Station } from '../../domain/aircraft/loadingData';
import { getSpanToNextLanding, listItemsInSpan, type StopSpan } from '../../domain/loading/loadStops';
import { movePerson } from '../../domain/loading/seatAssignment';
import { findStationFaults } from '../../domain/loading/stationFaults';
import { isPerson, isSeat } from '../../domain/loading/stations';
import type { LoadItem } from '../../domain/mission/mission';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { CabinPlan, describePosition, LOAD_ICONS, type StationContent } from '../aircraft';
import { describeStationLoad } from './describeStationLoad';
import { createItemValues, getItemValues, getLoadKind, type LoadItemValues } from './item/loadItemForm';
import { useLoadEditor } from './useLoadEditor';

interface CabinCardProps {
  readonly span: StopSpan;
  /** The person whose next seat is being chosen. */
  readonly movingPerson: LoadItem | null;
  readonly onChangeMovingPerson: (itemId: string | null) => void;
  readonly onOpenItem: (values: LoadItemValues) => void;
}

export function CabinCard({ span, movingPerson, onChangeMovingPerson, onOpenItem }: CabinCardProps): ReactElement {
  const { t } = useTranslation('loading');
  const formatters = useFormatters();
  const showToast = useShowToast();
  const { openAircraftEditor } = useAppNavigation();
  const { mission, model, stops, isReadOnly, saveItems } = useLoadEditor();
  const [menuStation, setMenuStation] = useState<Station | null>(null);
  const itemsOnBoard = listItemsInSpan(mission.loadItems, stops, span);
  const faults = findStationFaults(model, itemsOnBoard);
  const listItemsAt = (station: Station): LoadItem[] => itemsOnBoard.filter((item) => item.seat === station.id);

  function addItem(station: Station): void {
    const crewSpan = { onIndex: span.onIndex, offIndex: stops.length - 1 };
    onOpenItem(
      createItemValues(
        station.kind,
        station.kind === 'crew' ? crewSpan : getSpanToNextLanding(stops, span.onIndex),
        station.id,
      ),
    );
  }

  function moveToSeat(person: LoadItem, seat: Station): void {
    const result = movePerson(mission.loadItems, stops, span, person, seat.id);
    if (result.status === 'blocked') {
      const { occupant } = result;
      showToast({
        message: t('cabin.moveBlocked', { name: occupant.name, seat: describePosition(occupant, model, formatters) }),
        tone: 'caution',
      });
      return;
    }
    saveItems(result.items);
    onChangeMovingPerson(null);
  }

  function handlePress(station: Station): void {
    const [firstItem, secondItem] = listItemsAt(station);
    if (movingPerson && isSeat(station)) moveToSeat(movingPerson, station);
    else if (firstItem && !secondItem && isSeat(station)) onOpenItem(getItemValues(firstItem, stops));
    else if (firstItem) setMenuStation(station);
    else if (!isReadOnly) addItem(station);
  }

  function getContent(station: Station): StationContent {
    const items = listItemsAt(station);
    const occupant = items.find(isPerson);
    const content = {
      ...describeStationLoad(station, items, formatters),
      icon: items.length === 0 && isSeat(station) && !isReadOnly ? Plus : undefined,
      onPress: () => handlePress(station),
      onLongPress: occupant && !isReadOnly ? () => onChangeMovingPerson(occupant.id) : undefined,
    };
    if (movingPerson && items.includes(movingPerson)) return { ...content, state: 'selected' };
    return faults.some((fault) => fault.station === station) ? { ...content, state: 'fault' } : content;
  }

  if (model.stations.length === 0) {
    const action = {
      variant: 'secondary',
      label: t('cabin.noStationsAction'),
      onPress: () => openAircraftEditor(mission.aircraftId),
    } as const;
    return (
      <Card style={styles.card}>
        <EmptyState
          icon={Armchair}
          title={t('cabin.noStationsTitle')}
          message={t('cabin.noStationsMessage')}
          action={isReadOnly ? undefined : action}
        />
      </Card>
    );
  }

  return (
    <Card style={styles.card}>
      <CabinPlan stations={model.stations} getContent={getContent} />
      {menuStation && (
        <ActionMenu
          title={menuStation.name}
          onClose={() => setMenuStation(null)}
          actions={[
            ...listItemsAt(menuStation).map((item) => ({
              title: item.name,
              subtitle: formatters.formatQuantity('weight', item.weightKg, { rounding: 'up' }),
              icon: LOAD_ICONS[getLoadKind(item)],
              onPress: () => onOpenItem(getItemValues(item, stops)),
            })),
            ...(isReadOnly
              ? []
              : [{ title: t('cabin.addToStation'), icon: Plus, onPress: () => addItem(menuStation) }]),
          ]}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 0, paddingVertical: spacing.sm },
});
