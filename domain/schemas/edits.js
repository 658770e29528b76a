export { selfCatered, editBasis, removalBasis, stopEdit, swapInput } from './stops.js';
