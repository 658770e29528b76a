export { typedVenue } from './pastedText.js';
