export { AboutCard } from './AboutCard';
export { PlanningDefaultsCard } from './PlanningDefaultsCard';
export { UnitsCard } from './UnitsCard';
