export { newInvite, memberChanges } from './trips.js';
