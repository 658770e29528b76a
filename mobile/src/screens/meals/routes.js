export default [{ name: 'DiningCard', path: 'trips/:tripId/dining-card', load: () => import('./DiningCardScreen') }];
