export { fieldErrors } from '../messages.js';
