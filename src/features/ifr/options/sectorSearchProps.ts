import type { PlanSector } from '../../../domain/plan/missionPlan';

export interface SectorSearchProps {
  readonly sector: PlanSector;
  readonly ceilingFt: number;
  readonly onCeilingChange: (ceilingFt: number) => void;
  readonly onClose: () => void;
}
