import { placeFactsIn } from '../../../domain/meals/diningGuide.js';
import { invitePath } from '../../../domain/trips/members.js';
import { ApiError, notFound } from '../http/errors.js';
import { clientHas, sendText, Serialized } from '../http/respond.js';
import { findGuestSeat, findMember, updateMember } from '../models/members.js';
import { endedPage, PAGE_POLICY } from '../services/guests/page.js';
import { guestMap, guestPage, pageVersion, readerOf } from '../services/guests/rendering.js';
import { visitsInTrip } from '../services/places/diningGuide.js';
import { guestColumns } from '../services/trips/seats.js';
import { wordingFor } from '../services/wording.js';
import { presentTripToGuest } from '../views/guests.view.js';
import { presentMemberWithLink } from '../views/members.view.js';
import { loadTripView } from '../views/trips.view.js';

export async function update(context) {
  const { db, params, body } = context;
  const seat = await findMember(db, params.id);
  if (seat?.state !== 'pending' || !seat.guestToken) throw notFound('guest link');
  const changes = guestColumns(seat, body);
  await updateMember(db, seat.id, changes);
  return presentMemberWithLink(context, { ...seat, ...changes });
}

/** The seat behind the link, if it still opens. The address is the secret, so it is kept from robots and referrers. */
function seatOf({ db, res, params }) {
  res.set({ 'X-Robots-Tag': 'noindex, nofollow', 'Referrer-Policy': 'no-referrer', 'Cache-Control': 'no-store' });
  return findGuestSeat(db, params.token);
}

async function requireSeat(context) {
  const seat = await seatOf(context);
  if (!seat) throw new ApiError(404, 'not_found', 'This link no longer works. Ask the trip’s owner for a new one.');
  return seat;
}

export async function show(context) {
  const { db, req, now, at } = context;
  const seat = await requireSeat(context);
  const etag = pageVersion(seat, null, now);
  if (clientHas(req, etag)) return new Serialized('', etag);
  const trip = await loadTripView(db, seat.tripId, seat.role);
  const facts = placeFactsIn({ nearby: [], visits: await visitsInTrip({ db, trip }) }, at.slice(0, 10));
  return new Serialized(JSON.stringify(presentTripToGuest(trip, seat, facts)), etag);
}

export async function sendPage(context) {
  const { req, res, now } = context;
  const [seat, reader] = [await seatOf(context), readerOf(req)];
  res.type('html').set('Content-Security-Policy', PAGE_POLICY);
  if (!seat) return sendText(req, res.status(404), endedPage(await wordingFor(reader.language)));
  const version = pageVersion(seat, reader, now);
  res.set('ETag', version);
  if (clientHas(req, version)) return res.status(304).end();
  return sendText(req, res, await guestPage(context, seat, reader));
}

export async function sendMap(context) {
  const { req, res, params } = context;
  const picture = await guestMap(context, await requireSeat(context), Number(params.day), readerOf(req));
  if (!picture) throw notFound('map');
  // The page's address for a map changes with what the map shows.
  res.type('webp').set('Cache-Control', 'private, max-age=3600').end(picture);
}

export async function join(context) {
  const seat = await seatOf(context);
  const ownPage = `/guest/${encodeURIComponent(context.params.token)}`;
  context.res.redirect(303, seat?.inviteCode ? invitePath(seat.inviteCode) : ownPage);
}
