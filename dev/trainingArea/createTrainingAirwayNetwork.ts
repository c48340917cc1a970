import type { AirwayNetworkContent } from '../../pack-builder/airways/airwayStore';
import { createTrainingNavdbContent } from './trainingNavdb';
import { TRAINING_REGION } from './trainingRegion';

export function createTrainingAirwayNetwork(): AirwayNetworkContent {
  return {
    id: TRAINING_REGION.id,
    edition: { name: TRAINING_REGION.name, cycle: '1', expiresAt: null, credit: 'Not for navigation' },
    coverage: [TRAINING_REGION.bounds],
    segments: createTrainingNavdbContent().airwaySegments,
  };
}
