export { safeFileName } from '../text.js';
