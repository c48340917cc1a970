import type { PlanWarning } from '../../../domain/plan/planWarning';
import { describeWarning } from '../../warnings';
import { type DocumentContext, t } from '../documentContext';
import type { Cell, Row, Table } from '../layout/documentContent';

function createWarningRow(status: Cell, title: string, detail: Cell): Row {
  return { cells: [status, { text: title, emphasis: 'strong' }, detail] };
}

/** Prints what the pilot accepted word for word, since a warning can change or end without an edit of the mission. */
export function createWarningTable(
  { hasCautions }: { readonly hasCautions: boolean },
  context: DocumentContext,
): Table {
  const { plan, formatDateTime } = context;
  const { acknowledgedAt = null, warnings: acknowledgedWarnings = [] } = plan.mission.acknowledgement ?? {};
  const openWarnings = plan.warnings.filter((warning) => !acknowledgedWarnings.some(({ id }) => id === warning.id));

  function createOpenRow(warning: PlanWarning): Row {
    const { title, detail } = describeWarning(warning, plan, context);
    const status: Cell = {
      text: t(`warnings.${warning.severity}`),
      emphasis: warning.severity === 'caution' ? undefined : 'alert',
    };
    return createWarningRow(status, title, { text: detail });
  }

  const acknowledgedRows = acknowledgedWarnings.map(({ id, title, detail }) => {
    const warning = plan.warnings.find((candidate) => candidate.id === id);
    const currentDetail = warning ? describeWarning(warning, plan, context).detail : detail;
    const note = currentDetail === detail ? null : t('warnings.changed', { detail: currentDetail });
    return createWarningRow({ text: t('warnings.acknowledged'), note: formatDateTime(acknowledgedAt) }, title, {
      text: detail,
      note,
    });
  });

  return {
    title: t(hasCautions ? 'warnings.titleWithCautions' : 'warnings.title'),
    columns: [{ width: 108 }, { width: 222 }, { width: 366 }],
    rows: [
      ...openWarnings.filter(({ severity }) => severity !== 'caution').map(createOpenRow),
      ...acknowledgedRows,
      ...openWarnings.filter(({ severity }) => hasCautions && severity === 'caution').map(createOpenRow),
    ],
  };
}
