import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { deviceDate } from '../../../../domain/dates.js';
import { distanceM, hasLocation, pointText } from '../../../../domain/geo/points.js';
import { DEFAULT_SEARCH_RADIUS_KM, MAX_SEARCH_RADIUS_KM } from '../../../../domain/places/explore.js';
import { whereAt } from '../../../../domain/trips/dayCity.js';
import { useMinute } from '../../hooks/useLocalTime';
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

/** An island or a region has a `radiusKm` of its own. */
export function areaOfCity(city) {
  const radiusKm = Math.min(MAX_SEARCH_RADIUS_KM, Math.max(DEFAULT_SEARCH_RADIUS_KM, city.radiusKm ?? 0));
  return areaAround('city', city, { name: city.name, cityId: city.id, radiusKm });
}

/** What the map shows now. It keeps the `fitKey` of the area before, so the map stays where the user put it. */
export const mapArea = (view, { fitKey }) =>
  areaAround('map', view, { fitKey, radiusKm: Math.min(MAX_SEARCH_RADIUS_KM, Math.max(0.1, view.radiusM / 1000)) });

/** Where someone who has not searched yet is likely to want food: today's or the first city of their next trip, or else home. */
export function useLikelyArea() {
  const user = useUser();
  const next = useTripCards().data?.find((card) => card.endDate >= deviceDate(new Date()));
  const trip = useCachedTrip(next?.id);
  const home = { lat: user?.homeLat, lng: user?.homeLng };
  const minute = useMinute();
  const city = trip && whereAt(trip, minute).city;
  if (hasLocation(city)) return areaOfCity(city);
  return hasLocation(home) ? areaAround('home', home) : null;
}

const SAME_AREA_M = 250;

const followedTo = (position) => (area) =>
  !area || (area.kind === 'here' && distanceM(area, position) > SAME_AREA_M) ? areaAround('here', position) : area;

/** The area that the user chose, or else their position, which is read again on each return. It never asks by itself. */
export function useSearchArea() {
  const [area, setArea] = useState(null);
  const [isLocating, setLocating] = useState(true);

  useFocusEffect(
    useCallback(() => {
      async function follow() {
        const position = await currentPosition();
        if (position) setArea(followedTo(position));
        setLocating(false);
      }
      follow();
      const waking = AppState.addEventListener('change', (state) => state === 'active' && follow());
      return () => waking.remove();
    }, []),
  );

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
