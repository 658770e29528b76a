export { nextVersion } from './merging.js';
