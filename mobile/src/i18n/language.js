import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { DEFAULT_LANGUAGE, LANGUAGES } from '../../../domain/i18n/languages.js';
import { declareLanguage } from '../services/languageSupport';
import { storage } from '../services/storage';
import { i18n, readDeviceClock } from '.';

const CHOICE_KEY = 'language';

/** `choice` is a key of `LANGUAGES`, or `system`. */
export const useLanguageChoice = create(() => ({ choice: 'system' }));

const isOffered = (language) => language in LANGUAGES;

/** The choice, or else the first of the device's languages that the app has. */
const languageFor = (choice) =>
  [choice, ...getLocales().map(({ languageCode }) => languageCode), DEFAULT_LANGUAGE].find(isOffered);

async function speak(language) {
  const { default: words } = await LANGUAGES[language].load();
  i18n.addResourceBundle(language, 'translation', words);
  await i18n.changeLanguage(language);
  declareLanguage(language);
}

let lastChange = Promise.resolve();

/** Changes wait for each other, so that a slow download cannot undo a later choice. */
function inTurn(change) {
  const done = lastChange.then(change);
  lastChange = done.catch(() => null);
  return done;
}

/**
 * Takes up the saved choice and the device's settings. A browser with no signal may not hold that language's words.
 * This then throws, and the app keeps the words that it has, or else takes English if it can.
 */
export const loadLanguage = () =>
  inTurn(async () => {
    const choice = (await storage.getItem(CHOICE_KEY).catch(() => null)) ?? 'system';
    useLanguageChoice.setState({ choice });
    readDeviceClock();
    await speak(languageFor(choice)).catch(async (error) => {
      if (!i18n.resolvedLanguage) await speak(DEFAULT_LANGUAGE);
      throw error;
    });
  });

/** Throws, and changes nothing, when the words cannot be fetched. */
export const chooseLanguage = (choice) =>
  inTurn(async () => {
    await speak(languageFor(choice)).catch(() => Promise.reject(new Error(i18n.t('common.needsConnection'))));
    useLanguageChoice.setState({ choice });
    await storage.setItem(CHOICE_KEY, choice);
  });
