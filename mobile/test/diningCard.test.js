import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { saveToLibraryAsync } from 'expo-media-library/legacy';
import { shareAsync } from 'expo-sharing';
import { api } from '../src/api/client';
import { OtherDiets } from '../src/components/places/OtherDiets';
import DiningCardScreen from '../src/screens/trips/DiningCardScreen';
import { PrintForm } from '../src/screens/trips/PrintForm';
import { useSession } from '../src/store/session';
import { flushQueue } from '../src/sync';
import { renderInApp } from './support/render';

const mockTrip = { id: 'trip', title: 'Kraków', countryCode: 'PL', days: [{ id: 'day', date: '2030-06-01' }] };
const mockWritten = {};

jest.mock('../src/sync', () => ({ useTrip: () => ({ data: mockTrip }), flushQueue: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: async (ref) => ref.current && 'cGl4ZWxz' }));
jest.mock('expo-keep-awake', () => ({ useKeepAwake() {} }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-media-library/legacy', () => ({
  requestPermissionsAsync: async () => ({ granted: true }),
  saveToLibraryAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  Directory: function () {
    return { name: 'cache', create() {} };
  },
  File: function (folder, name) {
    const uri = `${folder.name}/${name}`;
    return { uri, create() {}, write: (content) => (mockWritten[uri] = content) };
  },
}));

const openCard = (user) => {
  useSession.setState({ user });
  renderInApp(<DiningCardScreen route={{ params: { tripId: 'trip', dayId: 'day' } }} />);
};

test('the card speaks for the person chosen, and is saved to the photo library', async () => {
  openCard({
    id: 'user',
    diners: [
      { who: 'me', avoids: [] },
      { who: 'partner', avoids: ['egg'] },
    ],
  });
  expect(screen.queryByText('jaja')).toBeNull();
  fireEvent.press(screen.getByText('For my partner'));
  expect(screen.getByText('jaja')).toBeTruthy();
  fireEvent.press(screen.getByText('Save as image'));
  await waitFor(() => expect(saveToLibraryAsync).toHaveBeenCalledTimes(1));
  expect(mockWritten[saveToLibraryAsync.mock.calls[0][0]]).toBe('cGl4ZWxz');
});

test('with no profile, as for a user saved by an earlier version, the card can speak for anybody', () => {
  openCard({ id: 'user' });
  fireEvent.press(screen.getByText('For my child'));
  expect(screen.getByText(/^Moje dziecko ma celiakię/)).toBeTruthy();
});

test('a plan is printed after unsent edits, and its bytes go to the share sheet', async () => {
  const get = jest.spyOn(api, 'get').mockRejectedValueOnce({ status: 503 });
  get.mockResolvedValue(new Uint8Array([37, 80, 68, 70]).buffer);
  const onDone = jest.fn();
  renderInApp(<PrintForm trip={mockTrip} onDone={onDone} />);
  fireEvent.press(screen.getByText('Make the PDF'));
  await screen.findByText(/^Many plans are being printed/);
  fireEvent.press(screen.getByText('Make the PDF'));
  await waitFor(() => expect(onDone).toHaveBeenCalledTimes(1));

  expect(flushQueue.mock.invocationCallOrder[0]).toBeLessThan(get.mock.invocationCallOrder[0]);
  const [uri, { mimeType }] = shareAsync.mock.calls[0];
  expect([uri, mimeType, [...mockWritten[uri]]]).toEqual(['cache/Kraków.pdf', 'application/pdf', [37, 80, 68, 70]]);
});

test('a place’s other diets are worded as listings, with their source and date', () => {
  renderInApp(<OtherDiets place={{ sourceDate: '2026-11-01', diets: { vegan: 'only', lactose_free: 'yes' } }} />);
  for (const words of ['Listed as all vegan', 'Lactose-free options', /OpenStreetMap on 1 Nov 2026/])
    expect(screen.getByText(words)).toBeTruthy();
});
