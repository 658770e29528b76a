import { mealSuggestionQuery } from '../../../domain/schemas/dining.js';
import * as dining from '../controllers/dining.controller.js';

export default [
  {
    method: 'get',
    path: '/meal-suggestions',
    summary: 'Places with a gluten-free listing for a meal between two points, best first, with their listed hours.',
    query: mealSuggestionQuery,
    handler: dining.suggest,
  },
  {
    method: 'get',
    path: '/trips/:id/dining',
    summary: 'The listed hours of a trip’s places, and the places to eat and shop near its stops, to keep offline.',
    trip: { action: 'read' },
    handler: dining.guide,
  },
];
