import { TripsScreen } from './TripsScreen';

/** Lets a param that is an object survive in a web address. */
const asJson = (name) => ({ parse: { [name]: JSON.parse }, stringify: { [name]: JSON.stringify } });

export default [
  { name: 'Trips', path: '', tab: true, component: TripsScreen },
  { name: 'Trip', path: 'trips/:tripId', load: () => import('./TripScreen') },
  {
    name: 'TripEditor',
    path: 'trip-editor',
    tripForm: true,
    ...asJson('firstStop'),
    load: () => import('./TripEditorScreen'),
  },
  { name: 'AddStop', path: 'trips/:tripId/add', tripForm: true, load: () => import('./AddStopScreen') },
  { name: 'StopEditor', path: 'trips/:tripId/stop', tripForm: true, load: () => import('./StopEditorScreen') },
  { name: 'NoteEditor', path: 'trips/:tripId/note', tripForm: true, load: () => import('./NoteEditorScreen') },
  { name: 'AddToTrip', path: 'add-to-trip', ...asJson('stops'), load: () => import('./AddToTripScreen') },
];
