import { randomUUID } from 'node:crypto';
import { openEngine } from '../../../../mobile/src/sync/engine.js';

/** AsyncStorage in a Map. `beforeWrite` can throw, as a full or dying phone does. */
function memoryStorage(entries = new Map(), beforeWrite = () => {}) {
  const removeItem = async (key) => {
    beforeWrite(key);
    entries.delete(key);
  };
  return {
    getAllKeys: async () => [...entries.keys()],
    getItem: async (key) => entries.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
    async setItem(key, value) {
      beforeWrite(key, value);
      entries.set(key, value);
    },
    removeItem,
    multiRemove: (keys) => Promise.all(keys.map(removeItem)),
  };
}

export const noReply = () => Object.assign(new Error('No reply.'), { status: 0 });

/** Makes the engine's call over real HTTP, and answers or throws as the app's client does. */
async function callApi(url, token, { method, url: path, params = {}, data, headers }) {
  const query = new URLSearchParams(Object.entries(params).filter(([, value]) => value !== undefined));
  const reply = await fetch(`${url}/api${path}?${query}`, {
    method: method.toUpperCase(),
    headers: { ...headers, Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
    body: data && JSON.stringify(data),
  });
  const body = reply.status === 304 ? {} : await reply.json();
  if (reply.status >= 400) throw Object.assign(new Error(body.message), body, { status: reply.status });
  const serverTime = Number(reply.headers.get('server-time'));
  return { status: reply.status, data: body.data, etag: reply.headers.get('etag'), serverTime };
}

/**
 * A phone that runs the app's real engine against `api`. Tests set its `online`, `token`, `skewMs`, `beforeWrite`
 * and `network(call, deliver)`, and `restart()` it: only `disk` survives that.
 */
export async function startDevice(api, user, { disk = new Map(), exclusively, ...settings } = {}) {
  const device = {
    user,
    disk,
    token: user.token,
    online: true,
    skewMs: 0,
    network: (_call, deliver) => deliver(),
    beforeWrite: () => {},
    ...settings,
    state: () => device.engine.store.getState(),
    async restart() {
      device.engine?.close();
      const life = (device.life = Symbol('one run of the app'));
      device.engine = await openEngine({
        userId: user.id,
        storage: memoryStorage(disk, (key, value) => {
          if (device.life !== life) throw new Error('The app was killed.');
          device.beforeWrite(key, value);
        }),
        async request(call) {
          if (!device.online) throw noReply();
          return device.network(call, () => callApi(api.url, device.token, call));
        },
        deviceNow: () => api.clock.now() + device.skewMs,
        newId: randomUUID,
        exclusively,
      });
      device.actions = device.engine.actions;
    },
    /** What reconnecting does: send the queue, then refresh every trip. */
    async sync() {
      device.online = true;
      await device.engine.flush();
      await device.actions.refreshCards('1900-01-01');
    },
  };
  await device.restart();
  return device;
}
