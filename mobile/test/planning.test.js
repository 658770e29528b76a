import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { Alert, Linking, Platform } from 'react-native';
import { confirm, DateField, GlutenLevel, TimeField } from '../src/components';
import { gapAt, itineraryRows, moveInto } from '../src/screens/trips/itinerary/rows';
import { openInMapsApp } from '../src/services/otherApps';
import { writeToken } from '../src/services/secureToken';
import { renderInApp } from './support/render';

jest.mock('expo-secure-store');
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

afterEach(() => jest.restoreAllMocks());

test('on iOS a date picked just after midnight stays that date', () => {
  const onChange = jest.fn();
  renderInApp(<DateField label="First day" value={null} onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'First day, Choose' }));
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, new Date(2027, 9, 30, 0, 5));
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(onChange).toHaveBeenCalledWith('2027-10-30');
});

test('on Android the system dialog opens on the stop’s time and gives wall-clock text', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const onChange = jest.fn();
  renderInApp(<TimeField label="Time" value="09:30" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Time, 09:30' }));
  const [{ value, onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;
  expect([value.getHours(), value.getMinutes()]).toEqual([9, 30]);
  onValueChange({}, new Date(2000, 0, 15, 19, 5));
  expect(onChange).toHaveBeenCalledWith('19:05');
});

test('on iOS a question is the system’s alert, and gives its answer', async () => {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
  const answer = confirm({ title: 'Delete Rome?', confirmLabel: 'Delete trip', destructive: true });
  const [cancel, destroy] = alert.mock.lastCall[2];
  expect([cancel.text, destroy.text, destroy.style]).toEqual(['Cancel', 'Delete trip', 'destructive']);
  destroy.onPress();
  expect(await answer).toBe(true);
});

test('the token goes to the secure store', async () => {
  await writeToken('secret');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session-token', 'secret', expect.anything());
});

test('a stop’s name stays text in the link to the maps app', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await openInMapsApp({ lat: 0, lng: 12.5 }, 'Mo (GF) & Co');
  expect(Linking.openURL).toHaveBeenLastCalledWith('geo:0,12.5?q=0,12.5(Mo%20%28GF%29%20%26%20Co)');
});

test('a release build has no server unless its address is HTTPS', () => {
  jest.replaceProperty(globalThis, '__DEV__', false);
  const addressFor = (url) => {
    process.env.EXPO_PUBLIC_SERVER_URL = url;
    jest.resetModules();
    return require('../src/services/serverAddress').serverUrl;
  };
  expect(addressFor('http://trips.example.org')).toBeNull();
  expect(addressFor('https://trips.example.org/')).toBe('https://trips.example.org');
});

test('a gluten claim shows its source and date, and none while the place is under review', () => {
  const place = { gfLevel: 'dedicated', source: 'osm', sourceDate: '2026-11-01' };
  renderInApp(<GlutenLevel place={place} />);
  expect(screen.getByText('OpenStreetMap, Nov 2026')).toBeTruthy();
  renderInApp(<GlutenLevel place={{ ...place, hidden: true }} />);
  expect(screen.queryByText(/dedicated/)).toBeNull();
});

test('a dragged stop lands in the gap under the finger', () => {
  const stops = ['a', 'b', 'c'].map((id, orderIndex) => ({ id, dayId: 'one', orderIndex }));
  const trip = {
    days: ['one', 'two'].map((id) => ({ id, selfCatered: [] })),
    stops,
    places: {},
    pendingIds: new Set(),
    updatedIds: new Set(),
  };
  const measured = itineraryRows(trip, {}).map((row, i) => ({
    row,
    top: i * 100,
    height: 100,
  }));
  const dropFirstAt = (y) => moveInto(stops[0], gapAt(measured, y));
  expect([50, 180, 220].map(dropFirstAt)).toEqual([null, null, null]);
  expect(dropFirstAt(280)).toEqual({ dayId: 'one', orderIndex: 1 });
  expect(dropFirstAt(450)).toEqual({ dayId: 'one', orderIndex: 2 });
  expect(dropFirstAt(9999)).toEqual({ dayId: 'two', orderIndex: 0 });
});
