import * as SecureStore from 'expo-secure-store';

const KEY = 'session-token';
// The background task that fetches alerts runs while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readToken = () => SecureStore.getItemAsync(KEY, OPTIONS);
export const writeToken = (token) => SecureStore.setItemAsync(KEY, token, OPTIONS);
export const eraseToken = () => SecureStore.deleteItemAsync(KEY, OPTIONS);
