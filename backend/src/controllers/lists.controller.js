import { mapFileOf } from '../../../domain/geo/writePlaces.js';
import { findDoubles, LIST_LIMITS } from '../../../domain/lists.js';
import { listInput } from '../../../domain/schemas/lists.js';
import { safeFileName } from '../../../domain/text.js';
import { invalidField } from '../http/errors.js';
import { limitListRows } from '../middleware/rateLimits.js';
import { withUpload } from '../middleware/uploads.js';
import { matchRows } from '../services/lists/matching.js';
import { readList } from '../services/lists/reading.js';
import { languageOf, wordingFor } from '../services/wording.js';
import { loadTripView } from '../views/trips.view.js';

const LIST_FILE = { noun: 'file', maxBytes: LIST_LIMITS.fileMb * 2 ** 20 };
// Reading costs time even when it gives no rows.
const ROWS_A_READ_COUNTS_AS = 20;

const rowsSent = (context) =>
  withUpload(
    context,
    { schema: listInput, kind: LIST_FILE, maxFiles: 1, wantsFile: () => true },
    ({ text }, [file]) => {
      if (!file && text === undefined) throw invalidField('text', 'Send the list as `text`, or as a multipart `file`.');
      return readList(context.server, file ? { file: { path: file.path, name: file.originalname } } : { text });
    },
  );

export async function read(context) {
  const { server, db, user } = context;
  await limitListRows(server, user.id, ROWS_A_READ_COUNTS_AS);
  const rows = await rowsSent(context);
  await limitListRows(server, user.id, rows.length);
  const trip = await loadTripView(db, context.trip.id, context.trip.role);
  const items = await matchRows(server, rows, { trip, userId: user.id });
  const doubles = findDoubles(trip, items);
  return { items: items.map((item, i) => ({ ...item, isDouble: doubles[i] })), next: null };
}

export const sendMapFile =
  (format) =>
  async ({ server, db, req, res, user, trip: { id, role } }) => {
    await limitListRows(server, user.id, ROWS_A_READ_COUNTS_AS);
    const trip = await loadTripView(db, id, role);
    await limitListRows(server, user.id, trip.stops.length + trip.ideas.length);
    const { name, mimeType, text } = mapFileOf(trip, format, await wordingFor(languageOf(req)));
    res.attachment(safeFileName(name)).type(mimeType).set('Cache-Control', 'private, no-store').end(text);
  };
