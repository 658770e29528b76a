import { findCity } from '../search/gazetteer.js';

/** How far an island or region reaches from the trip's position. It is 0 for a town. */
export default (_db, trip) => ({ destinationRadiusKm: (trip.cityId && findCity(trip.cityId)?.radiusKm) || 0 });
