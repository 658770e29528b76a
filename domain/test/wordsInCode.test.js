import assert from 'node:assert/strict';
import { test } from 'node:test';
import { catalogueOf, PLURAL } from './support/catalogue.js';
import { calledWith, readSource, sourceFiles, takerOf, textsIn } from './support/sources.js';

const english = await catalogueOf('en');
const keys = [...english.keys()];
const texts = sourceFiles('mobile/src', 'backend/src', 'domain').flatMap((file) =>
  textsIn(readSource(file)).map((text) => ({ ...text, file })),
);

const placeOf = ({ file, node, parts }) => `${file}:${node.loc.start.line} ${parts.join('…').trim()}`;

// The functions that take a key, and the group that each looks in.
const GROUPS = { t: '', message: 'rules.', refusal: 'rules.', phrase: 'refusals.' };
// Code hands these groups a bare name, such as a form's label or a date's style.
const BY_NAME = /^(rules\.labels|rules|refusals|formats)\./;
// mobile/languages.config.js reads these, and the server's codes are looked up as they come.
const READ_WHOLE = /^(permissions|refusals\.codes)\./;

/** A key as code may name it: without its plural form, and without its context too. */
const namesOf = (key) => [key, key.replace(PLURAL, ''), key.replace(PLURAL, '').replace(/_[a-zA-Z]+$/, '')];

const escaped = (text) => text.replace(/[^\w]/g, '\\$&');

/** A value stands for one part of a key. Deep in a group, as in `members.history.${key}`, it may stand for several. */
function patternOf(parts, group = '') {
  const value = parts[0].split('.').length > 2 ? '[\\w.-]+' : '[\\w-]+';
  return new RegExp(`^${escaped(group)}${parts.map(escaped).join(value)}$`);
}

test('every key that the code asks for exists', () => {
  const names = keys.flatMap(namesOf);
  const known = new Set(names);
  const missing = texts.filter(({ node, parts, file }) => {
    const caller = calledWith(node);
    // The API client has a `refusal` of its own, which takes a code.
    if (!Object.hasOwn(GROUPS, caller ?? '') || (caller === 'refusal' && file.startsWith('mobile/'))) return false;
    if (parts.length === 1) return !known.has(GROUPS[caller] + parts[0]);
    if (parts[0] === '') return false;
    const pattern = patternOf(parts, GROUPS[caller]);
    return !names.some((name) => pattern.test(name));
  });
  assert.deepEqual(missing.map(placeOf), []);
});

test('every key is used', () => {
  const written = new Set(texts.filter(({ parts }) => parts.length === 1).map(({ parts }) => parts[0]));
  for (const [, nested] of [...english.values()].join().matchAll(/\$t\(([\w.]+)/g)) written.add(nested);
  // A key may start with a group that is written elsewhere, as in t(`${group}.title`).
  const groups = [...written].filter(
    (name) => /^\w+\.\w+$/.test(name) && keys.some((key) => key.startsWith(`${name}.`)),
  );
  const withGroup = ({ parts, node }) =>
    parts[0] === '' && calledWith(node) === 't'
      ? groups.map((group) => ({ parts: [group + parts[1], ...parts.slice(2)] }))
      : { parts };
  const patterns = texts
    .filter(({ parts }) => parts.length > 1)
    .flatMap(withGroup)
    .filter(({ parts }) => /^[a-z]\w*[._]/i.test(parts[0]) && !/^(rules|refusals|formats)\.$/.test(parts[0]))
    .map(({ parts }) => patternOf(parts));
  const isNamed = (name) => written.has(name) || patterns.some((pattern) => pattern.test(name));
  // As in t(`publishing.${key}`), where `key` is itself written as `blockers.${blocker}`.
  const isInParts = (key) =>
    key.split('.').length > 2 && isNamed(key.replace(/\..*/, '.any')) && isNamed(key.replace(/^\w+\./, ''));
  const isUsed = (key) =>
    READ_WHOLE.test(key) || [...namesOf(key), key.replace(BY_NAME, '')].some(isNamed) || isInParts(key);
  assert.deepEqual(
    keys.filter((key) => !isUsed(key)),
    [],
  );
});

const SHOWN_PROPS =
  /^(title|label|message|detail|kicker|hint|placeholder|caption|alt|aria-label|accessibility(Label|Hint))$/;
// Abbreviations and names that are the same in every language.
const UNIVERSAL = /\b(UTC|OpenStreetMap|Bearer|https)\b/g;

function isWrittenIn({ node, parts }) {
  const text = parts.join(' ').replace(UNIVERSAL, '');
  if (!/\p{L}{2}/u.test(text) || /^[a-z]\w*\.\w/i.test(text)) return false;
  const [taker] = takerOf(node);
  if (['JSXElement', 'JSXFragment'].includes(taker.type) || calledWith(node) === 'toast') return true;
  if (taker.type === 'JSXAttribute' && SHOWN_PROPS.test(taker.name.name)) return true;
  // An Error with words of its own is for the developer.
  if (taker.type === 'NewExpression' && taker.callee.name === 'Error') return false;
  const isShownField = taker.type === 'Property' && SHOWN_PROPS.test(taker.key.name ?? '');
  return (isShownField ? /^\p{Lu}\p{Ll}/u : /^\p{Lu}\p{Ll}+ \p{Ll}/u).test(text);
}

test('no text is written straight into a screen', () => {
  const inApp = texts.filter(({ file }) => file.startsWith('mobile/'));
  assert.deepEqual(inApp.filter(isWrittenIn).map(placeOf), []);
});

test('text is found wherever a screen can show it', () => {
  const code = `
    toast('Saved');
    confirm({ title: 'Sure?', icon: 'trash' });
    const hint = 'Pick a day';
    <Row title={isNew ? 'New' : t('common.edit')} kind="soft">{count > 1 && \`\${count} stops\`}Hello</Row>;`;
  const found = textsIn(code).filter(isWrittenIn);
  assert.deepEqual(
    found.map(({ parts }) => parts.join('')),
    ['Saved', 'Sure?', 'Pick a day', 'New', ' stops', 'Hello'],
  );
});
