export { countListedNear } from './dining.js';
