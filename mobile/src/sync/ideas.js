import { LIMITS } from '../../../domain/limits.js';
import { mealInTrip } from '../../../domain/meals/guess.js';
import {
  findIdeaFor,
  ideaLimitProblem,
  knownFields,
  plannedFields,
  withoutDoubles,
} from '../../../domain/trips/ideas.js';
import { pick } from '../../../domain/trips/merging.js';
import { seenFields } from '../../../domain/trips/stopSource.js';
import { refusal } from './actions.js';

const bytesOf = (value) => new TextEncoder().encode(JSON.stringify(value)).length;

/** What only ideas have. Editing, deleting and restoring one are the `edits` of a stop. */
export function ideaActions({ edit, enqueue, edits, viewOf, newId }) {
  function read(tripId, list, id) {
    const trip = viewOf(tripId);
    const record = trip?.[list].find((other) => other.id === id);
    if (!record) throw refusal(list === 'ideas' ? 'idea_gone' : 'stop_gone');
    return { trip, record };
  }

  /** Gives a function that moves it back, with the fields that the move changed. */
  async function move(tripId, record, changes) {
    await edits.editStop(tripId, record.id, changes);
    return () => edits.editStop(tripId, record.id, pick(record, [...Object.keys(changes), 'orderIndex', 'meal']));
  }

  const actions = {
    /**
     * Adds those of `wanted` that the trip does not have yet, as one edit, and gives their ids. Each may have the
     * `place`, `event` or `truckStop` that it links to.
     */
    async addIdeas(tripId, wanted) {
      let ids = [];
      await edit('addIdeas', tripId, newId(), (trip) => {
        const fresh = withoutDoubles(trip ? [...trip.ideas, ...trip.stops] : [], wanted);
        if (fresh.length === 0) return null;
        const problem = ideaLimitProblem((trip?.ideas.length ?? 0) + fresh.length);
        if (problem) throw new Error(problem);
        const ideas = fresh.map(({ place, event, truckStop, ...fields }) => ({
          fields: { ...knownFields(fields), ...seenFields({ event, truckStop }), id: newId() },
          place,
          event,
          truckStop,
        }));
        // The server refuses a larger request, and Android could not read the edit back from its storage.
        if (bytesOf(ideas) > LIMITS.ideasBatchKb * 1000) throw refusal('ideas_too_long');
        ids = ideas.map(({ fields }) => fields.id);
        return { ideas, title: ideas[0].fields.title };
      });
      return ids;
    },

    /** Makes an idea a stop. `changes` has the `dayId`, and any `time`, `meal` or other field. Gives its Undo. */
    async planIdea(tripId, ideaId, changes) {
      const { trip, record: idea } = read(tripId, 'ideas', ideaId);
      const planned = { ...idea, orderIndex: undefined, meal: idea.meal ?? undefined, ...changes };
      return move(tripId, idea, { ...changes, meal: mealInTrip(trip, planned, trip.places[idea.placeId]) });
    },

    /**
     * Adds a stop to `fields.dayId`. The idea with `fields.id`, or for the same place, moves from there, with its note and link.
     * Gives the stop's `id` and an `undo`.
     */
    async addToDay(tripId, fields, linked) {
      const trip = viewOf(tripId);
      const idea = trip && findIdeaFor(trip, fields);
      if (idea) return { id: idea.id, undo: await actions.planIdea(tripId, idea.id, plannedFields(idea, fields)) };
      if (fields.id) throw refusal('idea_gone');
      const id = await edits.addStop(tripId, fields, linked);
      return { id, undo: () => edits.deleteStop(tripId, id) };
    },

    /** Gives its Undo. */
    moveToIdeas: async (tripId, stopId) => move(tripId, read(tripId, 'stops', stopId).record, { dayId: null }),

    heartIdea: (tripId, ideaId, isHearted) => enqueue('heartIdea', tripId, ideaId, () => ({ isHearted })),
  };
  return actions;
}
