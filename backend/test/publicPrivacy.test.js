// Plants a unique string or number in every private field of random trips, and looks for them in all that is public.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { writeItinerary } from '../../domain/calendar/writeCalendar.js';
import { shownStops } from '../../domain/community/masking.js';
import { addDays } from '../../domain/dates.js';
import { reelStoryboard } from '../../domain/media/photos.js';
import { posterOf } from '../../domain/media/poster.js';
import { STOP_TYPES } from '../../domain/places/places.js';
import { copiedStopFields } from '../../domain/community/publishing.js';
import { legsOfDay } from '../../domain/trips/legs.js';
import { TYPED_BY_HAND } from '../../domain/test/support/typedByHand.js';
import { previewImage } from '../src/services/community/previewImage.js';
import { addStop, createTrip, PASSWORD, ROME, startApi } from './support/api.js';
import { addPlace } from './support/community.js';
import { wordingFor } from '../src/services/wording.js';

const english = await wordingFor();

const stopPlan = fc.record({
  day: fc.nat(2),
  type: fc.constantFrom(...STOP_TYPES, 'lodging', 'transport', 'transport'),
  origin: fc.constantFrom('search', 'place', 'ownPin', 'calendar', 'address', 'nearHome', 'typed', 'typed'),
  typed: fc.constantFrom(...Object.values(TYPED_BY_HAND).flat()),
  choice: fc.constantFrom(undefined, undefined, true, false),
  notePrivate: fc.boolean(),
  later: fc.constantFrom('keep', 'keep', 'mask', 'delete', 'hideNote', 'makeIdea'),
});

const tripPlan = fc.record({
  notesPrivate: fc.array(fc.boolean(), { minLength: 4, maxLength: 4 }),
  stops: fc.array(stopPlan, { minLength: 1, maxLength: 6 }),
  showReports: fc.boolean(),
  ending: fc.constantFrom('unpublish', 'deleteTrip', 'deleteAccount'),
});

// The rule restated from the plan, so that the test does not lean on the code that it checks.
const shouldBeMasked = ({ choice, type, origin }) =>
  choice ??
  (['lodging', 'parking', 'transport'].includes(type) ||
    ['calendar', 'address', 'nearHome', 'ownPin', 'typed'].includes(origin) ||
    (type === 'other' && origin !== 'place'));

const OWNERS_OUTCOME = '"outcome":"did_not_eat"';

let planted = 0;
const word = () => `zq${(planted += 1)}x`;
const around = (lat, lng) => {
  const tail = ((planted += 1) * 100 + 37) / 1e11;
  return { lat: Number((lat + tail).toFixed(11)), lng: Number((lng + tail).toFixed(11)) };
};

/** What only members see of a stop, even when the owner shows it. */
function bookingFor(type, date) {
  const booking = { link: `https://example.com/${word()}`, phone: `+39 06 55${(planted += 1)}55`, bookingRef: word() };
  if (type === 'lodging') return { ...booking, checkOutDate: addDays(date, 3) };
  if (type !== 'transport') return booking;
  const arrival = { title: word(), ...around(43.7, 11.2), date: addDays(date, 3), time: '04:47' };
  return { ...booking, serviceNumber: word(), seat: word(), arrival };
}

async function plantStop(api, { owner, trip, home, secrets, bookings }, plan) {
  const { day, type, origin, notePrivate } = plan;
  const position = origin === 'nearHome' ? around(home.lat, home.lng) : around(41.9 + (planted % 7) / 100, 12.5);
  const fields = { type, title: word(), activity: word(), address: word(), note: word(), notePrivate, ...position };
  const hidden = {
    eventId: randomUUID(),
    ...(origin === 'calendar' && { calendarEventId: word() }),
  };
  if (origin === 'address') fields.title = fields.address;
  // The planted word stays the detail to look for, since the typed part can be in two stops.
  const title = origin === 'typed' ? `${plan.typed} ${fields.title}` : fields.title;
  if (origin === 'place') fields.placeId = (await addPlace(api, { ...position, createdBy: owner.id })).id;
  if (origin === 'ownPin') {
    const pin = await addPlace(api, { name: word(), source: 'user', createdBy: owner.id });
    hidden.placeId = pin.id;
    secrets.add(pin.name);
  }
  const booking = bookingFor(type, trip.days[day].date);
  const stop = await addStop(owner, trip, day, { ...fields, ...hidden, ...booking, title, visited: true });
  for (const field of Object.keys(booking)) assert.ok(stop[field], `${field} was not stored`);
  const { arrival, ...texts } = booking;
  for (const secret of Object.values({ ...texts, ...arrival })) {
    bookings.add(secret);
    // A time of day could be in any timestamp.
    if (secret !== arrival?.time) secrets.add(secret);
  }
  for (const secret of [stop.id, ...Object.values(hidden)]) secrets.add(secret);

  const details = ['title', 'activity', 'address', 'note', 'lat', 'lng', 'placeId'].flatMap((key) => fields[key] ?? []);
  return { ...plan, stop, details, masked: shouldBeMasked(plan) };
}

