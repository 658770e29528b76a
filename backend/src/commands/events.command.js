import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { toInstant } from '../../../domain/dates.js';
import { LIMITS } from '../../../domain/limits.js';
import { typedPath } from '../config/paths.js';
import { OperatorError } from '../http/errors.js';
import { listComingIdsOfFeed, listFeeds } from '../models/eventFeeds.js';
import { cityCalled, sourceNameOf } from './options.js';

// The calendar code is loaded on use, so that the server and other commands start without ical.js.
const loadFeeds = () => import('../services/events/feeds.js');

const PLACING = { city: { type: 'string' }, source: { type: 'string' } };

async function readCalendarFile(file) {
  const found = await stat(file).catch(() => null);
  if (!found?.isFile()) throw new OperatorError(`There is no file at ${file}.`);
  if (found.size > LIMITS.calendarBytes)
    throw new OperatorError(`A calendar file can be at most ${LIMITS.calendarBytes / 2 ** 20} MB.`);
  return readFile(file);
}

/** A line for each event. Its repeats are counted, not listed. */
function describeSkipped(skipped) {
  const events = new Map();
  for (const one of skipped) {
    const key = `${one.title} ${one.reason}`;
    events.set(key, { ...one, ...events.get(key), count: (events.get(key)?.count ?? 0) + 1 });
  }
  return [...events.values()].map(({ title, start, reason, count }) => {
    const when = start ? ` (${start.slice(0, 10)}${count > 1 ? ` and ${count - 1} more` : ''})` : '';
    return `  ${title || '(no title)'}${when}: ${reason}`;
  });
}

function printReport({ added, updated, cancelled, unchanged, withdrawn, skipped, notPublic }) {
  console.log(`${added} added, ${updated} updated, ${cancelled} cancelled, ${unchanged} unchanged.`);
  if (withdrawn > 0) console.log(`${withdrawn} withdrawn, because the calendar no longer has them.`);
  const leftOut = { 'could not be placed': skipped, 'left out as private': notPublic };
  for (const [why, events] of Object.entries(leftOut))
    if (events.length > 0) console.log([`${events.length} ${why}:`, ...describeSkipped(events)].join('\n'));
  if (added + updated + cancelled + unchanged + skipped.length + notPublic.length === 0)
    console.log('The file has no events in the coming year.');
}

const importFile = {
  name: 'events import',
  args: ['FILE'],
  usage: '[--city NAME] [--source NAME]',
  summary: 'Load the coming year of an .ics calendar as public events. Run it again to update them.',
  options: PLACING,
  async run(server, [file], { city, source }) {
    const { CalendarError, calendarText } = await import('../../../domain/calendar/readCalendar.js');
    const { importCalendar } = await import('../services/events/importCalendar.js');
    const text = calendarText(await readCalendarFile(typedPath(file)));
    const options = { sourceName: source, fileName: path.parse(file).name, near: city && cityCalled(city) };
    const report = await importCalendar(server, text, options).catch((error) => {
      throw error instanceof CalendarError ? new OperatorError(error.message) : error;
    });
    printReport(report);
  },
};

/** A `webcal:` link is a web address under a name that makes a calendar app open it. */
function feedAddress(typed) {
  const text = typed.trim().replace(/^webcals?:/i, 'https:');
  if (!/^https?:\/\//i.test(text) || !URL.canParse(text))
    throw new OperatorError(
      'Give an address that starts with https://, http:// or webcal://. For a file, use `events import`.',
    );
  const { username, password, href } = new URL(text);
  if (username || password) throw new OperatorError('An address with a user name or password cannot be followed.');
  return href;
}

const follow = {
  name: 'events follow',
  args: ['URL'],
  usage: '[--source NAME] [--city CITY]',
  summary: "Load an association's calendar from its address, and again every day. Run it again to refresh it now.",
  options: PLACING,
  async run(server, [address], { city, source }) {
    const url = feedAddress(address);
    const options = { sourceName: sourceNameOf(source), cityId: city ? cityCalled(city).id : undefined };
    const report = await (await loadFeeds()).followFeed(server, url, options);
    printReport(report);
    console.log(`Following "${report.name}". The running server checks it once a day.`);
  },
};

const timeText = (instant) => `${instant.slice(0, 16).replace('T', ' ')} UTC`;

const describeFeed = ({ name, url, checkedAt, loadedAt, problem, skippedCount }, comingCount) =>
  [
    `${name}: ${problem ? 'failing' : loadedAt ? 'ok' : 'not loaded yet'}`,
    url,
    `${comingCount} coming, ${skippedCount ?? 0} could not be placed. Last checked ${timeText(checkedAt)}.`,
    problem,
    problem && loadedAt && `Its events are as they were on ${timeText(loadedAt)}.`,
  ]
    .filter(Boolean)
    .join('\n  ');

const list = {
  name: 'events feeds',
  summary: 'Show each followed calendar, when it was last checked and what went wrong.',
  async run({ db, now }) {
    const feeds = await listFeeds(db);
    if (feeds.length === 0) console.log('No calendar is followed. Add one with `events follow URL`.');
    for (const feed of feeds)
      console.log(describeFeed(feed, (await listComingIdsOfFeed(db, feed.id, toInstant(now()))).length));
  },
};

const unfollow = {
  name: 'events unfollow',
  args: ['NAME'],
  usage: '[--withdraw]',
  summary: 'Stop following a calendar. With --withdraw, its coming events are cancelled.',
  options: { withdraw: { type: 'boolean' } },
  async run(server, [typed], options) {
    const { name, count } = await (await loadFeeds()).unfollowFeed(server, typed.trim(), options);
    const fate = options.withdraw ? 'withdrawn' : 'kept, and no longer updated';
    console.log(`No longer following "${name}". Coming events ${fate}: ${count}.`);
  },
};

export default [importFile, follow, list, unfollow];
