export default [
  { name: 'Report', path: 'report/:targetType/:targetId', load: () => import('./ReportScreen') },
  { name: 'HiddenContributors', path: 'hidden-contributors', load: () => import('./HiddenContributorsScreen') },
  { name: 'Moderation', path: 'moderation', load: () => import('./ModerationScreen') },
  { name: 'Suspensions', path: 'moderation/suspensions', load: () => import('./SuspensionsScreen') },
];
