import { addDays } from '../../../../domain/dates.js';
import { dateOfDay, MEALS } from '../../../../domain/trips/days.js';
import { can } from '../../../../domain/trips/members.js';
import { TEXT_FIELDS } from '../../../../domain/trips/merging.js';
import { clearedByType, typeHasField } from '../../../../domain/trips/stops.js';
import { unreadCollisions } from '../../../../mobile/src/sync/notices.js';

const CITY_IDS = { florence: '3176959', honolulu: '5856195', none: null };

const REMOVALS = ['deleteStop', 'swapStop', 'unswapStop'];

/** What the screen showed in the fields that an edit writes over or removes. It is read from the trip, not the edit. */
function textsShown(trip, op) {
  const id = op.kind === 'swapStop' ? op.stop.id : op.targetId;
  const record = [...trip.stops, ...trip.ideas, ...trip.days, trip].find((each) => each.id === id);
  if (!record) return [];
  const written = { ...op.changes, ...clearedByType(record, { ...op.changes }) };
  const fields = TEXT_FIELDS.filter((field) => REMOVALS.includes(op.kind) || field in written);
  return fields.map((field) => ({ field, text: record[field] ?? '' }));
}

/** The meals that an edit of a day switches from what the screen showed. */
function mealsTicked(trip, { targetId, changes }) {
  if (!changes?.selfCatered) return [];
  const shown = trip.days.find(({ id }) => id === targetId).selfCatered;
  const ticks = MEALS.map((meal) => ({ meal, isOn: changes.selfCatered.includes(meal) }));
  return ticks.filter(({ meal, isOn }) => isOn !== shown.includes(meal));
}

/** Reads the first collision notice, and answers it in one of the three ways that the screen offers. */
async function answerCollision({ chance, read }, device, trip) {
  const [collision] = unreadCollisions(device.state(), device.user.id);
  if (!collision) return;
  read.push(collision);
  const record = [...trip.stops, ...trip.ideas, ...trip.days, trip].find(({ id }) => id === collision.targetId);
  const current = record && typeHasField(record.type, collision.field) ? record[collision.field] : undefined;
  const text =
    current !== undefined &&
    chance.pick([null, collision.lostText, collision.field === 'note' && `${collision.lostText}\n\n${current}`]);
  await (text
    ? device.actions.settleCollision(trip.id, collision, text)
    : device.actions.dismissCollision(trip.id, collision.id));
}

/**
 * Makes one random edit that the phone's screen would offer, and gives what it queued. Each has the `text` that was
 * newly typed, the texts that were `shown` in its place, and the meals that it `ticks`.
 */
export async function makeEdit(world, device) {
  const {
    chance,
    trip: { id: tripId },
    made,
  } = world;
  const { actions } = device;
  const trip = device.engine.viewOf(tripId);
  if (!can(trip.role, 'edit')) return [];

  const text = `text ${made.length}.`;
  // Half of the edits go to the first stop, so that people often meet there.
  const [stop, day, meal] = [
    chance.pick(chance.odds(0.5) ? trip.stops.slice(0, 1) : trip.stops),
    chance.pick(trip.days),
    chance.pick(MEALS),
  ];
  const otherDay = trip.days.find((each) => each !== day);
  const isOn = !day.selfCatered.includes(meal);
  const time = chance.pick([null, '09:00', '19:30']);
  // Every stay is written with two or three nights, and every journey arrives the next morning.
  const stay = (date) => ({ type: 'lodging', checkOutDate: addDays(date, 2 + chance.below(2)) });
  const journey = (date) => ({
    type: 'transport',
    arrival: { title: 'Venice', lat: 45.44, lng: 12.32, date: addDays(date, 1), time: '07:00' },
  });
  const add = () =>
    actions.addStop(tripId, {
      dayId: day.id,
      title: text,
      time,
      ...chance.pick([{ type: 'restaurant', meal }, { ...stay(day.date), meal }, journey(day.date)]),
    });
  const change = (changes) => () => actions.editStop(tripId, stop.id, changes);
  const tick = () =>
    actions.editDay(tripId, day.id, {
      selfCatered: MEALS.filter((each) => (each === meal ? isOn : day.selfCatered.includes(each))),
    });
  const swap = async () => {
    device.undoSwap = await actions.swapStop(tripId, stop.id, { type: 'restaurant', title: text });
  };
  const undoSwap = () => device.undoSwap().then(() => (device.undoSwap = null));
  const withStops = () => [
    add,
    change({ note: text }),
    change({ note: text, time }),
    change({ activity: text }),
    change({ time }),
    change({ dayId: day.id, orderIndex: chance.below(4) }),
    change({ visited: !stop.visited }),
    change({ notePrivate: !stop.notePrivate }),
    () => actions.editDay(tripId, day.id, { note: text }),
    change({ bookingRef: text }),
    change(stop.type === 'transport' ? { seat: text } : { durationMin: 1 + chance.below(90) }),
    change(chance.pick([stay, journey])(dateOfDay(trip, stop.dayId))),
    () => actions.editDay(tripId, day.id, { cityId: chance.pick(Object.values(CITY_IDS)) }),
    () => actions.editTripNote(tripId, { travelMode: chance.pick(['walk', 'drive']) }),
    otherDay ? () => actions.swapDays(tripId, [day.id, otherDay.id]) : add,
    tick,
    tick,
    () => actions.editTripNote(tripId, { note: text }),
    () => actions.deleteStop(tripId, (device.lastDeleted = stop).id),
    device.lastDeleted ? () => actions.restoreStop(tripId, device.lastDeleted) : add,
    stop.meal ? swap : add,
    device.undoSwap ? undoSwap : add,
    () => answerCollision(world, device, trip),
  ];
  const idea = chance.pick(chance.odds(0.5) ? trip.ideas.slice(0, 1) : trip.ideas);
  const addIdeas = () =>
    actions.addIdeas(
      tripId,
      [text, `${text} too`].slice(0, 1 + chance.below(2)).map((title) => ({ type: 'other', title })),
    );
  const withIdeas = [
    addIdeas,
    ...(stop ? [() => actions.moveToIdeas(tripId, stop.id)] : []),
    ...(idea
      ? [
          () => actions.planIdea(tripId, idea.id, { dayId: day.id }),
          () => actions.editStop(tripId, idea.id, { note: text }),
          () => actions.heartIdea(tripId, idea.id, !idea.hearts.includes(device.user.id)),
          () => actions.deleteStop(tripId, (device.lastDeleted = idea).id),
        ]
      : []),
  ];
  const waiting = device.state().ops.length;
  await chance.pick(chance.odds(0.3) ? withIdeas : stop ? withStops() : [add])();

  return device
    .state()
    .ops.slice(waiting)
    .map((op) => ({
      device,
      op,
      text: Object.values({ ...op.changes, ...op.ideas?.[0].fields }).includes(text) ? text : undefined,
      shown: textsShown(trip, op),
      ticks: mealsTicked(trip, op),
    }));
}
