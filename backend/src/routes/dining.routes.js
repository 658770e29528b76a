import { mealSuggestionQuery } from '../../../domain/schemas/places.js';
import * as dining from '../controllers/dining.controller.js';
import { get } from '../http/serveRoute.js';

export default [
  get('/meal-suggestions', dining.suggest, {
    summary: 'Places with a gluten-free listing for a meal between two points, best first, with their listed hours.',
    query: mealSuggestionQuery,
  }),
  get('/trips/:id/visits', dining.visits, {
    summary: 'The counts of visit reports at a trip’s places, by place id, as in its dining guide.',
    trip: { action: 'read' },
  }),
  get('/trips/:id/dining', dining.guide, {
    summary: 'The listed hours of a trip’s places, and the places to eat and shop near its stops, to keep offline.',
    trip: { action: 'read' },
  }),
];
