import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const INDEX = path.join(ROOT, 'docs/README.md');

const filesIn = (folder, ending, { recursive = true } = {}) =>
  readdirSync(path.join(ROOT, folder), { recursive })
    .filter((name) => name.endsWith(ending))
    .map((name) => path.join(ROOT, folder, name));

const MANUAL = filesIn('docs', '.md');
const PAGES = [...MANUAL, ...filesIn('data', '.md'), ...filesIn('.', '.md', { recursive: false })];

const read = (file) => readFileSync(file, 'utf8');
const proseOf = (page) => read(page).replace(/^```[^]*?^```/gm, '');

/** GitHub makes a heading's anchor by dropping its punctuation and joining its words with hyphens. */
const anchorsOf = (page) =>
  Array.from(proseOf(page).matchAll(/^#+ (.+)/gm), ([, heading]) =>
    heading
      .toLowerCase()
      .replace(/[^\p{L}\p{N} _-]/gu, '')
      .replaceAll(' ', '-'),
  );

const linksOf = (page) =>
  Array.from(proseOf(page).matchAll(/\]\((?!\w+:)([^)#]*)#?([^)]*)\)/g), ([written, target, anchor]) => ({
    where: `${path.relative(ROOT, page)}: ${written}`,
    file: target ? path.resolve(path.dirname(page), target) : page,
    anchor,
  }));

test('every relative link in the docs leads to a file, and to a heading that it has', () => {
  const leadsNowhere = ({ file, anchor }) => !existsSync(file) || (anchor && !anchorsOf(file).includes(anchor));
  const broken = PAGES.flatMap(linksOf).filter(leadsNowhere);
  assert.deepEqual(
    broken.map(({ where }) => where),
    [],
  );
});

test('the index lists every page of the manual', () => {
  const listed = [INDEX, ...linksOf(INDEX).map(({ file }) => file)];
  assert.deepEqual(
    MANUAL.filter((page) => !listed.includes(page)),
    [],
  );
});

test('every page that a comment or message names exists', () => {
  const code = ['backend/src', 'bench', 'domain', 'mobile/src', 'scripts'].flatMap((folder) => filesIn(folder, '.js'));
  const named = code.flatMap((file) => read(file).match(/(?<![\w/])docs\/[\w/]+\.md/g) ?? []);
  assert.ok(named.length > 0);
  assert.deepEqual(
    named.filter((page) => !existsSync(path.join(ROOT, page))),
    [],
  );
});
