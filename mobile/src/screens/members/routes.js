export default [
  { name: 'Members', path: 'trips/:tripId/members', load: () => import('./MembersScreen') },
  { name: 'History', path: 'trips/:tripId/history', load: () => import('./HistoryScreen') },
  { name: 'Join', path: 'join/:code?', access: 'public', load: () => import('./JoinScreen') },
];
