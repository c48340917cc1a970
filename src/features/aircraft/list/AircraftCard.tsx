import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Columns } from '../../../components/layout/Columns';
import { StatusPill } from '../../../components/StatusPill';
import { ValueTile } from '../../../components/ValueTile';
import type { Aircraft } from '../../../domain/aircraft/aircraft';
import { listMissingEssentials } from '../../../domain/aircraft/dataCoverage';
import { getTypeModel } from '../../../domain/aircraft/typeModels';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLayout } from '../../../hooks/useLayout';
import { EnvelopeChart } from '../envelope/EnvelopeChart';
import { HelicopterCard } from '../HelicopterCard';
import { OriginPill } from '../typeData/OriginPill';

const ENVELOPE_CHART_MIN_WINDOW_WIDTH = 700;

interface AircraftCardProps {
  readonly aircraft: Aircraft;
  readonly missionCount: number;
}

export function AircraftCard({ aircraft, missionCount }: AircraftCardProps): ReactElement {
  const { t } = useTranslation('aircraft');
  const { formatQuantityParts } = useFormatters();
  const { openAircraftEditor } = useAppNavigation();
  const hasEnvelopeChart = useLayout().width >= ENVELOPE_CHART_MIN_WINDOW_WIDTH;
  const { registration, operatorData } = aircraft;
  const typeModel = getTypeModel(aircraft.typeModelId);
  const envelope = operatorData.envelope ?? typeModel.envelope;
  const typeName = `${typeModel.manufacturer} ${typeModel.name}`;

  return (
    <HelicopterCard
      title={registration}
      subtitle={typeName}
      accessibilityLabel={t('list.open', { registration })}
      accessibilityHint={typeName}
      onPress={() => openAircraftEditor(aircraft.id)}
    >
      <Columns>
        <ValueTile label={t('fields.emptyWeightKg')} {...formatQuantityParts('weight', aircraft.emptyWeightKg)} />
        <ValueTile label={t('fields.emptyArmM')} {...formatQuantityParts('arm', aircraft.emptyArmM)} />
      </Columns>
      <Columns>
        <ValueTile
          label={t('list.usefulLoad')}
          {...formatQuantityParts('weight', typeModel.mtowKg - aircraft.emptyWeightKg, { rounding: 'down' })}
        />
        <ValueTile label={t('fields.maxFuelKg')} {...formatQuantityParts('fuel', aircraft.maxFuelKg)} />
      </Columns>
      {hasEnvelopeChart && envelope.length > 0 && (
        <EnvelopeChart model={{ envelope, lateralEnvelope: null }} axis="longitudinal" minHeight={170} />
      )}
      <View style={styles.pills}>
        <StatusPill label={t('list.missionCount', { count: missionCount })} />
        {Object.values(operatorData).some(Boolean) && <OriginPill origin="operator" />}
        {listMissingEssentials(typeModel, operatorData).map((key) => (
          <StatusPill
            key={key}
            tone="caution"
            icon={TriangleAlert}
            label={t('list.missing', { item: t(`coverage.${key}`) })}
          />
        ))}
      </View>
    </HelicopterCard>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
