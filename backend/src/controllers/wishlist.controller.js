import { randomUUID } from 'node:crypto';
import { ALERT_RULES } from '../../../domain/events/alerts.js';
import { phrase } from '../../../domain/messages.js';
import { idTaken, invalidField, limitReached, notFound } from '../http/errors.js';
import { lockUsers } from '../models/alerts.js';
import { countUpcomingEvents, listUpcomingEvents } from '../models/events.js';
import { deleteWishlistCity, insertWishlistCity, listWishlist } from '../models/alertSettings.js';
import { areaOfFollowedCity } from '../services/events/locality.js';
import { findCity } from '../services/search/gazetteer.js';
import { presentFollowedCity } from '../views/alerts.view.js';

async function withEvents(context, followed) {
  const { db, user, at } = context;
  const search = { userId: user.id, at, area: areaOfFollowedCity(followed), dates: 'next' };
  const [next] = await listUpcomingEvents(db, { ...search, limit: 1 });
  return presentFollowedCity(context, followed, next ? await countUpcomingEvents(db, search) : 0, next);
}

export async function list(context) {
  const items = [];
  for (const followed of await listWishlist(context.db, context.user.id))
    items.push(await withEvents(context, followed));
  return { items, next: null };
}

export async function follow(context) {
  const { db, user, body, at } = context;
  const city = findCity(body.cityId);
  if (!city) throw invalidField('cityId', phrase('unknownCity'));

  await lockUsers(db, [user.id]);
  const wishlist = await listWishlist(db, user.id);
  const existing = wishlist.find(({ cityId }) => cityId === city.id);
  if (existing) return withEvents(context, existing);
  if (wishlist.length >= ALERT_RULES.wishlistCities)
    throw limitReached(phrase('mostFollowed', { max: ALERT_RULES.wishlistCities }));

  const { id: cityId, name: cityName, region, countryCode, lat, lng } = city;
  const fields = { cityId, cityName, region, countryCode, lat, lng };
  const followed = await insertWishlistCity(db, {
    id: body.id ?? randomUUID(),
    userId: user.id,
    ...fields,
    createdAt: at,
  });
  if (!followed) throw idTaken();
  return withEvents(context, followed);
}

export async function unfollow({ db, user, params }) {
  if (!(await deleteWishlistCity(db, user.id, params.id))) throw notFound('followed city');
}
