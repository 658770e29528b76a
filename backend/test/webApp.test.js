import assert from 'node:assert/strict';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import express from 'express';
import supertest from 'supertest';
import { compressScripts } from '../../scripts/compressScripts.js';
import { webApp } from '../src/middleware/webApp.js';

const SCRIPTS = '/_expo/static/js/web';
const CODE = 'console.log("Crème brûlée");\n'.repeat(100);
const PAGE = `<script src="${SCRIPTS}/index-1a.js" defer></script>`;

const build = mkdtempSync(path.join(tmpdir(), 'web-build-'));
after(() => rmSync(build, { recursive: true }));
mkdirSync(path.join(build, SCRIPTS), { recursive: true });
writeFileSync(path.join(build, 'index.html'), PAGE);
for (const name of ['index-1a', 'words-en-2b', 'words-de-3c'])
  writeFileSync(path.join(build, SCRIPTS, `${name}.js`), CODE);
await compressScripts(build);
const browser = supertest(express().use(webApp(build)));

test('a script comes from the smallest stored file that the browser can read', async () => {
  for (const [accepted, encoding] of [
    ['gzip, deflate, br', 'br'],
    ['gzip, deflate', 'gzip'],
    ['identity', undefined],
  ]) {
    const { headers, text } = await browser.get(`${SCRIPTS}/index-1a.js`).set('Accept-Encoding', accepted).buffer();
    assert.equal(text, CODE);
    assert.equal(headers['content-encoding'], encoding);
    // A reply that is compressed as it is sent has no length.
    assert.ok(headers['content-length'] > 0);
    assert.match(headers['content-type'], /javascript; charset=utf-8/i);
    assert.match(headers['cache-control'], /immutable/);
    assert.match(headers.vary, /Accept-Encoding/);
  }
});

test('every screen’s page names the words that its reader will need', async () => {
  for (const [screen, languages, words] of [
    ['/', 'de-AT,en;q=0.5', 'de-3c'],
    ['/trips/1', 'ja', 'en-2b'],
    ['/sign-in', '*', 'en-2b'],
  ]) {
    const { headers, text } = await browser.get(screen).set('Accept-Language', languages);
    assert.equal(text, PAGE);
    assert.equal(headers.link, `<${SCRIPTS}/words-${words}.js>; rel=preload; as=script`);
    assert.equal(headers['cache-control'], 'no-cache');
  }
});

test('a missing file is not answered with the page, and a server needs no web build', async () => {
  await browser.get(`${SCRIPTS}/index-old.js`).expect(404);
  assert.doesNotThrow(() => webApp(path.join(build, 'none')));
});
