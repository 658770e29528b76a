import { newWishlistCity } from '../../../domain/schemas/alerts.js';
import * as wishlist from '../controllers/wishlist.controller.js';
import { del, get, post } from '../http/serveRoute.js';

export default [
  get('/wishlist', wishlist.list, { summary: 'The cities that you follow, each with `eventCount` and `nextEvent`.' }),
  post('/wishlist', wishlist.follow, {
    summary: 'Follow a city. Following it again changes nothing.',
    body: newWishlistCity,
    status: 201,
  }),
  del('/wishlist/:id', wishlist.unfollow, { summary: 'Stop following a city.' }),
];
