import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import { commands } from '../src/commands/index.js';
import { jobs } from '../src/jobs/index.js';
import { migrations } from '../src/migrations/index.js';
import { routes } from '../src/routes/index.js';

const filesIn = (folder, pattern) =>
  readdirSync(new URL(`../src/${folder}`, import.meta.url)).filter((name) => pattern.test(name));

test('every migration is listed under the name of its file', async () => {
  for (const file of filesIn('migrations', /-/))
    assert.equal(migrations[file.replace('.js', '')], await import(`../src/migrations/${file}`), file);
});

test('every route, job and command is in its folder’s list', async () => {
  for (const [folder, list] of Object.entries({ routes, jobs, commands }))
    for (const file of filesIn(folder, /\.\w+\.js$/)) {
      const declared = [(await import(`../src/${folder}/${file}`)).default].flat();
      assert.ok(
        declared.every((entry) => list.includes(entry)),
        file,
      );
    }
});
