// Rules for importing a traveller's own list of places.
import { indexOfDoubles } from './trips/ideas.js';

export const LIST_LIMITS = { fileMb: 5, unpackedMb: 20, rows: 500 };

/** A row once the user has said which of its `choices` it is. It keeps the user's own name, note and link. */
export const withChoice = (row, { lat, lng, address, type, place }) => ({
  ...row,
  lat,
  lng,
  type,
  address: address || row.address,
  placeId: place?.id ?? null,
  place: place ?? null,
});

/** What `addIdeas` takes for a row. With no `choice`, an unsure row stays without a pin. */
export function ideaOfRow(row, choice) {
  const { title, type, placeId, place, lat, lng, address, note, link } = choice ? withChoice(row, choice) : row;
  return { title, type, placeId, place, lat, lng, address, note, link };
}

/** For each row, whether the trip has it already, as an idea or a stop, or an earlier row is the same place. */
export function findDoubles(trip, rows) {
  const [inTrip, earlier] = [indexOfDoubles([...trip.ideas, ...trip.stops]), indexOfDoubles([])];
  return rows.map((row) => {
    // An earlier import may have settled on one of an unsure row's choices, and kept the row's name for it.
    const wasChosen = (choice) => inTrip.find(withChoice(row, choice)).some(({ title }) => title === row.title);
    const isDouble = earlier.find(row).length > 0 || inTrip.find(row).length > 0 || row.choices.some(wasChosen);
    earlier.add(row);
    return isDouble;
  });
}
