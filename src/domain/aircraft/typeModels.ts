import { memoizeByIdentity } from '../collections/memoizeByIdentity';
import { assessHover } from '../performance/assessHover';
import type { TypeModel } from './typeModel';
import aw139 from './typeModelData/aw139.json';
import ec135T2Plus from './typeModelData/ec135T2Plus.json';
import h125 from './typeModelData/h125.json';
import h225 from './typeModelData/h225.json';
import r44Ii from './typeModelData/r44Ii.json';
import r66 from './typeModelData/r66.json';
import { typeModelSchema } from './typeModelSchema';

const DATA_FILES: readonly { readonly id: string }[] = [h225, aw139, ec135T2Plus, h125, r66, r44Ii];

const loadTypeModel = memoizeByIdentity((dataFile: object): TypeModel => {
  const data = typeModelSchema.parse(dataFile);
  const perfTable = data.perfTable.map((row) => {
    const { verdict } = assessHover(data, { ...row, basis: 'ige', pressureAltFt: row.altFt });
    return { ...row, hoverIgeOk: verdict === 'pass' };
  });
  return { ...data, perfTable };
});

export function findTypeModel(typeModelId: string): TypeModel | null {
  const dataFile = DATA_FILES.find(({ id }) => id === typeModelId);
  return dataFile ? loadTypeModel(dataFile) : null;
}

export function getTypeModel(typeModelId: string): TypeModel {
  const typeModel = findTypeModel(typeModelId);
  if (!typeModel) throw new RangeError(`typeModelId must name an installed type model, got "${typeModelId}"`);
  return typeModel;
}

export function listTypeModels(): TypeModel[] {
  return DATA_FILES.map(loadTypeModel);
}
