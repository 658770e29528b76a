// App.js waits for the words before it shows anything, and a test of one part must do the same.
beforeAll(() => require('../../src/i18n/language').loadLanguage());
