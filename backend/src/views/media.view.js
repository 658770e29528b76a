import REFUSALS from '../../../domain/i18n/en/refusals.js';
import { phrase } from '../../../domain/messages.js';
import { pick } from '../http/respond.js';

const PHOTO_FIELDS = ['id', 'ownerId', 'tripId', 'stopId', 'remoteKey', 'width', 'height', 'takenAt'];
const REEL_FIELDS = ['id', 'ownerId', 'tripId', 'state', 'progress', 'error', 'createdAt'];

/** The server holds only photos that are backed up; the other states exist on the phone. */
export const presentPhoto = (photo) => ({ ...pick(photo, PHOTO_FIELDS), backupState: 'backed_up' });

export const presentReel = (reel) => ({
  ...pick(reel, REEL_FIELDS),
  // An earlier version stored the sentence itself.
  ...(reel.error in REFUSALS && { error: REFUSALS[reel.error], errorPhrase: phrase(reel.error) }),
  photoIds: JSON.parse(reel.storyboard).slides.map((slide) => slide.photoId),
  videoKey: reel.state === 'ready' ? reel.mediaKey : null,
});
