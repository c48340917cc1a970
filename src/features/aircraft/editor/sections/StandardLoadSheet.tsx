import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormQuantityField } from '../../../../components/forms/FormQuantityField';
import { FormSheet } from '../../../../components/forms/FormSheet';
import { FormTextField } from '../../../../components/forms/FormTextField';
import { standardLoadItemSchema } from '../../../../contract/aircraftSchema';
import type { StandardLoadItem } from '../../../../domain/aircraft/aircraft';
import { MAX_NAME_LENGTH } from '../../../../domain/aircraft/aircraftRanges';
import type { Station } from '../../../../domain/aircraft/loadingData';
import { getItemWeightRangeKg } from '../../../../domain/loading/standardWeights';
import { isSeat } from '../../../../domain/loading/stations';
import { describeIssues } from '../../describeIssues';
import { PositionFields } from '../../PositionFields';
import type { Draft } from '../aircraftDraft';

interface StandardLoadSheetProps {
  readonly initialItem: Draft<StandardLoadItem>;
  readonly otherItems: readonly StandardLoadItem[];
  readonly stations: readonly Station[];
  readonly onSave: (item: StandardLoadItem) => void;
  readonly onDelete?: () => void;
  readonly onClose: () => void;
}

export function StandardLoadSheet({
  initialItem,
  otherItems,
  stations,
  onSave,
  ...sheetProps
}: StandardLoadSheetProps): ReactElement {
  const { t } = useTranslation(['aircraft', 'common']);
  const formik = useFormik({
    initialValues: initialItem,
    validate: (draft) => describeIssues(standardLoadItemSchema.safeParse(draft).error),
    onSubmit: (draft) => onSave(standardLoadItemSchema.parse(draft)),
  });
  const { kind } = initialItem;
  const otherCrew = kind === 'crew' ? otherItems.filter((item) => item.kind === 'crew') : [];

  return (
    <FormSheet {...sheetProps} title={t(`standardLoad.kinds.${kind}`)} formik={formik} submitLabel={t('common:done')}>
      <FormTextField
        name="name"
        label={t('stations.name')}
        placeholder={t(`standardLoad.namePlaceholders.${kind}`)}
        maxLength={MAX_NAME_LENGTH}
      />
      <FormQuantityField name="weightKg" kind="weight" label={t('table.weightKg')} {...getItemWeightRangeKg(kind)} />
      <PositionFields
        stations={stations.filter((station) => (kind === 'crew' ? isSeat(station) : station.kind !== 'hook'))}
        findOccupantName={(station) => otherCrew.find((item) => item.seat === station.id)?.name}
      />
    </FormSheet>
  );
}
