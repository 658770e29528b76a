import { cleanupAsync, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { addDays, deviceDate } from '../../domain/dates.js';
import { packHours } from '../../domain/places/openingHours.js';
import { api } from '../src/api/client';
import EatNowScreen from '../src/screens/eatNow/EatNowScreen';
import { currentPosition } from '../src/services/location';
import { useDirectionsApp } from '../src/store/directions';
import { queryClient } from './support/appQueryClient';
import { renderInApp } from './support/render';

jest.mock('expo-notifications', () => ({ setNotificationHandler() {} }));
jest.mock('../src/services/location');

const ALL_DAY = [['00:00', '24:00']];
const SUSHI = {
  ...{ id: 'sushi', name: '寿司清', latinName: 'Sushisei', cuisine: ['sushi'], type: 'restaurant', address: '' },
  ...{ gfLevel: 'options', source: 'osm', sourceDate: '2026-11-01', lat: 35.666, lng: 139.77, timeZone: 'Asia/Tokyo' },
  hours: packHours(addDays(deviceDate(new Date()), -2), Array(7).fill(ALL_DAY)),
};

function open(position) {
  jest.spyOn(api, 'get').mockResolvedValue({ items: [SUSHI], truckStops: [] });
  currentPosition.mockResolvedValue(position);
  Linking.openURL.mockResolvedValue();
  renderInApp(<EatNowScreen route={{}} />, queryClient);
}

afterEach(async () => {
  await cleanupAsync();
  queryClient.clear();
});

test('it asks for the position, sends it rounded, and hands the maps app only the destination', async () => {
  open({ lat: 35.66512, lng: 139.77034 });
  expect(await screen.findByText('寿司清 Sushisei', {}, { timeout: 30_000 })).toBeTruthy();
  expect(currentPosition).toHaveBeenCalledWith({ ask: true });
  expect(api.get).toHaveBeenCalledWith('/eat-now', { near: '35.67,139.77' }, expect.anything());

  useDirectionsApp.setState({ app: 'apple' });
  fireEvent.press(screen.getByLabelText('Directions to 寿司清'));
  expect(Linking.openURL).toHaveBeenLastCalledWith('https://maps.apple.com/?daddr=35.666,139.77&dirflg=w');
});

test('with no position, trip or city, it says how to give one', async () => {
  open(null);
  expect(await screen.findByText('Where are you?', {}, { timeout: 30_000 })).toBeTruthy();
  expect(screen.getByText('Use my location')).toBeTruthy();
});
