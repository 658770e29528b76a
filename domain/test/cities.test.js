import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, datesOf } from '../dates.js';
import { citiesOfVisits, fittedTo, totalNights, visitsOf, withoutVisit, withVisit } from '../trips/cityNights.js';
import { citiesOfDays, cityEdits, namedCities, routeNames, whereAt } from '../trips/dayCity.js';

const [ROME, FLORENCE, VENICE] = ['Rome', 'Florence', 'Venice'].map((name) => ({
  id: name,
  name,
  timeZone: 'Europe/Rome',
}));
const NEW_YORK = { id: 'New York', name: 'New York', timeZone: 'America/New_York' };

function tripOf(...pairs) {
  const visits = pairs.map(([city, nights]) => ({ city, nights }));
  const { id: cityId, name: destinationCity, timeZone } = visits[0].city;
  const range = { startDate: '2030-06-01', endDate: addDays('2030-06-01', totalNights(visits)) };
  const named = namedCities(citiesOfVisits(visits), cityId);
  const days = datesOf(range).map((date, i) => ({ id: date, date, city: named[i] }));
  return { cityId, destinationCity, timeZone, ...range, days, stops: [] };
}

const ITALY = tripOf([ROME, 4], [FLORENCE, 3], [VENICE, 2]);
const said = (visits) => visits.map(({ city, nights }) => `${city.name} ${nights}`).join(', ');

test('nights become days, with a travel day in the city slept in, and back', () => {
  assert.deepEqual(ITALY.days.map(({ city }) => city?.name ?? '-').join(' '), '- - - - Florence - - Venice - -');
  assert.equal(said(visitsOf(ITALY)), 'Rome 4, Florence 3, Venice 2');
  assert.deepEqual(routeNames(ITALY), ['Rome', 'Florence', 'Venice']);
  assert.deepEqual(routeNames({ destinationCity: 'Rome' }), ['Rome']);
});

test('the nights follow new dates', () => {
  const after = (startDate, endDate) => said(visitsOf(ITALY, { startDate, endDate }));
  assert.equal(after('2030-09-01', '2030-09-10'), 'Rome 4, Florence 3, Venice 2');
  assert.equal(after('2030-06-03', '2030-06-12'), 'Rome 4, Florence 3, Venice 2');
  assert.equal(after('2030-06-03', '2030-06-11'), 'Rome 2, Florence 3, Venice 3');
  assert.equal(after('2030-06-06', '2030-06-07'), 'Rome 0, Florence 1');
});

test('adding or removing a city keeps the length, and the last city takes what is left', () => {
  const visits = visitsOf(ITALY);
  assert.equal(said(withVisit(visits, { city: ROME })), 'Rome 4, Florence 3, Venice 1, Rome 1');
  assert.equal(said(withoutVisit(visits, 1)), 'Rome 7, Venice 2');
  assert.equal(said(fittedTo(visits, 12)), 'Rome 4, Florence 3, Venice 5');
  assert.equal(totalNights(fittedTo(visits, 5)), 7);
});

test('the edits for any choice of cities give each day that city, and leave nothing more to edit', () => {
  const choices = fc.array(fc.constantFrom(ROME, FLORENCE, VENICE), { minLength: 10, maxLength: 10 });
  const ids = (cities) => cities.map(({ id }) => id);
  fc.assert(
    fc.property(choices, (cities) => {
      const edits = new Map(cityEdits(ITALY, cities).map(({ dayId, city }) => [dayId, { city }]));
      const edited = { ...ITALY, days: ITALY.days.map((day) => ({ ...day, ...edits.get(day.id) })) };
      assert.deepEqual(ids(citiesOfDays(edited)), ids(cities));
      assert.deepEqual(cityEdits(edited, cities), []);
    }),
    { seed: 17, numRuns: 100 },
  );
});

test('a day lasts until midnight in its own city', () => {
  const trip = tripOf([NEW_YORK, 2], [ROME, 1]);
  const at = (instant) => {
    const { day, city, localTime } = whereAt(trip, Date.parse(instant));
    return [day?.date, city.name, localTime];
  };
  assert.deepEqual(at('2030-06-01T03:00Z'), [undefined, 'New York', '2030-05-31T23:00']);
  assert.deepEqual(at('2030-06-03T03:00Z'), ['2030-06-02', 'New York', '2030-06-02T23:00']);
  assert.deepEqual(at('2030-06-03T04:00Z'), ['2030-06-03', 'Rome', '2030-06-03T06:00']);
  assert.deepEqual(at('2030-06-04T22:00Z'), [undefined, 'Rome', '2030-06-05T00:00']);
});
