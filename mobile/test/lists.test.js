import { fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { api } from '../src/api/client';
import IdeaImportScreen from '../src/screens/trips/lists/IdeaImportScreen';
import { tripActions, useTrip } from '../src/sync';
import { renderInApp } from './support/render';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('../src/hooks/useDiscardGuard', () => ({ useDiscardGuard: jest.fn() }));
jest.mock('../src/sync', () => ({ useTrip: jest.fn(), flushQueue: jest.fn(), tripActions: { addIdeas: jest.fn() } }));
jest.mock('../src/navigation/actions', () => ({ leaveScreen: jest.fn(), openTrip: jest.fn() }));

const TRIP = { id: 'trip', title: 'Rome', role: 'owner', stops: [], ideas: [] };
const FILE = { uri: 'file:///cache/DocumentPicker/1.kmz', name: 'Rome.kmz', size: 900 };
const row = (title) => ({ title, type: 'other', lat: null, lng: null, match: 'not_found', choices: [] });

function chooseFile(picked, trip = TRIP) {
  useTrip.mockReturnValue({ data: trip });
  getDocumentAsync.mockResolvedValue(picked);
  renderInApp(<IdeaImportScreen route={{ params: { tripId: trip.id } }} />);
  fireEvent.press(screen.getByRole('button', { name: 'Choose a file' }));
}

beforeEach(() => jest.spyOn(api, 'send').mockResolvedValue({ items: [row('Zia Rosa'), row('Zio Ugo')] }));
afterEach(() => jest.restoreAllMocks());

test('a phone uploads the chosen file from its copy, and a refused save keeps the review', async () => {
  const append = jest.spyOn(FormData.prototype, 'append');
  tripActions.addIdeas.mockRejectedValue(new Error('You can no longer edit this trip.'));
  chooseFile({ canceled: false, assets: [FILE] });
  fireEvent.press(await screen.findByRole('button', { name: 'Add 2 ideas' }));
  expect(append).toHaveBeenCalledWith('file', { uri: FILE.uri, name: FILE.name, type: 'application/octet-stream' });
  expect(await screen.findByText('You can no longer edit this trip.')).toBeTruthy();
  expect(screen.getAllByRole('checkbox')).toHaveLength(2);
});

test('more rows than the trip has room for cannot be added', async () => {
  const ideas = Array.from({ length: 499 }, (_, i) => row(`Idea ${i}`));
  chooseFile({ canceled: false, assets: [FILE] }, { ...TRIP, ideas });
  expect(await screen.findByText(/room for only 1 more idea/)).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Add 2 ideas' })).toBeDisabled();
});
