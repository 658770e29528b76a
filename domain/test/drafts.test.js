import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays } from '../dates.js';
import { daysToDraft, draftDays } from '../drafts/draft.js';
import { minutesOf, timeOf } from '../drafts/timetable.js';
import { distanceM } from '../geo/points.js';
import { hoursState, packHours } from '../places/openingHours.js';
import { newStopInput } from '../schemas/stops.js';
import { outOfOrderIds, stopsOfDay, withStopPlaced } from '../trips/ordering.js';
import { newStop } from '../trips/stops.js';

const START = '2030-06-04';
const uuid = (n) => `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`;
let lastId = 1000;
const nextId = () => uuid((lastId += 1));

/** A point so many kilometres east and north of the city's centre. */
const at = (east, north = 0) => ({ lat: north / 111.2, lng: east / 111.2 });
const OTHER_CITY = { id: 'other', name: 'Other', ...at(200), timeZone: 'UTC', countryCode: 'GB' };

const sight = (name, point, fields) => ({ name, address: '', category: 'landmark', visitMin: 60, ...point, ...fields });
const open = (...spans) => packHours(START, Array(7).fill(spans));

function eatery(name, point, fields) {
  const id = nextId();
  const listing = { type: 'restaurant', category: 'restaurant', gfLevel: 'options', hours: null };
  return { id, venueId: id, name, address: '', ...listing, ...point, ...fields };
}

const idea = (title, point, fields) =>
  newStop({ id: nextId(), dayId: null, type: 'activity', title, hearts: [], ...point, ...fields }, {});

/** `stops` name their day by its index, as `day`. */
function tripOf({ dayCount = 1, stops = [], cities = [], selfCatered = [], ...fields } = {}) {
  const days = Array.from({ length: dayCount }, (_, i) => ({
    id: uuid(i),
    date: addDays(START, i),
    selfCatered,
    city: cities[i] ?? null,
  }));
  const placed = stops.reduce((all, { day = 0, ...stop }) => {
    const made = newStop({ id: nextId(), dayId: days[day].id, type: 'activity', title: 'Booked', ...stop }, {});
    return withStopPlaced(all, made);
  }, []);
  const city = { cityId: 'city', destinationCity: 'City', ...at(0), timeZone: 'UTC', countryCode: 'GB' };
  return { ...city, days, stops: placed, ideas: [], places: {}, travelMode: null, ...fields };
}

function draft(trip, { sights = [], eateries = [], marks = {}, variant, ...request } = {}) {
  const traveller = { today: START, marks };
  const days = draftDays(trip, daysToDraft(trip, request, 0), { sightLists: [sights], eateries, traveller, variant });
  return [...days].sort((a, b) => a.dayId.localeCompare(b.dayId));
}

const sightsOf = ({ stops }) => stops.filter(({ meal }) => !meal).map(({ title }) => title);
const mealsOf = ({ stops }) => stops.filter(({ meal }) => meal).map(({ title }) => title);
const reasonsOf = ({ meals }) => meals.map(({ reason }) => reason);
const allDays = (trip) => trip.days.map(({ id }) => id);

test('each day keeps to one area, and goes along it without turning back', () => {
  const street = (name, east) => [1, 0, 2].map((i) => sight(`${name} ${i}`, at(east, i * 0.6)));
  const [west, east] = [street('West', -4), street('East', 4)];
  const days = draft(tripOf({ dayCount: 2 }), { sights: west.flatMap((each, i) => [each, east[i]]) });
  for (const [i, name] of ['West', 'East'].entries()) {
    assert.deepEqual(sightsOf(days[i]).sort(), [`${name} 0`, `${name} 1`, `${name} 2`]);
    assert.equal(sightsOf(days[i])[1], `${name} 1`);
  }
});

test('hearted ideas go before other ideas, and those before the best-known sights', () => {
  const ideas = [idea('Plain', at(-9)), idea('Hearted', at(9), { hearts: ['maria'] }), idea('No pin', {})];
  const days = draft(tripOf({ dayCount: 3, ideas }), { sights: [sight('Famous', at(0, 9))] });
  assert.deepEqual(days.map(sightsOf), [['Hearted'], ['Plain'], ['Famous']]);
  assert.equal(days[0].stops[0].ideaId, ideas[1].id);
});

