export { suggestPlaces } from '../../models/dining.js';
