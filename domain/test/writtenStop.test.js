import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isMaskedInCase, maskReason } from '../community/masking.js';
import { guessStopType } from '../trips/writtenStop.js';
import { TYPED_BY_HAND } from './support/typedByHand.js';

const written = (fields) => ({ id: 's', type: 'activity', activity: '', address: '', lat: null, lng: null, ...fields });

test('lodging, bookings and addresses in five languages are masked, whatever their type', () => {
  for (const [reason, titles] of Object.entries(TYPED_BY_HAND))
    for (const title of titles)
      for (const type of ['other', 'activity', 'restaurant', 'event'])
        assert.equal(maskReason(written({ title, type })), reason, `${title} as ${type}`);
});

test('a stop at somebody’s home is masked, although its name suggests a type that is shown', () => {
  for (const title of [
    'Dinner at Grandma’s',
    "Lunch at Anna and Ben's house",
    'Visit Aunt Mary',
    'Abendessen bei Oma',
    'Déjeuner chez mes parents',
    'Cena a casa di Marco',
    'Almuerzo en casa de Lucía',
  ])
    assert.equal(maskReason(written({ title, type: guessStopType(title) })), 'address', title);
});

test('sights and meals that only look like them are shown', () => {
  for (const title of [
    'Hôtel de Ville',
    'Check out the Pantheon',
    'Wine flight at Rimessa',
    'Vol-au-vent tasting',
    'Reserva Natural del Duero',
    'Uffizi, booking required',
    'Piazza Navona at 10:30',
    'Dinner in Innsbruck',
    'Tram 28',
    'Terminal 21',
    'Night at the Museum',
    'MAXXI',
    'Dinner with friends',
    'Anne Frank House',
    'Dîner chez Janou',
  ])
    assert.equal(maskReason(written({ title })), null, title);
});

test('the activity, address and link can give a stop away too', () => {
  for (const [fields, reason] of [
    [{ activity: 'Check in' }, 'lodging'],
    [{ activity: 'Ref 48213' }, 'booking'],
    [{ address: 'Hotel Artemide, Via Nazionale 22' }, 'lodging'],
    [{ link: 'https://www.airbnb.com/rooms/1' }, 'lodging'],
    [{ address: 'Hotel Artemide, Via Nazionale 22', eventId: 'e' }, null],
    [{ type: 'other' }, 'written'],
  ])
    assert.equal(maskReason(written({ title: 'Lucia', ...fields })), reason, JSON.stringify(fields));
});

test('at a listed place, only what a member added to its name is read', () => {
  const places = { p: { source: 'osm', name: 'La Reserva' } };
  const reasonFor = (title) => maskReason(written({ title, placeId: 'p' }), { places });
  assert.deepEqual([reasonFor('La Reserva'), reasonFor('La Reserva, ref XK9P2L')], [null, 'booking']);
});

test('a poster that shows pins and calendar stops still leaves out a hotel among them', () => {
  const inCase = (title) => isMaskedInCase(written({ title, calendarEventId: 'c' }), { masks: {} });
  assert.deepEqual([inCase('Uffizi'), inCase('Hotel Artemide')], [true, false]);
});

test('a typed name suggests a type', () => {
  for (const title of TYPED_BY_HAND.lodging) assert.equal(guessStopType(title), 'lodging', title);
  for (const [title, type] of [
    ['Breakfast at the hotel', 'lodging'],
    ['Car park by the museum', 'parking'],
    ['Trattoria da Enzo', 'restaurant'],
    ['Petit-déjeuner', 'restaurant'],
    ['Supermercado', 'grocery'],
    ['Musée d’Orsay', 'activity'],
    ['Flight BA548', 'other'],
    ['', 'other'],
  ])
    assert.equal(guessStopType(title), type, title);
});
