// Makes a guest's page and its maps, and keeps them for as long as they are current.
import { hash } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { MINUTE_MS } from '../../../../domain/dates.js';
import { regionUsesMiles } from '../../../../domain/i18n/formats.js';
import { datePart } from '../../../../domain/localTime.js';
import { whereAt } from '../../../../domain/trips/dayCity.js';
import { pinsOfDay } from '../../../../domain/trips/handedOut.js';
import { guestPath } from '../../../../domain/trips/members.js';
import { stopsByDay } from '../../../../domain/trips/ordering.js';
import { listDays } from '../../models/days.js';
import { listStops } from '../../models/stops.js';
import { tileCoverage } from '../../regions/index.js';
import { perServer } from '../../runtime.js';
import { loadTripView, tripTag } from '../../views/trips.view.js';
import { mapPicture } from '../media/mapPicture.js';
import { diningGuideOf } from '../places/diningGuide.js';
import { contentOf } from '../printing/content.js';
import { inTurn } from '../turns.js';
import { languageOf, wordingFor } from '../wording.js';
import { MAP_SIZE, planPage } from './page.js';

// Which day is today, travellers' reports and the places nearby all change without a new revision of the trip.
const REMADE_EVERY_MS = 15 * MINUTE_MS;
const CACHE_BYTES = 12 * 1024 * 1024;

// Finding each meal's Plan B is most of the work of a page, and the page is made again after every edit.
const PLAN_B_DAYS = 7;

// A guest has no account, so nothing is muted or marked for them.
const NOBODY = { id: '' };

const cache = perServer(
  () =>
    new LRUCache({
      maxSize: CACHE_BYTES,
      sizeCalculation: (made) => made.length,
      ignoreFetchAbort: true,
      fetchMethod: (_key, _stale, { context: make }) => make(),
    }),
);

/** Requests that ask for one key together share one call of `make`. */
const cached = (server, key, make) => cache(server).fetch(key, { context: make });

/** Anyone with a link can ask for every map and language at once, so a trip's are made one at a time. */
const cachedInTurn = (server, { tripId }, key, make) => cached(server, key, () => inTurn(server, tripId, make));

const digest = (...parts) => hash('sha256', JSON.stringify(parts), 'base64url').slice(0, 16);

/** A guest has no settings, so the browser's first language gives their units and clock. */
export function readerOf(req) {
  const region = req.acceptsLanguages()[0]?.split('-').at(-1).toUpperCase();
  return { language: languageOf(req), miles: regionUsesMiles(region), hour12: region === 'US' };
}

/** The page's ETag. Changing what a link shows raises the trip's revision too. */
export const pageVersion = ({ revision, updatedAt }, reader, nowMs) =>
  `"${digest(revision, updatedAt, reader, Math.floor(nowMs / REMADE_EVERY_MS))}"`;

const pinsByDay = (trip) => {
  const stops = stopsByDay(trip.days, trip.stops);
  return trip.days.map((day) => pinsOfDay(trip, day, stops.get(day.id)));
};

async function makePage({ server, db, now, at }, seat, reader) {
  // An idea would come first as a Plan B, even one at a private pin.
  const trip = { ...(await loadTripView(db, seat.tripId, seat.role)), ideas: [] };
  const guide = await diningGuideOf({ server, db, trip, user: NOBODY }, trip);
  const wording = await wordingFor(reader.language, reader);
  const traveller = { today: at.slice(0, 10), marks: {} };
  const { day: today, localTime } = whereAt(trip, now);
  const planBDates = trip.days
    .map(({ date }) => date)
    .filter((date) => date >= datePart(localTime))
    .slice(0, PLAN_B_DAYS);
  const content = await contentOf({ trip, guide, traveller, diners: [], options: seat, planBDates }, wording);

  const path = guestPath(seat.guestToken);
  const [pins, tiles] = [pinsByDay(trip), await tileCoverage(server)];
  const days = content.days.map((day, i) => ({
    ...day,
    shortTitle: wording.shortDay(trip.days[i].date),
    isToday: trip.days[i] === today,
    mapUrl: pins[i].length > 0 && `${path}/maps/${i + 1}?v=${digest(pins[i], tiles.version)}`,
  }));
  const joinUrl = seat.inviteCode && `${path}/join`;
  return Buffer.from(await planPage({ ...content, days, joinUrl, version: pageVersion(seat, reader, now) }, wording));
}

export const guestPage = (context, seat, reader) =>
  cachedInTurn(context.server, seat, seat.guestToken + pageVersion(seat, reader, context.now), () =>
    makePage(context, seat, reader),
  );

/** Kept for each revision, so that a map that is already drawn costs no reading of the whole trip. */
async function keptPinsByDay({ server, db }, seat) {
  const read = async () =>
    JSON.stringify(pinsByDay({ days: await listDays(db, seat.tripId), stops: await listStops(db, seat.tripId) }));
  return JSON.parse(await cachedInTurn(server, seat, seat.tripId + tripTag(seat), read));
}

/** A WebP picture of the day with this number, or null if it has no pins. */
export async function guestMap({ server, db }, seat, number, { language }) {
  const points = (await keptPinsByDay({ server, db }, seat))[number - 1];
  if (!points?.length) return null;
  const [{ t }, tiles] = [await wordingFor(language), await tileCoverage(server)];
  const map = { points, ...MAP_SIZE, credit: t('map.credit'), format: 'webp' };
  return cachedInTurn(server, seat, JSON.stringify([map, tiles.version]), () => mapPicture(server, map));
}
