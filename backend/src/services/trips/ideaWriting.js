// Adding ideas. Whatever happens to one afterwards is in stopWriting.js, since an idea is a stop with no day.
import { randomUUID } from 'node:crypto';
import {
  addsNoText,
  ideaLimitProblem,
  indexOfDoubles,
  knownFields,
  nextIdeaIndex,
} from '../../../../domain/trips/ideas.js';
import { idTaken, limitReached } from '../../http/errors.js';
import { recordChange, recordImport } from '../../models/changes.js';
import { findStops, insertStops, listIdeas } from '../../models/stops.js';
import { sourceDetails } from './stopDetails.js';
import { stopFromInput } from './stopWriting.js';

/**
 * Adds all of the ideas or none. A place that is already an idea, or one of the `planned` stops, is not added again
 * unless it comes with a new note or link. Gives, for each one asked for, the record that stands for it.
 */
export async function addIdeas(context, wanted, planned = []) {
  const { db, trip } = context;
  const ideas = await listIdeas(db, trip.id);
  const givenIds = wanted.flatMap(({ id }) => id ?? []);
  const stored = new Map((await findStops(db, givenIds)).map((stop) => [stop.id, stop]));
  if ([...stored.values()].some((stop) => stop.tripId !== trip.id)) throw idTaken();

  const doubles = indexOfDoubles([...ideas, ...planned]);
  const firstIndex = nextIdeaIndex(ideas);
  const added = [];
  async function add({ id = randomUUID(), ...fields }) {
    const position = { id, dayId: null, orderIndex: firstIndex + added.length, lastDate: null, deletedAt: null };
    const idea = await stopFromInput(context, { ...fields, ...(await sourceDetails(db, fields)), ...position });
    const double = doubles.find(idea).find((other) => addsNoText(idea, other));
    if (double) return double;
    added.push(idea);
    doubles.add(idea);
    stored.set(id, idea);
    return idea;
  }
  const records = [];
  for (const fields of wanted) records.push(stored.get(fields.id) ?? (await add(knownFields(fields))));

  const problem = ideaLimitProblem(ideas.length + added.length);
  if (problem) throw limitReached(problem);
  await insertStops(db, added);
  if (added.length === 1)
    await recordChange(context, 'stop_added', added[0].id, { title: added[0].title, isIdea: true });
  if (added.length > 1) await recordImport(context, added);
  return records;
}
