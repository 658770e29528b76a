import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hoursState, packHours } from '../places/openingHours.js';

test('a day that holds only the end of the night before is a closing day', () => {
  const hours = packHours('2030-06-03', [[['00:00', '01:00']]]);
  const stateAt = (time) => hoursState(hours, '2030-06-03', time);
  assert.deepEqual([null, '00:30', '19:00'].map(stateAt), ['closed', 'open', 'closed']);
});
