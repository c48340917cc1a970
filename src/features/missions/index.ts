export { EditorMenuButton } from './EditorMenuButton';
export { MissionList } from './MissionList';
