import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { placeFactsIn } from '../meals/diningGuide.js';
import { planB, suggestMeals } from '../meals/suggestions.js';
import { NO_VISITS, ownIllMonths } from '../places/visits.js';
import { stopState } from '../trips/stopState.js';

const TODAY = '2030-06-15';
const HERE = { lat: 41.9, lng: 12.5 };
const RECENT = ['2029-06', '2030-06'];

const candidate = fc.record({
  gfLevel: fc.constantFrom('dedicated', 'options'),
  north: fc.nat(50),
  fine: fc.nat(20),
  illMonth: fc.constantFrom(null, '2029-05', ...RECENT),
  mark: fc.constantFrom(undefined, 'favourite', 'never_again'),
  isIdea: fc.boolean(),
});

const placeOf = ({ north, fine, illMonth, ...fields }, i) => ({
  ...{ id: `place${i}`, name: `Place${i}`, type: 'restaurant', lat: HERE.lat + north / 10_000, lng: HERE.lng },
  ...fields,
  visits: { ...NO_VISITS, fine, ill: illMonth ? 1 : 0, illMonth },
});

test('no level, idea or praise puts a recent illness ahead of a place without one, or brings back “Never again”', () => {
  const property = fc.property(fc.array(candidate, { maxLength: 8 }), (candidates) => {
    const places = candidates.map(placeOf);
    const traveller = { today: TODAY, marks: Object.fromEntries(places.map(({ id, mark }) => [id, mark])) };
    const hadIllness = ({ visits }) => RECENT.includes(visits.illMonth);
    const expected = places
      .filter(({ mark }) => mark !== 'never_again')
      .map(hadIllness)
      .sort();
    const slot = { from: HERE, to: HERE, date: TODAY, time: '13:00', meal: 'lunch' };
    const illnesses = (options) => options.map(({ place }) => hadIllness(place));
    assert.deepEqual(illnesses(suggestMeals(places, slot, [], traveller)), expected);
    assert.deepEqual(illnesses(planB({ ...HERE, title: 'Lunch' }, places, TODAY, traveller)), expected.slice(0, 3));
  });
  fc.assert(property, { seed: 19, numRuns: 200 });
});

test('a stop warns of a recent illness until it is visited', () => {
  const place = placeOf({ north: 0, fine: 3, illMonth: '2030-01', gfLevel: 'dedicated' }, 0);
  const trip = { days: [{ id: 'day', date: TODAY }], places: { [place.id]: place } };
  const guide = { nearby: [], hours: {}, visits: { [place.id]: place.visits } };
  function shown(today, fields) {
    const stop = { ...HERE, dayId: 'day', type: 'restaurant', title: place.name, placeId: place.id, ...fields };
    const { warning, mealState, illMonth } = stopState(trip, stop, placeFactsIn(guide, today));
    return [warning, mealState, illMonth];
  }
  assert.deepEqual(shown(TODAY), ['illness', 'illness', '2030-01']);
  assert.deepEqual(shown(TODAY, { visited: true }), [null, 'dedicated', null]);
  assert.deepEqual(shown('2031-02-01'), [null, 'dedicated', null]);
});

test('a user’s own illness ranks a place last before the server has counted it', () => {
  const places = [0, 10, 20].map((north, i) => placeOf({ north, fine: 0, gfLevel: 'options' }, i));
  const reports = {
    place0: { outcome: 'ill', visitedOn: TODAY },
    place1: { outcome: 'ill', visitedOn: '2029-05-31' },
    place2: { outcome: 'fine', visitedOn: TODAY },
  };
  const traveller = { today: TODAY, marks: {}, illMonths: ownIllMonths(reports, TODAY) };
  const offered = planB({ ...HERE, title: 'Lunch' }, places, TODAY, traveller);
  assert.deepEqual(
    offered.map(({ place }) => place.id),
    ['place1', 'place2', 'place0'],
  );
});
