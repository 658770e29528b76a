export { changeDetails } from '../../../../domain/trips/merging.js';
