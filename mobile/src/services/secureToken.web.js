// A browser has no secure store. The page's content security policy lets no other script read this.
const KEY = 'session-token';

export const readToken = async () => localStorage.getItem(KEY);
export const writeToken = async (token) => localStorage.setItem(KEY, token);
export const eraseToken = async () => localStorage.removeItem(KEY);
