import { toInstant } from '../../../../domain/dates.js';
import { oncePerChain } from '../../../../domain/places/chains.js';
import { compareSuggestions } from '../../../../domain/places/venues.js';
import { rankByVisits } from '../../../../domain/places/visits.js';
import { findPlacesToSuggest } from '../../models/dining.js';
import { presentPlace } from '../../views/places.view.js';
import { travellerOf } from './marks.js';

/** The stored places of an area that are worth offering to the user of `area.userId`, best first. */
export async function suggestPlaces({ db, now }, area, limit) {
  const traveller = await travellerOf({ db, user: { id: area.userId }, at: toInstant(now()) });
  const found = (await findPlacesToSuggest(db, area, limit)).map((stored) => ({ stored, place: presentPlace(stored) }));
  const chosen = oncePerChain(rankByVisits(found, traveller)).slice(0, limit);
  chosen.sort((a, b) => compareSuggestions(a.place, b.place));
  return rankByVisits(chosen, traveller).map(({ stored }) => stored);
}
