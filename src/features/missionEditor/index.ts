export { AircraftSelectField } from './AircraftSelectField';
export { EditorFrame } from './EditorFrame';
export { EditorMapOverlay } from './EditorMapOverlay';
export { formatAircraftName } from './formatAircraftName';
export { MissionEditorProvider } from './MissionEditorProvider';
export { useAircraftChange } from './useAircraftChange';
export { useEditorFrame } from './useEditorFrame';
export { type EditorTab, useMissionEditor } from './useMissionEditor';