/** Nothing of an idea is public, even with a note that is not private. */
async function plantIdea(api, { owner, editor, trip, secrets, bookings }) {
  const position = around(41.95, 12.55);
  const place = await addPlace(api, { ...position, name: word(), createdBy: owner.id });
  const texts = { title: word(), address: word(), note: word(), link: `https://example.com/${word()}` };
  const fields = { ...texts, ...position, placeId: place.id };
  const idea = await editor.post(`/trips/${trip.id}/ideas`, { ...fields, type: 'restaurant', notePrivate: false });
  await owner.put(`/ideas/${idea.id}/heart`);
  for (const secret of [idea.id, place.name, ...Object.values(fields)])
    [secrets, bookings].forEach((all) => all.add(secret));
}

/** The owner and a companion both report on each public place. Only the owner's outcome may ever be public. */
async function plantReports({ owner, editor, trip, stops, secrets }) {
  for (const { origin, stop } of stops) {
    if (origin !== 'place') continue;
    for (const [reporter, outcome] of [
      [owner, 'did_not_eat'],
      [editor, 'fine'],
    ]) {
      const fields = { visitedOn: trip.startDate, outcome, comment: word() };
      const { id } = await reporter.put(`/places/${stop.placeId}/visit-report`, fields);
      secrets.add(id).add(fields.comment);
    }
  }
  secrets.add('"outcome":"fine"');
}

async function plantTrip(api, plan) {
  const home = around(41.7, 12.3);
  const names = [word(), word(), word()];
  const owner = await api.user(names[0], { plus: true, homeLat: home.lat, homeLng: home.lng });
  const editor = await api.user(names[1], { email: `${word()}@example.com` });
  await owner.patch('/me', { diners: [{ who: 'child', avoids: ['shellfish'] }] });
  const startDate = addDays('2011-01-01', planted % 3000);
  const notes = plan.notesPrivate.map((notePrivate) => ({ note: word(), notePrivate }));
  const trip = await createTrip(owner, { title: word(), startDate, endDate: addDays(startDate, 2), ...notes[0] });
  for (const [d, day] of trip.days.entries()) await owner.patch(`/days/${day.id}`, notes[d + 1]);
  const member = await api.addMember(trip, editor, 'editor');
  const invite = await owner.post(`/trips/${trip.id}/invites`, { role: 'viewer', label: names[2] });

  const secrets = new Set([
    ...[owner, editor].flatMap(({ id, email, token }) => [id, email, token]),
    ...[
      ...names,
      'shellfish',
      home.lat,
      home.lng,
      trip.id,
      trip.members[0].id,
      member.id,
      invite.id,
      invite.inviteCode,
    ],
    ...trip.days.flatMap((day) => [day.id, day.date]),
    ...notes.filter(({ notePrivate }) => notePrivate).map(({ note }) => note),
  ]);
  // A calendar address opens with no sign-in, so it counts as public.
  await owner.post('/wishlist', ROME);
  const { url: calendarUrl } = await owner.post('/me/event-feed');
  const world = { calendarUrl, owner, editor, trip, home, notes, secrets, bookings: new Set(), stops: [] };
  await plantIdea(api, world);
  for (const stop of plan.stops) world.stops.push(await plantStop(api, world, stop));
  await plantReports(world);
  if (!plan.showReports) secrets.add(OWNERS_OUTCOME);
  for (const { masked, details, notePrivate, stop } of world.stops)
    for (const secret of masked ? details : notePrivate ? [stop.note] : []) secrets.add(secret);
  return world;
}

const isWord = (secret) => /^zq\d+x$/.test(secret);

/** A picture cannot be searched for secrets, so it must be the one that the public stops alone would give. */
async function assertPictureAddsNothing(api, id, shared) {
  const reply = await fetch(`${api.url}/community/${id}/preview.png`);
  assert.equal(reply.status, shared ? 200 : 404);
  if (!shared) return;
  const fromPublicStops = await previewImage(api.server, { cityId: shared.cityId, days: [{ stops: shared.stops }] });
  assert.ok(fromPublicStops.equals(Buffer.from(await reply.arrayBuffer())), 'the preview image shows more');
}

