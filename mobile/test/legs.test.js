import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { api } from '../src/api/client';
import { useLegs } from '../src/api/legs';
import { storage } from '../src/services/storage';
import { useSession } from '../src/store/session';
import { renderInApp } from './support/render';

jest.mock('../src/api/client', () => ({ api: { send: jest.fn() } }));

const DAYS = [{ id: 'day' }];
const ROUTED = { available: true, durationS: 120, distanceM: 900, polyline: '??_ibE_ibE' };
const stopsUpTo = (count) =>
  Array.from({ length: count }, (_, i) => ({ id: `stop ${i}`, dayId: 'day', orderIndex: i, lat: i / 100, lng: 0 }));

const stateOf = (leg) => (leg.available ? `${leg.durationS} s to ${leg.points.at(-1)}` : 'unavailable');

function Legs({ stops }) {
  const legs = [...useLegs(DAYS, stops, { tripId: 'trip' }).values()];
  return <Text>{[...new Set(legs.map((leg) => (leg.pending ? 'pending' : stateOf(leg))))].join(' then ')}</Text>;
}

const answerEachWith = (item) =>
  api.send.mockImplementation(async (_method, _url, { pairs }) => ({ items: pairs.map(() => item) }));
const batchSizes = () => api.send.mock.calls.map(([, , { pairs }]) => pairs.length);

beforeEach(async () => {
  api.send.mockReset();
  await storage.clear();
  useSession.setState({ user: { id: 'traveller' } });
});

test('a long trip is routed in batches, and after a restart with no signal only the new leg lacks a time', async () => {
  answerEachWith(ROUTED);
  renderInApp(<Legs stops={stopsUpTo(251)} />);
  expect(screen.getByText('pending')).toBeTruthy();
  await screen.findByText('120 s to 0.1,0.1');
  expect(batchSizes()).toEqual([200, 50]);
  screen.unmount();

  api.send.mockRejectedValue(new Error('offline'));
  renderInApp(<Legs stops={stopsUpTo(252)} />);
  await screen.findByText('120 s to 0.1,0.1 then unavailable');
  expect(batchSizes()).toEqual([200, 50, 1]);
});

test('an engine failure is not remembered as the lack of a road', async () => {
  answerEachWith({ available: false, reason: 'engine_failed' });
  renderInApp(<Legs stops={stopsUpTo(2)} />);
  await screen.findByText('unavailable');
  screen.unmount();

  answerEachWith(ROUTED);
  renderInApp(<Legs stops={stopsUpTo(2)} />);
  expect(await screen.findByText('120 s to 0.1,0.1')).toBeTruthy();
});
