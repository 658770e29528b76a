import { useEffect, useState } from 'react';
import { deviceDate } from '../../../../domain/dates.js';
import { DEFAULT_SEARCH_RADIUS_KM, MAX_SEARCH_RADIUS_KM } from '../../../../domain/explore.js';
import { hasLocation, pointText } from '../../../../domain/geo.js';
import { currentPosition } from '../../services/location';
import { useUser } from '../../store/session';
import { useCachedTrip, useTripCards } from '../../sync';

/** `kind` is here, city, home or map. The map refits when `fitKey` changes. */
const areaAround = (kind, { lat, lng }, fields) => ({
  kind,
  lat,
  lng,
  radiusKm: DEFAULT_SEARCH_RADIUS_KM,
  fitKey: pointText({ lat, lng }),
  ...fields,
});

export const cityArea = (city) => areaAround('city', city, { name: city.name, cityId: city.id });

/** What the map shows now. It keeps the `fitKey` of the area before, so the map stays where the user put it. */
export const mapArea = (view, { fitKey }) =>
  areaAround('map', view, { fitKey, radiusKm: Math.min(MAX_SEARCH_RADIUS_KM, Math.max(0.1, view.radiusM / 1000)) });

/** Where someone who has not searched yet is likely to want food: their next trip, or else home. */
export function useLikelyArea() {
  const user = useUser();
  const next = useTripCards().data?.find((card) => card.endDate >= deviceDate(new Date()));
  const trip = useCachedTrip(next?.id);
  const home = { lat: user?.homeLat, lng: user?.homeLng };
  if (hasLocation(trip)) return cityArea({ ...trip, id: trip.cityId, name: trip.destinationCity });
  return hasLocation(home) ? areaAround('home', home) : null;
}

/** The area that the user chose. It starts at their position if they have allowed that, and never asks by itself. */
export function useSearchArea() {
  const [area, setArea] = useState(null);
  const [isLocating, setLocating] = useState(true);

  useEffect(() => {
    currentPosition().then((position) => {
      if (position) setArea((chosen) => chosen ?? areaAround('here', position));
      setLocating(false);
    });
  }, []);

  /** Resolves to whether a position was found. */
  async function locate() {
    setLocating(true);
    const position = await currentPosition({ ask: true });
    if (position) setArea(areaAround('here', position));
    setLocating(false);
    return Boolean(position);
  }

  return { area, setArea, isLocating, locate };
}
