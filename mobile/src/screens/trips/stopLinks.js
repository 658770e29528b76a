// Where the sheet of a stop or an idea leads.
import { Linking } from 'react-native';
import { hasLocation } from '../../../../domain/geo/points.js';
import { ListRow, toastError } from '../../components';
import { i18n, useTranslation } from '../../i18n';
import { openInMapsApp } from '../../services/otherApps';
import { Info, Link, Map as MapIcon, Navigation, Ticket, Truck } from '../../theme/icons';

const siteOf = (link) => link.replace(/^https?:\/\/(www\.)?([^/?#]*).*/i, '$2');

export function StopLink({ stop: { link } }) {
  const { t } = useTranslation();
  if (!link) return null;
  return (
    <ListRow
      icon={Link}
      title={t('meals.openLink', { site: siteOf(link) })}
      onPress={() => Linking.openURL(link).catch(toastError)}
    />
  );
}

/** Actions for an ActionGrid. `open(screen, params)` gives a handler that closes the sheet and goes there. */
export function venueActions({ trip, stop, state, open, onShowOnMap }) {
  const action = (key, icon, onPress) => ({ title: i18n.t(key), icon, onPress });
  const place = trip.places[stop.placeId];
  const where = state.where ?? stop;
  return [
    place && action('trips.stop.placeDetails', Info, open('Place', { placeId: place.id, tripId: trip.id })),
    stop.eventId && action('trips.stop.eventDetails', Ticket, open('Event', { eventId: stop.eventId })),
    stop.truckStopId && action('meals.truckDetails', Truck, open('TruckStop', { truckStopId: stop.truckStopId })),
    hasLocation(stop) && action('trips.stop.showOnMap', MapIcon, onShowOnMap),
    (hasLocation(where) || where.address) &&
      action('trips.stop.openInMaps', Navigation, () => openInMapsApp(where, stop.title).catch(toastError)),
  ].filter(Boolean);
}
