const address = (process.env.EXPO_PUBLIC_SERVER_URL ?? '').replace(/\/+$/, '');

/** A release build refuses plain HTTP, which would expose the token and every note. */
export const serverUrl = __DEV__ || address.startsWith('https://') ? address : null;
