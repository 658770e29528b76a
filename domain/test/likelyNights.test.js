import assert from 'node:assert/strict';
import { test } from 'node:test';
import { datesOf } from '../dates.js';
import { likelyNights } from '../trips/likelyNights.js';

test('a new stay runs to the next city, the next stay or the last day, and for at least a night', () => {
  const days = datesOf({ startDate: '2030-06-01', endDate: '2030-06-10' }).map((date, i) => ({ id: i, date }));
  days[4].city = { id: 'florence' };
  const trip = { cityId: 'rome', days, stops: [{ type: 'lodging', dayId: 6, checkOutDate: '2030-06-08' }] };
  assert.deepEqual(
    days.map(({ id }) => likelyNights(trip, id)),
    [4, 3, 2, 1, 2, 1, 3, 2, 1, 1],
  );
});
