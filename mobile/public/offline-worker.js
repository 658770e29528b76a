// Lets the web app start with no network. It keeps the build's own files, lazy screens included, and never sees
// users' data: anything that is not in the build's list, such as /api, goes straight to the network.
/* global importScripts */
importScripts('/offline-files.js');

const { version, paths } = self.offlineFiles;
const CACHE_PREFIX = 'app-';
const CACHE = CACHE_PREFIX + version;
const SHELL = '/index.html';
const HASHED = /^\/(_expo|assets)\//;
// A guest's page is not one of the app's screens, so the app must not stand in for it on a slow connection.
const SERVER_ONLY = /^\/(api|guest)\//;
// On a weak signal a request hangs instead of failing.
const PAGE_WAIT_MS = 3000;

async function keepBuild() {
  const cache = await caches.open(CACHE);
  await Promise.all(
    paths.map(async (path) => {
      const unchanged = HASHED.test(path) && (await caches.match(path, { ignoreVary: true }));
      await (unchanged ? cache.put(path, unchanged) : cache.add(path));
    }),
  );
  await self.skipWaiting();
}

/** The build before this one stays, since a tab that is still running it may yet ask for one of its screens. */
async function dropOldBuilds() {
  const others = (await caches.keys()).filter((name) => name.startsWith(CACHE_PREFIX) && name !== CACHE);
  await Promise.all(others.slice(0, -1).map((name) => caches.delete(name)));
  await self.clients.claim();
}

const fromThisBuild = (path) => caches.match(path, { cacheName: CACHE, ignoreVary: true });

async function openPage(request) {
  const fromNetwork = fetch(request);
  const late = new Promise((resolve) => setTimeout(resolve, PAGE_WAIT_MS));
  const reply = await Promise.race([fromNetwork.catch(() => undefined), late]);
  return reply && reply.status < 500 ? reply : ((await fromThisBuild(SHELL)) ?? fromNetwork);
}

const hashedFile = async (request) => (await caches.match(request, { ignoreVary: true })) ?? fetch(request);

// A name without a hash may have new content, so the kept copy is only the fallback.
const namedFile = (request, path) => fetch(request).catch(async () => (await fromThisBuild(path)) ?? Response.error());

self.addEventListener('install', (event) => event.waitUntil(keepBuild()));
self.addEventListener('activate', (event) => event.waitUntil(dropOldBuilds()));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.location.origin || SERVER_ONLY.test(pathname)) return;
  if (HASHED.test(pathname)) event.respondWith(hashedFile(request));
  else if (paths.includes(pathname)) event.respondWith(namedFile(request, pathname));
  else if (request.mode === 'navigate') event.respondWith(openPage(request));
});
