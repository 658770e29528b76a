import * as Location from 'expo-location';
import { currentPosition } from '../src/services/location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const fixAt = (latitude, longitude) => ({ coords: { latitude, longitude } });

beforeEach(() => {
  jest.resetAllMocks();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue(fixAt(0, 0));
});

afterEach(() => jest.useRealTimers());

test('it prompts only when told to ask', async () => {
  expect(await currentPosition()).toBeNull();
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  expect(await currentPosition({ ask: true })).toEqual({ lat: 0, lng: 0 });
});

test('a recent position saves waiting for a new one', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getLastKnownPositionAsync.mockResolvedValue(fixAt(41.9, 12.5));
  expect(await currentPosition()).toEqual({ lat: 41.9, lng: 12.5 });
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('location that is switched off gives null, and no system dialog unless asked', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
  expect(await currentPosition()).toBeNull();
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
  expect(await currentPosition({ ask: true })).toBeNull();
});

test('a fix that never comes gives null', async () => {
  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const position = currentPosition({ ask: true });
  await jest.advanceTimersByTimeAsync(12_000);
  expect(await position).toBeNull();
});
