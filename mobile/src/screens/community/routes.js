export default [
  { name: 'Community', path: 'community', load: () => import('./CommunityScreen') },
  { name: 'CommunityTrip', path: 'community/:id', access: 'public', load: () => import('./CommunityTripScreen') },
  { name: 'Publish', path: 'trips/:tripId/publish', load: () => import('./PublishScreen') },
  { name: 'DeleteAccount', path: 'delete-account', load: () => import('../account/DeleteAccountScreen') },
];
