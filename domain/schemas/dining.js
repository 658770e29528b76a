export { mealSuggestionQuery } from './places.js';
