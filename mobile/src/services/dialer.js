export { dial } from './mapsApp';
