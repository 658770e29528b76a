export { LISTED_WITHIN_M, reachKmFrom } from '../places/explore.js';
