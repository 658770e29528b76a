import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { buildSnapshot, fingerprintOf } from '../../domain/community/publishing.js';
import { newStop } from '../../domain/trips/stops.js';
import { api, RequestError } from '../src/api/client';
import PublishScreen from '../src/screens/community/PublishScreen';
import { useSession } from '../src/store/session';
import { flushQueue, useTrip } from '../src/sync';
import { renderInApp } from './support/render';

jest.mock('../src/sync', () => ({
  useTrip: jest.fn(),
  flushQueue: jest.fn(),
  tripActions: { refreshTrip: jest.fn() },
}));
jest.mock('../src/api/client', () => ({ ...jest.requireActual('../src/api/client'), refreshUser: jest.fn() }));
jest.mock('../src/api/legs', () => ({ useLegs: () => new Map() }));

const stop = (id, fields) => newStop({ id, dayId: 'day', orderIndex: Number(id), ...fields }, {});
const TRIP = {
  ...{ id: 'trip', title: 'Rome', destinationCity: 'Rome', startDate: '2030-06-11', status: 'private', note: '' },
  days: [{ id: 'day', note: '' }],
  stops: [stop('0', { type: 'lodging', title: 'Hotel Sole' }), stop('1', { type: 'restaurant', title: 'Osteria' })],
  members: [{ displayName: 'Anna' }],
  places: {},
};
const CHOICES = { summary: '', tags: [], masks: {} };

const Screens = createNativeStackNavigator();

async function openPublish(standing) {
  jest.spyOn(api, 'get').mockResolvedValue({ choices: CHOICES, published: null, copyCount: 0, ...standing });
  renderInApp(
    <Screens.Navigator>
      <Screens.Screen name="Publish" component={PublishScreen} initialParams={{ tripId: TRIP.id }} />
    </Screens.Navigator>,
  );
  await screen.findByText('Details kept private');
}

beforeEach(() => {
  jest.restoreAllMocks();
  useSession.setState({ user: { id: 'anna' } });
  useTrip.mockReturnValue({ data: TRIP });
  flushQueue.mockResolvedValue(true);
});

test('publishing sends the fingerprint of the preview, and a refusal keeps what was typed', async () => {
  const refusal = new RequestError(409, { code: 'preview_changed', message: 'The trip has just changed.' });
  const post = jest.spyOn(api, 'post').mockRejectedValue(refusal);
  await openPublish();
  fireEvent.changeText(screen.getByLabelText('Summary'), 'Good pizza ');
  fireEvent.press(screen.getByRole('button', { name: 'Publish trip' }));

  await screen.findByText('The trip has just changed.');
  const fingerprint = fingerprintOf(buildSnapshot(TRIP, { ...CHOICES, summary: 'Good pizza' }).snapshot);
  expect(post).toHaveBeenCalledWith(
    '/trips/trip/publish',
    { summary: 'Good pizza', tags: [], fingerprint },
    { repeatable: true },
  );
  expect(screen.getByLabelText('Summary').props.value).toBe('Good pizza ');
});

test('nothing is published while an edit, such as hiding a note, is still unsent', async () => {
  const post = jest.spyOn(api, 'post');
  await openPublish();
  flushQueue.mockResolvedValue(false);
  fireEvent.press(screen.getByRole('button', { name: 'Publish trip' }));
  await screen.findByText(/have not reached the server/);
  expect(post).not.toHaveBeenCalled();
});

test('after Plus lapses, the link still goes to the share sheet and Unpublish is there', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const url = 'https://trips.example/community/1';
  await openPublish({ blocker: 'needs_plus', published: { id: '1', url } });
  fireEvent.press(screen.getByRole('button', { name: 'Share link' }));
  await waitFor(() => expect(share).toHaveBeenCalledWith({ url }));
  expect(screen.getByRole('button', { name: 'Unpublish' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Upgrade to publish' })).toBeEnabled();
});
