// Playwright drives only its own build of WebKit, so Debian's is driven through the few WebDriver calls below.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';

const PATIENCE_MS = 45_000;
// A build machine has no graphics card.
const WITHOUT_GPU = { WEBKIT_DISABLE_COMPOSITING_MODE: '1', WEBKIT_DISABLE_DMABUF_RENDERER: '1', NO_AT_BRIDGE: '1' };

/** Tries `attempt` until it no longer throws, and gives its result. */
export async function eventually(attempt) {
  const deadline = Date.now() + PATIENCE_MS;
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await pause(150);
    }
  }
}

async function freePort() {
  const probe = net.createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Runs in the page. Screens further down the stack stay in it, so only what shows counts. */
function findShown(selector, pattern) {
  const nameOf = (node) => node.getAttribute('aria-label') ?? node.textContent;
  return [...document.querySelectorAll(selector)].find(
    (node) => node.getClientRects().length > 0 && new RegExp(pattern).test(nameOf(node)),
  );
}

export async function openWebKit() {
  const port = await freePort();
  const driver = spawn('WebKitWebDriver', [`--port=${port}`], {
    env: { ...process.env, ...WITHOUT_GPU, LANG: 'en_IE.UTF-8' },
    stdio: 'ignore',
  });
  process.once('exit', () => driver.kill());

  async function send(method, path, body) {
    const reply = await fetch(`http://127.0.0.1:${port}${path}`, { method, body: body && JSON.stringify(body) });
    const { value } = await reply.json();
    if (!reply.ok) throw new Error(`${path}: ${value.error} ${value.message}`);
    return value;
  }
  const { sessionId } = await eventually(() => send('POST', '/session', { capabilities: {} }));
  const call = (path, body = {}) => send('POST', `/session/${sessionId}${path}`, body);
  await call('/window/rect', { width: 480, height: 1000 });

  const run = (work, ...args) => call('/execute/sync', { script: `return (${work})(...arguments)`, args });
  async function findNow(selector, name = /(?:)/) {
    const found = await run(findShown, selector, name.source);
    if (found) return found;
    throw new Error(`No ${selector} named ${name} in: ${await run(() => document.body.innerText)}`);
  }
  const act = (selector, name, action, body) =>
    eventually(async () => call(`/element/${Object.values(await findNow(selector, name))[0]}/${action}`, body));
  const find = (selector, name) => eventually(() => findNow(selector, name));

  return {
    run,
    find,
    goto: (url) => call('/url', { url }),
    press: (name) => act('button, [role=button], [role=tab], [role=radio]', name, 'click'),
    type: (label, text) => act('input', label, 'value', { text }),
    enterFrame: async () => call('/frame', { id: await find('iframe') }),
    leaveFrame: () => call('/frame', { id: null }),
    async drag(from, to) {
      const move = (origin, y = 0) => ({ type: 'pointerMove', origin, x: 0, y, duration: 0 });
      const wait = { type: 'pause', duration: 300 };
      const [down, up] = ['pointerDown', 'pointerUp'].map((type) => ({ type, button: 0 }));
      const actions = [
        move(from),
        down,
        move(from, 8),
        wait,
        move(from, 16),
        wait,
        move(to),
        wait,
        move(to, 2),
        wait,
        up,
      ];
      await call('/actions', { actions: [{ type: 'pointer', id: 'mouse', actions }] });
    },
    screenshot: async () => Buffer.from(await send('GET', `/session/${sessionId}/screenshot`), 'base64'),
    async close() {
      await send('DELETE', `/session/${sessionId}`).finally(() => driver.kill());
    },
  };
}
