import type { Aircraft, HoverLimitTable } from './aircraft';
import type { DataSource, GridChart, LoadingDataKey, TypeModel } from './typeModel';

const OPERATOR_SOURCE: DataSource = { origin: 'operator' };

/** A type model with one aircraft's operator data and burn in place of the type's. */
export interface AircraftModel extends TypeModel {
  readonly fuelBurnKgPerH: number;
}

function createOperatorChart(table: HoverLimitTable): GridChart {
  return { ...table, kind: 'grid', source: OPERATOR_SOURCE };
}

export function mergeOperatorData(aircraft: Aircraft, typeModel: TypeModel): AircraftModel {
  const { operatorData } = aircraft;
  const fuelBurnKgPerH = aircraft.fuelBurnKgPerH ?? typeModel.fuelBurnKgPerH;
  if (fuelBurnKgPerH === null) {
    throw new RangeError(`aircraft.fuelBurnKgPerH is required: type model "${typeModel.id}" has no charted flow`);
  }
  const selectSource = (key: LoadingDataKey): DataSource | null =>
    operatorData[key] ? OPERATOR_SOURCE : typeModel.sources[key];

  return {
    ...typeModel,
    fuelBurnKgPerH,
    envelope: operatorData.envelope ?? typeModel.envelope,
    lateralEnvelope: operatorData.lateralEnvelope ?? typeModel.lateralEnvelope,
    stations: operatorData.stations ?? typeModel.stations,
    fuelArms: operatorData.fuelArms ?? typeModel.fuelArms,
    sources: {
      envelope: selectSource('envelope'),
      lateralEnvelope: selectSource('lateralEnvelope'),
      stations: selectSource('stations'),
      fuelArms: selectSource('fuelArms'),
    },
    hoverCharts: {
      ...typeModel.hoverCharts,
      ...(operatorData.hoverIge && { ige: createOperatorChart(operatorData.hoverIge) }),
      ...(operatorData.hoverOge && { oge: createOperatorChart(operatorData.hoverOge) }),
    },
  };
}
