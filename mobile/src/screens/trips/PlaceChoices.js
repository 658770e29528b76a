import { useNavigation } from '@react-navigation/native';
import { distanceM } from '../../../../domain/geo/points.js';
import { oncePerChain } from '../../../../domain/places/chains.js';
import { compareSuggestions } from '../../../../domain/places/venues.js';
import { rankByVisits } from '../../../../domain/places/visits.js';
import { usePlacesToAdd } from '../../api/search';
import { useDiningGuide } from '../../api/meals';
import { useSavedPlaces } from '../../api/places';
import { useTraveller } from '../../api/visits';
import { Card, Loaded, Placeholder, Text } from '../../components';
import { NoListings, SearchMapsButton } from '../../components/places/NoListings';
import { useTranslation } from '../../i18n';
import { Bookmark } from '../../theme/icons';

const MOST_SHOWN_OFFLINE = 20;
const FEW_LISTINGS = 10;

const withDistance = (place, near) => ({ ...place, distanceM: near && distanceM(near, place) });

const nearestFirst = (places, near) =>
  places.map((place) => withDistance(place, near)).sort((a, b) => a.distanceM - b.distanceM);

/** Chooses among the guide's places as the server would. */
function suggestOffline(places, near, traveller) {
  const options = nearestFirst(places, near).map((place) => ({ place }));
  const chosen = oncePerChain(rankByVisits(options, traveller)).slice(0, MOST_SHOWN_OFFLINE);
  chosen.sort((a, b) => compareSuggestions(a.place, b.place));
  return rankByVisits(chosen, traveller).map(({ place }) => place);
}

export function Suggestions({ tripId, near, date, plannedIds, renderPlace }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePlacesToAdd(near, date);
  const traveller = useTraveller();
  const { data: guide } = useDiningGuide(tripId);

  const isNew = (place) => !plannedIds.includes(place.id);
  // The server has not heard of a mark or a report that is still waiting to be sent.
  const offered = (places) =>
    rankByVisits(
      places.map((place) => ({ place })),
      traveller,
    ).map(({ place }) => place);
  const submit = {
    title: t('trips.addStop.submit'),
    onPress: () => navigation.navigate('SubmitPlace', { lat: near.lat, lng: near.lng }),
  };
  // The guide holds the places of every city of the trip.
  const isInReach = (place) => distanceM(near, place) <= near.reachKm * 1000;
  const kept = !query.data && query.error && guide?.nearby.filter(isInReach);
  if (kept?.length > 0) {
    return (
      <Card>
        <Text variant="kicker">{t('trips.addStop.kept')}</Text>
        {suggestOffline(kept.filter(isNew), near, traveller).map(renderPlace)}
      </Card>
    );
  }
  return (
    <Loaded query={query}>
      {({ items }) =>
        items.length > 0 ? (
          <Card>
            <Text variant="kicker">{t('trips.addStop.near', { name: near.name })}</Text>
            {offered(items.some(isNew) ? items.filter(isNew) : items).map((place) =>
              renderPlace(withDistance(place, near)),
            )}
            {items.length < FEW_LISTINGS && <SearchMapsButton small kind="soft" near={near} />}
          </Card>
        ) : (
          <NoListings near={near} name={near.name} action={submit} />
        )
      }
    </Loaded>
  );
}

export function SavedChoices({ near, renderPlace }) {
  const { t } = useTranslation();
  const query = useSavedPlaces();
  return (
    <Loaded query={query}>
      {(items) =>
        items.length > 0 ? (
          <Card>{nearestFirst(items, near).map(renderPlace)}</Card>
        ) : (
          <Placeholder
            icon={Bookmark}
            title={t('trips.addStop.noSavedTitle')}
            message={t('trips.addStop.noSavedMessage')}
          />
        )
      }
    </Loaded>
  );
}
