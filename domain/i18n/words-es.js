// The web build names a language's download after this file.
export { default } from './es/index.js';
