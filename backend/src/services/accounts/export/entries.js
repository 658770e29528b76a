// The files of an account's export, made one at a time as the download asks for them.
import { setImmediate as otherRequests } from 'node:timers/promises';
import { safeFileName } from '../../../../../domain/text.js';
import { pick } from '../../../http/respond.js';
import { listPhotosBy } from '../../../models/accountExport.js';
import { listPhotos } from '../../../models/photos.js';
import { findPublicationOfTrip } from '../../../models/publications.js';
import { listReels } from '../../../models/reels.js';
import { findMembership, listMemberships } from '../../../models/trips.js';
import { loadTripView } from '../../../views/trips.view.js';
import { photoFile, reelVideoFile } from '../../media/files.js';
import { visitsInTrip } from '../../places/diningGuide.js';
import { travellerOf } from '../../places/marks.js';
import { RECORD_FILES } from './records.js';
import { tripText } from './tripText.js';

// No invite's code or guest's link is among these, since whoever saw the file could use it.
const MEMBER_FIELDS = ['id', 'userId', 'displayName', 'label', 'role', 'state', 'invitedAt'];

const jsonEntry = (name, value) => ({ name, text: `${JSON.stringify(value, null, 2)}\n` });

const photoEntry = (server, folder, photo) => ({
  name: `${folder}/${photo.takenAt.slice(0, 10)}-${photo.id}.jpg`,
  file: photoFile(server, photo, 'full'),
});

/** The number keeps apart trips with one title, and the title can name no other folder. */
const folderOf = (trip, number) =>
  `trips/${String(number).padStart(3, '0')}-${trip.startDate}-${safeFileName(`${trip.title}.`).slice(0, -1)}`;

/** Access is read again for each trip, since a download can be long. A trip that has gone meanwhile gives nothing. */
async function readTrip({ db, user }, tripId) {
  const membership = await findMembership(db, { tripId, userId: user.id });
  if (!membership) return undefined;
  const trip = await loadTripView(db, tripId, membership.role);
  const publication = trip.role === 'owner' && (await findPublicationOfTrip(db, tripId));
  return {
    ...trip,
    members: trip.members.map((member) => pick(member, MEMBER_FIELDS)),
    publication: publication ? pick(publication, ['id', 'summary', 'tags', 'copyCount']) : null,
  };
}

async function* tripEntries(context, trip, folder, wording) {
  const { server, db, user } = context;
  yield jsonEntry(`${folder}/trip.json`, trip);
  const [visits, traveller] = [await visitsInTrip({ db, trip }), await travellerOf(context)];
  yield { name: `${folder}/trip.txt`, text: await tripText({ trip, visits, traveller }, wording) };
  for (const photo of await listPhotos(db, trip.id)) yield photoEntry(server, `${folder}/photos`, photo);
  for (const reel of await listReels(db, trip.id))
    if (reel.ownerId === user.id && reel.state === 'ready')
      yield { name: `${folder}/reels/${reel.id}.mp4`, file: reelVideoFile(server, reel) };
}

/** Gives `{ name, text }` or `{ name, file }` for each file. */
export async function* exportEntries(context, wording) {
  const { server, db, user, at } = context;
  const { t, fullDate } = wording;
  const about = t('account.export.readMe', { date: fullDate(at.slice(0, 10)) });
  yield { name: 'README.txt', text: `${about}\n\n${t('common.gluten.notice')}\n` };
  for (const [name, read] of Object.entries(RECORD_FILES)) yield jsonEntry(name, await read(context));

  const memberships = await listMemberships(db, { userId: user.id });
  const written = new Set();
  for (const { id } of memberships.toSorted((a, b) => a.startDate.localeCompare(b.startDate))) {
    await otherRequests();
    const trip = await readTrip(context, id);
    if (!trip) continue;
    written.add(id);
    yield* tripEntries(context, trip, folderOf(trip, written.size), wording);
  }
  for (const photo of await listPhotosBy(db, user.id))
    if (!written.has(photo.tripId)) yield photoEntry(server, 'photos-from-trips-you-left', photo);
}
