export { EditorMenuButton } from './EditorMenuButton';
export { MissionList } from './MissionList';
export { ReadOnlyBar } from './ReadOnlyBar';
