import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../../../components/fields/SegmentedControl';
import { useFormErrors, useFormField } from '../../../../components/forms/FormProvider';
import { colors } from '../../../../config/theme';
import type { EnvelopeVertex, LateralEnvelope } from '../../../../domain/aircraft/loadingData';
import type { TypeModel } from '../../../../domain/aircraft/typeModel';
import { parseEnvelopeTable, parseLateralEnvelopeTable } from '../../../../formats/spreadsheet/parseOperatorTables';
import { EnvelopeChart } from '../../envelope/EnvelopeChart';
import type { Draft } from '../aircraftDraft';
import { OperatorDataCard } from '../OperatorDataCard';
import { createAddRowAction } from '../tables/createAddRowAction';
import { RowTable } from '../tables/RowTable';

const EMPTY_VERTEX = { armM: null, lateralArmM: null, weightKg: null };
const EMPTY_VERTICES = Array.from({ length: 4 }, () => EMPTY_VERTEX);
const LATERAL_AXES = ['weight', 'arm'] as const;

type EnvelopeDraft = readonly Draft<EnvelopeVertex>[];

/** A vertex keeps both ordinates while it is edited, so that switching the axis loses nothing. */
interface LateralEnvelopeDraft {
  readonly axis: LateralEnvelope['axis'];
  readonly vertices: readonly Partial<Record<keyof typeof EMPTY_VERTEX, number | null>>[];
}

function listCompleteVertices(draft: EnvelopeDraft): EnvelopeVertex[] {
  return draft.flatMap(({ armM, weightKg }) => (armM === null || weightKg === null ? [] : { armM, weightKg }));
}

function completeLateralEnvelope({ axis, vertices }: LateralEnvelopeDraft): LateralEnvelope {
  if (axis === 'arm') {
    return {
      axis,
      vertices: vertices.flatMap(({ lateralArmM = null, armM = null }) =>
        lateralArmM === null || armM === null ? [] : { lateralArmM, armM },
      ),
    };
  }
  return {
    axis,
    vertices: vertices.flatMap(({ lateralArmM = null, weightKg = null }) =>
      lateralArmM === null || weightKg === null ? [] : { lateralArmM, weightKg },
    ),
  };
}

export function EnvelopeEditor({ typeModel }: { readonly typeModel: TypeModel }): ReactElement {
  const { t } = useTranslation('aircraft');
  const name = 'operatorData.envelope';
  const label = t('fields.envelope');
  const { value: draft, onChange } = useFormField<EnvelopeDraft | null>(name);
  const liveError = useFormErrors()[name];
  const envelope = draft ? listCompleteVertices(draft) : typeModel.envelope;

  return (
    <OperatorDataCard<EnvelopeDraft>
      typeModel={typeModel}
      dataKey="envelope"
      initialTable={envelope.length > 0 ? envelope : EMPTY_VERTICES}
      addAction={draft && createAddRowAction(label, () => onChange([...draft, EMPTY_VERTEX]))}
      parseTable={parseEnvelopeTable}
      liveError={liveError}
      countRows={(vertices) => vertices.length}
    >
      {(draft !== null || envelope.length > 0) && (
        <EnvelopeChart
          model={{ envelope, lateralEnvelope: null }}
          axis="longitudinal"
          outlineColor={liveError ? colors.danger : colors.success}
        />
      )}
      {draft && <RowTable name={name} label={label} hint={t('table.envelopeHint')} columns={['armM', 'weightKg']} />}
    </OperatorDataCard>
  );
}

export function LateralEnvelopeEditor({ typeModel }: { readonly typeModel: TypeModel }): ReactElement {
  const { t } = useTranslation('aircraft');
  const name = 'operatorData.lateralEnvelope';
  const label = t('fields.lateralEnvelope');
  const { value: draft, onChange, isDisabled } = useFormField<LateralEnvelopeDraft | null>(name);
  const liveError = useFormErrors()[name];
  const lateralEnvelope = draft ? completeLateralEnvelope(draft) : typeModel.lateralEnvelope;
  const axis = lateralEnvelope?.axis ?? 'weight';

  return (
    <OperatorDataCard<LateralEnvelopeDraft>
      typeModel={typeModel}
      dataKey="lateralEnvelope"
      initialTable={lateralEnvelope ?? { axis, vertices: EMPTY_VERTICES }}
      addAction={
        draft && createAddRowAction(label, () => onChange({ axis, vertices: [...draft.vertices, EMPTY_VERTEX] }))
      }
      parseTable={(text, units) => parseLateralEnvelopeTable(text, axis, units)}
      liveError={liveError}
      countRows={({ vertices }) => vertices.length}
    >
      {lateralEnvelope && (
        <EnvelopeChart
          model={{ envelope: [], lateralEnvelope }}
          axis="lateral"
          outlineColor={liveError ? colors.danger : colors.success}
        />
      )}
      {draft && (
        <>
          <SegmentedControl
            label={t('table.lateralAxis')}
            options={LATERAL_AXES.map((value) => ({ value, label: t(`table.lateralAxes.${value}`) }))}
            value={axis}
            isDisabled={isDisabled}
            onChange={(nextAxis) => onChange({ ...draft, axis: nextAxis })}
          />
          <RowTable
            name={`${name}.vertices`}
            label={label}
            hint={t('table.envelopeHint')}
            columns={['lateralArmM', axis === 'arm' ? 'armM' : 'weightKg']}
          />
        </>
      )}
    </OperatorDataCard>
  );
}
