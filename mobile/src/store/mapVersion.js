export { useMapVersion, useTileChanges } from './maps';
