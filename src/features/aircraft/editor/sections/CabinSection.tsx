import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../../components/Card';
import { useFormErrors, useFormField } from '../../../../components/forms/FormProvider';
import { ListRow } from '../../../../components/ListRow';
import { spacing } from '../../../../config/theme';
import type { Station } from '../../../../domain/aircraft/loadingData';
import type { TypeModel } from '../../../../domain/aircraft/typeModel';
import { identifyStations } from '../../../../domain/aircraft/identifyStations';
import { upsertById } from '../../../../domain/collections/upsertById';
import { parseStationTable } from '../../../../formats/spreadsheet/parseOperatorTables';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useServices } from '../../../../hooks/useServices';
import { CabinPlan } from '../../cabin/CabinPlan';
import { LOAD_ICONS } from '../../loadIcons';
import type { Draft } from '../aircraftDraft';
import { OperatorDataCard } from '../OperatorDataCard';
import { StationSheet } from './StationSheet';

const FIELD_NAME = 'operatorData.stations';
const EMPTY_STATION = { name: '', armM: null, lateralArmM: null, maxWeightKg: null, parentStationId: null };

export function CabinSection({ typeModel }: { readonly typeModel: TypeModel }): ReactElement {
  const { t } = useTranslation('aircraft');
  const { createId } = useServices();
  const { formatQuantity, formatQuantityParts } = useFormatters();
  const errors = useFormErrors();
  const { value: operatorStations, onChange, isDisabled } = useFormField<readonly Station[] | null>(FIELD_NAME);
  const [editedStation, setEditedStation] = useState<Draft<Station> | null>(null);
  const stations = operatorStations ?? typeModel.stations;
  const createOpenHandler = (station: Station): (() => void) | undefined =>
    isDisabled ? undefined : () => setEditedStation(station);

  function addStation(): void {
    setEditedStation({ ...EMPTY_STATION, id: createId(), kind: stations.length === 0 ? 'crew' : 'passenger' });
  }

  function deleteStation(stationId: string): void {
    const remainingStations = stations.filter((station) => station.id !== stationId);
    onChange(remainingStations.length > 0 ? remainingStations : null);
    setEditedStation(null);
  }

  function describeStation({ armM, lateralArmM, maxWeightKg }: Station): string {
    return [
      formatQuantity('arm', armM),
      lateralArmM === null
        ? t('stations.lateralUnknown')
        : t('stations.lateralValue', { arm: formatQuantity('arm', lateralArmM) }),
      ...(maxWeightKg === null
        ? []
        : [t('stations.limitValue', { weight: formatQuantity('weight', maxWeightKg, { rounding: 'down' }) })]),
    ].join(' · ');
  }

  return (
    <View style={styles.layout}>
      <View style={styles.stations}>
        <OperatorDataCard<readonly Station[]>
          typeModel={typeModel}
          dataKey="stations"
          addAction={{ icon: Plus, label: t('stations.add'), onPress: addStation }}
          parseTable={(text, units) => identifyStations(parseStationTable(text, units), stations, createId)}
          countRows={(rows) => rows.length}
        />
        <View style={styles.list}>
          {stations.map((station, index) => {
            const error = errors[`${FIELD_NAME}.${index}.name`];
            return (
              <ListRow
                key={station.id}
                icon={LOAD_ICONS[station.kind]}
                tone={error ? 'danger' : 'neutral'}
                title={station.name}
                subtitle={error ?? describeStation(station)}
                accessibilityLabel={t('stations.editLabel', { name: station.name })}
                onPress={createOpenHandler(station)}
                style={styles.row}
              />
            );
          })}
        </View>
      </View>
      {stations.length > 0 && (
        <Card title={t('stations.cabinPlan')} style={styles.plan}>
          <CabinPlan
            stations={stations}
            getContent={(station) => ({
              state: station.id === editedStation?.id ? 'selected' : 'empty',
              title: station.name,
              detail: formatQuantityParts('arm', station.armM).value,
              accessibilityLabel: t('stations.planLabel', { name: station.name }),
              onPress: createOpenHandler(station),
            })}
          />
        </Card>
      )}
      {editedStation && (
        <StationSheet
          initialStation={editedStation}
          stations={stations}
          onSave={(station) => onChange(upsertById(stations, station))}
          onDelete={() => deleteStation(editedStation.id)}
          onClose={() => setEditedStation(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The plan is on the left, where the station sheet does not cover it, and below the list on a phone.
  layout: { flexDirection: 'row-reverse', flexWrap: 'wrap', alignItems: 'flex-start', gap: spacing.md },
  stations: { flexGrow: 100, flexShrink: 1, flexBasis: 340, gap: spacing.md },
  plan: { flexGrow: 1, flexBasis: 330 },
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  row: { flexGrow: 1, flexShrink: 1, flexBasis: 250 },
});
