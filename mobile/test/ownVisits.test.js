import { waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { keepOwnVisits, markVenue, reportVisit } from '../src/offline/ownVisits';
import { storage } from '../src/services/storage';
import { setOffline } from '../src/store/connection';
import { useSession } from '../src/store/session';
import { useOwnVisits } from '../src/store/visits';

jest.mock('expo-secure-store');
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('axios', () => {
  const http = { request: jest.fn() };
  return { create: () => http, isCancel: () => false };
});

const FORNO = { venueId: 'forno', placeName: 'Forno', lat: 41.9, lng: 12.5 };
const REPORT = { visitedOn: '2030-03-17', outcome: 'ill', comment: '' };
const { request } = axios.create();

let stop;

function signIn(id) {
  stop?.();
  useSession.setState({ token: id, user: { id } });
  stop = keepOwnVisits(id);
}

/** Answers every call, and gives the list of writes. Each write waits for `beforeReply`. */
function answerCalls(beforeReply = async () => {}) {
  const writes = [];
  request.mockImplementation(async ({ method, url, data, headers }) => {
    if (method !== 'get') {
      writes.push([headers.Authorization, url, data]);
      await beforeReply();
    }
    const stored = url === '/me/visit-reports' ? { items: [], next: null } : (data ?? {});
    return { status: 200, headers: {}, data: { success: true, data: stored } };
  });
  return writes;
}

afterEach(async () => {
  stop();
  await storage.clear();
});

test('a report made with no signal waits for its author, and is never sent as the next account', async () => {
  request.mockRejectedValue(new Error('No signal'));
  signIn('ana');
  await reportVisit(FORNO, REPORT);
  expect(useOwnVisits.getState().reports.forno).toMatchObject({ ...REPORT, isUnsent: true });

  signIn('ben');
  const writes = answerCalls();
  setOffline(false);
  await waitFor(() => expect(useOwnVisits.getState()).toMatchObject({ isLoaded: true, unsentCount: 0 }));
  expect(writes).toEqual([]);

  signIn('ana');
  await waitFor(() => expect(writes).toEqual([['Bearer ana', '/places/forno/visit-report', REPORT]]));
  await waitFor(async () => expect(await storage.getAllKeys()).not.toContain('account:ana:visit:reports:forno'));
});

test('a mark that changes while the last one is on its way is sent too', async () => {
  const writes = answerCalls(async () => writes.length === 1 && markVenue(FORNO, 'never_again'));
  signIn('ana');
  await markVenue(FORNO, 'favourite');
  await waitFor(() => expect(writes.map(([, , { mark }]) => mark)).toEqual(['favourite', 'never_again']));
  await waitFor(() => expect(useOwnVisits.getState().unsentCount).toBe(0));
});

test('a venue that is not listed is submitted before its report, without an alert', async () => {
  const writes = answerCalls();
  signIn('ana');
  await reportVisit(FORNO, REPORT, { name: 'Forno' });
  await waitFor(() => expect(useOwnVisits.getState().unsentCount).toBe(0));
  expect(writes.map(([, ...write]) => write)).toEqual([
    ['/places', { id: 'forno', name: 'Forno', announce: false }],
    ['/places/forno/visit-report', REPORT],
  ]);
});
