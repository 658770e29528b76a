export { seedStarterRegion } from './starter.js';
