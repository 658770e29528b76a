import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { distanceM, hasLocation } from '../../../../domain/geo/points.js';
import { reachKmFrom } from '../../../../domain/places/explore.js';
import { citiesOfDays, cityOfDay, routeOf } from '../../../../domain/trips/dayCity.js';
import { isJourney } from '../../../../domain/trips/journeys.js';
import { endsOfDay } from '../../../../domain/trips/legs.js';
import { can } from '../../../../domain/trips/members.js';
import { stopState } from '../../../../domain/trips/stopState.js';
import { stopFieldsFromPlace } from '../../../../domain/trips/stops.js';
import { useTripHours } from '../../api/meals';
import { Button, Card, Notice, Pill, Row, Text, toast } from '../../components';
import { PlaceRow } from '../../components/places/PlaceRow';
import { StopSummary } from '../../components/trips/StopSummary';
import { TripMap } from '../../components/trips/TripMap';
import { useLandmarks } from '../../hooks/useLandmarks';
import { usePinCautions } from '../../components/visits/usePinCautions';
import { useTranslation } from '../../i18n';
import { MapCard } from '../../map/SideBySide';
import { useUser } from '../../store/session';
import { space } from '../../theme';
import { Compass, Plus } from '../../theme/icons';
import { SightRow } from '../../components/places/ResultRow';
import { useShownLegs, useShownTrip } from './shownTrip';
import { AddChoiceButton } from './AddChoiceButton';
import { HeartButton } from './ideas/HeartButton';
import { IdeaSummary } from './ideas/IdeaSummary';
import { ideaPins } from './ideas/pins';
import { useNearby } from './nearby';
import { stopFieldsOf } from './venues';

const BUTTON_ROOM = 48;
// A map that spans a journey stacks each city's pins, and the top one must stay clear of the button.
const STACK_ROOM = 44;

/** Choosing a stop brings it into view. Another member's new stop must not move the map under the reader. */
function useSelectOwnNewStop(stops, onSelect) {
  const userId = useUser()?.id;
  const known = useRef(stops);
  useEffect(() => {
    const knownIds = new Set(known.current.map(({ id }) => id));
    known.current = stops;
    const added = stops.findLast((stop) => !knownIds.has(stop.id) && stop.updatedBy === userId && hasLocation(stop));
    if (added) onSelect(added.id);
  }, [stops, userId, onSelect]);
}

