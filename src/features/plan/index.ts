export { useMissionPlan } from './useMissionPlan';
