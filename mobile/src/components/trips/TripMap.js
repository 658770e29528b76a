import { useMemo, useState } from 'react';
import { hasLocation } from '../../../../domain/geo/points.js';
import { isJourney } from '../../../../domain/trips/journeys.js';
import { arrivalOf, endsOfDay } from '../../../../domain/trips/legs.js';
import { stopsByDay } from '../../../../domain/trips/ordering.js';
import { i18n, useTranslation } from '../../i18n';
import { warningText } from '../../i18n/stopTexts';
import { MapView } from '../../map/MapView';

const pointOf = ({ lat, lng }) => [lat, lng];

function markOf(state) {
  if (!state?.warning) return undefined;
  return state.isOff ? 'off' : 'warning';
}

const pinId = ({ id, isArrival }) => (isArrival ? `arrival ${id}` : id);

/** A pin for a stop or for a journey's arrival. Either leads to the stop `stopId`. */
function pinAt(spot) {
  const { id, lat, lng, type, mode, isArrival } = spot;
  const title = isArrival
    ? i18n.t(spot.title ? 'stays.journey.arrivalPin' : 'stays.journey.arrival', { title: spot.title })
    : spot.title;
  return { id: pinId(spot), stopId: id, lat, lng, type: (isJourney(spot) && mode) || type, title };
}

/** The far end of a flight would shrink the rest to a dot, so the fit leaves out a journey's end that no leg joins. */
function withOutliers(pins, journeys, legs) {
  const joined = new Set(legs.flatMap(({ from, to }) => [pinId(from), pinId(to)]));
  const isLoose = (pin) => !joined.has(pin.id) && journeys.some(({ id }) => id === pin.stopId);
  return pins.every(isLoose) ? pins : pins.map((pin) => (isLoose(pin) ? { ...pin, outlier: true } : pin));
}

function shapesOf({ days, stops, legs, dayId, stateOf }, t) {
  const grouped = stopsByDay(days, stops);
  // Each day numbers its stops from 1, so among several days a pin says which is its own.
  const mixesDays = !dayId && stops.some((stop) => stop.dayId !== stops[0].dayId);
  const titleOn = (number, title) => (mixesDays ? t('trips.map.onDay', { number, title }) : title);
  const pinsOf = (day, d) =>
    grouped.get(day.id).map((stop, i) => {
      const state = stateOf?.(stop);
      const title = [titleOn(d + 1, stop.title), state && warningText(state)].filter(Boolean).join('. ');
      return { ...pinAt(stop), title, label: String(i + 1), mark: markOf(state) };
    });
  const numbered = days.flatMap((day, d) => (!dayId || day.id === dayId ? pinsOf(day, d) : []));

  const isShown = (each) => !dayId || each.dayId === dayId;
  const journeys = stops.filter((stop) => isJourney(stop) && isShown(stop));
  const day = days.find(({ id }) => id === dayId);
  const { start, end } = day ? endsOfDay({ days, stops }, day) : {};
  // One day's map also shows where it starts and ends, though that stay or journey is a stop of an earlier day.
  const ends = [...new Set([start, end])].filter((spot) => spot && spot.dayId !== dayId);
  // Among all days, arrivals would only add to the crowd of pins on each city.
  const arrivals = day ? journeys.map(arrivalOf) : [];
  const pins = [...numbered, ...[...ends, ...arrivals].map(pinAt)].filter(hasLocation);

  const shownLegs = [...legs.values()].filter(isShown);
  return {
    pins: withOutliers(pins, journeys, shownLegs),
    lines: [
      ...shownLegs.map((leg) => ({ points: leg.points ?? [leg.from, leg.to].map(pointOf), dashed: !leg.available })),
      ...journeys
        .filter((stop) => hasLocation(stop) && hasLocation(stop.arrival))
        .map((stop) => ({ points: [stop, stop.arrival].map(pointOf), journey: true })),
    ],
  };
}

/**
 * Numbered pins joined in order, for one day or with `dayId` null for all. `stateOf(stop)` gives a stop's state from
 * `stopState`, if its pin should show warnings. `onPinPress` gets a stop's id. Other props are MapView's.
 */
export function TripMap({ days, stops, legs, dayId, destination, stateOf, selectedId, onPinPress, ...map }) {
  const { t } = useTranslation();
  const { pins, lines } = useMemo(
    () => shapesOf({ days, stops, legs, dayId, stateOf }, t),
    [days, stops, legs, dayId, stateOf, t],
  );

  // A journey has two pins, and the map must stay at the one that was tapped.
  const [pressedId, setPressedId] = useState(null);
  const selectedPins = pins.filter(({ stopId }) => stopId === selectedId);
  const selectedPin = selectedPins.find(({ id }) => id === pressedId) ?? selectedPins[0];
  function press(id) {
    setPressedId(id);
    const pin = pins.find((each) => each.id === id);
    if (pin) onPinPress?.(pin.stopId);
  }

  const center = hasLocation(destination) ? { lat: destination.lat, lng: destination.lng, zoom: 12 } : undefined;
  // Another member's new stop should not move the map under the reader, so only the day and the first pin refit it.
  return (
    <MapView
      pins={pins}
      lines={lines}
      center={center}
      groupTowns={!dayId && days.length > 1}
      selectedId={selectedPin?.id ?? selectedId}
      onPinPress={press}
      fitKey={`${dayId} ${pins.length > 0}`}
      accessibilityLabel={t('trips.map.label')}
      {...map}
    />
  );
}
