export { instantAndId } from './common.js';
