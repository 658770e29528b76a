// The calendars that the operator follows. A copy is read whole before anything is stored, so a bad one changes nothing.
import { hash } from 'node:crypto';
import { Piscina } from 'piscina';
import { toInstant } from '../../../../domain/dates.js';
import { EVENT_LIMITS } from '../../../../domain/events/events.js';
import { clip } from '../../../../domain/text.js';
import { OperatorError } from '../../http/errors.js';
import * as feeds from '../../models/eventFeeds.js';
import { lockEvent } from '../../models/events.js';
import { perServer } from '../../runtime.js';
import { findCity } from '../search/gazetteer.js';
import { downloadFeed } from './feedDownload.js';
import { storeCalendar } from './importCalendar.js';
import { changeEvent } from './writing.js';

const IDLE_MS = 10_000;

/** Withdraws the feed's coming events but those `listed`, and gives their number. Many feeds drop an event once it begins. */
async function withdrawUnlisted({ db, now }, feedId, listed) {
  const at = toInstant(now());
  const gone = (await feeds.listComingIdsOfFeed(db, feedId, at)).filter((id) => !listed.has(id));
  const changes = { cancelledAt: at, unlisted: true };
  for (const id of gone)
    await db.transaction().execute(async (trx) => changeEvent(trx, await lockEvent(trx, id), changes, at));
  return gone.length;
}

// Reading 5 MB takes over a second, which would stall every request.
const readers = perServer((server) => {
  const filename = new URL('comingYear.js', import.meta.url).href;
  const pool = new Piscina({ filename, name: 'readInWorker', minThreads: 0, maxThreads: 1, idleTimeout: IDLE_MS });
  server.onClose(() => pool.destroy());
  return pool;
});

/** Throws an OperatorError that says why there is no copy to trust. */
async function fetchCalendar(server, url, feed, options) {
  const { db, now } = server;
  const held = feed && { text: feed.text, etag: feed.etag, lastModified: feed.lastModified };
  const copy = await downloadFeed(url, { ...options, held });
  // An unchanged copy is read again too, since each day brings more of its repeats into the coming year.
  const { calendar, problem } = await readers(server).run({ text: copy.text, nowMs: now() });
  if (problem) throw new OperatorError(problem);
  if (feed && calendar.isEmpty && (await feeds.listComingIdsOfFeed(db, feed.id, toInstant(now()))).length > 0)
    throw new OperatorError('The calendar is suddenly empty. If that is true, use `events unfollow NAME --withdraw`.');
  return { copy, calendar };
}

async function load(server, { id, name, cityId }, { copy, calendar }, signal) {
  const near = cityId ? findCity(cityId) : undefined;
  const { listedIds, ...report } = await storeCalendar(server, calendar, {
    sourceName: name,
    near,
    feedId: id,
    signal,
  });
  const withdrawn = await withdrawUnlisted(server, id, listedIds);
  const at = toInstant(server.now());
  const state = { checkedAt: at, loadedAt: at, problem: null, skippedCount: report.skipped.length };
  await feeds.updateFeed(server.db, id, { ...copy, ...state, name, cityId });
  return { ...report, name, withdrawn };
}

/** Brings a feed's events up to date, and gives the import's report. A failure is recorded on the feed, and thrown. */
export async function refreshFeed(server, feed, options = {}) {
  const fetched = await fetchCalendar(server, feed.url, feed, options).catch(async (error) => {
    if (error instanceof OperatorError)
      await feeds.updateFeed(server.db, feed.id, { checkedAt: toInstant(server.now()), problem: error.message });
    throw error;
  });
  return load(server, feed, fetched, options.signal);
}

const isCalled = (name) => (feed) => feed.name.toLowerCase() === name.toLowerCase();

const nameTaken = (name) =>
  new OperatorError(`Another feed is called "${name}". Give this one its own name with --source.`);

/** Starts following an address, if it gives a calendar now. One that is followed already is refreshed at once. */
export async function followFeed(server, url, { sourceName, cityId, ...options } = {}) {
  const { db, now } = server;
  const all = await feeds.listFeeds(db);
  const followed = all.find((feed) => feed.url === url);
  const isTaken = (name) => all.some((feed) => feed !== followed && isCalled(name)(feed));
  if (sourceName && isTaken(sourceName)) throw nameTaken(sourceName);
  if (followed) {
    const feed = await feeds.findFeed(db, followed.id);
    return refreshFeed(server, { ...feed, name: sourceName || feed.name, cityId: cityId ?? feed.cityId }, options);
  }

  const fetched = await fetchCalendar(server, url, undefined, options);
  const name = sourceName || clip(fetched.calendar.name, EVENT_LIMITS.sourceName) || new URL(url).hostname;
  // The id comes from the address, so that a feed which is followed again knows its earlier events.
  const row = { id: hash('sha256', url), url, name, cityId, ...fetched.copy, checkedAt: toInstant(now()) };
  const feed = !isTaken(name) && (await feeds.insertFeed(db, row));
  if (!feed) throw nameTaken(name);
  return load(server, feed, fetched);
}

/** Gives the feed's `name` and the `count` of its coming events, which stay as they are unless `withdraw`. */
export async function unfollowFeed(server, name, { withdraw } = {}) {
  const { db, now } = server;
  const feed = (await feeds.listFeeds(db)).find(isCalled(name));
  if (!feed) throw new OperatorError(`No feed is called "${name}". \`events feeds\` lists them.`);
  const count = withdraw
    ? await withdrawUnlisted(server, feed.id, new Set())
    : (await feeds.listComingIdsOfFeed(db, feed.id, toInstant(now()))).length;
  await feeds.deleteFeed(db, feed.id);
  return { name: feed.name, count };
}
