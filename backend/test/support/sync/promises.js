// What must hold once every phone in the simulation has reconnected.
import assert from 'node:assert/strict';
import { addDays } from '../../../../domain/dates.js';
import { dateOfDay, MEALS } from '../../../../domain/trips/days.js';
import { isStay, nightsOf } from '../../../../domain/trips/stays.js';
import { isFoodType } from '../../../../domain/places/places.js';
import { isEdit } from '../../../../mobile/src/sync/operations.js';
import { listChanges } from '../../../src/models/changes.js';

const holds = (value, text) => JSON.stringify(value).includes(text);

async function devicesEqualServer({ devices, trip }) {
  for (const device of devices) {
    const { pendingIds, updatedIds: _highlights, ...shown } = device.engine.viewOf(trip.id);
    assert.equal(pendingIds.size, 0, 'the queue empties');
    const stored = await device.user.get(`/trips/${trip.id}`);
    assert.deepEqual(shown, stored, 'a device ends equal to the server');
    for (const day of stored.days) {
      const order = stored.stops.filter((stop) => stop.dayId === day.id).map((stop) => stop.orderIndex);
      assert.deepEqual(order, [...order.keys()], 'a day’s order has no gaps or ties');
    }
  }
}

async function nothingIsDoubled({ api, trip, writtenKeys, made, replies }) {
  assert.equal(new Set(writtenKeys).size, writtenKeys.length, 'no edit is applied twice');
  const stored = await api.db.selectFrom('stops').selectAll().where('tripId', '=', trip.id).execute();
  assert.equal(new Set(stored.map((stop) => stop.title)).size, stored.length, 'no stop is doubled');

  const isLive = (id) => stored.some((stop) => stop.id === id && !stop.deletedAt);
  const restoredIds = made.filter(({ op }) => op.kind === 'restoreStop').map(({ op }) => op.targetId);
  const swappedIds = made
    .filter(({ op }) => op.kind === 'swapStop' && replies.has(op.key) && isFoodType(op.stop.type))
    .filter(({ op }) => isLive(op.targetId) && !restoredIds.includes(op.targetId) && !restoredIds.includes(op.stop.id))
    .map(({ op }) => op.stop.id);
  assert.equal(new Set(swappedIds).size, swappedIds.length, 'two swaps of one meal leave one stop');
}

const noticeHolding = ({ device, op }) =>
  device
    .state()
    .notices.flatMap(({ edits }) => edits)
    .find(({ keys }) => keys.includes(op.key));

/** The fields of an edit that did not land, or null when the server refused all of it. */
const unsavedOf = ({ replies }, { op }) => (replies.has(op.key) ? (replies.get(op.key)?.unsaved ?? []) : null);

/** The other edits that a field can lose to, where that is not just one of the same field. */
const CAUSES = {
  notePrivate: ['note'],
  orderIndex: ['dayId'],
  type: ['type', 'seat'],
  seat: ['seat', 'type'],
  checkOutDate: ['checkOutDate', 'type', 'dayId'],
  arrival: ['arrival', 'type', 'dayId'],
};

function eachEditLandsOrIsReported(world) {
  for (const [i, edit] of world.made.entries()) {
    const { device, op } = edit;
    if (!isEdit(op)) continue;
    const unsaved = unsavedOf(world, edit);
    world.tally[unsaved?.length === 0 ? 'applied' : 'reported'] += 1;
    if (!unsaved) assert.ok(noticeHolding(edit), `a refused ${op.kind} is reported`);

    const writes = (other, field) => other.op.targetId === op.targetId && field in { ...other.op.changes };
    for (const field of unsaved ?? []) {
      const isRewritten = world.made.slice(i + 1).some((later) => later.device === device && writes(later, field));
      const isText = ['note', 'activity', 'bookingRef', 'seat'].includes(field);
      assert.ok(isText || isRewritten || field in { ...noticeHolding(edit)?.changes }, `a lost ${field} is reported`);

      // Cutting a day moves its stops, notes and city, and new dates move a check-out, without an edit of that field.
      const causes = CAUSES[field] ?? [field];
      const hasCause = world.made.some((other) => other !== edit && causes.some((cause) => writes(other, cause)));
      const isExcused =
        world.replies.get(op.key).deletedAt ||
        (world.cuts.size > 0 && causes.some((cause) => /^(note|dayId|cityId)$/.test(cause))) ||
        (world.isRedated && /^(checkOutDate|arrival)$/.test(field));
      assert.ok(hasCause || isExcused, `${field} lands unless another edit changed it`);
    }
  }
}

