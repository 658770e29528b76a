export { hasVenueData } from './geocode.js';
