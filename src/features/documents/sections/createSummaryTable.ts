import { NO_VALUE } from '../../../config/timeFormatters';
import type { PlanRow } from '../../../domain/plan/planRow';
import { type DocumentContext, t } from '../documentContext';
import type { Cell, Table } from '../layout/documentContent';

const COLUMNS = Array.from({ length: 6 }, () => ({ width: 1 }));

function createSiteCells(
  site: 'departure' | 'destination',
  row: PlanRow | undefined,
  context: DocumentContext,
): Cell[] {
  const { formatEta, formatTime } = context;
  const state = site === 'departure' ? context.firstTakeOff : row?.estimate?.arrival;
  const sunTimes = row?.estimate?.sunTimes;
  return [
    {
      label: t(`summary.${site}`),
      text: row?.waypoint.name ?? NO_VALUE,
      note: row?.waypoint.description,
      emphasis: 'strong',
      columnSpan: 2,
    },
    {
      label: t(`summary.${site}Time`),
      text: formatEta(state?.timeMs ?? null, "d MMM HH:mm'Z'"),
      note:
        sunTimes &&
        t('summary.sun', { sunrise: formatTime(sunTimes.sunriseAtMs), sunset: formatTime(sunTimes.sunsetAtMs) }),
      emphasis: 'strong',
    },
  ];
}

export function createSummaryCell(label: string, text: string, isAlert = false): Cell {
  return { label, text, emphasis: isAlert ? 'alert' : 'strong' };
}

/** The form at the head of a document: the flight, the aircraft and its crew, then the six `figures`. */
export function createSummaryTable(figures: readonly Cell[], context: DocumentContext): Table {
  const { rows, mission, model } = context.plan;
  const legRules = new Set(mission.waypoints.slice(1).map(({ flightRules }) => t(`summary.rules.${flightRules}`)));
  const crewNames = mission.loadItems.filter(({ kind }) => kind === 'crew').map(({ name }) => name);
  return {
    hasColumnRules: true,
    columns: COLUMNS,
    rows: [
      {
        cells: [
          ...createSiteCells('departure', rows[0], context),
          ...createSiteCells('destination', rows.slice(1).at(-1), context),
        ],
      },
      {
        cells: [
          createSummaryCell(t('summary.type'), model.name),
          createSummaryCell(t('summary.flightRules'), [...legRules].join(' / ') || NO_VALUE),
          { ...createSummaryCell(t('columns.crew'), crewNames.join(', ') || NO_VALUE), columnSpan: 4 },
        ],
      },
      { cells: figures },
    ],
  };
}
