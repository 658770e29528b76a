import { MINUTE_MS } from '../../../../domain/dates.js';
import { addStop, createTrip, startApi } from '../api.js';
import { startDevice } from './device.js';

/** Maria's trip with one stop, and Tom's phone, which has it cached and is now offline. */
export async function sharedTrip(t, settings) {
  const api = await startApi(t);
  const [maria, tom] = [await api.user('Maria'), await api.user('Tom')];
  const trip = await createTrip(maria);
  const seat = await api.addMember(trip, tom, 'editor');
  const stop = await addStop(maria, trip, 0, { title: 'Forno', note: 'Door code 4711' });
  const phone = await startDevice(api, tom, settings);
  await phone.sync();
  phone.online = false;
  api.clock.advance(MINUTE_MS);
  const stored = async () => (await maria.get(`/trips/${trip.id}`)).stops;
  return { api, maria, tom, trip, seat, stop, phone, stored };
}
