import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { FOODS } from '../../domain/meals/diners.js';
import { CARD_LANGUAGES, diningCard } from '../../domain/meals/diningCard.js';
import { stopFieldsFromPlace } from '../../domain/trips/stops.js';
import { Pages } from '../src/services/printing/pages.js';
import { pageSizes } from '../src/services/printing/pageSizes.js';
import { MOST_IN_QUEUE } from '../src/services/printing/printPlan.js';
import { breakLines, drawLine } from '../src/services/printing/typesetting.js';
import { addStop, createTrip, startApi } from './support/api.js';
import { addPlace, PANTHEON } from './support/places.js';
import { printTrip } from './support/printing.js';

const [FLORENCE, TOKYO] = ['3176959', '1850147'];

const missingFrom = (text, wanted) => wanted.filter((part) => !text.includes(part));

test('a plan has each day’s stay, stops, claims and Plan B, and then a card for each diner and language', async (t) => {
  const api = await startApi(t);
  const [owner, author] = [await api.user(), await api.user()];
  await owner.patch('/me', { diners: [{ who: 'child', avoids: ['egg'] }, { who: 'me' }] });
  const listed = (name, gfLevel, lat, fields) => addPlace(author, { name, gfLevel, lat, ...fields });
  const lunch = await listed('Forno', 'dedicated', 41.899, { address: 'Via Roma 1', phone: '+39 06 111 111' });
  const ruledOut = await listed('Mai Più', 'options', 41.8991);
  await listed('Riserva', 'options', 41.902, { phone: '+39 06 222 222' });
  await owner.put(`/places/${ruledOut.id}/mark`, { mark: 'never_again' });
  await (await api.user()).put(`/places/${lunch.id}/visit-report`, { visitedOn: '2030-04-02', outcome: 'ill' });

  const trip = await createTrip(owner);
  await owner.patch(`/days/${trip.days[2].id}`, { cityId: TOKYO });
  const stay = { type: 'lodging', title: 'Albergo', address: 'Via Cavour 2', checkOutDate: '2030-06-03' };
  await addStop(owner, trip, 0, { ...stay, ...PANTHEON });
  await addStop(owner, trip, 0, { ...stopFieldsFromPlace(lunch), time: '13:00' });
  await addStop(owner, trip, 0, { title: 'Da {{name}} $t(common.save)', time: '20:00' });
  const arrival = { title: 'Haneda', lat: 35.55, lng: 139.78, date: '2030-06-04', time: '07:10' };
  await addStop(owner, trip, 2, { type: 'transport', mode: 'flight', title: 'Flight', time: '11:00', arrival });

  const { pages, text, size, headers } = await printTrip(owner, trip);
  const wanted = [
    ...['Rome → Tokyo', '1–3 Jun 2030', 'Always confirm gluten safety', 'Saturday, 1 June', 'Check out of Albergo'],
    ...['Night at Albergo Night 2 of 2 Via Cavour 2', '13:00', 'Via Roma 1 · Tel. +39 06 111 111'],
    ...['Listed as dedicated GF kitchen · Community-added, May 2030', 'reported getting ill here in April 2030'],
    ...['Plan B: Riserva', 'Tel. +39 06 222 222', 'Da {{name}} $t(common.save)', 'Not listed as gluten-free'],
    'Arrival: Haneda · Tue, 4 Jun · 07:10',
  ];
  assert.deepEqual(missingFrom(text, wanted), []);
  assert.doesNotMatch(text, /Mai Più|printing\.|undefined/);
  const headlines = ['mia figlia ha la celiachia', 'Ho la celiachia', '私の子どもはセリアック病', '私はセリアック病'];
  assert.deepEqual(
    pages.slice(-4).flatMap((page, i) => missingFrom(page, [headlines[i], 'Machine-translated'])),
    [],
  );
  assert.deepEqual(
    pages.slice(-4).map((page) => page.includes('eggs')),
    [true, false, true, false],
  );
  assert.deepEqual(
    [size, headers['content-type'], headers['cache-control']],
    [[595, 842], 'application/pdf', 'private, no-store'],
  );

  const large = await printTrip(owner, trip, { paper: 'letter', largeType: true, hour12: true, miles: true });
  assert.deepEqual(large.size, [612, 792]);
  assert.ok(large.pages.length > pages.length);
  assert.deepEqual(missingFrom(large.text, ['1:00 PM', '0.2 mi from Forno']), []);
  await owner.raw.get(`/trips/${trip.id}/itinerary.pdf`, { paper: 'a3' }).expect(400);
});

