import { removeTripMedia, removeUnusedMedia } from '../services/media/storage.js';

export default [
  { kind: 'remove-trip-media', run: removeTripMedia },
  { kind: 'remove-media', run: removeUnusedMedia },
];
