import { once } from 'node:events';
import http from 'node:http';
import sharp from 'sharp';
import { routes } from '../backend/src/routes/index.js';
import {
  addStop,
  appKeptOffline,
  button,
  createTrip,
  expect,
  field,
  inRomeDays,
  PASSWORD,
  signedInStorage,
  test as base,
  text,
  titlesByDay,
} from './support/fixtures.js';

const ANDROID = 'Mozilla/5.0 (Linux; Android 15) AppleWebKit/537.36 Chrome/140.0.0.0 Mobile Safari/537.36';
const UNDER_WAY = { startDate: inRomeDays(-1), endDate: inRomeDays(1) };
const PLACE = 'https://www.google.com/maps/place/Mama+Eat/@41.8885,12.4707,17z';
// The server gives these the app's own page, with a preview for chat apps added.
const SCREENS_WITH_PREVIEW = ['/community/:id', '/events/:id', '/join/:code'];

const test = base.extend({
  /**
   * The app behind a proxy, which sees the worker's requests too. `link.hangs` stops all replies, and
   * `link.rewrite(path, text)` changes the page and the scripts, as a newer build would.
   */
  async link({ browser, server }, use) {
    const link = { asked: [], mostAtOnce: 0, hangs: false, rewrite: (_path, body) => body };
    let downloads = 0;
    const proxy = http.createServer((request, response) => {
      link.asked.push(request.url);
      if (link.hangs) return;
      const isWorkers = request.headers['sec-fetch-dest'] === 'empty' && request.url.startsWith('/_expo/');
      if (isWorkers) link.mostAtOnce = Math.max(link.mostAtOnce, (downloads += 1));
      const {
        'accept-encoding': _encoding,
        'if-none-match': _tag,
        'if-modified-since': _date,
        ...headers
      } = request.headers;
      const path = link.originalOf?.(request.url) ?? request.url;
      const onward = http.request(server.url + path, { method: request.method, headers }, async (reply) => {
        const bytes = Buffer.concat(await reply.toArray());
        const body = /html|javascript/.test(reply.headers['content-type']) ? link.rewrite(path, String(bytes)) : bytes;
        if (isWorkers) downloads -= 1;
        const { 'content-length': _length, ...replyHeaders } = reply.headers;
        response.writeHead(reply.statusCode, replyHeaders).end(body);
      });
      request.pipe(onward.on('error', () => response.destroy()));
    });
    await once(proxy.listen(0, '127.0.0.1'), 'listening');
    const baseURL = `http://127.0.0.1:${proxy.address().port}`;
    let context;
    link.open = async (account) => {
      context = await browser.newContext({ baseURL, storageState: signedInStorage(baseURL, account) });
      const page = await context.newPage();
      await page.goto('/');
      await appKeptOffline(page);
      await page.waitForFunction(() => navigator.serviceWorker.controller);
      return page;
    };
    await use(link);
    await context?.close();
    proxy.close().closeAllConnections();
  },
});

const keptPaths = (page) =>
  page.evaluate(async () => {
    const requests = await (await caches.open((await caches.keys()).at(-1))).keys();
    return requests.map(({ url }) => new URL(url).pathname);
  });

test('the browser accepts the manifest, and its icons have their stated sizes', async ({ phone, account }) => {
  const page = await phone(await account(), '/profile', { userAgent: ANDROID });
  await expect(text(page, 'Put the app on your home screen')).toBeVisible();
  const { errors, data } = await (await page.context().newCDPSession(page)).send('Page.getAppManifest');
  const { display, icons } = JSON.parse(data);
  expect([errors, display, icons.some(({ purpose }) => purpose === 'maskable')]).toEqual([[], 'standalone', true]);
  const apple = { src: await page.locator('link[rel=apple-touch-icon]').getAttribute('href'), sizes: '180x180' };
  for (const { src, sizes } of [...icons, apple]) {
    const { width, height } = await sharp(await (await page.request.get(src)).body()).metadata();
    expect(`${width}x${height}`).toBe(sizes);
  }
});

test('screens keep clear of the notch and the home bar, and storage is asked to last', async ({ phone, account }) => {
  const page = await phone(await account(), '/api/health');
  await page.addInitScript(() => (navigator.storage.persist = async () => (window.askedToPersist = true)));
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 59, bottom: 34 } });
  await page.goto('/');
  await expect(page.locator('meta[name=viewport]')).toHaveAttribute('content', /viewport-fit=cover/);
  await expect.poll(async () => (await page.getByTestId('page-heading').boundingBox()).y).toBeGreaterThan(59);
  const bar = await page.getByRole('tablist').boundingBox();
  expect(bar.y + bar.height).toBeLessThanOrEqual(844 - 34);
  await page.waitForFunction(() => window.askedToPersist);
});

