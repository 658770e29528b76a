import { TripsScreen } from './TripsScreen';

/** Lets a param that is an object survive in a web address. */
const asJson = (name) => ({ parse: { [name]: JSON.parse }, stringify: { [name]: JSON.stringify } });

export default [
  { name: 'Trips', path: '', tab: true, component: TripsScreen },
  { name: 'Trip', path: 'trips/:tripId', load: () => import('./TripScreen') },
  { name: 'TripEditor', path: 'trip-editor', ...asJson('firstStop'), load: () => import('./TripEditorScreen') },
  { name: 'AddStop', path: 'trips/:tripId/add', load: () => import('./AddStopScreen') },
  { name: 'StopEditor', path: 'trips/:tripId/stop', load: () => import('./StopEditorScreen') },
  { name: 'NoteEditor', path: 'trips/:tripId/note', load: () => import('./NoteEditorScreen') },
  { name: 'AddToTrip', path: 'add-to-trip', ...asJson('stops'), load: () => import('./AddToTripScreen') },
];