test('a sight that is already a stop or an idea is not drafted again, and the idea takes its length', () => {
  const sights = [sight('Castle', at(0)), sight('Old Mint', at(0.5), { visitMin: 90 })];
  const stops = [{ title: 'Tour of the castle', ...at(0.1) }];
  const [day] = draft(tripOf({ dayCount: 2, stops, ideas: [idea('The old mint', at(0.6))] }), { sights });
  assert.deepEqual(
    day.stops.map(({ title, durationMin }) => [title, durationMin]),
    [['The old mint', 90]],
  );
});

test('of two sights as well known, the day goes to the one with listed food', () => {
  const sights = [sight('Hungry', at(-6)), sight('Fed', at(6))];
  assert.deepEqual(sightsOf(draft(tripOf(), { sights, eateries: [eatery('Inn', at(6.2))] })[0]), ['Fed']);
});

test('a full pace has more sights than a relaxed one, and another variant has others', () => {
  const sights = Array.from({ length: 30 }, (_, i) => sight(`S${i}`, at((i % 6) / 5, i / 30), { visitMin: 30 }));
  const drafted = (request) => sightsOf(draft(tripOf(), { sights, ...request })[0]);
  assert.deepEqual([drafted({}).length, drafted({ pace: 'full' }).length], [5, 8]);
  assert.notDeepEqual(drafted({ variant: 1 }).sort(), drafted({}).sort());
});

test('a dedicated kitchen comes first, and a place repeats only when no other is left', () => {
  const eateries = [
    eatery('Near', at(0.1)),
    eatery('Dedicated', at(1), { gfLevel: 'dedicated' }),
    eatery('Far', at(5)),
  ];
  const days = draft(tripOf({ dayCount: 2 }), { eateries });
  assert.deepEqual(days.flatMap(mealsOf).slice(0, 3), ['Dedicated', 'Near', 'Far']);
  assert.deepEqual(days.flatMap(reasonsOf), ['dedicated', 'nearby', 'nearby', 'repeat']);
});

test('a listed idea gets a meal, and an unlisted one never does', () => {
  const [listed, unlisted] = [eatery('Listed', at(1)), eatery('Unlisted', at(0), { gfLevel: 'unknown' })];
  const ideas = [listed, unlisted].map(({ id, name }) => idea(name, at(1), { type: 'restaurant', placeId: id }));
  const places = { [listed.id]: listed, [unlisted.id]: unlisted };
  const [day] = draft(tripOf({ ideas, places }), { eateries: [listed, unlisted, eatery('Near', at(0))] });
  assert.deepEqual(
    day.stops.map(({ title, ideaId }) => [title, ideaId]),
    [
      ['Listed', ideas[0].id],
      ['Near', undefined],
    ],
  );
});

test('"Never again" is left out, and a place in doubt loses even to a repeat', () => {
  const dedicated = (name, fields) => eatery(name, at(0), { gfLevel: 'dedicated', ...fields });
  const never = dedicated('Never');
  const ill = dedicated('Ill', { visits: { fine: 0, ill: 1, illMonth: '2030-01' } });
  const eateries = [never, ill, dedicated('Unconfirmed', { unconfirmed: true }), eatery('Plain', at(1))];
  const marks = { [never.id]: 'never_again' };
  assert.deepEqual(mealsOf(draft(tripOf(), { eateries, marks })[0]), ['Plain', 'Plain']);
  assert.deepEqual(mealsOf(draft(tripOf(), { eateries: [never], marks })[0]), []);

  const ideas = [idea('Ill', at(0), { type: 'restaurant', placeId: ill.id })];
  const [wished] = draft(tripOf({ ideas, places: { [ill.id]: ill } }), { eateries: eateries.slice(1, 3) });
  assert.deepEqual(mealsOf(wished), ['Unconfirmed', 'Unconfirmed']);
});

test('a meal waits for a place to open, and stays open with its reason when none will do', () => {
  const drafted = (...eateries) => draft(tripOf(), { eateries })[0];
  const late = drafted(eatery('Late', at(0), { hours: open(['13:30', '15:00'], ['18:00', '19:30']) }));
  assert.deepEqual([late.stops.map(({ time }) => time), reasonsOf(late)], [['13:30'], ['nearby', 'all_closed']]);
  assert.deepEqual(reasonsOf(drafted()), ['none_listed', 'none_listed']);
  assert.deepEqual(reasonsOf(drafted(eatery('Café', at(0), { category: 'cafe' }))), ['nearby', 'none_listed']);
  assert.deepEqual(reasonsOf(draft(tripOf({ lat: null, lng: null }))[0]), ['no_location', 'no_location']);
});

