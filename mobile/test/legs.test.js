import { QueryClient } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { api } from '../src/api/client';
import { useLegs } from '../src/api/legs';
import { persisterFor } from '../src/offline/useCachedQuery';
import { storage } from '../src/services/storage';
import { useSession } from '../src/store/session';
import { renderInApp } from './support/render';

jest.mock('../src/api/client', () => ({ api: { send: jest.fn() } }));

const DAYS = [{ id: 'day' }];
const ROUTED = { available: true, durationS: 120, distanceM: 900, polyline: '??_ibE_ibE' };
const stopsUpTo = (count) =>
  Array.from({ length: count }, (_, i) => ({ id: `stop ${i}`, dayId: 'day', orderIndex: i, lat: i / 100, lng: 0 }));

const stateOf = (leg) => (leg.available ? `${leg.durationS} s to ${leg.points.at(-1)}` : 'unavailable');

function Legs({ stops, travelMode }) {
  const legs = [...useLegs(DAYS, stops, { tripId: 'trip', travelMode }).values()];
  return <Text>{[...new Set(legs.map((leg) => (leg.pending ? 'pending' : stateOf(leg))))].join(' then ')}</Text>;
}

const answerEachWith = (item) =>
  api.send.mockImplementation(async (_method, _url, { pairs }) => ({ items: pairs.map(() => item) }));
const batchSizes = (mode = 'drive') =>
  api.send.mock.calls.filter(([, , body]) => body.mode === mode).map(([, , { pairs }]) => pairs.length);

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
  await waitFor(() => expect(batchSizes('walk')).toEqual([200, 50]));
  expect(batchSizes()).toEqual([200, 50]);
  screen.unmount();

  api.send.mockRejectedValue(new Error('offline'));
  renderInApp(<Legs stops={stopsUpTo(252)} />);
  await screen.findByText('120 s to 0.1,0.1 then unavailable');
  expect(batchSizes()).toEqual([200, 50, 1]);
});

test('drives saved without walks are used, and the walks that come later are saved beside them', async () => {
  const stops = stopsUpTo(2);
  const key = ['known-routes', 'traveller', 'trip'];
  const earlier = new QueryClient();
  earlier.setQueryData(key, { '0,0 0.01,0': { ...ROUTED, askedAtMs: Date.now() } });
  await persisterFor('traveller', 'legs:trip').persistQueryByKey(key, earlier);
  earlier.clear();

  async function openOnFoot(expected) {
    renderInApp(<Legs stops={stops} travelMode="walk" />);
    await screen.findByText(expected);
    screen.unmount();
  }
  api.send.mockRejectedValue(new Error('offline'));
  await openOnFoot('120 s to 0.1,0.1');
  answerEachWith({ ...ROUTED, durationS: 800 });
  await openOnFoot('800 s to 0.1,0.1');
  api.send.mockRejectedValue(new Error('offline'));
  await openOnFoot('800 s to 0.1,0.1');
  expect(batchSizes()).toEqual([]);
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
