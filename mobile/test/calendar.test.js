import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Calendar from 'expo-calendar/legacy';
import { Linking } from 'react-native';
import { api, RequestError } from '../src/api/client';
import CalendarImportScreen from '../src/screens/trips/calendar/CalendarImportScreen';
import { tripActions, useTrip } from '../src/sync';
import { renderInApp } from './support/render';

jest.mock('expo-calendar/legacy', () => ({
  EntityTypes: { EVENT: 'event' },
  getCalendarPermissionsAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
  getCalendarsAsync: jest.fn(),
  getEventsAsync: jest.fn(),
}));
jest.mock('../src/sync', () => ({ useTrip: jest.fn(), tripActions: { addStop: jest.fn() } }));
jest.mock('../src/navigation/actions', () => ({ leaveScreen: jest.fn() }));

const TRIP = {
  id: 'trip',
  title: 'Rome',
  role: 'owner',
  startDate: '2030-06-11',
  endDate: '2030-06-11',
  timeZone: 'Europe/Rome',
  lat: 41.9,
  lng: 12.5,
  days: [{ id: 'day', date: '2030-06-11' }],
  stops: [],
};
const DINNER = {
  id: '42',
  title: 'Dinner with Ada',
  location: 'Piazza Navona',
  notes: 'Door code 4711',
  startDate: '2030-06-11T16:00:00.000Z',
  endDate: '2030-06-11T18:00:00.000Z',
  timeZone: 'Europe/Rome',
  allDay: false,
};

const permission = (status) => ({ status, granted: status === 'granted' });

function open(status, trip = TRIP) {
  Calendar.getCalendarPermissionsAsync.mockResolvedValue(permission(status));
  useTrip.mockReturnValue({ data: trip });
  renderInApp(<CalendarImportScreen route={{ params: { tripId: trip.id } }} />);
}

beforeEach(() => {
  jest.clearAllMocks();
  Calendar.getCalendarsAsync.mockResolvedValue([{ id: 'home' }]);
  Calendar.getEventsAsync.mockResolvedValue([DINNER]);
});

test('with permission granted, an event becomes a stop with its time and location, and is not offered twice', async () => {
  const geocode = jest.spyOn(api, 'send').mockResolvedValue({ items: [{ lat: 41.899, lng: 12.473 }] });
  Calendar.requestCalendarPermissionsAsync.mockResolvedValue(permission('granted'));
  open('undetermined');
  fireEvent.press(await screen.findByText('Allow calendar access'));
  fireEvent.press(await screen.findByText('Dinner with Ada'));
  fireEvent.press(screen.getByText('Add 1 stop'));

  await waitFor(() => expect(tripActions.addStop).toHaveBeenCalledTimes(1));
  const [, stop] = tripActions.addStop.mock.calls[0];
  expect(stop).toMatchObject({ dayId: 'day', title: 'Dinner with Ada', time: '18:00', lat: 41.899, lng: 12.473 });
  expect(JSON.stringify([stop, geocode.mock.calls])).not.toContain('4711');

  screen.unmount();
  open('granted', { ...TRIP, stops: [stop] });
  expect(await screen.findByText('Nothing new to import')).toBeTruthy();
});

test('a location is looked for near its day’s city, and then near the city that the trip has just left', async () => {
  const geocode = jest.spyOn(api, 'send').mockResolvedValue({ items: [null] });
  const florence = { id: '3176959', lat: 43.8, lng: 11.2, timeZone: 'Europe/Rome' };
  open('granted', { ...TRIP, days: [{ ...TRIP.days[0], city: florence }] });
  fireEvent.press(await screen.findByText('Select all'));
  fireEvent.press(screen.getByText('Add 1 stop'));
  await waitFor(() => expect(tripActions.addStop).toHaveBeenCalled());
  expect(geocode.mock.calls.map(([, , { near }]) => near.lat)).toEqual([43.8, 41.9]);
});

test('denied permission explains itself and links to Settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  Calendar.requestCalendarPermissionsAsync.mockResolvedValue(permission('denied'));
  open('undetermined');
  fireEvent.press(await screen.findByText('Allow calendar access'));
  fireEvent.press(await screen.findByText('Open Settings'));
  expect(openSettings).toHaveBeenCalled();
  expect(Calendar.getEventsAsync).not.toHaveBeenCalled();
});

test('offline, events can still be added, with no pin', async () => {
  jest.spyOn(api, 'send').mockRejectedValue(new RequestError(0));
  open('granted');
  fireEvent.press(await screen.findByText('Select all'));
  fireEvent.press(screen.getByText('Add 1 stop'));
  fireEvent.press(await screen.findByText('Add with no pins'));
  const unpinned = expect.objectContaining({ address: 'Piazza Navona', lat: null, lng: null });
  await waitFor(() => expect(tripActions.addStop).toHaveBeenCalledWith('trip', unpinned, {}));
});

test('a phone with no calendars has nothing to import', async () => {
  Calendar.getCalendarsAsync.mockResolvedValue([]);
  open('granted');
  expect(await screen.findByText('Nothing new to import')).toBeTruthy();
});
