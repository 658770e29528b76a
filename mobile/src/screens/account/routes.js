export default [
  { name: 'Profile', path: 'profile', tab: true, load: () => import('./ProfileScreen') },
  { name: 'Paywall', path: 'plus', load: () => import('./PaywallScreen') },
  { name: 'ChangeName', path: 'profile/name', load: () => import('./ChangeNameScreen') },
  { name: 'ChangePassword', path: 'profile/password', load: () => import('./ChangePasswordScreen') },
  { name: 'Credits', path: 'profile/credits', load: () => import('./CreditsScreen') },
];
