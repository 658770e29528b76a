export default {
  newer: {
    message: 'A newer version of the app is ready. Your trips and unsent edits stay as they are.',
    action: 'Update now',
  },
  install: {
    title: 'Put the app on your home screen',
    iphone: 'Tap Share, then Add to Home Screen, and sign in there. Your trips then open with no signal.',
    android: 'Open the browser’s menu and choose Add to Home screen. You can then share a place from Maps to a trip.',
  },
  share: {
    title: 'Add to which trip?',
    noTripsMessage: 'Plan a trip first, then share this place again.',
  },
};
