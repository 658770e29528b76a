import assert from 'node:assert/strict';
import { test } from 'node:test';
import { planB, suggestMeals } from '../meals/suggestions.js';
import { packHours } from '../places/openingHours.js';
import { cityOfIdea } from '../trips/ideaCity.js';
import { ideasAround, withIdeaPlaces, withoutDoubles } from '../trips/ideas.js';
import { stopState } from '../trips/stopState.js';

const DATE = '2030-06-01';
const north = (km) => ({ lat: 41.9 + km / 111.2, lng: 12.5 });

test('a double is the same place, event or name at one spot, and branches of a chain are not', () => {
  const known = [
    { title: 'Grom', ...north(0) },
    { title: 'Lunch', placeId: 'p', ...north(1) },
    { title: 'Fair', eventId: 'e' },
    { title: 'Conad', address: 'Via Roma 1' },
    { title: '🍕' },
  ];
  const isDouble = (fields) => withoutDoubles(known, [fields]).length === 0;
  const doubles = [
    { title: 'GROM', ...north(0.05) },
    { title: 'Grom' },
    { title: 'Forno', placeId: 'p' },
    { title: 'Spring fair', eventId: 'e' },
    { title: 'Conad', address: 'via roma, 1' },
  ];
  const others = [
    { title: 'Grom', ...north(2) },
    { title: 'Lunch', placeId: 'q', ...north(1) },
    { title: 'Tasting', placeId: 'p', eventId: 'f' },
    { title: 'Conad', address: 'Via Roma 9' },
    { title: '🍦' },
  ];
  assert.deepEqual([doubles.filter(isDouble), others.filter(isDouble)], [doubles, []]);
});

test('a day is offered the ideas in its reach first, the hearted before the near', () => {
  const idea = (id, where, hearts = []) => ({ id, orderIndex: 0, hearts, ...where });
  const ideas = [
    idea('far', north(300), ['a', 'b']),
    idea('nowhere'),
    idea('near', north(1)),
    idea('hearted', north(5), ['a']),
  ];
  assert.deepEqual(
    ideasAround(ideas, { ...north(0), reachKm: 15 }).map(({ id }) => id),
    ['hearted', 'near', 'nowhere', 'far'],
  );
});

test('listed ideas come first for a meal and for Plan B, unless they are closed or far out of the way', () => {
  const place = (id, km, gfLevel = 'options') => ({ id, name: id, type: 'restaurant', gfLevel, ...north(km) });
  const own = [place('idea', 1), place('closed', 0.2), place('far', 9), place('unlisted', 0.1, 'unknown')];
  const trip = {
    ideas: [...own.map(({ id }) => ({ placeId: id })), { placeId: null }],
    places: Object.fromEntries(own.map((each) => [each.id, each])),
  };
  const guide = { hours: { closed: packHours(DATE, [[]]) } };
  const places = withIdeaPlaces([place('dedicated', 0.3, 'dedicated')], trip, guide);
  const idsOf = (options) => options.map((option) => option.place.id);
  const slot = { from: north(0), to: north(0), date: DATE, time: '13:00', meal: 'lunch' };
  assert.deepEqual(idsOf(suggestMeals(places, slot)), ['idea', 'dedicated', 'far', 'closed']);
  assert.deepEqual(idsOf(planB({ title: 'Lunch', ...north(0), ...slot }, places, DATE)), ['idea', 'dedicated', 'far']);
});

test('an idea is never closed or on another day, but shows that its event is cancelled', () => {
  const event = { id: 'e', title: 'Fair', localStart: `${DATE}T10:00`, localEnd: `${DATE}T18:00`, ...north(0) };
  const idea = { dayId: null, type: 'activity', title: 'Fair', eventId: 'e' };
  const warningWith = (changes) =>
    stopState({ days: [], places: {}, events: { e: { ...event, ...changes } } }, idea).warning;
  assert.deepEqual([warningWith({}), warningWith({ cancelledAt: DATE })], [null, 'cancelled']);
});

test('on a tour, an idea names the city that it is in', () => {
  const florence = { id: 'florence', name: 'Florence', lat: 43.77, lng: 11.26 };
  const tour = { cityId: 'rome', destinationCity: 'Rome', lat: 41.89, lng: 12.51, days: [{}, { city: florence }] };
  const [pantheon, uffizi, pompeii] = [
    { lat: 41.9, lng: 12.48 },
    { lat: 43.768, lng: 11.255 },
    { lat: 40.75, lng: 14.49 },
  ];
  const names = [pantheon, uffizi, pompeii, { lat: null, lng: null }].map((idea) => cityOfIdea(tour, idea)?.name);
  assert.deepEqual(names, ['Rome', 'Florence', undefined, undefined]);
  assert.equal(cityOfIdea({ ...tour, days: [{}] }, pantheon), null);
});