test('private notes and booking details are printed only on request, and nobody else’s profile ever', async (t) => {
  const api = await startApi(t);
  const [owner, viewer] = [await api.user('Zenobia'), await api.user()];
  await owner.patch('/me', { diners: [{ who: 'child', avoids: ['sesame'] }] });
  const trip = await createTrip(owner, { note: 'note1', notePrivate: true });
  await api.addMember(trip, viewer, 'viewer');
  const { inviteCode } = await owner.post(`/trips/${trip.id}/invites`, { role: 'viewer' });
  await owner.patch(`/days/${trip.days[1].id}`, { note: 'note2', notePrivate: true, cityId: FLORENCE });
  const stay = { type: 'lodging', checkOutDate: '2030-06-03', phone: '0655501', bookingRef: 'ref1', note: 'note3' };
  await addStop(owner, trip, 0, { ...stay, link: 'https://example.com/link1' });
  await addStop(owner, trip, 1, { type: 'transport', mode: 'train', seat: 'seat1', serviceNumber: 'service1' });
  await addStop(owner, trip, 2, { note: 'shared1', notePrivate: false });

  const [notes, bookings] = [
    ['note1', 'note2', 'note3'],
    ['0655501', 'ref1', 'link1', 'seat1', 'service1'],
  ];
  const sought = ['shared1', ...notes, ...bookings, 'sesam', 'child', 'Zenobia', owner.email, inviteCode];
  async function printedWith(options) {
    const { text } = await printTrip(viewer, trip, options);
    return sought.filter((secret) => text.includes(secret));
  }
  assert.deepEqual(await printedWith({}), ['shared1']);
  assert.deepEqual(await printedWith({ privateNotes: true }), ['shared1', ...notes]);
  assert.deepEqual(await printedWith({ bookings: true }), ['shared1', ...bookings]);
});

test('a long note runs over pages whole, and too many notes or too many plans at once are refused', async (t) => {
  const api = await startApi(t);
  const owner = await api.user();
  const trip = await createTrip(owner);
  const numbered = Array.from({ length: 150 }, (_, i) => `line${i}.`);
  await addStop(owner, trip, 0, { note: numbered.join('\n'), notePrivate: false });
  for (let i = 0; i < 5; i += 1) await addStop(owner, trip, 1, { note: 'a\n'.repeat(2400) });
  const print = (options) => owner.raw.get(`/trips/${trip.id}/itinerary.pdf`, options);

  const burst = await Promise.all(Array.from({ length: 2 * MOST_IN_QUEUE }, () => print()));
  const refused = burst.filter(({ status }) => status !== 200);
  assert.ok(refused.length > 0 && refused.length <= MOST_IN_QUEUE);
  for (const { status, headers } of refused) assert.deepEqual([status, headers['retry-after']], [503, '10']);

  assert.match((await print({ privateNotes: true }).expect(400)).body.message, /at most 10,000 lines/);
  assert.deepEqual(
    missingFrom((await printTrip(owner, trip)).text, [...numbered, 'Day 1 · Sat, 1 Jun, continued']),
    [],
  );
});

const STYLE = { size: 10, color: 'black' };
const newDocument = () => new Pages(pageSizes({ paper: 'a4' }), { title: 'Test' }).doc.addPage();
const piecesOf = (text, style) => breakLines(newDocument(), text, { ...STYLE, ...style }, 1000).flat();

const NAMES = [
  ...['Phở Žižkov şğı', 'Ψωμί', 'Пекарня', 'ქართული', 'Հայկական', 'ምግብ ቤት', 'מסעדה', 'مطعم ١٢', 'رستوران پارس'],
  ...['ร้านน้ำเต้าหู้', 'ຮ້ານອາຫານ', 'ភោជនីយដ្ឋាន', 'စားသောက်ဆိုင်', 'भोजनालय', 'রেস্তোরাঁ', 'உணவகம்', 'ශ්‍රී ලංකා'],
  ...['రెస్టారెంట్', 'ಉಪಾಹಾರ', 'ഭക്ഷണശാല', 'રેસ્ટોરન્ટ', 'ਢਾਬਾ', '명동교자', '鼎泰豐', '全聚德烤鸭店', '渋谷ラーメン・こめや'],
];

test('every script of a name and every card has a font, and what has none is marked', () => {
  const cards = CARD_LANGUAGES.map((language) => JSON.stringify(diningCard(language, { who: 'me', avoids: FOODS })));
  const printed = (text, style) =>
    piecesOf(text, style)
      .map((piece) => piece.text)
      .join('');
  for (const text of [...NAMES, ...cards]) assert.doesNotMatch(printed(text), /\uFFFD/);
  for (const text of NAMES) assert.doesNotMatch(printed(text, { bold: true }), /\uFFFD/);
  assert.equal(printed('Pizza 🍕 ᠮ'), 'Pizza \uFFFD');
});

test('right-to-left words are drawn from the right, with their numbers and brackets the right way round', () => {
  const fromTheLeft = piecesOf('مطعم (أبو) 12', { rightToLeft: true }).map(({ text }) => text);
  assert.deepEqual(fromTheLeft, ['1', '2', ' ', '(', 'أبو', ')', ' ', 'مطعم']);
});

test('any mixture of scripts is drawn, and stays within its column', () => {
  const doc = newDocument();
  const unit = fc.constantFrom(...NAMES.join(''), ...' \n\t()「」。\u200D\u200C\u202E\u0301😀❤\uFE0F');
  const property = fc.property(
    fc.oneof(fc.string({ unit, size: 'medium' }), fc.string({ unit: 'grapheme' })),
    (text) => {
      for (const line of breakLines(doc, text, STYLE, 80)) {
        drawLine(doc, line, STYLE, { x: 0, baseline: 20, width: 80 });
        assert.ok(line.reduce((sum, { width }) => sum + width, 0) <= 80.01);
      }
    },
  );
  fc.assert(property, { seed: 20300503, numRuns: 100 });
});
