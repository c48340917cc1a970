import type { Aircraft } from '../../domain/aircraft/aircraft';
import { getTypeModel } from '../../domain/aircraft/typeModels';

/** `N225HL · H225` */
export function formatAircraftName({ registration, typeModelId }: Aircraft): string {
  return `${registration} · ${getTypeModel(typeModelId).name}`;
}
