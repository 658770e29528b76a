import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextStep } from 'node:timers/promises';
import { inTurn } from '../src/services/turns.js';

test('work with one key runs one at a time, past a failure, and holds up no other key', async () => {
  const [server, steps] = [{}, []];
  const run = (key, name) =>
    inTurn(server, key, async () => {
      steps.push(`${name} starts`);
      await nextStep();
      steps.push(`${name} ends`);
      if (name === 'first') throw new Error('No tiles');
      return name;
    });
  const results = await Promise.allSettled([run('rome', 'first'), run('rome', 'second'), run('paris', 'other')]);
  assert.deepEqual(
    results.map(({ value, reason }) => value ?? reason.message),
    ['No tiles', 'second', 'other'],
  );
  assert.deepEqual(steps, ['first starts', 'other starts', 'first ends', 'other ends', 'second starts', 'second ends']);
});
