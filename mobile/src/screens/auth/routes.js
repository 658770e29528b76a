export default [
  { name: 'SignIn', path: 'sign-in', access: 'signedOut', load: () => import('./SignInScreen') },
  { name: 'Register', path: 'register', access: 'signedOut', load: () => import('./RegisterScreen') },
];
