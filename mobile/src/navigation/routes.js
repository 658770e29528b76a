import { TripAccess } from '../components/sync/TripAccess';
import SignInScreen from '../screens/auth/SignInScreen';
import JoinScreen from '../screens/members/JoinScreen';
import { TripsScreen } from '../screens/trips/TripsScreen';
import { onDemand } from './onDemand';

/** Lets a param that is an object survive in a web address. */
const asJson = (name) => ({ parse: { [name]: JSON.parse }, stringify: { [name]: JSON.stringify } });
const POINT = { lat: Number, lng: Number };

const accessScreen = (name) => () => import('../screens/auth/access').then((screens) => ({ default: screens[name] }));

/**
 * Every screen of the app. `access` is `public` (anyone) or `signedOut`; the default is signed in. The screens at which
 * most visits start come with the app, which saves a round trip. The rest load on first use.
 */
const TABLE = [
  { name: 'SignIn', path: 'sign-in', access: 'signedOut', component: SignInScreen },
  { name: 'Register', path: 'register', access: 'signedOut', load: () => import('../screens/auth/RegisterScreen') },
  { name: 'Recover', path: 'forgot-password', access: 'signedOut', load: accessScreen('RecoverScreen') },
  { name: 'ResetPassword', path: 'reset-password/:token', access: 'public', load: accessScreen('ResetPasswordScreen') },

  { name: 'Trips', path: '', tab: true, component: TripsScreen },
  { name: 'Trip', path: 'trips/:tripId', load: () => import('../screens/trips/TripScreen') },
  {
    name: 'TripEditor',
    path: 'trip-editor',
    tripForm: true,
    ...asJson('firstStop'),
    load: () => import('../screens/trips/TripEditorScreen'),
  },
  { name: 'AddStop', path: 'trips/:tripId/add', tripForm: true, load: () => import('../screens/trips/AddStopScreen') },
  {
    name: 'StopEditor',
    path: 'trips/:tripId/stop',
    tripForm: true,
    load: () => import('../screens/trips/StopEditorScreen'),
  },
  {
    name: 'IdeaEditor',
    path: 'trips/:tripId/idea',
    tripForm: true,
    load: () => import('../screens/trips/ideas/IdeaEditorScreen'),
  },
  {
    name: 'NoteEditor',
    path: 'trips/:tripId/note',
    tripForm: true,
    load: () => import('../screens/trips/NoteEditorScreen'),
  },
  {
    name: 'Draft',
    path: 'trips/:tripId/draft',
    tripForm: true,
    load: () => import('../screens/trips/draft/DraftScreen'),
  },
  { name: 'DayCity', path: 'trips/:tripId/city', tripForm: true, load: () => import('../screens/trips/DayCityScreen') },
  {
    name: 'AddToTrip',
    path: 'add-to-trip',
    ...asJson('stops'),
    load: () => import('../screens/trips/AddToTripScreen'),
  },
  { name: 'SharedLink', path: 'share', access: 'public', load: () => import('../screens/trips/SharedLinkScreen') },
  { name: 'DiningCard', path: 'trips/:tripId/dining-card', load: () => import('../screens/trips/DiningCardScreen') },
  {
    name: 'IdeaImport',
    path: 'trips/:tripId/import',
    tripForm: true,
    load: () => import('../screens/trips/lists/IdeaImportScreen'),
  },
  {
    name: 'CalendarImport',
    path: 'trips/:tripId/calendar',
    load: () => import('../screens/trips/calendar/CalendarImportScreen'),
  },

  { name: 'Members', path: 'trips/:tripId/members', load: () => import('../screens/members/MembersScreen') },
  { name: 'History', path: 'trips/:tripId/history', load: () => import('../screens/members/HistoryScreen') },
  { name: 'Join', path: 'join/:code?', access: 'public', component: JoinScreen },

  { name: 'Profile', path: 'profile', tab: true, load: () => import('../screens/account/ProfileScreen') },
  { name: 'Paywall', path: 'plus', load: () => import('../screens/account/PaywallScreen') },
  { name: 'ChangeName', path: 'profile/name', load: () => import('../screens/account/ChangeNameScreen') },
  { name: 'Diners', path: 'profile/who-is-eating', load: () => import('../screens/account/DinersScreen') },
  { name: 'ChangePassword', path: 'profile/password', load: () => import('../screens/account/ChangePasswordScreen') },
  { name: 'ChangeEmail', path: 'profile/email', load: accessScreen('ChangeEmailScreen') },
  { name: 'RecoveryCode', path: 'profile/recovery-code', load: accessScreen('RecoveryCodeScreen') },
  { name: 'Devices', path: 'profile/devices', load: accessScreen('DevicesScreen') },
  { name: 'DownloadData', path: 'profile/download', load: accessScreen('DownloadDataScreen') },
  { name: 'Credits', path: 'profile/credits', load: () => import('../screens/account/CreditsScreen') },
  { name: 'DeleteAccount', path: 'delete-account', load: () => import('../screens/account/DeleteAccountScreen') },

  { name: 'Alerts', path: 'alerts', tab: true, load: () => import('../screens/alerts/AlertsScreen') },
  { name: 'AlertSettings', path: 'alert-settings', load: () => import('../screens/alerts/AlertSettingsScreen') },
  { name: 'FollowCity', path: 'follow', load: () => import('../screens/alerts/FollowCityScreen') },
  { name: 'City', path: 'cities/:cityId', load: () => import('../screens/events/CityScreen') },
  { name: 'Interested', path: 'interested', load: () => import('../screens/events/InterestedScreen') },
  { name: 'Event', path: 'events/:eventId', access: 'public', load: () => import('../screens/events/EventScreen') },
  {
    name: 'EventEditor',
    path: 'event-editor',
    parse: POINT,
    load: () => import('../screens/events/EventEditorScreen'),
  },

  { name: 'Explore', path: 'explore', tab: true, load: () => import('../screens/explore/ExploreScreen') },
  { name: 'EatNow', path: 'eat-now', load: () => import('../screens/eatNow/EatNowScreen') },
  { name: 'Place', path: 'places/:placeId', load: () => import('../screens/explore/PlaceScreen') },
  { name: 'TruckStop', path: 'truck-stops/:truckStopId', load: () => import('../screens/explore/TruckStopScreen') },
  { name: 'VisitReport', path: 'visit-report', load: () => import('../screens/explore/VisitReportScreen') },
  { name: 'OwnVisits', path: 'profile/visits', load: () => import('../screens/account/OwnVisitsScreen') },
  { name: 'SavedPlaces', path: 'saved', load: () => import('../screens/explore/SavedPlacesScreen') },
  { name: 'SubmitPlace', path: 'submit', parse: POINT, load: () => import('../screens/explore/SubmitPlaceScreen') },

  { name: 'Report', path: 'report/:targetType/:targetId', load: () => import('../screens/moderation/ReportScreen') },
  {
    name: 'HiddenContributors',
    path: 'hidden-contributors',
    load: () => import('../screens/moderation/HiddenContributorsScreen'),
  },
  { name: 'Moderation', path: 'moderation', load: () => import('../screens/moderation/ModerationScreen') },
  {
    name: 'Suspensions',
    path: 'moderation/suspensions',
    load: () => import('../screens/moderation/SuspensionsScreen'),
  },

  { name: 'Community', path: 'community', load: () => import('../screens/community/CommunityScreen') },
  {
    name: 'CommunityTrip',
    path: 'community/:id',
    access: 'public',
    load: () => import('../screens/community/CommunityTripScreen'),
  },
  { name: 'SavedTrips', path: 'saved-trips', load: () => import('../screens/community/SavedTripsScreen') },
  {
    name: 'Publish',
    path: 'trips/:tripId/publish',
    tripForm: true,
    load: () => import('../screens/community/PublishScreen'),
  },

  { name: 'Photos', path: 'trips/:tripId/photos', load: () => import('../screens/media/PhotosScreen') },
  { name: 'Photo', path: 'trips/:tripId/photos/:photoId', load: () => import('../screens/media/PhotoScreen') },
  { name: 'KeptPhotos', path: 'kept-photos', load: () => import('../screens/media/KeptPhotosScreen') },
  { name: 'Poster', path: 'trips/:tripId/poster', load: () => import('../screens/media/PosterScreen') },
  { name: 'Reel', path: 'trips/:tripId/reel', load: () => import('../screens/media/ReelScreen') },
];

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

export const ROUTES = TABLE.map((route) => ({ ...route, component: componentOf(route) }));
