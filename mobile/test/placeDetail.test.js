import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { ClaimCard } from '../src/screens/explore/ClaimCard';
import { VenueCard } from '../src/components/places/VenueCard';
import { renderInApp } from './support/render';

jest.mock('../src/map/MapView', () => ({ MapView: () => null }));

const place = {
  id: 'a',
  name: 'Niche',
  type: 'restaurant',
  lat: 51.5,
  lng: 0,
  address: '',
  gfLevel: 'dedicated',
  gfNote: 'No wheat anywhere',
  source: 'osm',
  sourceDate: '2026-11-01',
  gfCheckedOn: '2024-03-09',
  phone: '+44 (0)20 7946-0000',
  website: 'https://www.example.com/menu?gf',
};

test('Call and Website hand the phone a number that dials and the whole link', () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  renderInApp(<VenueCard place={place} />);
  fireEvent.press(screen.getByText('Call'));
  fireEvent.press(screen.getByText('example.com'));
  expect(openURL.mock.calls).toEqual([['tel:+442079460000'], [place.website]]);
});

test('a claim has its source and both dates', () => {
  renderInApp(<ClaimCard place={place} />);
  expect(screen.getByText('From OpenStreetMap contributors, as of 1 Nov 2026')).toBeTruthy();
  expect(screen.getByText(/last checked the gluten claim on 9 Mar 2024/)).toBeTruthy();
});

test('a place under review loses its claim and note, and keeps the safety notice', () => {
  renderInApp(<ClaimCard place={{ ...place, hidden: true }} />);
  expect(screen.queryByText(/dedicated|only gluten-free|No wheat/)).toBeNull();
  expect(screen.getByText(/confirm gluten safety/)).toBeTruthy();
});
