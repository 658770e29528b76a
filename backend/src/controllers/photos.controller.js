import { randomUUID } from 'node:crypto';
import { planInForce } from '../../../domain/accounts/plans.js';
import { canDeletePhoto, isSharedTrip, PHOTO_LIMITS } from '../../../domain/media/photos.js';
import { newPhotoInput } from '../../../domain/schemas/media.js';
import { phrase } from '../../../domain/messages.js';
import {
  ApiError,
  forbidden,
  idTaken,
  invalidField,
  limitReached,
  needsPlus,
  notFound,
  parseInput,
} from '../http/errors.js';
import { sendMediaFile } from '../http/respond.js';
import { authorizeTrip } from '../middleware/tripAccess.js';
import { withUpload } from '../middleware/uploads.js';
import { recordChange } from '../models/changes.js';
import {
  countPhotos,
  countPhotosOfUser,
  deletePhoto,
  findPhoto,
  insertPhoto,
  rememberDeletedPhoto,
  wasPhotoDeleted,
} from '../models/photos.js';
import { listMembers } from '../models/members.js';
import { findStop } from '../models/stops.js';
import { updateTrip } from '../models/trips.js';
import { photoFile, writeDurably } from '../services/media/files.js';
import { cleanImage } from '../services/media/images.js';
import { enqueueRemoval, withMediaKey } from '../services/media/storage.js';
import { presentPhoto } from '../views/media.view.js';

const SMALL_SIDE = 720;

function requirePlus({ user, now }) {
  if (planInForce(user, now) !== 'plus') throw needsPlus(phrase('backupNeedsPlus'));
}

/** Gives the stored photo if this upload repeats an earlier one, and otherwise refuses unless it may be stored. */
async function admit(context, { id, stopId }, { lock }) {
  await authorizeTrip(context, { action: 'edit', via: 'stops', id: () => stopId }, { lock });
  const { db, trip, user } = context;
  const existing = await findPhoto(db, id);
  if (existing?.ownerId === user.id && existing.tripId === trip.id) return existing;
  if (existing) throw idTaken();
  if (await wasPhotoDeleted(db, id)) throw new ApiError(409, 'photo_deleted', phrase('photoDeleted'));
  if ((await findStop(db, { id: stopId })).deletedAt)
    throw new ApiError(409, 'stop_deleted', phrase('photoStopDeleted'));
  requirePlus(context);
  if (!isSharedTrip(await listMembers(db, trip.id)))
    throw new ApiError(409, 'not_shared', phrase('backupNeedsCompany'));
  if ((await countPhotos(db, trip.id)) >= PHOTO_LIMITS.perTrip)
    throw limitReached(phrase('mostPhotosOnTrip', { max: PHOTO_LIMITS.perTrip }));
  if ((await countPhotosOfUser(db, user.id)) >= PHOTO_LIMITS.perAccount)
    throw limitReached(phrase('mostPhotos', { max: PHOTO_LIMITS.perAccount }));
  return undefined;
}

const wantsPhoto = (context) => async (fieldsSoFar) => {
  // A form may give its file first, and then only the plan can be checked beforehand.
  if (!fieldsSoFar.stopId) {
    requirePlus(context);
    return true;
  }
  return !(await admit(context, { id: randomUUID(), ...parseInput(newPhotoInput, fieldsSoFar) }, { lock: false }));
};

async function store(context, { id, stopId, takenAt }, upload) {
  const { server, db, trip, user } = context;
  const { data, info } = await cleanImage(upload.path, PHOTO_LIMITS.storedSide);
  const small = await cleanImage(upload.path, SMALL_SIDE);

  return withMediaKey(server, trip.id, async (remoteKey) => {
    const { width, height } = info;
    const photo = { id, ownerId: user.id, tripId: trip.id, stopId, remoteKey, width, height, takenAt };
    await writeDurably(photoFile(server, photo, 'full'), data);
    await writeDurably(photoFile(server, photo, 'small'), small.data);
    // The trip can have changed while the image was being read, so the checks run again under its lock.
    return db.transaction().execute(async (trx) => {
      const locked = { ...context, db: trx };
      const stored = (await admit(locked, photo, { lock: true })) ?? (await insertPhoto(trx, photo));
      if (!stored) throw idTaken();
      await recordChange(locked, 'photo_added', stored.id);
      return stored;
    });
  });
}

export const create = (context) =>
  withUpload(
    context,
    { schema: newPhotoInput, maxFiles: 1, wantsFile: wantsPhoto(context) },
    async (given, [upload]) => {
      const fields = { id: randomUUID(), takenAt: context.at, ...given };
      const existing = await admit(context, fields, { lock: false });
      if (existing) return presentPhoto(existing);
      if (!upload) throw invalidField('photo', 'Attach the photo as a file in a multipart form.');
      return presentPhoto(await store(context, fields, upload));
    },
  );

async function requirePhoto({ db, params }) {
  const photo = await findPhoto(db, params.id);
  if (!photo) throw notFound('photo');
  return photo;
}

export const show = async (context) => presentPhoto(await requirePhoto(context));

export async function sendFile(context) {
  const { server, res, query } = context;
  await sendMediaFile(res, photoFile(server, await requirePhoto(context), query.size), 'photo');
}

export async function remove(context) {
  const { db, trip, user } = context;
  const photo = await requirePhoto(context);
  if (!canDeletePhoto(photo, { userId: user.id, role: trip.role })) throw forbidden(phrase('notPhotoAuthor'));
  await deletePhoto(db, photo);
  // When the trip's owner deletes somebody else's backup, that person keeps their own copy.
  if (photo.ownerId === user.id) await rememberDeletedPhoto(db, photo, context.at);
  await enqueueRemoval(db, photo.tripId, photo.remoteKey);
}

export async function setCover({ db, trip, body: { photoId } }) {
  if (photoId && (await findPhoto(db, photoId))?.tripId !== trip.id)
    throw invalidField('photoId', 'The cover must be one of this trip’s backed-up photos.');
  await updateTrip(db, trip.id, { coverPhotoId: photoId });
  return { coverPhotoId: photoId };
}
