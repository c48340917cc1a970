import { solveGeodesic } from '../../../domain/geodesy/geodesic';
import type { Alternate } from '../../../domain/mission/legAction';
import type { Navdb } from '../../../domain/navdb/navdb';
import type { NavPoint } from '../../../domain/navdb/navPoint';
import { listFrequencies } from '../../chart';
import { type DocumentContext, t } from '../documentContext';
import type { Row, Table } from '../layout/documentContent';

/** Identifiers repeat worldwide, so a point further from the waypoint than this is another one. */
const MAX_MATCH_DISTANCE_NM = 2;
const FREQUENCIES_PER_ROW = 5;

function findNavPoints(point: Pick<Alternate, 'lat' | 'lon' | 'navRef'>, navdb: Navdb): NavPoint[] {
  if (point.navRef === null) return [];
  return navdb
    .findPointsByIdent(point.navRef, point)
    .filter((navPoint) => solveGeodesic(point, navPoint).distanceNm <= MAX_MATCH_DISTANCE_NM);
}

function listPointRows(point: NavPoint): Row[] {
  const frequencies = listFrequencies(point);
  return Array.from({ length: Math.ceil(frequencies.length / FREQUENCIES_PER_ROW) }, (_, rowIndex) => ({
    cells: [
      rowIndex === 0 ? { text: point.ident ?? '', note: point.name, emphasis: 'strong' } : { text: point.ident ?? '' },
      ...Array.from({ length: FREQUENCIES_PER_ROW }, (_cell, columnIndex) => {
        const frequency = frequencies[rowIndex * FREQUENCIES_PER_ROW + columnIndex];
        return { text: frequency?.value ?? '', note: frequency?.label };
      }),
    ],
  }));
}

/** The sites, alternates and navaids of the route, in the order flown. */
export function createFrequencyTable({ plan, navdb }: DocumentContext): Table {
  const navPoints = plan.mission.waypoints
    .flatMap((waypoint) => [
      waypoint,
      ...waypoint.actions.flatMap((action) => (action.kind === 'landing' && action.params.alternate) || []),
    ])
    .flatMap((point) => findNavPoints(point, navdb));
  const rows = [...new Map(navPoints.map((point) => [point.id, point])).values()].flatMap(listPointRows);
  return {
    title: t('frequencies.title'),
    columns: [{ width: 1.3 }, ...Array.from({ length: FREQUENCIES_PER_ROW }, () => ({ width: 1 }))],
    rows: rows.length > 0 ? rows : [{ cells: [{ text: t('frequencies.none'), columnSpan: FREQUENCIES_PER_ROW + 1 }] }],
  };
}
