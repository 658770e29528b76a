import Constants from 'expo-constants';

// `npm run phone` gives only a port. Its server is on the computer that this code was loaded from.
const port = process.env.EXPO_PUBLIC_SERVER_PORT;
const bundler = Constants.expoConfig?.hostUri;
const besideBundler = port && bundler ? `http://${bundler.replace(/:\d+$/, '')}:${port}` : '';
const address = (process.env.EXPO_PUBLIC_SERVER_URL || besideBundler).replace(/\/+$/, '');

/** A release build refuses plain HTTP, which would expose the token and every note. */
export const serverUrl = __DEV__ || address.startsWith('https://') ? address : null;
