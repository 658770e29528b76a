export { TEXT_FIELDS, holdsText, bothTexts } from './trips/merging.js';
