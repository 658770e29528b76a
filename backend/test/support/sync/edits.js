import { can } from '../../../../domain/permissions.js';

/** Makes one random edit that the phone's screen would offer. Gives `[{ device, op, text }]`, or nothing for a viewer. */
export async function makeEdit({ chance, trip: { id: tripId }, made }, device) {
  const { actions } = device;
  const trip = device.engine.viewOf(tripId);
  if (!can(trip.role, 'edit')) return [];

  const text = `text ${made.length}.`;
  const [stop, day] = [chance.pick(trip.stops), chance.pick(trip.days)];
  const add = () =>
    actions.addStop(tripId, {
      dayId: day.id,
      type: 'restaurant',
      title: text,
      time: chance.pick([null, '09:00', '19:30']),
    });
  const writeNote = () => actions.editStop(tripId, stop.id, { note: text });
  const withStops = [
    add,
    writeNote,
    writeNote,
    () => actions.editStop(tripId, stop.id, { dayId: day.id, orderIndex: chance.below(4) }),
    () => actions.editStop(tripId, stop.id, { visited: !stop.visited }),
    () => actions.editStop(tripId, stop.id, { notePrivate: !stop.notePrivate }),
    () => actions.editDay(tripId, day.id, { note: text }),
    () => actions.editTripNote(tripId, { note: text }),
    () => actions.deleteStop(tripId, (device.lastDeleted = stop).id),
    () => (device.lastDeleted ? actions.restoreStop(tripId, device.lastDeleted) : add()),
  ];
  await (stop ? chance.pick(withStops) : add)();

  const op = device.state().ops.at(-1);
  return [{ device, op, text: op.changes?.note ?? op.changes?.title }];
}