test('a lunch with no place still has its hour', () => {
  const sights = [0, 1, 2, 3].map((i) => sight(`S${i}`, at(i / 10), { visitMin: 90 }));
  const starts = draft(tripOf(), { sights })[0].stops.map(({ time }) => minutesOf(time));
  assert.equal(starts.length, 4);
  assert.ok(starts.some((start, i) => start - starts[i - 1] >= 90 + 60));
});

test('a meal that is planned or self-catered is left alone', () => {
  const trip = tripOf({ selfCatered: ['dinner'], stops: [{ type: 'restaurant', meal: 'lunch', ...at(0) }] });
  const [day] = draft(trip, { dayIds: allDays(trip), eateries: [eatery('Inn', at(0))] });
  assert.deepEqual([day.stops, day.meals], [[], []]);
});

const HOME = at(-1500);
const journey = (day, from, time, to, lands, mode = 'flight') => ({
  ...{ day, type: 'transport', mode, time, ...from },
  arrival: { title: '', ...to, date: null, time: lands },
});
const BOTH_CITIES = {
  sights: [0, 200].flatMap((east) => [0, 1, 2, 3, 4, 5].map((i) => sight(`${east}/${i}`, at(east, i / 4)))),
  eateries: [0, 200].flatMap((east) => [0, 1, 2, 3].map((i) => eatery(`${east}/eat ${i}`, at(east + 0.2, i / 3)))),
};

test('nothing is drafted before the flight out lands, or too near the flight home', () => {
  const stops = [journey(0, HOME, '11:00', at(20), '14:00'), journey(1, at(20), '18:00', HOME, '19:30')];
  const [first, last] = draft(tripOf({ dayCount: 2, stops }), BOTH_CITIES);
  assert.deepEqual([reasonsOf(first)[0], reasonsOf(last)[1]], ['journey', 'journey']);
  assert.ok(sightsOf(first).length > 0 && first.stops.every(({ time }) => time >= '15:45'));
  assert.ok(sightsOf(last).length > 0);
  for (const { time, durationMin } of last.stops) assert.ok(minutesOf(time) + durationMin <= minutesOf('14:45'));
});

test('a day of travel has its morning in one city and its evening in the next', () => {
  const stops = [journey(1, at(1), '15:30', at(201), '17:00', 'train')];
  const [, travel, after] = draft(tripOf({ dayCount: 3, cities: [null, OTHER_CITY], stops }), BOTH_CITIES);
  assert.deepEqual(
    mealsOf(travel).map((title) => title.split('/')[0]),
    ['0', '200'],
  );
  for (const { title, time } of travel.stops) assert.equal(title.startsWith('200/'), time > '17:00');
  assert.ok(after.stops.length > 2 && after.stops.every(({ title }) => title.startsWith('200/')));
});

test('another city with no journey entered starts late, and a stay decides which way round a day goes', () => {
  const [, moved] = draft(tripOf({ dayCount: 2, cities: [null, OTHER_CITY] }), BOTH_CITIES);
  assert.ok(moved.stops[0].time >= '12:30');

  const stay = (point) => ({ type: 'lodging', checkOutDate: addDays(START, 1), ...point });
  const firstFrom = (point) => {
    const trip = tripOf({ dayCount: 2, stops: [stay(point)] });
    return sightsOf(
      draft(trip, { dayIds: [uuid(1)], sights: [sight('West', at(-0.5)), sight('East', at(0.5))] })[0],
    )[0];
  };
  assert.deepEqual([firstFrom(at(-2)), firstFrom(at(2))], ['West', 'East']);
});

test('a trip by car takes in sights that are too far apart on foot', () => {
  const sights = [sight('A', at(0)), sight('B', at(6))];
  const count = (travelMode) => sightsOf(draft(tripOf({ travelMode }), { sights })[0]).length;
  assert.deepEqual([count('walk'), count('drive')], [1, 2]);
});

const anyPoint = fc
  .tuple(fc.integer({ min: -40, max: 40 }), fc.integer({ min: -40, max: 40 }))
  .map(([x, y]) => at(x / 10, y / 10));
const anyTime = fc.integer({ min: 24, max: 92 }).map((quarters) => timeOf(quarters * 15));
const anyHours = fc.option(fc.uniqueArray(anyTime, { minLength: 2, maxLength: 2 }).map((span) => open(span.sort())));
const anyStop = fc.record({
  day: fc.nat(1),
  type: fc.constantFrom('activity', 'lodging', 'transport', 'restaurant'),
  time: fc.option(anyTime),
  durationMin: fc.option(fc.constantFrom(30, 120, 400)),
  point: fc.option(anyPoint),
});