/** Everything that a stranger can get about the trip, as one text. It also checks that no secret finds the trip. */
async function allThatIsPublic(api, { secrets, trip, calendarUrl }, id) {
  const stranger = await api.user('Stranger');
  const path = `/community/trips/${id}`;
  const replies = [
    await api.anonymous.raw.get(path),
    await stranger.raw.get(path),
    await stranger.raw.post(`${path}/copy`, { startDate: '2099-01-01' }),
    await stranger.raw.get('/community/trips', { cityId: ROME.cityId, sort: 'copied' }),
    await stranger.raw.get('/community/trips', { sort: 'nearest', near: '41,12' }),
  ];
  // The app asks for legs between the stops that it was given.
  const shared = replies[0].body.data;
  const pairs = (shared?.days ?? []).flatMap((day) => legsOfDay(shared, day)).map(({ from, to }) => ({ from, to }));
  if (pairs.length > 0) replies.push(await api.anonymous.raw.post('/routes', { pairs }).expect(200));
  const search = await api.anonymous.get('/community/trips', { q: trip.title });
  for (const q of [...secrets].filter(isWord))
    assert.deepEqual((await api.anonymous.get('/community/trips', { q })).items, [], `search finds ${q}`);
  await assertPictureAddsNothing(api, id, shared);
  const page = await (await fetch(`${api.url}/community/${id}`)).text();
  const calendar = await (await fetch(calendarUrl)).text();
  return [
    page,
    calendar,
    JSON.stringify(search),
    ...replies.map((reply) => reply.text + JSON.stringify(reply.headers)),
  ].join();
}

async function assertNoLeak(api, world, id, phase) {
  const text = await allThatIsPublic(api, world, id);
  assert.deepEqual(
    [...world.secrets].filter((secret) => text.includes(secret)),
    [],
    phase,
  );
  return text;
}

/** The poster, the reel and the calendar file are made from the members' own trip. */
async function assertExportsHoldNoBooking({ owner, trip: { id }, home, stops, bookings }) {
  const trip = await owner.get(`/trips/${id}`);
  const shown = shownStops(trip, { masks: (await owner.get(`/trips/${id}/publish`)).choices.masks, home });
  const slides = trip.stops.map((stop) => ({ id: 'photo', stop }));
  const mapFile = async (format) =>
    `${(await owner.raw.get(`/trips/${id}/places.${format}`).responseType('blob').expect(200)).body}`;
  const exports = {
    poster: JSON.stringify(posterOf(trip, shown)),
    reel: JSON.stringify(reelStoryboard(trip, slides, english)),
    calendar: writeItinerary(trip, 0).replaceAll('\r\n ', ''),
  };
  const leakedBy = (text, sought) => sought.filter((secret) => text.includes(secret));
  for (const [name, text] of Object.entries(exports)) assert.deepEqual(leakedBy(text, [...bookings]), [], name);
  // A member's own map is the one export that has ideas, though not their links.
  const onMap = trip.ideas.flatMap(({ title, address, note, placeId }) => [
    title,
    address,
    note,
    trip.places[placeId].name,
  ]);
  for (const map of [await mapFile('kml'), await mapFile('gpx')]) {
    assert.deepEqual(
      leakedBy(
        map,
        [...bookings].filter((secret) => !onMap.includes(secret)),
      ),
      [],
    );
    const noted = [...trip.stops, ...trip.ideas].filter(({ note, lat }) => note && lat !== null);
    for (const { note, notePrivate } of noted) assert.equal(map.includes(note), !notePrivate, `a map and ${note}`);
    for (const { arrival } of trip.stops) assert.ok(!arrival || !map.includes(arrival.lng.toFixed(6)));
  }
  for (const { masked, stop } of stops) {
    assert.equal(exports.poster.includes(stop.lat), !masked, `the poster and ${stop.title}`);
    assert.ok(exports.calendar.includes(stop.activity));
  }
}

