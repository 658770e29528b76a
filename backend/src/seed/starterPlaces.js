export { seedStarterPlaces } from './starter.js';
