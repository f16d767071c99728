export { PlayerDock } from './PlayerDock';
