export { WORLD_FILE, COAST_FILE } from '../catalog.js';
