export { can } from './members.js';
