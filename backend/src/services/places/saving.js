export { savePlace } from './submissions.js';
