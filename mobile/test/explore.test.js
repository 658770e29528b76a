import { act, cleanupAsync, fireEvent, screen } from '@testing-library/react-native';
import { AppState, RefreshControl } from 'react-native';
import { api } from '../src/api/client';
import ExploreScreen from '../src/screens/explore/ExploreScreen';
import { currentPosition } from '../src/services/location';
import { queryClient } from './support/appQueryClient';
import { renderInApp } from './support/render';

jest.mock('expo-notifications', () => ({ setNotificationHandler() {} }));
jest.mock('../src/map/MapView', () => ({ MapView: () => null }));
jest.mock('../src/services/location');

const [ROME, NAPLES] = [
  { lat: 41.9, lng: 12.5 },
  { lat: 40.85, lng: 14.27 },
];
const placeAt = (point, name) => ({
  ...{ id: name, name, type: 'restaurant', address: '', ...point },
  ...{ gfLevel: 'options', source: 'osm', sourceDate: '2026-11-01' },
});

let places;

async function openInRome() {
  places = [placeAt(ROME, 'Roman kitchen'), placeAt(NAPLES, 'Naples oven')];
  jest.spyOn(api, 'get').mockImplementation(async (path, query) => ({
    items: path === '/places' ? places.filter(({ lat, lng }) => query.near === `${lat},${lng}`) : [],
    next: null,
  }));
  currentPosition.mockResolvedValue(ROME);
  renderInApp(<ExploreScreen />, queryClient);
  await screen.findByText('Roman kitchen', {}, { timeout: 30_000 });
}

afterEach(async () => {
  await cleanupAsync();
  queryClient.clear();
});

test('pulling the list down asks again, however fresh it is', async () => {
  await openInRome();
  places.push(placeAt(ROME, 'New bakery'));
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  expect(await screen.findByText('New bakery')).toBeTruthy();
});

test('coming back to the app in another town shows what is near there', async () => {
  const listening = jest.spyOn(AppState, 'addEventListener');
  await openInRome();
  currentPosition.mockResolvedValue(NAPLES);
  await act(async () => listening.mock.calls.forEach(([, onChange]) => onChange('active')));
  expect(await screen.findByText('Naples oven')).toBeTruthy();
  expect(screen.queryByText('Roman kitchen')).toBeNull();
});
