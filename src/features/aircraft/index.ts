export { CabinPlan } from './cabin/CabinPlan';
export type { StationContent } from './cabin/StationCell';
export { describePosition } from './describePosition';
export { AircraftEditor } from './editor/AircraftEditor';
export { EnvelopeCard } from './envelope/EnvelopeCard';
export { AircraftList } from './list/AircraftList';
export { LOAD_ICONS } from './loadIcons';
export { PasteSheet } from './paste/PasteSheet';
export { PositionFields } from './PositionFields';
