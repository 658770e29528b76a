export { listWishlist, insertWishlistCity, deleteWishlistCity } from './alertSettings.js';