/** A guest is a viewer, so dates and masked stops are theirs to see. People, ideas, ids and private texts are not. */
async function assertGuestSeesOnlyThePlan(api, { owner, trip: { id }, secrets }) {
  const guest = await owner.post(`/trips/${id}/invites`, { guest: true, mayJoin: true, label: word() });
  const trip = await owner.get(`/trips/${id}`);
  const inPlan = (stop) => [
    ...['id', 'title', 'activity', 'address', 'lat', 'lng', 'checkOutDate'].map((field) => stop[field]),
    ...Object.values(stop.arrival ?? {}),
    !stop.notePrivate && stop.note,
    trip.places[stop.placeId]?.name,
  ];
  // An idea's place is a public listing, which may be offered as a Plan B.
  const listed = trip.ideas.map(({ placeId }) => trip.places[placeId].name);
  const allowed = [...trip.stops.flatMap(inPlan), ...trip.days.flatMap((day) => [day.id, day.date]), ...listed];
  const hidden = [...secrets, guest.inviteCode, guest.label].filter((secret) => !allowed.join().includes(secret));
  const page = await (await fetch(guest.url)).text();
  for (const text of [page, (await api.anonymous.raw.get(`/guest/${guest.guestToken}`)).text]) {
    assert.deepEqual(
      hidden.filter((secret) => text.includes(secret)),
      [],
      'a guest',
    );
    for (const { address } of trip.stops) assert.ok(text.includes(address), `a guest lacks ${address}`);
  }
}

async function withdrawSome({ owner, editor, trip, stops, notes, secrets }) {
  await editor.patch(`/trips/${trip.id}`, { notePrivate: true });
  await editor.patch(`/days/${trip.days[1].id}`, { notePrivate: true });
  await owner.patch(`/trips/${trip.id}/publish`, { showReports: false });
  secrets.add(notes[0].note).add(notes[2].note).add(OWNERS_OUTCOME);
  for (const { later, stop, details } of stops) {
    if (later === 'mask') await owner.patch(`/trips/${trip.id}/publish`, { masks: { [stop.id]: true } });
    if (later === 'delete') await editor.delete(`/stops/${stop.id}`);
    if (later === 'makeIdea') await editor.patch(`/stops/${stop.id}`, { dayId: null });
    if (later === 'hideNote') await editor.patch(`/stops/${stop.id}`, { notePrivate: true });
    if (later !== 'keep') for (const secret of later === 'hideNote' ? [stop.note] : details) secrets.add(secret);
  }
}

const ENDINGS = {
  unpublish: ({ owner, trip }) => owner.delete(`/trips/${trip.id}/publish`),
  deleteTrip: ({ owner, trip }) => owner.delete(`/trips/${trip.id}`),
  deleteAccount: ({ owner }) => owner.delete('/me', { password: PASSWORD }),
};

function publish({ owner, trip, stops }, showReports) {
  const masks = Object.fromEntries(stops.map(({ stop, choice }) => [stop.id, choice]));
  return owner.post(`/trips/${trip.id}/publish`, { masks, showReports });
}

test('nothing private is in any public response, page, search result, copy or export, at any stage', async (t) => {
  const api = await startApi(t);
  const property = fc.asyncProperty(tripPlan, async (plan) => {
    const world = await plantTrip(api, plan);
    const { owner, editor, trip, stops, notes, secrets } = world;
    const { id } = await publish(world, plan.showReports);

    const text = await assertNoLeak(api, world, id, 'after publishing');
    const shown = [...stops.flatMap(({ details }) => details), ...notes.map(({ note }) => note)];
    for (const detail of shown.filter((value) => !secrets.has(value)))
      assert.ok(text.includes(detail), `lost ${detail}`);

    await assertExportsHoldNoBooking(world);
    await assertGuestSeesOnlyThePlan(api, world);

    await withdrawSome(world);
    const unpublished = await addStop(editor, trip, 0, { title: word() });
    secrets.add(unpublished.title);
    await assertNoLeak(api, world, id, 'after withdrawing');

    secrets.delete(unpublished.title);
    await owner.post(`/trips/${trip.id}/publish`);
    await assertNoLeak(api, world, id, 'after updating');

    await ENDINGS[plan.ending](world);
    for (const secret of [...shown, trip.title, unpublished.title]) secrets.add(secret);
    await assertNoLeak(api, world, id, `after ${plan.ending}`);
  });
  await fc.assert(property, { seed: 20300501, numRuns: 12, endOnFailure: true });
});

test('nothing of lodging, a booking or an address that was typed by hand is public, in five languages', async (t) => {
  const api = await startApi(t);
  const types = ['other', 'activity', 'restaurant'];
  const stops = Object.values(TYPED_BY_HAND)
    .flat()
    .map((typed, i) => ({ day: i % 3, type: types[i % 3], origin: 'typed', typed, notePrivate: false }));
  const world = await plantTrip(api, { notesPrivate: [true, true, true, true], stops });
  await assertNoLeak(api, world, (await publish(world)).id, 'after publishing');
});

