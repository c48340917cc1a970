import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../../components/AppText';
import { useFormField } from '../../../../components/forms/FormProvider';
import type { FuelArm } from '../../../../domain/aircraft/loadingData';
import type { TypeModel } from '../../../../domain/aircraft/typeModel';
import { parseFuelArmTable } from '../../../../formats/spreadsheet/parseOperatorTables';
import { useFormatters } from '../../../../hooks/useFormatters';
import type { Draft } from '../aircraftDraft';
import { OperatorDataCard } from '../OperatorDataCard';
import { createAddRowAction } from '../tables/createAddRowAction';
import { RowTable } from '../tables/RowTable';

const EMPTY_ROW: Draft<FuelArm> = { fuelKg: null, armM: null, lateralArmM: 0 };

type FuelArmsDraft = readonly Draft<FuelArm>[];

export function FuelArmEditor({ typeModel }: { readonly typeModel: TypeModel }): ReactElement {
  const { t } = useTranslation('aircraft');
  const { formatQuantity } = useFormatters();
  const name = 'operatorData.fuelArms';
  const label = t('fields.fuelArms');
  const { value: draft, onChange } = useFormField<FuelArmsDraft | null>(name);
  const maxFuelKg = useFormField<number | null>('maxFuelKg').value;
  const fullFuelArm = typeModel.fuelArms.at(-1);

  return (
    <OperatorDataCard<FuelArmsDraft>
      typeModel={typeModel}
      dataKey="fuelArms"
      initialTable={fullFuelArm ? typeModel.fuelArms : [{ ...EMPTY_ROW, fuelKg: maxFuelKg }]}
      addAction={draft && createAddRowAction(label, () => onChange([...draft, EMPTY_ROW]))}
      parseTable={parseFuelArmTable}
      countRows={(rows) => rows.length}
    >
      {draft && (
        <RowTable name={name} label={label} hint={t('table.fuelArmHint')} columns={['fuelKg', 'armM', 'lateralArmM']} />
      )}
      {!draft && fullFuelArm && (
        <AppText variant="strong">
          {t('table.fuelArmSummary', {
            arm: formatQuantity('arm', fullFuelArm.armM),
            fuel: formatQuantity('fuel', fullFuelArm.fuelKg),
          })}
        </AppText>
      )}
    </OperatorDataCard>
  );
}
