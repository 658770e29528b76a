export { TripCover } from './PhotoImage';
