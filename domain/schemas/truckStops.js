export { newTruckStopInput, truckStopChanges, truckStopSearch } from './events.js';
