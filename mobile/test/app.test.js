// The whole app on its native code path, started with no signal.
import { act, cleanupAsync, configure, fireEvent, render, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { Linking, Platform } from 'react-native';
import oldServer from '../../backend/test/fixtures/0.1.0-full/sqlite/made.json';
import oldPhone from '../../backend/test/fixtures/0.1.0-full/sqlite/phone.json';
import { deviceDate } from '../../domain/dates.js';
import { summarizeTrip } from '../../domain/trips/summary.js';
import { App } from '../App';
import { navigationRef } from '../src/navigation/actions';
import { ROUTES } from '../src/navigation/routes';
import { storage } from '../src/services/storage';
import { accountKey, USER_KEY, useSession } from '../src/store/session';
import { withOperations } from '../src/sync/operations';
import './support/appQueryClient';

jest.mock('axios', () => {
  const noSignal = () => Promise.reject(new Error('Network Error'));
  return { create: () => ({ request: noSignal }), get: noSignal, isCancel: () => false };
});
jest.mock('@react-native-community/datetimepicker', () => ({ __esModule: true, default: 'DateTimePicker' }));
jest.mock('expo-secure-store');
jest.mock('expo-video', () => ({}));
jest.mock('expo-task-manager', () => ({ defineTask() {} }));
jest.mock('expo-background-task', () => ({ registerTaskAsync: async () => {}, unregisterTaskAsync: async () => {} }));
jest.mock('expo-notifications', () => ({
  setNotificationHandler() {},
  getPermissionsAsync: async () => ({ granted: false }),
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  getAllScheduledNotificationsAsync: async () => [],
  cancelAllScheduledNotificationsAsync: async () => {},
  dismissAllNotificationsAsync: async () => {},
}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('../src/services/worldMap', () => ({ saveWorldMap: async () => {} }));

// A screen's code is compiled when it first opens.
configure({ asyncUtilTimeout: 30_000 });

const now = new Date().toISOString();
const today = deviceDate(new Date());
const user = {
  id: 'ana',
  displayName: 'Ana',
  email: 'ana@example.org',
  plan: 'free',
  homeRadiusKm: 10,
  disclaimerAcceptedAt: now,
};
const made = { userId: user.id, madeAt: now };
const trip = withOperations(undefined, [
  {
    ...made,
    kind: 'createTrip',
    displayName: user.displayName,
    changes: {
      id: 'trip',
      title: 'Helsinki weekend',
      destinationCity: 'Helsinki',
      startDate: today,
      endDate: today,
      dayIds: ['day'],
    },
  },
  {
    ...made,
    kind: 'addStop',
    targetId: 'stop',
    changes: { dayId: 'day', type: 'restaurant', title: 'Harbour bakery', lat: 60.17, lng: 24.95 },
  },
]);

const keep = (key, value) => storage.setItem(key, JSON.stringify(value));
const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

async function start({ signedIn = true, link = null } = {}) {
  await keep(USER_KEY, user);
  await keep(accountKey(user.id, 'cache:cards'), [summarizeTrip(trip)]);
  await keep(accountKey(user.id, 'cache:trip:trip'), { trip, etag: null });
  SecureStore.getItemAsync.mockResolvedValue(signedIn ? 'token' : null);
  Linking.getInitialURL.mockResolvedValue(link);
  // A phone crashes on a string outside <Text>, which a browser shows.
  render(<App />, { unstable_validateStringsRenderedWithinText: true });
}

afterEach(async () => {
  await cleanupAsync();
  useSession.setState({ restored: false, token: null, user: null });
  await storage.clear();
});

const TAB = Platform.select({ ios: 'button', android: 'tab' });

test('a cached trip, its map and every tab open with no signal', async () => {
  await start();
  fireEvent.press(await screen.findByText('Helsinki weekend'));
  expect(await screen.findAllByText('Harbour bakery')).not.toHaveLength(0);
  // Android would detach a dragged row that scrolls out of view, which cancels the drag.
  expect(screen.getByTestId('itinerary').props.removeClippedSubviews).toBe(false);
  await press(TAB, 'Map');
  expect(screen.UNSAFE_getByType('WebView')).toBeTruthy();
  expect(navigationRef.getCurrentOptions().fullScreenGestureEnabled).toBe(false);
  await press('button', 'Back');

  for (const name of ['Explore', 'Alerts', 'Profile']) {
    await press(TAB, name);
    expect(await screen.findByRole('heading', { name })).toBeTruthy();
  }
});

test('every other screen opens', async () => {
  await start();
  await screen.findByText('Helsinki weekend');
  const params = {
    tripId: 'trip',
    dayId: 'day',
    stopId: 'stop',
    stops: trip.stops,
    targetType: 'place',
    id: 'x',
    targetId: 'x',
    placeId: 'x',
    eventId: 'x',
    truckStopId: 'x',
    cityId: 'x',
  };
  for (const { name } of ROUTES.filter(({ tab, access }) => !tab && access !== 'signedOut')) {
    await act(async () => navigationRef.navigate(name, params));
    const wayOut = name === 'ResetPassword' ? 'Cancel' : 'Back';
    expect([name, screen.queryAllByRole('button', { name: wayOut }).length]).toEqual([name, 1]);
    await act(async () => navigationRef.goBack());
  }
});

test.each([
  [true, 'Tabs'],
  [false, 'SignIn'],
])('signed in: %s, an invite link starts the app on Join with %s behind it', async (signedIn, behind) => {
  await start({ signedIn, link: 'gftrips://join/ABCD2345' });
  await screen.findByRole('button', { name: 'Back' });
  expect(navigationRef.getRootState().routes).toMatchObject([
    { name: behind },
    { name: 'Join', params: { code: 'ABCD2345' } },
  ]);
});

test('signed out, a link to a trip leads to Sign-in and shows nothing of it', async () => {
  await start({ signedIn: false, link: 'gftrips://trips/trip' });
  await screen.findByRole('button', { name: 'Sign in' });
  expect(navigationRef.getRootState().routes).toMatchObject([{ name: 'SignIn' }]);
});

test('all that 0.1.0 saved on a phone shows with no signal', async () => {
  await storage.multiSet(Object.entries(oldPhone));
  SecureStore.getItemAsync.mockResolvedValue('token');
  Linking.getInitialURL.mockResolvedValue(null);
  render(<App />, { unstable_validateStringsRenderedWithinText: true });
  await screen.findByText('Made offline');

  const tripId = oldServer.ids.trip;
  for (const [name, params, words] of [
    ['Trip', { tripId }, /Edited offline/],
    ['Photos', { tripId }, /Sample bakery/],
    ['DiningCard', { tripId }, /celiachia/i],
    ['Place', { placeId: oldServer.ids.bakery }, /No wheat in the house/],
    ['SavedPlaces', {}, /Sample bakery/],
    ['Tabs', { screen: 'Explore' }, /Sample truck/],
    ['Tabs', { screen: 'Alerts' }, /Sample tasting/],
  ]) {
    await act(async () => navigationRef.navigate(name, params));
    expect([name, (await screen.findAllByText(words)).length > 0]).toEqual([name, true]);
    if (name !== 'Tabs') await act(async () => navigationRef.goBack());
  }
});