test('a returning user sees the plan while the network hangs', async ({ link, account }) => {
  const owner = await account();
  const trip = await createTrip(owner, UNDER_WAY);
  await addStop(owner, trip, 1, { title: 'Forno' });
  const page = await link.open(owner);
  // A browser has six connections to a server, and the app's own requests need some of them.
  expect([1, 2]).toContain(link.mostAtOnce);

  Object.assign(link, { hangs: true, asked: [] });
  await page.goto(`/trips/${trip.id}`);
  await expect(text(page, 'Forno').first()).toBeVisible();
  expect(link.asked.filter((path) => /^\/(trips|index|_expo|assets)/.test(path))).toEqual([]);
});

test('the server’s own pages and files are never answered with the app', async ({ link, account }) => {
  const page = await link.open(await account());
  const own = routes.filter((route) => route.page && !SCREENS_WITH_PREVIEW.includes(route.path));
  expect(own.map(({ path }) => path)).toContain('/community/:id/preview.png');
  for (const path of [...own.map((route) => route.path.replace(/:\w+/g, '1')), '/api/health']) {
    const reply = await page.goto(path);
    expect([path, reply.fromServiceWorker(), link.asked.includes(path)]).toEqual([path, false, true]);
  }
});

test('a newer build is announced, and one tap starts it', async ({ link, account }) => {
  const page = await link.open(await account());
  await expect(text(page, 'Create your first trip')).toBeVisible();
  await expect(button(page, 'Update now')).toBeHidden();

  link.originalOf = (path) => path.replace('index-newer', 'index-');
  link.rewrite = (path, body) =>
    /^\/(index\.html|offline-files\.js)/.test(path)
      ? body.replace('/web/index-', '/web/index-newer').replace('"version":"', '"version":"newer')
      : body;
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await button(page, 'Update now').click();
  await expect(page.locator('script[src*=index-newer]')).toBeAttached();
  await expect(text(page, 'Create your first trip')).toBeVisible();
  await expect(button(page, 'Update now')).toBeHidden();
});

test('only the words of the language in use are kept, beside English', async ({ link, account }) => {
  const words = Object.fromEntries(['en', 'de', 'fr'].map((code) => [code, [`/_expo/sample-${code}.js`]]));
  link.originalOf = (path) => (path.includes('/sample-') ? '/offline-worker.js' : path);
  link.rewrite = (path, body) =>
    path === '/offline-files.js' ? `${body}Object.assign(self.offlineFiles.words, ${JSON.stringify(words)});` : body;
  const page = await link.open(await account());
  const keptLanguages = async () => (await keptPaths(page)).flatMap((path) => /sample-(\w+)/.exec(path)?.[1] ?? []);
  expect(await keptLanguages()).toEqual(['en']);
  for (const code of ['de', 'fr']) {
    await page.evaluate(
      (url) => navigator.serviceWorker.register(url).then(() => null),
      `/offline-worker.js?language=${code}`,
    );
    await expect.poll(keptLanguages).toEqual(['en', code]);
  }
  await expect(button(page, 'Update now')).toBeHidden();
});

test('a shared link lands in Add stop on today, and asks which trip only when there are two', async ({
  phone,
  account,
}) => {
  const owner = await account();
  const trip = await createTrip(owner, UNDER_WAY);
  const page = await phone(owner, `/trips/${trip.id}`);
  await expect(text(page, trip.title).first()).toBeVisible();
  const { action, params } = (await (await page.request.get('/manifest.webmanifest')).json()).share_target;
  const share = `${action}?${new URLSearchParams({ [params.title]: 'Mama Eat', [params.text]: `Mama Eat\n${PLACE}` })}`;

  await page.goto(share);
  await expect(page.getByRole('textbox').filter({ visible: true })).toHaveValue(`Mama Eat ${PLACE}`);
  await button(page, /^Add Mama Eat/)
    .first()
    .click();
  await expect.poll(() => titlesByDay(owner, trip)).toEqual([[], ['Mama Eat'], []]);

  await createTrip(owner, { title: 'Rome again' });
  await page.goto('/');
  await expect(text(page, 'Rome again')).toBeVisible();
  await page.goto(share);
  await button(page, /^Rome again/).click();
  await expect(page.getByRole('textbox').filter({ visible: true })).toHaveValue(`Mama Eat ${PLACE}`);
});

test('a link that is shared while signed out waits for the sign-in', async ({ phone, account }) => {
  const owner = await account();
  const trip = await createTrip(owner, UNDER_WAY);
  const page = await phone(null, `/share?${new URLSearchParams({ title: 'Mama Eat', url: PLACE })}`);
  await expect(text(page, 'Add to which trip?')).toBeVisible();
  await button(page, 'Sign in').click();
  await field(page, 'Email').fill(owner.email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await button(page, /^Add Mama Eat/)
    .first()
    .click();
  await expect.poll(async () => (await titlesByDay(owner, trip)).flat()).toEqual(['Mama Eat']);
});
