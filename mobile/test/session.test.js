import axios from 'axios';
import { api } from '../src/api/client';
import { startSession } from '../src/store/account';
import { expireSession, useSession } from '../src/store/session';
import { openAccountStorage } from '../src/sync/storage';

jest.mock('expo-secure-store');
jest.mock('axios', () => {
  const http = { request: jest.fn() };
  return { create: () => http };
});

const ana = { token: 'ana-1', user: { id: 'ana' } };

afterEach(() => useSession.setState({ token: null, user: null }));

test('a reply to one account never reaches the next', async () => {
  useSession.setState(ana);
  axios.create().request.mockResolvedValue({ status: 200, headers: {}, data: { success: true, data: 'Ana’s trip' } });
  const asked = api.get('/trips/hers');
  useSession.setState({ token: 'ben-1', user: { id: 'ben' } });
  await expect(asked).rejects.toMatchObject({ status: 401 });
});

test('a 401 for the token that a password change ended signs nobody out', async () => {
  useSession.setState(ana);
  const changing = startSession({ ...ana, token: 'ana-2' });
  await expireSession('ana-1');
  expect(useSession.getState().user).toEqual(ana.user);
  await changing;
});

test('on a full Android phone, a copy too large to read makes way for an edit', async () => {
  const items = new Map([
    ['account:ana:cache:trip:small', '{}'],
    ['account:ana:cache:trip:huge', 'unreadable'],
  ]);
  const storage = {
    getAllKeys: async () => [...items.keys()],
    getItem: async (key) => (key.endsWith('huge') ? Promise.reject(new Error('Row too big')) : items.get(key)),
    setItem: async (key, json) => (items.size > 1 ? Promise.reject(new Error('Full')) : items.set(key, json)),
    removeItem: async (key) => items.delete(key),
  };
  await openAccountStorage(storage, 'ana').saveOp({ key: 'edit' });
  expect([...items.keys()]).toEqual(['account:ana:cache:trip:small', 'account:ana:op:edit']);
});