export function MapSegment({ dayId, fitsIdeas, selectedId, onSelect, onOpenStop }) {
  const { t } = useTranslation();
  const trip = useShownTrip();
  const legs = useShownLegs();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const [cardHeight, setCardHeight] = useState(0);
  const hours = useTripHours(trip.id);
  const withCaution = usePinCautions(trip.id);
  const stateOf = useCallback((stop) => stopState(trip, stop, hours), [trip, hours]);
  const day = trip.days.find(({ id }) => id === dayId);
  const isOnMap = (stop) =>
    !day || stop.dayId === dayId || Object.values(endsOfDay(trip, day)).some((end) => end?.id === stop.id);
  const selected = trip.stops.find((stop) => stop.id === selectedId && isOnMap(stop));
  useSelectOwnNewStop(trip.stops, onSelect);

  const hasJourney = trip.stops.some((stop) => isJourney(stop) && (!day || stop.dayId === dayId));
  const city = cityOfDay(trip, dayId);
  const idea = trip.ideas.find((each) => each.id === selectedId && hasLocation(each));
  const marked = useMemo(() => [...trip.stops, ...trip.ideas], [trip.stops, trip.ideas]);
  const areFitted = fitsIdeas || (!day && !trip.stops.some(hasLocation));
  const hollowPins = useMemo(() => ideaPins(trip.ideas, areFitted ? routeOf(trip) : []), [trip, areFitted]);
  const { landmarks, onViewChange } = useLandmarks(city, marked, reachKmFrom(city, city));
  const [showsNearby, setShowsNearby] = useState(false);
  const shownStops = [...trip.stops.filter(isOnMap), ...trip.ideas];
  const nearby = useNearby({ isOn: showsNearby, tripId: trip.id, shownStops, sights: landmarks });
  const [venueId, setVenueId] = useState(null);
  const venue = !selected && !idea && [...nearby.choices, ...landmarks].find(({ id }) => id === venueId);
  function choose({ stopId = null, id }) {
    onSelect(stopId);
    setVenueId(id);
  }
  function followView(view) {
    onViewChange(view);
    nearby.onViewChange(view);
  }

  const mayEdit = can(trip.role, 'edit');
  const addStop = () => navigation.navigate('AddStop', { tripId: trip.id, dayId: (day ?? trip.days[0]).id });

  function renderCard() {
    if (venue) return <VenueCard venue={venue} trip={trip} day={mayEdit && (day ?? dayNear(trip, venue))} />;
    if (idea)
      return (
        <Card testID="idea-card">
          <IdeaSummary
            trip={trip}
            idea={idea}
            onPress={() => onOpenStop(idea.id)}
            end={<HeartButton tripId={trip.id} idea={idea} />}
          />
        </Card>
      );
    if (!selected) return nearby.lack && <Notice message={t(`map.nearby.${nearby.lack}`)} />;
    return (
      <Card onPress={() => onOpenStop(selected.id)} testID="pin-card">
        <StopSummary stop={selected} state={stateOf(selected)} number={selected.orderIndex + 1} noteLines={1} />
      </Card>
    );
  }
  const card = renderCard();

  return (
    <>
      <TripMap
        days={trip.days}
        stops={trip.stops}
        legs={legs}
        dayId={dayId}
        destination={city}
        stateOf={stateOf}
        landmarks={showsNearby ? [] : landmarks}
        choices={[...hollowPins, ...nearby.choices].map(withCaution)}
        {...(areFitted && hollowPins.length > 0 && { fitKey: `${dayId} ideas` })}
        selectedId={(selected || idea || venue)?.id}
        onPinPress={(stopId) => choose({ stopId })}
        onLandmarkPress={({ id }) => choose({ id })}
        onChoicePress={(id) => choose(hollowPins.some((pin) => pin.id === id) ? { stopId: id } : { id })}
        onMapPress={() => choose({})}
        onViewChange={followView}
        insets={{
          top: BUTTON_ROOM + (hasJourney ? STACK_ROOM : 0),
          bottom: bottom + (card ? cardHeight + space.md : 0),
        }}
        style={StyleSheet.absoluteFill}
      />
      <Row wrap style={styles.tools}>
        {mayEdit && <Button small icon={Plus} title={t('trips.addStop.title')} onPress={addStop} />}
        <Pill
          role="checkbox"
          icon={Compass}
          title={t('map.nearby.title')}
          label={t('map.nearby.label')}
          selected={showsNearby}
          onPress={() => setShowsNearby(!showsNearby)}
        />
      </Row>
      {card ? (
        <MapCard bottom={bottom} onHeight={setCardHeight}>
          {card}
        </MapCard>
      ) : null}
    </>
  );
}

/** Among all days, a place goes to the first day that is spent in the city nearest to it. */
function dayNear(trip, point) {
  const distances = citiesOfDays(trip).map((city) => (hasLocation(city) ? distanceM(city, point) : Infinity));
  return trip.days[distances.indexOf(Math.min(...distances))];
}

/** A sight or a listed place that was tapped on the map. With a `day`, one more tap adds it there. */
function VenueCard({ venue, trip, day }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { place, listedNearby } = venue;
  const number = trip.days.indexOf(day) + 1;
  const fields = { ...(place ? stopFieldsFromPlace(place) : stopFieldsOf(venue)), dayId: day?.id };
  const onAdded = () => toast(t('trips.addStop.added', { title: fields.title, number }));
  const end = day && (
    <AddChoiceButton key={venue.id} tripId={trip.id} fields={fields} place={place} onAdded={onAdded} />
  );
  return (
    <Card testID={place ? 'place-card' : 'landmark-card'}>
      {day && <Text variant="kicker">{t('map.addToDay', { number })}</Text>}
      {place ? (
        <PlaceRow
          place={{ ...place, distanceM: undefined }}
          end={end}
          onPress={() => navigation.navigate('Place', { placeId: place.id, tripId: trip.id })}
        />
      ) : (
        <SightRow
          sight={{ ...venue, distanceM: undefined }}
          note={listedNearby > 0 ? t('search.sights.listed', { count: listedNearby }) : t('search.sights.noneListed')}
          end={end}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The map's own buttons are at the right.
  tools: { position: 'absolute', top: 12, left: 12, right: 60, pointerEvents: 'box-none' },
});
