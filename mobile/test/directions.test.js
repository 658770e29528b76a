import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { LegRow } from '../src/components/trips/LegRow';
import { i18n } from '../src/i18n';
import { useUnitChoice } from '../src/i18n/units';
import { mostWaypoints, openDirections } from '../src/services/otherApps';
import { renderInApp } from './support/render';

// The sheet's animations cannot run without a device.
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));

const POINTS = [1, 2, 3, 4].map((n) => ({ title: `Stop ${n}`, lat: n, lng: -n }));

beforeEach(() => Linking.openURL.mockResolvedValue());
afterEach(() => jest.restoreAllMocks());

test.each([
  [
    'google',
    4,
    'walk',
    'https://www.google.com/maps/dir/?api=1&origin=1,-1&destination=4,-4&waypoints=2,-2%7C3,-3&travelmode=walking',
  ],
  [
    'apple',
    4,
    'drive',
    'https://maps.apple.com/directions?source=1,-1&waypoint=2,-2&waypoint=3,-3&destination=4,-4&mode=driving',
  ],
  ['phone', 2, 'drive', 'geo:2,-2?q=2,-2'],
])('%s is given %i points to %s', async (app, count, mode, link) => {
  await openDirections(app, { points: POINTS.slice(0, count), mode });
  expect(Linking.openURL).toHaveBeenLastCalledWith(link);
});

test('Apple Maps is given waypoints only by car, and only where it reads them', () => {
  const version = jest.spyOn(Platform, 'Version', 'get').mockReturnValue('18.3.1');
  jest.replaceProperty(Platform, 'OS', 'ios');
  expect(mostWaypoints('apple', 'drive')).toBe(0);
  version.mockReturnValue('26.0');
  expect([mostWaypoints('apple', 'drive'), mostWaypoints('apple', 'walk')]).toEqual([13, 0]);
});

test('a leg follows the choice of units at once, and opens its walk in the maps app', async () => {
  const walk = { durationS: 1140, distanceM: 1610 };
  const leg = { from: POINTS[0], to: POINTS[1], straightLineM: 1200, available: true, mode: 'walk', walk, ...walk };
  useUnitChoice.setState({ choice: 'kilometres' });
  renderInApp(<LegRow leg={leg} />);
  expect(screen.getByText('19 min walk · 1.6 km')).toBeTruthy();
  await act(async () => useUnitChoice.setState({ choice: 'miles' }));
  fireEvent.press(screen.getByText('19 min walk · 1.0 mi'));
  fireEvent.press(await screen.findByRole('radio', { name: 'Apple Maps' }));
  fireEvent.press(screen.getByText('Stop 1 to Stop 2'));
  expect(Linking.openURL).toHaveBeenLastCalledWith('https://maps.apple.com/?saddr=1,-1&daddr=2,-2&dirflg=w');
});

test.each([
  ['kilometres', 'Within 5 km', '2 listed GF places within 1 km'],
  ['miles', 'Within 3.1 mi', '2 listed GF places within 0.6 mi'],
])('a radius is written in %s', (choice, homeArea, sight) => {
  useUnitChoice.setState({ choice });
  expect(i18n.t('alerts.settings.within', { km: 5 })).toBe(homeArea);
  expect(i18n.t('search.sights.listed', { count: 2 })).toBe(sight);
});
