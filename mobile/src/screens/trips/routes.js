import { TripsScreen } from './TripsScreen';

export default [{ name: 'Trips', path: '', tab: true, component: TripsScreen }];
