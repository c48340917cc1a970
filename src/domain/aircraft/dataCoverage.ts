import { NO_OPERATOR_DATA, type OperatorData } from './aircraft';
import type { DataSource, TypeModel } from './typeModel';

export type OperatorDataKey = keyof OperatorData;
export type CoverageKey = OperatorDataKey | 'oneEngine' | 'categoryA' | 'power' | 'fuelFlow' | 'vne';
/** Only whether each entry is null matters, so a form's incomplete tables qualify. */
type OperatorEntries = Readonly<Partial<Record<CoverageKey, object | null>>>;

export interface Coverage {
  readonly key: CoverageKey;
  readonly origin: DataSource['origin'] | 'none';
}

/** Without one of these, every mission has a "No data" warning. */
const ESSENTIAL_KEYS: readonly OperatorDataKey[] = ['envelope', 'stations', 'fuelArms', 'hoverOge'];

export function getTypeSources(typeModel: TypeModel): Record<CoverageKey, DataSource | null> {
  const { sources, hoverCharts, powerCharts, cruiseFuelFlowChart, vneChart } = typeModel;
  return {
    ...sources,
    hoverIge: hoverCharts.ige?.source ?? null,
    hoverOge: hoverCharts.oge?.source ?? null,
    oneEngine: hoverCharts.oei?.source ?? null,
    categoryA: hoverCharts.categoryAClearArea?.source ?? null,
    power: powerCharts?.source ?? null,
    fuelFlow: cruiseFuelFlowChart?.source ?? null,
    vne: vneChart?.source ?? null,
  };
}

export function listCoverage(typeModel: TypeModel, operatorData: OperatorEntries = NO_OPERATOR_DATA): Coverage[] {
  const sources = getTypeSources(typeModel);
  return (Object.keys(sources) as CoverageKey[]).map((key) => ({
    key,
    origin: operatorData[key] ? 'operator' : (sources[key]?.origin ?? 'none'),
  }));
}

export function listMissingEssentials(typeModel: TypeModel, operatorData: OperatorEntries): OperatorDataKey[] {
  const sources = getTypeSources(typeModel);
  return ESSENTIAL_KEYS.filter((key) => !sources[key] && !operatorData[key]);
}

export function listSourceDocuments(typeModel: TypeModel): string[] {
  const sources = Object.values(getTypeSources(typeModel));
  return [...new Set(sources.flatMap((source) => (source?.origin === 'manual' ? source.document : [])))];
}
