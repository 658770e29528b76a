export { useOfflineMaps } from './maps';
