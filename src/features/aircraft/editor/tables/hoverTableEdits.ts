import type { HoverLimitTable } from '../../../../domain/aircraft/aircraft';
import type { Draft } from '../aircraftDraft';

export type HoverTableDraft = Draft<HoverLimitTable>;

const INITIAL_ALTITUDES_FT = [0, 4000, 8000];
const INITIAL_TEMPS_C = [0, 20, 40];

export const INITIAL_HOVER_TABLE: HoverTableDraft = {
  pressureAltsFt: INITIAL_ALTITUDES_FT,
  tempsC: INITIAL_TEMPS_C,
  limitsKg: INITIAL_ALTITUDES_FT.map(() => INITIAL_TEMPS_C.map(() => null)),
};

function omitIndex<Item>(items: readonly Item[], omittedIndex: number): Item[] {
  return items.filter((_item, index) => index !== omittedIndex);
}

export function addAltitude({ pressureAltsFt, tempsC, limitsKg }: HoverTableDraft): HoverTableDraft {
  return { pressureAltsFt: [...pressureAltsFt, null], tempsC, limitsKg: [...limitsKg, tempsC.map(() => null)] };
}

export function removeAltitude(
  { pressureAltsFt, tempsC, limitsKg }: HoverTableDraft,
  rowIndex: number,
): HoverTableDraft {
  return { pressureAltsFt: omitIndex(pressureAltsFt, rowIndex), tempsC, limitsKg: omitIndex(limitsKg, rowIndex) };
}

export function addTemperature({ pressureAltsFt, tempsC, limitsKg }: HoverTableDraft): HoverTableDraft {
  return { pressureAltsFt, tempsC: [...tempsC, null], limitsKg: limitsKg.map((row) => [...row, null]) };
}

export function removeTemperature(
  { pressureAltsFt, tempsC, limitsKg }: HoverTableDraft,
  columnIndex: number,
): HoverTableDraft {
  return {
    pressureAltsFt,
    tempsC: omitIndex(tempsC, columnIndex),
    limitsKg: limitsKg.map((row) => omitIndex(row, columnIndex)),
  };
}