test('whatever is planned, a draft is repeatable, moves nothing, overlaps no booking and eats only where it may', () => {
  const world = fc.record({
    sights: fc.array(fc.tuple(anyPoint, fc.constantFrom(15, 60, 180)), { maxLength: 25, size: 'max' }),
    eateries: fc.array(fc.tuple(anyPoint, anyHours, fc.constantFrom('dedicated', 'options', 'unknown'))),
    stops: fc.array(anyStop, { maxLength: 5 }),
    pace: fc.constantFrom('relaxed', 'full'),
    travelMode: fc.constantFrom(null, 'walk', 'drive'),
    variant: fc.nat(2),
  });
  const check = ({ stops, travelMode, ...given }) => {
    const trip = tripOf({ dayCount: 2, travelMode, stops: stops.map(({ point, ...stop }) => ({ ...stop, ...point })) });
    const sights = given.sights.map(([point, visitMin], i) => sight(`S${i}`, point, { visitMin }));
    const eateries = given.eateries.map(([point, hours, gfLevel], i) => eatery(`E${i}`, point, { hours, gfLevel }));
    const request = { ...given, sights, eateries, dayIds: allDays(trip) };
    const days = draft(trip, request);
    assert.deepEqual(draft(trip, request), days);
    assert.equal(new Set(days.flatMap(sightsOf)).size, days.flatMap(sightsOf).length);

    for (const [i, day] of days.entries()) {
      const before = stopsOfDay(trip.stops, day.dayId);
      const add = (all, stop) => withStopPlaced(all, { ...newStopInput.parse(stop), id: nextId() }, stop.orderIndex);
      const after = stopsOfDay(day.stops.reduce(add, before), day.dayId);
      const [was, is] = [before, after].map((list) => list.map(({ id }) => id));
      assert.deepEqual(
        is.filter((id) => was.includes(id)),
        was,
      );
      assert.equal(outOfOrderIds(after).size, 0);

      const timed = after.filter(({ time }) => time);
      for (const [j, stop] of timed.slice(1).entries()) {
        const previous = timed[j];
        if (was.includes(stop.id) && was.includes(previous.id)) continue;
        assert.ok(minutesOf(previous.time) + (previous.durationMin ?? 0) <= minutesOf(stop.time));
      }
      for (const { placeId, time, ...stop } of day.stops.filter(({ meal }) => meal)) {
        const place = eateries.find(({ id }) => id === placeId);
        assert.notEqual(place.gfLevel, 'unknown');
        assert.notEqual(hoursState(place.hours, trip.days[i].date, time), 'closed');
        assert.equal(distanceM(place, stop), 0);
      }
      assert.equal(day.meals.length, 2);
    }
  };
  fc.assert(fc.property(world, check), { seed: 18, numRuns: 250 });
});

test('an idea of no known type is not proposed as a sight if its name is a restaurant’s or a hotel’s', () => {
  const titles = ['Trattoria da Enzo', 'Hotel Artemide', 'B&B Roma', 'Keyhole', 'Pizza class', 'Hôtel de Ville'];
  const ideas = titles.map((title, i) => idea(title, at(i / 10), { type: 'other' }));
  assert.deepEqual(sightsOf(draft(tripOf({ ideas }))[0]).sort(), ['Hôtel de Ville', 'Keyhole', 'Pizza class']);
});

test('a university’s canteen is drafted only if it is an idea', () => {
  const canteen = eatery('Mensa universitaria', at(0));
  assert.deepEqual(mealsOf(draft(tripOf(), { eateries: [canteen] })[0]), []);
  const ideas = [idea(canteen.name, at(0), { type: 'restaurant', placeId: canteen.id })];
  const [day] = draft(tripOf({ ideas, places: { [canteen.id]: canteen } }), { eateries: [canteen] });
  assert.equal(mealsOf(day)[0], canteen.name);
});

test('a day out of town has its dinner on the way back, and not at its lunch place again', () => {
  const eateries = [eatery('By the ruins', at(20.2)), eatery('In town', at(0.5))];
  const [day] = draft(tripOf({ ideas: [idea('Ruins', at(20))] }), { eateries });
  assert.deepEqual(mealsOf(day), ['By the ruins', 'In town']);
});
