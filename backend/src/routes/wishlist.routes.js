import { newWishlistCity } from '../../../domain/schemas/alerts.js';
import * as wishlist from '../controllers/wishlist.controller.js';

export default [
  {
    method: 'get',
    path: '/wishlist',
    summary: 'The cities that you follow, each with `eventCount` and `nextEvent`.',
    handler: wishlist.list,
  },
  {
    method: 'post',
    path: '/wishlist',
    summary: 'Follow a city. Following it again changes nothing.',
    body: newWishlistCity,
    status: 201,
    handler: wishlist.follow,
  },
  { method: 'delete', path: '/wishlist/:id', summary: 'Stop following a city.', handler: wishlist.unfollow },
];
