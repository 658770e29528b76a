export default {
  pitch: 'Plan each day around where you can eat.',
  name: 'Your name',
  nameHint: 'Shown only to people on your trips.',
  email: 'Email',
  password: 'Password',
  passwordHint: 'At least {{count}} characters.',
  inviteCode: 'Invite code',
  inviteCodeHint: 'Type the code, or paste the link that you were sent.',
  signIn: 'Sign in',
  register: 'Create account',
  toRegister: 'New here? Create an account',
  toSignIn: 'I already have an account',
  forgotten: 'Forgotten your password? The person who runs this server can reset it.',
  ended: {
    expired:
      'You were signed out, because your password was changed or the app went unused for 90 days. Edits that had not been sent are still on this phone.',
    passwordChanged: 'Your password has been changed. Sign in with the new one.',
    accountDeleted: 'Your account has been deleted. Nothing of it is left on this phone.',
  },
  noServer: 'This build of the app has no HTTPS server address.',
  disclaimer: {
    title: 'Always ask the venue',
    listings: {
      title: 'Listings are other people’s claims',
      detail: 'They come from OpenStreetMap and other travellers, and can be wrong or out of date.',
    },
    source: {
      title: 'We show who said it, and when',
      detail: 'Every gluten claim has its source and date. We have checked none of them.',
    },
    confirm: {
      title: 'Confirm before you eat',
      detail: 'This app does not replace checking your dietary needs with each venue.',
    },
    accept: 'I will confirm with each venue',
    signOut: 'Sign out',
  },
};
