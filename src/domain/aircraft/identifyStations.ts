import { findStationByName } from '../loading/stations';
import type { Station } from './loadingData';

export type StationFigures = Omit<Station, 'id' | 'parentStationId'>;

/** A station that keeps its name keeps its id, so that the loads of existing missions stay in their seats. */
export function identifyStations(
  figures: readonly StationFigures[],
  previousStations: readonly Station[],
  createId: () => string,
): Station[] {
  return figures.map((station) => {
    const isFirstOfName = findStationByName(figures, station.name) === station;
    const previous = isFirstOfName ? findStationByName(previousStations, station.name) : undefined;
    return { ...station, id: previous?.id ?? createId(), parentStationId: previous?.parentStationId ?? null };
  });
}