/** The first day's meals, which no cut at the end touches, are each as the last tick to arrive left them. */
function mealTicksAddUp({ trip, made, writtenKeys, cuts }, { days }) {
  if (cuts.has('start')) return;
  const ticks = writtenKeys
    .map((key) => made.find(({ op }) => op.key === key))
    .filter((edit) => edit?.op.targetId === trip.days[0].id)
    .flatMap((edit) => edit.ticks);
  const expected = MEALS.filter((meal) => ticks.findLast((tick) => tick.meal === meal)?.isOn);
  assert.deepEqual(days[0].selfCatered, expected, 'ticks of different meals all land');
}

/** Each member's heart on each idea is as their last tap to arrive left it. */
function heartsAddUp({ made, replies }, { ideas }) {
  const taps = [...replies.keys()].flatMap(
    (key) => made.find(({ op }) => op.key === key && op.kind === 'heartIdea')?.op ?? [],
  );
  for (const { id, hearts } of ideas) {
    const lastTaps = new Map(taps.filter(({ targetId }) => targetId === id).map((op) => [op.userId, op.isHearted]));
    const expected = [...lastTaps.keys()].filter((userId) => lastTaps.get(userId)).sort();
    assert.deepEqual(hearts, expected, 'hearts of different members all land');
  }
}

/**
 * Any text that anyone typed is still current, was knowingly replaced, or is in the history and was reported to its
 * author. A text that the server refused outright, as from someone who is now a viewer, stays in its author's notice.
 */
async function noTextIsLostSilently(world, { collisions, note, days, stops, ideas }) {
  const history = await listChanges(world.api.db, world.trip.id, { limit: 1000 });
  for (const edit of world.made.filter(({ text }) => text)) {
    const { device, text } = edit;
    const replacesKnowingly = (other) =>
      other.shown.some(
        (shown) =>
          shown.text.includes(text) &&
          !holds(other.op.changes?.[shown.field] ?? '', text) &&
          (other.device.user === device.user || unsavedOf(world, other)?.includes(shown.field) === false),
      );
    const tellsAuthor = ({ userId, lostText }) => userId === device.user.id && lostText.includes(text);
    const fate =
      (holds([note, days, stops, ideas], text) && 'current') ||
      (holds(history, text) && [...collisions, ...world.read].some(tellsAuthor) && 'told') ||
      (!unsavedOf(world, edit) && holds(noticeHolding(edit) ?? '', text) && 'refused') ||
      (world.made.some(replacesKnowingly) && 'replaced');
    assert.ok(fate, `“${text}” is current, was knowingly replaced, or is in the history and was reported`);
    world.tally.texts[fate] += 1;
  }
}

/** However they were moved, and whatever the dates did meanwhile. Only a cut at the start changes a stay's nights. */
function staysAndJourneysKeepTheirLength({ cuts }, trip) {
  for (const stop of trip.stops) {
    assert.ok(!stop.checkOutDate || stop.type === 'lodging', 'only a lodging has a check-out');
    assert.ok(!(stop.arrival || stop.seat) || stop.type === 'transport', 'only a journey has an arrival or a seat');
    if (stop.arrival)
      assert.equal(stop.arrival.date, addDays(dateOfDay(trip, stop.dayId), 1), 'a journey keeps its length');
    const nights = nightsOf(trip, stop);
    if (isStay(stop)) assert.ok(cuts.has('start') ? nights > 0 : [2, 3].includes(nights), 'a stay keeps its nights');
  }
}

export async function checkPromises(world) {
  await devicesEqualServer(world);
  await nothingIsDoubled(world);
  eachEditLandsOrIsReported(world);
  const stored = await world.owner.get(`/trips/${world.trip.id}`);
  mealTicksAddUp(world, stored);
  heartsAddUp(world, stored);
  staysAndJourneysKeepTheirLength(world, stored);
  await noTextIsLostSilently(world, stored);
}
