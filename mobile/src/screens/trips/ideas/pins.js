import { distanceM, hasLocation } from '../../../../../domain/geo/points.js';
import { rankIdeas } from '../../../../../domain/trips/ideas.js';
import { i18n } from '../../../i18n';

// An imported list may hold places on other continents, and fitting those would shrink the trip to a dot.
const FARTHEST_FITTED_M = 100_000;

/**
 * Ideas as a map's hollow `choices`. Where they crowd, hearted ones keep their room. The map fits only those that are
 * around one of the `fittedCities`.
 */
export function ideaPins(ideas, fittedCities = []) {
  const isFitted = (idea) =>
    fittedCities.some((city) => !hasLocation(city) || distanceM(city, idea) <= FARTHEST_FITTED_M);
  return rankIdeas(ideas.filter(hasLocation)).map(({ id, lat, lng, type, title, placeId }) => ({
    ...{ id, lat, lng, type, title, placeId },
    label: i18n.t('ideas.pin', { title }),
    hollow: true,
    outlier: !isFitted({ lat, lng }),
  }));
}
