// The export's JSON files. Each goes through the view that the API uses, so it shows no more than the app does.
import { pick } from '../../../http/respond.js';
import * as own from '../../../models/accountExport.js';
import { findQuietHours, listWishlist } from '../../../models/alertSettings.js';
import { listInterests } from '../../../models/eventInterests.js';
import { listMutes } from '../../../models/mutes.js';
import { listMarkedPlaces, listMarks } from '../../../models/placeMarks.js';
import { listSavedPlaces } from '../../../models/savedPlaces.js';
import { listSavedTrips } from '../../../models/savedTrips.js';
import { findUser } from '../../../models/users.js';
import { listOwnVisitReports } from '../../../models/visitReports.js';
import { presentCards } from '../../../views/community.view.js';
import { presentEvent, presentEventInTrip } from '../../../views/events.view.js';
import { presentMute, presentOwnReport } from '../../../views/moderation.view.js';
import { presentPlaceTo, presentSavedPlace, presentTruckStop } from '../../../views/places.view.js';
import { presentUser } from '../../../views/users.view.js';
import { presentOwnVisitReport } from '../../../views/visits.view.js';
import { devicesOf } from '../devices.js';

// These lists are paged elsewhere, and an export wants the whole of each.
const ALL = 2 ** 31 - 1;
const BEFORE_EVERYTHING = '';

async function account(context) {
  const { db, user, now } = context;
  const { pushToken: _pushToken, ...profile } = presentUser(await findUser(db, user.id), now);
  const quietHours = await findQuietHours(db, user.id);
  return {
    ...profile,
    quietHours: quietHours ? pick(quietHours, ['start', 'end', 'timeZone']) : null,
    lastLocation: (await own.findLastLocation(db, user.id)) ?? null,
    devices: await devicesOf(context),
  };
}

const savedPlaces = async ({ db, user }) =>
  (await listSavedPlaces(db, user.id, { limit: ALL })).map(({ savedId, savedAt, ...place }) =>
    presentSavedPlace(user, { id: savedId, createdAt: savedAt }, place),
  );

async function savedTrips({ db, user }) {
  const saved = await listSavedTrips(db, user.id, { limit: ALL });
  const shownIds = saved.filter(({ hidden }) => !hidden).map(({ id }) => id);
  const titles = new Map((await presentCards(db, shownIds)).map(({ id, title }) => [id, title]));
  return saved.map(({ id, savedAt }) => ({ id, savedAt, title: titles.get(id) ?? null }));
}

const visitReports = async ({ db, user }) =>
  (await listOwnVisitReports(db, user.id, { limit: ALL })).map(presentOwnVisitReport);

async function marks({ db, user }) {
  const places = await listMarkedPlaces(db, user.id, ALL);
  const venues = new Map(places.map((place) => [place.id, pick(place, ['name', 'address', 'lat', 'lng'])]));
  return (await listMarks(db, user.id)).map((mark) => ({ ...mark, ...venues.get(mark.venueId) }));
}

const interests = async ({ db, user }) =>
  (await listInterests(db, user.id, BEFORE_EVERYTHING)).map((event) => ({
    ...presentEventInTrip(event),
    interestedAt: event.interestedAt,
  }));

const followedCities = async ({ db, user }) =>
  (await listWishlist(db, user.id)).map((city) =>
    pick(city, ['cityId', 'cityName', 'region', 'countryCode', 'lat', 'lng', 'createdAt']),
  );

async function submissions(context) {
  const { db, user } = context;
  return {
    places: (await own.listPlacesBy(db, user.id)).map((place) => presentPlaceTo(user, place)),
    events: (await own.listEventsBy(db, user.id)).map((event) => presentEvent(event, context)),
    truckStops: (await own.listTruckStopsBy(db, user.id)).map((truckStop) => presentTruckStop(truckStop, user)),
  };
}

const reports = async ({ db, user }) =>
  (await own.listReportsBy(db, user.id)).map((report) => presentOwnReport(report, report));

const hiddenContributors = async ({ db, user }) => (await listMutes(db, user.id, ALL)).map(presentMute);

export const RECORD_FILES = {
  'account.json': account,
  'saved-places.json': savedPlaces,
  'saved-trips.json': savedTrips,
  'visit-reports.json': visitReports,
  'marks.json': marks,
  'interests.json': interests,
  'followed-cities.json': followedCities,
  'submissions.json': submissions,
  'reports.json': reports,
  'hidden-contributors.json': hiddenContributors,
};
