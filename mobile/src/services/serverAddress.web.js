export const serverUrl = globalThis.location.origin;
