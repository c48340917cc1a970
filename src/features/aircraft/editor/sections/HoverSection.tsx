import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../../components/AppText';
import { useFormField } from '../../../../components/forms/FormProvider';
import type { TypeModel } from '../../../../domain/aircraft/typeModel';
import { parseHoverLimitTable } from '../../../../formats/spreadsheet/parseHoverLimitTable';
import { HoverLimitPreview } from '../../typeData/HoverLimitPreview';
import { OperatorDataCard } from '../OperatorDataCard';
import { createAddRowAction } from '../tables/createAddRowAction';
import { HoverGrid } from '../tables/HoverGrid';
import { addAltitude, INITIAL_HOVER_TABLE, type HoverTableDraft } from '../tables/hoverTableEdits';

interface HoverTableCardProps {
  readonly typeModel: TypeModel;
  readonly dataKey: 'hoverIge' | 'hoverOge';
}

function HoverTableCard({ typeModel, dataKey }: HoverTableCardProps): ReactElement {
  const { t } = useTranslation('aircraft');
  const name = `operatorData.${dataKey}`;
  const label = t(`fields.${dataKey}`);
  const { value: table, onChange } = useFormField<HoverTableDraft | null>(name);
  const basis = dataKey === 'hoverIge' ? 'ige' : 'oge';
  const hasTypeChart = typeModel.hoverCharts[basis] !== undefined;

  return (
    <OperatorDataCard<HoverTableDraft>
      typeModel={typeModel}
      dataKey={dataKey}
      initialTable={INITIAL_HOVER_TABLE}
      addAction={table && createAddRowAction(label, () => onChange(addAltitude(table)))}
      parseTable={parseHoverLimitTable}
      countRows={({ pressureAltsFt }) => pressureAltsFt.length}
    >
      {!table && hasTypeChart && <HoverLimitPreview typeModel={typeModel} basis={basis} />}
      {!table && !hasTypeChart && basis === 'ige' && <AppText variant="secondary">{t('hoverTable.usesOge')}</AppText>}
      {table && <AppText variant="secondary">{t('hoverTable.hint')}</AppText>}
      {table && <HoverGrid name={name} label={label} />}
    </OperatorDataCard>
  );
}

export function HoverSection({ typeModel }: { readonly typeModel: TypeModel }): ReactElement {
  return (
    <>
      <HoverTableCard typeModel={typeModel} dataKey="hoverOge" />
      <HoverTableCard typeModel={typeModel} dataKey="hoverIge" />
    </>
  );
}
