import { randomUUID } from 'node:crypto';
import { test as base, expect } from '@playwright/test';
import { PASSWORD } from '../../backend/test/support/api.js';
import { apiClient } from '../../backend/test/support/client.js';
import { createSandbox } from '../../backend/test/support/sandbox.js';
import { addDays, deviceDate } from '../../domain/dates.js';
import { datePart, localTimeAt } from '../../domain/localTime.js';
import { startServers } from './servers.js';

export { addStop, createTrip, PASSWORD, ROME, titlesByDay } from '../../backend/test/support/api.js';
export { expect };

export const inDays = (count) => addDays(deviceDate(new Date()), count);

/** For a trip to Rome that is under way. It goes by Rome's date, which for some hours is not this machine's. */
export const inRomeDays = (count) => addDays(datePart(localTimeAt(Date.now(), 'Europe/Rome')), count);

/** Screens further down the stack stay in the page, so look only at what shows. */
export const text = (page, words, options) => page.getByText(words, options).filter({ visible: true });
export const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
export const field = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true });

/** Registers an account through the API. Gives its client, with `id`, `email` and `user`. */
export async function registerAccount(url, displayName = 'Traveller', { plus } = {}) {
  const { token } = await apiClient(url).post('/auth/register', {
    email: `${randomUUID()}@example.com`,
    password: PASSWORD,
    displayName,
  });
  const client = apiClient(url, token);
  if (plus) await client.post('/billing/purchase');
  await client.post('/me/disclaimer');
  const user = await client.patch('/me', { recoveryOfferDismissed: true });
  return { ...client, id: user.id, email: user.email, user };
}

export const signedInStorage = (origin, { token, user }) => ({
  cookies: [],
  origins: [
    {
      origin,
      localStorage: [
        { name: 'session-token', value: token },
        { name: 'user', value: JSON.stringify(user) },
      ],
    },
  ],
});

/** Runs in the page. The service worker downloads the whole build, so it waits for a test to call `appKeptOffline`. */
function holdServiceWorker() {
  if (!window.ServiceWorkerContainer) return;
  const { register } = ServiceWorkerContainer.prototype;
  const released = new Promise((resolve) => (window.releaseServiceWorker = resolve));
  ServiceWorkerContainer.prototype.register = async function (...args) {
    if (!(await this.getRegistration())) await released;
    return register.apply(this, args);
  };
}

export const test = base.extend({
  /** The real server in its own process, shared by one worker's tests. */
  server: [
    async ({ browserName: _browserName }, use) => {
      const sandbox = await createSandbox();
      let running = await startServers(sandbox.env);
      const env = { ...sandbox.env, PORT: new URL(running.url).port };
      async function restart() {
        await running.stop();
        running = await startServers(env);
      }
      await use({ url: running.url, env, restart });
      await running.stop();
      await sandbox.remove();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  account: ({ server }, use) => use((displayName, options) => registerAccount(server.url, displayName, options)),

  /** `phone(account, path, contextOptions)` opens the app in a browser of its own, signed in unless `account` is null. */
  async phone({ browser, server }, use) {
    const contexts = [];
    const faults = [];
    await use(async (account, path = '/', options = {}) => {
      const context = await browser.newContext({
        baseURL: server.url,
        storageState: account ? signedInStorage(server.url, account) : undefined,
        ...options,
      });
      contexts.push(context);
      await context.addInitScript(holdServiceWorker);
      context.on(
        'request',
        (request) =>
          /^http/.test(request.url()) &&
          !request.url().startsWith(server.url) &&
          faults.push(`Request to another host: ${request.url()}`),
      );
      context.on('weberror', (error) => faults.push(error.error().stack));
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    for (const context of contexts) await context.close();
    expect(faults).toEqual([]);
  },
});

/** Waits until the service worker holds the whole build, so that the next page load needs no network. */
export const appKeptOffline = (page) =>
  page.evaluate(async () => {
    window.releaseServiceWorker?.();
    await navigator.serviceWorker.ready;
  });
