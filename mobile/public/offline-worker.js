// Starts the web app from the browser's own copy of the build, with no wait for the network. It never sees users'
// data: anything that is not the app's page or one of the build's files, such as /api, goes straight to the network.
/* global importScripts */
importScripts('/offline-files.js');

const { version, paths, words } = self.offlineFiles;
const CACHE_PREFIX = 'app-';
const CACHE = CACHE_PREFIX + version;
const SHELL = '/index.html';
const AT_ONCE = 2;
const HASHED = /^\/(_expo|assets)\//;
// What the server answers itself. As there, a name with an extension is a file and never one of the app's screens.
const NOT_A_SCREEN = /^\/(api|guest|\.well-known)\/|\.[^/]*$/;

// The app names its language in this worker's address, so a change of language installs the worker again.
// English is what the app falls back on.
const languages = ['en', new URL(self.location.href).searchParams.get('language')];
const wordsOf = (codes) => codes.flatMap((code) => words[code] ?? []);

const kept = (request, options) => caches.match(request, { ignoreVary: true, ...options });

/**
 * A few files at a time, which leaves most of a slow link to the app's own requests. A download that was cut goes on
 * where it stopped. The page comes last, so a cache that holds it is complete.
 */
async function keepBuild() {
  const cache = await caches.open(CACHE);
  async function keep(path) {
    if (await kept(path, { cacheName: CACHE })) return;
    const unchanged = HASHED.test(path) && (await kept(path));
    await (unchanged ? cache.put(path, unchanged) : cache.add(new Request(path, { priority: 'low' })));
  }
  const waiting = [...paths.filter((each) => each !== SHELL), ...wordsOf(languages)];
  async function keepInTurn() {
    while (waiting.length > 0) await keep(waiting.shift());
  }
  await Promise.all(Array.from({ length: AT_ONCE }, keepInTurn));
  await keep(SHELL);
  await self.skipWaiting();
}

async function dropOtherLanguages() {
  const cache = await caches.open(CACHE);
  const others = Object.keys(words).filter((code) => !languages.includes(code));
  await Promise.all(wordsOf(others).map((path) => cache.delete(path, { ignoreVary: true })));
}

/** The complete build before this one stays, since a tab that is still running it may yet ask for one of its screens. */
async function dropOldBuilds() {
  const others = (await caches.keys()).filter((name) => name.startsWith(CACHE_PREFIX) && name !== CACHE);
  const shells = await Promise.all(others.map((cacheName) => kept(SHELL, { cacheName })));
  const previous = others.findLast((_name, i) => shells[i]);
  await Promise.all(others.filter((name) => name !== previous).map((name) => caches.delete(name)));
}

async function takeOver() {
  await Promise.all([dropOtherLanguages(), dropOldBuilds()]);
  await self.clients.claim();
}

function keptCopy(request, pathname) {
  if (HASHED.test(pathname)) return kept(request);
  if (paths.includes(pathname)) return kept(pathname, { cacheName: CACHE });
  const isScreen = request.mode === 'navigate' && !NOT_A_SCREEN.test(pathname);
  return isScreen ? kept(SHELL, { cacheName: CACHE }) : undefined;
}

self.addEventListener('install', (event) => event.waitUntil(keepBuild()));
self.addEventListener('activate', (event) => event.waitUntil(takeOver()));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  const copy = request.method === 'GET' && origin === self.location.origin && keptCopy(request, pathname);
  if (copy) event.respondWith(copy.then((reply) => reply ?? fetch(request)));
});
