import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { levelsOf } from '../../../domain/community/copyCheck.js';
import { copiedStopFields, placeIdsOfSnapshot } from '../../../domain/community/publishing.js';
import { feedWordsOf, readTripSearch } from '../../../domain/community/search.js';
import { addDays } from '../../../domain/dates.js';
import { dateRange } from '../../../domain/schemas/trips.js';
import { pick } from '../../../domain/trips/merging.js';
import { newStop } from '../../../domain/trips/stops.js';
import { parseInput } from '../http/errors.js';
import { readCursor, toPage } from '../http/paging.js';
import { updateDay } from '../models/days.js';
import { searchFeed } from '../models/publicationFeed.js';
import { countCopy, findPlaceLevels } from '../models/publications.js';
import { insertStops } from '../models/stops.js';
import { updateTrip } from '../models/trips.js';
import { readAppPage, withLinkPreview } from '../services/community/linkPreview.js';
import { previewImage } from '../services/community/previewImage.js';
import { cityMeantBy } from '../services/search/gazetteer.js';
import { createTrip } from '../services/trips/creation.js';
import {
  findVisiblePublication,
  notPublished,
  presentCards,
  presentPublication,
  publicLink,
  requirePublication,
} from '../views/community.view.js';
import { loadTripView } from '../views/trips.view.js';
import { languageOf, wordingFor } from '../services/wording.js';

const cursorKey = (rank) => z.tuple([rank, z.int(), z.guid()]);
const CURSOR_KEYS = {
  newest: cursorKey(z.literal(0)),
  meals: cursorKey(z.int32()),
  copied: cursorKey(z.int32()),
  nearest: cursorKey(z.number().max(0)),
};

/** Trips are found by their city's English name, so "Roma" is searched as "Rome" when it finds nothing itself. */
async function inEnglishIfNeeded(db, search) {
  const city = search.words.length > 0 && cityMeantBy(search.words.join(' '));
  if (!city || String(feedWordsOf(city.name)) === String(search.words)) return search;
  const [match] = await searchFeed(db, { ...search, sort: 'newest', after: null, limit: 1 });
  return match ? search : { ...search, words: feedWordsOf(city.name) };
}

export async function list({ db, user, query }) {
  const after = readCursor(query.cursor, CURSOR_KEYS[query.sort]);
  if (query.q && feedWordsOf(query.q).length === 0) return { items: [], next: null };
  const search = { ...readTripSearch(query.q), ...query, after, limit: query.limit + 1, viewerId: user?.id };
  const rows = await searchFeed(db, await inEnglishIfNeeded(db, search));
  const { items, next } = toPage(rows, query.limit, (row) => [row.rank, row.publishedMs, row.id]);
  const ids = items.map((row) => row.id);
  return { items: await presentCards(db, ids), next };
}

export const show = async (context) => presentPublication(context, await requirePublication(context));

async function copyDays({ db, user, at }, { snapshot, places, t }, days) {
  const stops = [];
  for (const [d, { id: dayId, tripId }] of days.entries()) {
    const day = snapshot.days[d];
    if (day.note) await updateDay(db, dayId, { note: day.note });
    for (const [orderIndex, stop] of day.stops.entries()) {
      const fields = { ...copiedStopFields(stop, places, t), id: randomUUID(), tripId, dayId, orderIndex };
      stops.push(newStop(fields, { userId: user.id, at }));
    }
  }
  await insertStops(db, stops);
}

export async function copy(context) {
  const { t } = await wordingFor(languageOf(context.req));
  const { db, user, body } = context;
  const { id: publicationId, ownerId, snapshot, levels } = await requirePublication(context);
  const places = await findPlaceLevels(db, placeIdsOfSnapshot(snapshot));
  const fields = {
    ...pick(snapshot, ['title', 'destinationCity', 'cityId', 'note', 'travelMode']),
    dayCityIds: snapshot.days.map((day) => day.city?.id ?? null),
    // Only the places that are still shown, since `levels` also has those of stops that were masked later.
    copiedLevels: JSON.stringify(pick(levels ?? levelsOf(places), Object.keys(places))),
  };
  const range = parseInput(dateRange, { ...body, endDate: addDays(body.startDate, snapshot.days.length - 1) });

  const { id, days } = await createTrip(context, { id: body.id, ...fields, ...range });
  if (days) {
    await copyDays(context, { snapshot, places, t }, days);
    if (ownerId !== user.id) await countCopy(db, publicationId, user.id);
  }
  return loadTripView(db, id, 'owner');
}

export async function endCopyCheck({ db, trip }) {
  await updateTrip(db, trip.id, { copiedLevels: null });
}

/** A link that no longer leads anywhere still gets the app, which says so. */
export async function page(context) {
  const { db, params, res } = context;
  const html = await readAppPage();
  const publication = await findVisiblePublication(db, params.id);
  res.status(publication ? 200 : 404).set('Cache-Control', 'no-store');
  const wording = await wordingFor(languageOf(context.req));
  res.send(
    publication ? withLinkPreview(html, publication.snapshot, publicLink(context, publication.id), wording) : html,
  );
}

export async function sendPreviewImage({ server, db, params, req, res }) {
  res.set('Cache-Control', 'no-store');
  const publication = await findVisiblePublication(db, params.id);
  if (!publication) throw notPublished();
  const picture = await previewImage(server, publication.snapshot, req.ip);
  // Other sites show it in their previews of the link.
  res.set('Cross-Origin-Resource-Policy', 'cross-origin').type('png').send(picture);
}
