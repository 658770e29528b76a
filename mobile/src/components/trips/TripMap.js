import { useMemo } from 'react';
import { hasLocation } from '../../../../domain/geo/points.js';
import { stopsByDay } from '../../../../domain/trips/ordering.js';
import { useTranslation } from '../../i18n';
import { MapView } from '../../map/MapView';
import { warningText } from './StopWarning';

const pointOf = ({ lat, lng }) => [lat, lng];

function markOf(state) {
  if (!state?.warning) return undefined;
  return state.isOff ? 'off' : 'warning';
}

/**
 * Numbered pins joined in order, for one day or with `dayId` null for all. `stateOf(stop)` gives a stop's state from
 * `stopState`, if its pin should show warnings. Other props are MapView's.
 */
export function TripMap({ days, stops, legs, dayId, destination, stateOf, ...map }) {
  const { t } = useTranslation();
  const { pins, lines } = useMemo(() => {
    const grouped = stopsByDay(days, stops);
    // Each day numbers its stops from 1, so among several days a pin says which is its own.
    const mixesDays = !dayId && stops.some((stop) => stop.dayId !== stops[0].dayId);
    const titleOn = (number, title) => (mixesDays ? t('trips.map.onDay', { number, title }) : title);
    const pinsOf = (day, d) =>
      grouped.get(day.id).map((stop, i) => {
        const { id, lat, lng, type } = stop;
        const state = stateOf?.(stop);
        const title = [titleOn(d + 1, stop.title), state && warningText(state)].filter(Boolean).join('. ');
        return { id, lat, lng, type, title, label: String(i + 1), mark: markOf(state) };
      });
    const located = days.flatMap((day, d) => (!dayId || day.id === dayId ? pinsOf(day, d) : [])).filter(hasLocation);
    const joined = located.map((pin) => legs.get(pin.id)).filter(Boolean);
    return {
      pins: located,
      lines: joined.map((leg) => ({
        id: leg.to.id,
        points: leg.points ?? [pointOf(leg.from), pointOf(leg.to)],
        dashed: !leg.available,
      })),
    };
  }, [days, stops, legs, dayId, stateOf, t]);

  const center = hasLocation(destination) ? { lat: destination.lat, lng: destination.lng, zoom: 12 } : undefined;
  // Another member's new stop should not move the map under the reader, so only the day and the first pin refit it.
  return (
    <MapView
      pins={pins}
      lines={lines}
      center={center}
      fitKey={`${dayId} ${pins.length > 0}`}
      accessibilityLabel={t('trips.map.label')}
      {...map}
    />
  );
}
