// WebKitGTK shares its engine with Safari and iOS's WebView, and is the nearest thing to them that runs on Linux.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import http from 'node:http';
import { after, before, test } from 'node:test';
import { PASSWORD, titlesByDay } from '../../backend/test/support/api.js';
import { apiClient } from '../../backend/test/support/client.js';
import { spawnServer } from '../../backend/test/support/process.js';
import { createSandbox } from '../../backend/test/support/sandbox.js';
import { addDays, deviceDate } from '../../domain/dates.js';
import { eventually, openWebKit } from '../support/webkit.js';

let sandbox, server, browser;

before(async () => {
  sandbox = await createSandbox();
  [server, browser] = await Promise.all([spawnServer(sandbox.env), openWebKit()]);
});

after(async () => {
  await Promise.all([browser?.close(), server?.stop()]);
  await sandbox.remove();
});

async function keepPicture(name) {
  mkdirSync('test-results', { recursive: true });
  writeFileSync(`test-results/webkit-${name}.png`, await browser.screenshot());
}

/** Runs in the map page. A blank or failed map has one colour at most. */
function countColours() {
  const colours = new Set();
  for (const canvas of document.querySelectorAll('canvas.leaflet-tile')) {
    const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
    new Uint32Array(data.buffer).forEach((colour) => colours.add(colour));
  }
  return colours.size;
}

const expectDrawnMap = () => eventually(async () => assert.ok((await browser.run(countColours)) > 20));

/** Runs in the app. WebKitGTK's date field takes no typing in a fixed order, so the value is set as its picker does. */
function pickDate(input, date) {
  Object.getOwnPropertyDescriptor(HTMLInputElement.prototype, 'value').set.call(input, date);
  input.dispatchEvent(new Event('input', { bubbles: true }));
}

test('a newcomer plans a trip, drags a stop, sees it on the map and opens it with the server gone', async (t) => {
  t.after(() => keepPicture('app'));
  const account = { email: 'newcomer@example.com', password: PASSWORD };
  await browser.goto(`${server.url}/register`);
  await browser.type(/^Your name$/, 'Traveller');
  await browser.type(/^Email$/, account.email);
  await browser.type(/^Password$/, account.password);
  await browser.press(/^Create account$/);
  await browser.press(/^I will confirm with each venue$/);

  await browser.press(/^Plan a trip$/);
  await browser.type(/^Destination$/, 'Helsinki');
  await browser.press(/^Helsinki, .*Finland$/);
  const start = addDays(deviceDate(new Date()), 40);
  await browser.run(pickDate, await browser.find('input', /^First day$/), start);
  await browser.run(pickDate, await browser.find('input', /^Last day$/), addDays(start, 1));
  await browser.press(/^Create trip$/);
  await browser.press(/^Add stop to day 1/);
  await browser.press(/^Add (?!a stay|a journey|stop)/);
  await browser.press(/^Done$/);

  const owner = apiClient(server.url, (await apiClient(server.url).post('/auth/login', account)).token);
  const stopsByDay = async () => titlesByDay(owner, (await owner.get('/trips')).items[0]);
  const expectCounts = (counts) =>
    eventually(async () =>
      assert.deepEqual(
        (await stopsByDay()).map((day) => day.length),
        counts,
      ),
    );
  await expectCounts([1, 0]);
  await browser.drag(await browser.find('[data-testid=drag-handle]'), await browser.find('[data-testid=day]', /Day 2/));
  await expectCounts([0, 1]);
  const [title] = (await stopsByDay())[1];
  const expectTitleIn = async (selector) =>
    assert.ok((await browser.run((node) => node.textContent, await browser.find(selector))).includes(title));

  await browser.press(/^Map$/);
  await browser.enterFrame();
  await expectDrawnMap();
  await browser.press(/^1\. /);
  await browser.leaveFrame();
  await expectTitleIn('[data-testid=pin-card]');

  await eventually(async () => assert.ok(await browser.run(() => Boolean(navigator.serviceWorker.controller))));
  const tripAddress = await browser.run(() => location.origin + location.pathname);
  await server.stop();
  await browser.goto(tripAddress);
  await expectTitleIn('[data-testid=stop]');
});

test('the map page draws the bundled world and reports a tap over the WebView’s bridge', async (t) => {
  t.after(() => keepPicture('map'));
  const page = JSON.parse(/= (".*");/s.exec(readFileSync('mobile/generated/mapPage.js', 'utf8'))[1]);
  const world = readFileSync('mobile/generated/world.pmtiles');
  // As react-native-webview does on iOS, the bridge is there before the page's own script and policy.
  const bridge =
    '<script>said = []; ReactNativeWebView = { postMessage: (text) => said.push(JSON.parse(text)) }</script>';
  const host = http.createServer((_request, response) =>
    response.setHeader('Content-Type', 'text/html; charset=utf-8').end(page.replace('<head>', `<head>${bridge}`)),
  );
  await once(host.listen(0, '127.0.0.1'), 'listening');
  t.after(() => host.close().closeAllConnections());

  const send = (message) =>
    browser.run((data) => window.dispatchEvent(new MessageEvent('message', { data })), JSON.stringify(message));
  const heard = [];
  async function answerPage() {
    for (const { requestId, offset, length, ...message } of await browser.run(() => window.said.splice(0))) {
      heard.push(message);
      const answer = message.type === 'world' ? world.subarray(offset, offset + length).toString('base64') : null;
      if (requestId) await send({ type: 'answer', requestId, answer });
    }
  }

  await browser.goto(`http://127.0.0.1:${host.address().port}`);
  const pins = [
    { id: 'oslo', lat: 59.91, lng: 10.75, type: 'restaurant', label: 1, title: 'Oslo' },
    { id: 'tallinn', lat: 59.44, lng: 24.75, type: 'restaurant', label: 2, title: 'Tallinn' },
  ];
  const empty = { lines: [], landmarks: [], choices: [], insets: { top: 0, bottom: 0 } };
  await send({ type: 'show', state: { ...empty, pins, language: 'en', text: { metres: '# m', kilometres: '# km' } } });
  await eventually(async () => {
    await answerPage();
    assert.ok((await browser.run(countColours)) > 20);
  });
  await browser.press(/^2\. Tallinn$/);
  await eventually(async () => {
    await answerPage();
    assert.deepEqual(
      heard.filter(({ type }) => type === 'pinPress'),
      [{ type: 'pinPress', id: 'tallinn' }],
    );
  });
});
