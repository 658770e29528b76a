import { TripAccess } from '../components/sync/TripAccess';
import auth from '../screens/auth/routes';
import trips from '../screens/trips/routes';
import members from '../screens/members/routes';
import account from '../screens/account/routes';
import alerts from '../screens/alerts/routes';
import explore from '../screens/explore/routes';
import moderation from '../screens/moderation/routes';
import community from '../screens/community/routes';
import media from '../screens/media/routes';
import meals from '../screens/meals/routes';
import calendar from '../screens/calendar/routes';
import { onDemand } from './onDemand';

/** Every screen under a trip's address, and every form that edits a trip, follows the user's access to that trip. */
function componentOf({ path, tripForm, load, component: Screen = onDemand(load) }) {
  if (!tripForm && !path.startsWith('trips/:tripId')) return Screen;
  return function TripScreen(props) {
    const tripId = props.route.params?.tripId;
    return (
      <TripAccess key={tripId} tripId={tripId} isForm={tripForm}>
        <Screen {...props} />
      </TripAccess>
    );
  };
}

/**
 * Each area lists `{ name, path, load, tab?, access?, tripForm? }`. `access` is `public` (anyone) or `signedOut`;
 * the default is signed in.
 */
export const ROUTES = [auth, trips, members, account, alerts, explore, moderation, community, media, meals, calendar]
  .flat()
  .map((route) => ({ ...route, component: componentOf(route) }));
