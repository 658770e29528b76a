export default [
  { name: 'DiningCard', path: 'trips/:tripId/dining-card', load: () => import('../trips/DiningCardScreen') },
];
