import { useFormikContext } from 'formik';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { useFormOptions } from '../../../../components/forms/FormProvider';
import { FormQuantityField } from '../../../../components/forms/FormQuantityField';
import { FormTextField } from '../../../../components/forms/FormTextField';
import { Columns } from '../../../../components/layout/Columns';
import { Notice } from '../../../../components/Notice';
import { spacing } from '../../../../config/theme';
import { AIRCRAFT_RANGES, getTypeRanges } from '../../../../domain/aircraft/aircraftRanges';
import { listCoverage, listMissingEssentials } from '../../../../domain/aircraft/dataCoverage';
import type { TypeModel } from '../../../../domain/aircraft/typeModel';
import { TypeDataCard } from '../../typeData/TypeDataCard';
import type { AircraftDraft } from '../aircraftDraft';
import { getFieldSection, type EditorSection, type FieldKey } from '../editorSections';

const ICAO_FIELDS = ['equipment', 'surveillance', 'pbn'] as const;

interface ProfileSectionProps {
  readonly typeModel: TypeModel;
  readonly onOpenSection: (section: EditorSection) => void;
  readonly onChangeType: () => void;
}

function ProfileField(
  props: Omit<ComponentProps<typeof FormQuantityField>, 'label'> & { readonly name: FieldKey },
): ReactElement {
  const { t } = useTranslation('aircraft');
  return <FormQuantityField label={t(`fields.${props.name}`)} {...props} />;
}

export function ProfileSection({ typeModel, onOpenSection, onChangeType }: ProfileSectionProps): ReactElement {
  const { t } = useTranslation('aircraft');
  const { isReadOnly } = useFormOptions();
  const { operatorData } = useFormikContext<AircraftDraft>().values;
  const typeRanges = getTypeRanges(typeModel);
  const hasChartedBurn = typeModel.fuelBurnKgPerH !== null;
  const missingKeys = listMissingEssentials(typeModel, operatorData);
  const [firstMissingKey] = missingKeys;

  return (
    <View style={styles.layout}>
      <View style={styles.fields}>
        <Card title={t('groups.weighing')}>
          <Columns>
            <FormTextField name="registration" label={t('fields.registration')} autoCapitalize="characters" />
            <ProfileField
              name="emptyWeightKg"
              kind="weight"
              hint={t('hints.emptyWeight')}
              {...typeRanges.emptyWeightKg}
            />
            <ProfileField name="emptyArmM" kind="arm" hint={t('hints.emptyArm')} {...AIRCRAFT_RANGES.armM} />
            <ProfileField
              name="emptyLateralArmM"
              kind="arm"
              hint={t('hints.lateralArm')}
              {...AIRCRAFT_RANGES.lateralArmM}
            />
          </Columns>
        </Card>
        {firstMissingKey && !isReadOnly && (
          <Notice
            tone="caution"
            title={t('editor.lacksTitle', { items: missingKeys.map((key) => t(`coverage.${key}`)).join(', ') })}
            message={t('editor.lacksMessage', { type: typeModel.name })}
            action={{ label: t('editor.enterNow'), onPress: () => onOpenSection(getFieldSection(firstMissingKey)) }}
          />
        )}
        <Card title={t('groups.fuel')}>
          <Columns>
            <ProfileField name="maxFuelKg" kind="fuel" {...typeRanges.maxFuelKg} />
            <ProfileField name="fuelDensityKgPerL" kind="density" {...AIRCRAFT_RANGES.fuelDensityKgPerL} />
            <ProfileField
              name="fuelBurnKgPerH"
              kind="fuelFlow"
              isOptional={hasChartedBurn}
              defaultValue={typeModel.fuelBurnKgPerH}
              hint={t(hasChartedBurn ? 'hints.chartedBurn' : 'hints.unchartedBurn')}
              {...typeRanges.fuelBurnKgPerH}
            />
          </Columns>
        </Card>
        <Card title={t('groups.speeds')}>
          <Columns minColumnWidth={120}>
            <ProfileField name="cruiseSpeedKt" kind="speed" {...AIRCRAFT_RANGES.speedKt} />
            <ProfileField name="minCruiseSpeedKt" kind="speed" {...AIRCRAFT_RANGES.speedKt} />
            <ProfileField name="maxCruiseSpeedKt" kind="speed" {...AIRCRAFT_RANGES.speedKt} />
            <ProfileField name="climbRateFtPerMin" kind="verticalSpeed" {...AIRCRAFT_RANGES.verticalRateFtPerMin} />
            <ProfileField name="descentRateFtPerMin" kind="verticalSpeed" {...AIRCRAFT_RANGES.verticalRateFtPerMin} />
          </Columns>
        </Card>
        <Card title={t('groups.icao')}>
          <Columns>
            {ICAO_FIELDS.map((key) => (
              <FormTextField
                key={key}
                name={`icao.${key}`}
                label={t(`fields.${key}`)}
                hint={t(`hints.${key}`)}
                autoCapitalize="characters"
              />
            ))}
          </Columns>
        </Card>
      </View>
      <View style={styles.typeData}>
        <TypeDataCard typeModel={typeModel} coverage={listCoverage(typeModel, operatorData)}>
          {!isReadOnly && <Button label={t('editor.changeType')} onPress={onChangeType} />}
        </TypeDataCard>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  fields: { flexGrow: 12, flexShrink: 1, flexBasis: 400, gap: spacing.md },
  typeData: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
});