test('a stay and a journey that the owner shows still keep their booking, check-out and arrival', async (t) => {
  const api = await startApi(t);
  const stops = ['lodging', 'transport'].map((type) => ({ day: 0, type, origin: 'search', choice: false }));
  const world = await plantTrip(api, {
    notesPrivate: [true, true, true, true],
    stops: stops.map((stop) => ({ ...stop, notePrivate: false })),
  });
  const text = await assertNoLeak(api, world, (await publish(world)).id, 'after publishing');
  for (const { stop } of world.stops) assert.ok(text.includes(stop.title));
  await assertExportsHoldNoBooking(world);
  await assertGuestSeesOnlyThePlan(api, world);
});

test('a trip that shows how its meals went gives only its owner’s outcomes, and only at shown stops', async (t) => {
  const api = await startApi(t);
  const stops = [false, true].map((choice) => ({
    day: 0,
    type: 'restaurant',
    origin: 'place',
    choice,
    notePrivate: true,
  }));
  const world = await plantTrip(api, { notesPrivate: [true, true, true, true], stops, showReports: true });
  const { id } = await publish(world, true);
  assert.ok((await assertNoLeak(api, world, id, 'after publishing')).includes(OWNERS_OUTCOME));
  await withdrawSome({ ...world, stops: [] });
  await assertNoLeak(api, world, id, 'after switching off');
});

test('a shown journey that is named after its arrival goes by its mode outside the trip', async (t) => {
  const api = await startApi(t);
  const owner = await api.user('Owner', { plus: true });
  const planned = await createTrip(owner);
  const journey = { type: 'transport', mode: 'train', title: 'Train to Fiesole', arrival: { title: 'Fiesole' } };
  const stop = await addStop(owner, planned, 0, { ...journey, ...around(41.9, 12.5) });
  const shared = await owner.post(`/trips/${planned.id}/publish`, { masks: { [stop.id]: false } });
  const trip = await owner.get(`/trips/${planned.id}`);
  const outside = [shared.stops, posterOf(trip, [stop]).route, reelStoryboard(trip, [{ stop }], english).slides];
  assert.deepEqual(
    outside.map(([{ title }]) => title),
    ['Train', 'Train', 'Train'],
  );
  assert.match(writeItinerary(trip, 0), /SUMMARY:Train\r\n/);
});

test('order and content are the same in the preview, the public view and the copy', async (t) => {
  const api = await startApi(t);
  const reader = await api.user();
  const content = ({ title, destinationCity, note, days, stops }, fieldsOf) => ({
    ...{ title, destinationCity, note },
    days: days.map((day) => ({ note: day.note, stops: stops.filter((stop) => stop.dayId === day.id).map(fieldsOf) })),
  });
  const blank = { activity: '', time: null, address: '', lat: null, lng: null, note: '', placeId: null };
  const stopFields = (stop) =>
    Object.fromEntries(['type', 'title', ...Object.keys(blank)].map((field) => [field, stop[field]]));

  const property = fc.asyncProperty(tripPlan, async (plan) => {
    const world = await plantTrip(api, plan);
    const { owner, trip, stops } = world;
    await owner.patch(`/stops/${stops.at(-1).stop.id}`, { orderIndex: 0, time: '23:00' });
    const { id } = await publish(world);
    const preview = await owner.get(`/trips/${trip.id}/publish`);
    const view = await api.anonymous.get(`/community/trips/${id}`);
    const copy = await reader.post(`/community/trips/${id}/copy`, { startDate: '2099-01-01' });

    const { id: _id, url: _url, isOwn: _isOwn, isSaved: _isSaved, copyCount: _copyCount, ...shown } = view;
    for (const [field, value] of Object.entries(shown)) assert.deepEqual(preview[field], value, field);
    const original = await owner.get(`/trips/${trip.id}`);
    assert.deepEqual(
      view.stops.map((stop) => stop.type),
      original.stops.map((stop) => stop.type),
    );
    const asCopied = (stop) => stopFields(stop.masked ? { ...blank, ...copiedStopFields(stop, {}, english.t) } : stop);
    assert.deepEqual(content(copy, stopFields), content(view, asCopied));
  });
  await fc.assert(property, { seed: 20300502, numRuns: 12, endOnFailure: true });
});
