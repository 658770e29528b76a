export { findPlusCode } from './pasted.js';
