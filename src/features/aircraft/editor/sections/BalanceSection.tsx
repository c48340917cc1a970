import type { ReactElement } from 'react';

import { Columns } from '../../../../components/layout/Columns';
import type { TypeModel } from '../../../../domain/aircraft/typeModel';
import { EnvelopeEditor, LateralEnvelopeEditor } from './EnvelopeEditors';
import { FuelArmEditor } from './FuelArmEditor';

export function BalanceSection({ typeModel }: { readonly typeModel: TypeModel }): ReactElement {
  return (
    <Columns minColumnWidth={380}>
      <EnvelopeEditor typeModel={typeModel} />
      <>
        <FuelArmEditor typeModel={typeModel} />
        <LateralEnvelopeEditor typeModel={typeModel} />
      </>
    </Columns>
  );
}
