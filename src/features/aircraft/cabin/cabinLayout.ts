import type { Station } from '../../../domain/aircraft/loadingData';
import { isSeat } from '../../../domain/loading/stations';

export const CELL_HEIGHT = 46;
const SEAT_WIDTH = 56;
const WIDE_SEAT_WIDTH = 72;
const NARROW_SEAT_WIDTH = 44;
const MAX_COCKPIT_EXTRA_WIDTH = 24;
const CELL_GAP = 5;
const MAX_SEATS_PER_ROW = 5;
const MAX_COMPARTMENTS_PER_ROW = 3;
const NOSE_LENGTH = 50;
const BULKHEAD_GAP = 8;
const TAIL_LENGTH = 46;
/** The hull narrows by this much beside the last compartment. */
const TAIL_INSET = 34;
const WALL_PADDING = 11;
const SIDE_MARGIN = 16;
/** Seats whose arms differ by less than this are drawn side by side. */
const ROW_TOLERANCE_M = 0.2;

export interface CabinCell {
  readonly station: Station;
  readonly left: number;
  readonly top: number;
  readonly width: number;
}

/** A schematic plan with the nose up: rows are in the order of their arms, at a constant pitch. */
export interface CabinLayout {
  readonly width: number;
  readonly height: number;
  readonly walls: { readonly left: number; readonly right: number; readonly top: number; readonly bottom: number };
  readonly cells: readonly CabinCell[];
  /** The hook, floor zones and compartments under seats, which would overlap the cells. */
  readonly otherStations: readonly Station[];
}

function groupIntoRows(stations: readonly Station[], maxCount: number, toleranceM: number): Station[][] {
  const rows: Station[][] = [];
  for (const station of [...stations].sort((left, right) => left.armM - right.armM)) {
    const row = rows.at(-1);
    if (row?.[0] && row.length < maxCount && station.armM - row[0].armM < toleranceM) row.push(station);
    else rows.push([station]);
  }
  return rows;
}

/** Returns each seat's position from the left wall (0) to the right wall (1). */
function positionSeats(row: readonly Station[], maxLateralArmM: number, minSpacing: number): Map<Station, number> {
  // Without lateral arms, the first crew seat is drawn on the right, where a helicopter's pilot sits.
  const listedSeats = row.every((seat) => seat.kind === 'crew') ? [...row].reverse() : [...row];
  const seats = listedSeats.sort((left, right) => (left.lateralArmM ?? 0) - (right.lateralArmM ?? 0));
  const scaledPositions = seats.map((seat) => 0.5 + (seat.lateralArmM ?? 0) / maxLateralArmM / 2);
  const hasOverlap = scaledPositions.some(
    (position, index) => position - (scaledPositions[index - 1] ?? -1) < minSpacing,
  );
  const evenSpacing = Math.min(1 / (seats.length - 1), 0.6);
  return new Map(
    seats.map((seat, index) => [
      seat,
      hasOverlap ? 0.5 + (index - (seats.length - 1) / 2) * evenSpacing : (scaledPositions[index] ?? 0.5),
    ]),
  );
}

function selectSeatWidth(columnCount: number): number {
  if (columnCount === MAX_SEATS_PER_ROW) return NARROW_SEAT_WIDTH;
  return columnCount === 3 ? WIDE_SEAT_WIDTH : SEAT_WIDTH;
}

export function computeCabinLayout(stations: readonly Station[]): CabinLayout {
  const seats = stations.filter(isSeat);
  const seatRows = groupIntoRows(seats, MAX_SEATS_PER_ROW, ROW_TOLERANCE_M);
  const lastSeatArmM = Math.max(...seats.map((seat) => seat.armM));
  const aftCompartments = stations.filter(
    ({ kind, armM, parentStationId }) => kind === 'baggage' && !parentStationId && armM > lastSeatArmM,
  );

  const columnCount = Math.max(3, ...seatRows.map((row) => row.length));
  const seatWidth = selectSeatWidth(columnCount);
  const floorWidth = columnCount * (seatWidth + CELL_GAP) - CELL_GAP;
  const floorLeft = SIDE_MARGIN + WALL_PADDING;
  const travel = floorWidth - seatWidth;
  const maxLateralArmM = Math.max(0.01, ...seats.map((seat) => Math.abs(seat.lateralArmM ?? 0)));

  const cells: CabinCell[] = [];
  let top = NOSE_LENGTH;
  for (const row of seatRows) {
    const positions = positionSeats(row, maxLateralArmM, seatWidth / travel);
    const [firstPosition = 0, secondPosition = 0] = positions.values();
    // Two cockpit seats grow towards each other, which leaves room for longer names.
    const isCockpit = row.length === 2 && row.every((seat) => seat.kind === 'crew');
    const extraWidth = isCockpit
      ? Math.max(
          0,
          Math.min(MAX_COCKPIT_EXTRA_WIDTH, ((secondPosition - firstPosition) * travel - seatWidth) / 2 - CELL_GAP),
        )
      : 0;
    for (const [station, position] of positions) {
      const left = floorLeft + position * travel - (position === firstPosition ? 0 : extraWidth);
      cells.push({ station, left, top, width: seatWidth + extraWidth });
    }
    top += CELL_HEIGHT + CELL_GAP + (row === seatRows[0] ? BULKHEAD_GAP : 0);
  }
  for (const row of groupIntoRows(aftCompartments, MAX_COMPARTMENTS_PER_ROW, ROW_TOLERANCE_M)) {
    const pitch = (floorWidth - 2 * TAIL_INSET + CELL_GAP) / row.length;
    cells.push(
      ...row.map((station, index) => ({
        station,
        left: floorLeft + TAIL_INSET + index * pitch,
        top,
        width: pitch - CELL_GAP,
      })),
    );
    top += CELL_HEIGHT + CELL_GAP;
  }

  const width = floorWidth + 2 * floorLeft;
  const bottom = Math.max(aftCompartments.length > 0 ? top : top + TAIL_INSET, NOSE_LENGTH + 2 * CELL_HEIGHT);
  return {
    width,
    height: bottom + TAIL_LENGTH,
    walls: { left: SIDE_MARGIN, right: width - SIDE_MARGIN, top: NOSE_LENGTH, bottom },
    cells,
    otherStations: stations
      .filter((station) => !isSeat(station) && !aftCompartments.includes(station))
      .sort((left, right) => left.armM - right.armM || (left.lateralArmM ?? 0) - (right.lateralArmM ?? 0)),
  };
}
