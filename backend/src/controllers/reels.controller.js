import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { PHOTO_LIMITS, reelStoryboard } from '../../../domain/media/photos.js';
import { newReelInput } from '../../../domain/schemas/media.js';
import { phrase } from '../../../domain/messages.js';
import { ApiError, idTaken, invalidField, notFound, parseInput } from '../http/errors.js';
import { sendMediaFile } from '../http/respond.js';
import { authorizeTrip } from '../middleware/tripAccess.js';
import { withUpload } from '../middleware/uploads.js';
import { enqueueJob } from '../models/jobs.js';
import { deleteReel, findReel, insertReel, listReels, listReelsOfUser } from '../models/reels.js';
import { photoFile, reelSourceFolder, reelVideoFile, writeDurably } from '../services/media/files.js';
import { cleanImage } from '../services/media/images.js';
import { FRAME } from '../services/media/reelSlides.js';
import { enqueueRemoval, withMediaKey } from '../services/media/storage.js';
import { presentReel } from '../views/media.view.js';
import { loadTripView } from '../views/trips.view.js';
import { languageOf, wordingFor } from '../services/wording.js';

const photoMissing = () => invalidField('photoIds', phrase('reelPhotoGone'));

/** Each chosen photo with its stop and a way to read its bytes. */
function choosePhotos(server, trip, { photoIds, stopIds = {} }, uploads) {
  return photoIds.map((id) => {
    const stored = trip.photos.find((photo) => photo.id === id);
    const upload = uploads.find((file) => file.fieldname.toLowerCase() === id);
    if (!stored && !upload) throw photoMissing();
    const stop = trip.stops.find((candidate) => candidate.id === (stored?.stopId ?? stopIds[id]));
    if (!stop?.visited) throw invalidField('photoIds', phrase('reelNeedsVisited'));

    const read = stored
      ? () =>
          readFile(photoFile(server, stored, 'full')).catch((error) =>
            Promise.reject(error.code === 'ENOENT' ? photoMissing() : error),
          )
      : async () => (await cleanImage(upload.path, FRAME.height)).data;
    return { id, stop, read };
  });
}

const ownReels = async ({ db, trip, user }) =>
  (await listReels(db, trip.id)).filter((reel) => reel.ownerId === user.id);

/** Gives the stored reel if this request repeats an earlier one. */
async function admit(context, { id, tripId }, { lock }) {
  await authorizeTrip(context, { action: 'edit', id: () => tripId }, { lock });
  const existing = await findReel(context.db, id);
  if (existing && (existing.ownerId !== context.user.id || existing.tripId !== tripId)) throw idTaken();
  return existing;
}

const wantsPhoto = (context) => async (fieldsSoFar, name) => {
  for (const field of ['tripId', 'photoIds'])
    if (!fieldsSoFar[field]) throw invalidField(field, `${field} is required, and must come before the files.`);
  const { id = randomUUID(), tripId, photoIds } = parseInput(newReelInput, fieldsSoFar);
  return !(await admit(context, { id, tripId }, { lock: false })) && photoIds.includes(name.toLowerCase());
};

/** The reels that a new one pushes out: the caller's oldest on this trip, and their oldest of all. */
async function reelsToDrop({ db, trip, user }) {
  const all = await listReelsOfUser(db, user.id);
  const fromTrip = all.filter((reel) => reel.tripId === trip.id).slice(PHOTO_LIMITS.reelsPerTrip - 1);
  return [...fromTrip, ...all.filter((reel) => !fromTrip.includes(reel)).slice(PHOTO_LIMITS.reelsPerAccount - 1)];
}

async function queueReel(context, reel) {
  const { db } = context;
  const existing = await admit(context, reel, { lock: true });
  if (existing) return existing;
  for (const old of await reelsToDrop(context)) {
    await deleteReel(db, old.id);
    await enqueueRemoval(db, old.tripId, old.mediaKey);
  }
  const stored = await insertReel(db, reel);
  if (!stored) throw idTaken();
  await enqueueJob(db, 'render-reel', { reelId: reel.id });
  return stored;
}

export const create = (context) =>
  withUpload(
    context,
    { schema: newReelInput, maxFiles: PHOTO_LIMITS.perReel, wantsFile: wantsPhoto(context) },
    async (fields, uploads) => {
      const { server, db, user, at } = context;
      const { id = randomUUID(), tripId } = fields;
      const existing = await admit(context, { id, tripId }, { lock: false });
      if (existing) return presentReel(existing);

      const trip = await loadTripView(db, tripId, context.trip.role);
      const photos = choosePhotos(server, trip, fields, uploads);
      const storyboard = JSON.stringify(reelStoryboard(trip, photos, await wordingFor(languageOf(context.req))));
      return withMediaKey(server, tripId, async (mediaKey) => {
        const reel = { id, ownerId: user.id, tripId, mediaKey, storyboard, createdAt: at };
        for (const photo of photos)
          await writeDurably(path.join(reelSourceFolder(server, reel), `${photo.id}.jpg`), await photo.read());
        return presentReel(await db.transaction().execute((trx) => queueReel({ ...context, db: trx }, reel)));
      });
    },
  );

async function requireReel({ db, params }) {
  const reel = await findReel(db, params.id);
  if (!reel) throw notFound('reel');
  return reel;
}

export const show = async (context) => presentReel(await requireReel(context));

export async function list(context) {
  const { db, trip, query } = context;
  const reels = await (query.by === 'anyone' ? listReels(db, trip.id) : ownReels(context));
  return { items: reels.map(presentReel), next: null };
}

export async function sendVideo(context) {
  const reel = await requireReel(context);
  if (reel.state !== 'ready') throw new ApiError(409, 'not_ready', 'That reel has no video yet.');
  await sendMediaFile(context.res, reelVideoFile(context.server, reel), 'reel');
}
