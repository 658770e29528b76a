export { insertSwap, findSwap, listSwapsOf, deleteSwap } from './stops.js';
