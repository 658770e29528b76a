import assert from 'node:assert/strict';
import { test } from 'node:test';
import dayjs from 'dayjs';
import { DEFAULT_LANGUAGE, LANGUAGES } from '../i18n/languages.js';
import { catalogueOf, PLURAL } from './support/catalogue.js';

const english = await catalogueOf(DEFAULT_LANGUAGE);

const placeholdersOf = (text) => [...new Set(text.match(/{{.*?}}|\$t\(.*?\)|#/g))].sort();

/** The keys that a language may have. It can give plural forms to a sentence whose English needs none. */
function expectedKeys(words) {
  const expected = new Map();
  for (const [key, text] of english) {
    const isSplit = text.includes('{{count') && !PLURAL.test(key) && words.has(`${key}_other`);
    for (const own of isSplit ? [`${key}_one`, `${key}_other`] : [key]) expected.set(own, text);
  }
  return expected;
}

function placeholderProblem(language, key, text, expected) {
  // "1 stop" and "one stop" need no count, unless the form is also used for 0, as in French.
  const mayDropCount = /_(zero|one)$/.test(key);
  const compared = (sentence) =>
    placeholdersOf(sentence).filter((name) => !mayDropCount || !name.startsWith('{{count'));
  const [has, wanted] = [compared(text).join(' '), compared(expected.get(key)).join(' ')];
  if (has !== wanted) return `has [${has}], and English has [${wanted}]`;
  const standsForZero =
    key.endsWith('_one') &&
    new Intl.PluralRules(language).select(0) === 'one' &&
    !expected.has(key.replace(PLURAL, '_zero'));
  const isCounted = expected.get(key.replace(PLURAL, '_other'))?.includes('{{count');
  return (
    standsForZero && isCounted && !text.includes('{{count') && 'needs {{count}}, since this form is used for 0 too'
  );
}

function problemsOf(language, words) {
  const expected = expectedKeys(words);
  const problems = [...expected.keys()].filter((key) => !words.get(key)).map((key) => `${key}: missing`);
  for (const [key, text] of words) {
    const problem = expected.has(key) ? placeholderProblem(language, key, text, expected) : 'not in English';
    if (problem) problems.push(`${key}: ${problem}`);
  }
  return problems;
}

for (const language of Object.keys(LANGUAGES)) {
  test(`${language} has every key, placeholder and plural form, and no others`, async () => {
    const problems = problemsOf(language, await catalogueOf(language));
    assert.ok(problems.length === 0, `domain/i18n/${language}/ has these problems:\n${problems.join('\n')}`);
    assert.equal(dayjs().locale(language).locale(), language, 'formats.js must import its dayjs locale');
  });
}

test('a plural has both of its forms', () => {
  const forms = [...english.keys()].filter((key) => PLURAL.test(key));
  const needed = forms.flatMap((key) => ['_one', '_other'].map((form) => key.replace(PLURAL, form)));
  assert.deepEqual(
    needed.filter((key) => !english.has(key)),
    [],
  );
});

test('each kind of mistake in a translation is named', () => {
  const words = new Map(english).set('trips.day', 'Jour {{numero}}').set('trips.spare', 'Rien');
  words.set('calendar.found_one', '1 événement').delete('common.back');
  const named = problemsOf('fr', words).map((problem) => problem.split(':')[0]);
  for (const key of ['trips.day', 'trips.spare', 'calendar.found_one', 'common.back'])
    assert.ok(named.includes(key), key);
});
