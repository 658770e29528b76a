import { Serialized, toJson } from '../http/respond.js';
import { findVisiblePublication, notPublished, presentPublication } from '../views/community.view.js';
import { presentPreview } from '../views/publish.view.js';
import { loadTripView } from '../views/trips.view.js';
import { authorizeTrip } from './tripAccess.js';

async function withTripAccess(context, id, action) {
  const authorized = { ...context };
  await authorizeTrip(authorized, { action, id: () => id }, { lock: false });
  return authorized;
}

/**
 * The replies that hold a whole itinerary. A copy for every write could fill the disk, so only the id is stored,
 * and a repeat gets the record as it is by then, if the caller may still see it.
 */
const ITINERARIES = {
  trip: {
    idOf: (data) => data.role && data.id,
    reload: async (context, id) => loadTripView(context.db, id, (await withTripAccess(context, id, 'read')).trip.role),
  },
  preview: {
    idOf: (data, context) => data.choices && context.params.id,
    reload: async (context, id) => presentPreview(await withTripAccess(context, id, 'manage')),
  },
  publication: {
    idOf: (data) => data.id,
    async reload(context, id) {
      const publication = await findVisiblePublication(context.db, id, context.user);
      if (!publication) throw notPublished();
      return presentPublication(context, publication);
    },
  },
};

/** What to store of a write's reply, so that `replyFrom` can give it again. */
export function toStoredReply(context, data) {
  const reloadAs = data?.days && Object.keys(ITINERARIES).find((kind) => ITINERARIES[kind].idOf(data, context));
  if (!reloadAs) return { json: toJson(data), reloadAs: null };
  // How an edit fared cannot be read from the record later.
  const { unsaved, collided } = data;
  return { json: JSON.stringify({ recordId: ITINERARIES[reloadAs].idOf(data, context), unsaved, collided }), reloadAs };
}

export async function replyFrom(context, { json, reloadAs }) {
  if (!reloadAs) return new Serialized(json);
  const { recordId, ...outcome } = JSON.parse(json);
  return { ...(await ITINERARIES[reloadAs].reload(context, recordId)), ...outcome };
}
