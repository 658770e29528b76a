export { rememberAddress, isKnownAddress, forgetAddressesUnusedSince } from './sessions.js';
