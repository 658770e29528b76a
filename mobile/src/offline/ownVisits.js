// The user's visit reports and marks. A change is saved on the phone, shown at once and sent when there is a signal.
// Each sets a whole value, so only a venue's latest change is kept, and sending it twice is harmless.
import { replaceEqualDeep } from '@tanstack/react-query';
import { api, sendAs } from '../api/client';
import { listAll } from '../api/listAll';
import { queryClient } from '../api/queryClient';
import { toast } from '../components/ui/Toast';
import { i18n } from '../i18n';
import { newId } from '../services/newId';
import { tabLock, watchOtherTabs } from '../services/otherTabs';
import { storage } from '../services/storage';
import { useConnection } from '../store/connection';
import { accountKey, useSession } from '../store/session';
import { NOTHING_OF_OWN, useOwnVisits } from '../store/visits';

const RETRY_MS = 10_000;
const REFRESH_MS = 5 * 60_000;
const PATHS = { reports: 'visit-report', marks: 'mark' };

// Unsent changes outlive a sign-out. The server's copy is a cache, and does not.
const changesPrefix = (userId) => accountKey(userId, 'visit:');
const changeKey = (userId, { list, venueId }) => `${changesPrefix(userId)}${list}:${venueId}`;
const copyKey = (userId) => accountKey(userId, 'cache:own-visits');

const isSignedIn = (userId) => useSession.getState().user?.id === userId;

const readCopy = async (userId) => JSON.parse(await storage.getItem(copyKey(userId))) ?? { marks: {}, reports: {} };

const writeCopy = (userId, copy) => isSignedIn(userId) && storage.setItem(copyKey(userId), JSON.stringify(copy));

async function readChanges(userId) {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(changesPrefix(userId)));
  return (await storage.multiGet(keys)).map(([, json]) => JSON.parse(json)).filter(Boolean);
}

function withValue(own, { list, venueId }, value) {
  const { [venueId]: _replaced, ...others } = own[list];
  return { ...own, [list]: value ? { ...others, [venueId]: value } : others };
}

function applyChange(own, change) {
  const { list, venueId, value, venue, newPlace, refusal } = change;
  if (!value || list === 'marks') return withValue(own, change, value);
  return withValue(own, change, { ...value, ...venue, venueId, newPlace, refusal, isUnsent: true });
}

// Reads and writes of storage take turns, so that finishing with one change never removes a newer one.
let lastTurn = Promise.resolve();

/** Runs `work`, and then shows what is stored. */
function update(userId, work = () => {}) {
  const turn = lastTurn.then(async () => {
    await work();
    const changes = await readChanges(userId);
    const own = { ...changes.reduce(applyChange, await readCopy(userId)), isLoaded: true, unsentCount: changes.length };
    if (isSignedIn(userId)) useOwnVisits.setState(replaceEqualDeep(useOwnVisits.getState(), own), true);
  });
  lastTurn = turn.catch(() => {});
  return turn;
}

/** Replaces a stored change with `next`, or removes it, unless the user has made a newer one meanwhile. */
async function replaceChange(userId, change, next) {
  const key = changeKey(userId, change);
  if (JSON.parse(await storage.getItem(key))?.id !== change.id) return;
  await (next ? storage.setItem(key, JSON.stringify(next)) : storage.removeItem(key));
}

/** Gives the value as the server has stored it. */
async function send({ list, venueId, value, newPlace }) {
  const { token } = useSession.getState();
  const url = `/places/${venueId}/${PATHS[list]}`;
  // A "New spot" alert would tell the trip's members the minute of the report,
  // and could advertise a place that made someone ill.
  const submission = { ...newPlace, id: venueId, announce: false };
  if (newPlace) await sendAs(token, { method: 'post', url: '/places', data: submission });
  if (!value) return sendAs(token, { method: 'delete', url }).then(() => null);
  const { data } = await sendAs(token, { method: 'put', url, data: list === 'marks' ? { mark: value } : value });
  return list === 'marks' ? value : data;
}

const isRefusal = ({ status }) => status >= 400 && status < 500 && status !== 401 && status !== 429;

/** A refused report stays on the phone with the reason, for its author to correct or delete. */
async function takeRefusal(userId, change, { status, message }) {
  const isKept = change.list === 'reports' && change.value;
  await update(userId, () => replaceChange(userId, change, isKept && { ...change, refusal: message }));
  const wasGoneAlready = status === 404 && !change.value;
  if (!wasGoneAlready) toast(i18n.t('visits.refused', { name: change.venue.placeName, reason: message }));
}

/** Resolves to whether the change is dealt with. */
async function deliver(userId, change) {
  let stored;
  try {
    stored = await send(change);
  } catch (error) {
    if (isRefusal(error)) await takeRefusal(userId, change, error);
    return isRefusal(error);
  }
  await update(userId, async () => {
    await writeCopy(userId, withValue(await readCopy(userId), change, stored));
    await replaceChange(userId, change, null);
  });
  // Any list may show the counts or leave the place out. A guide is slow to fetch, and holds no marks.
  queryClient.invalidateQueries({ predicate: ({ queryKey }) => change.list === 'reports' || queryKey[0] !== 'dining' });
  return true;
}

async function refreshCopy(userId) {
  const [marks, reports] = await Promise.all([api.get('/me/place-marks'), listAll('/me/visit-reports')]);
  const copy = { marks, reports: Object.fromEntries(reports.map((report) => [report.venueId, report])) };
  await update(userId, () => writeCopy(userId, copy));
}

/** Resolves to whether nothing is left to send. */
async function sendAll(userId) {
  let isDone = true;
  for (const change of await readChanges(userId))
    if (!change.refusal && isSignedIn(userId)) isDone = (await deliver(userId, change)) && isDone;
  if (isSignedIn(userId)) await refreshCopy(userId);
  return isDone;
}

let sendSoon = () => {};

/** Shows the account's marks and reports, and keeps them in step with the server. Gives a function that stops it. */
export function keepOwnVisits(userId) {
  // A phone has no tabs, and so no lock.
  const inOneTab = tabLock(changesPrefix(userId)) ?? ((work) => work());
  let [timer, lastRun, isStopped] = [undefined, update(userId).catch(console.warn), false];
  function run() {
    lastRun = lastRun.then(async () => {
      if (isStopped) return;
      const isDone = await inOneTab(() => sendAll(userId)).catch(() => false);
      clearTimeout(timer);
      if (!isStopped) timer = setTimeout(run, isDone ? REFRESH_MS : RETRY_MS);
    });
  }
  sendSoon = run;
  run();

  const stopWatching = [
    useConnection.subscribe(({ offline }) => offline || run()),
    ...[changesPrefix(userId), copyKey(userId)].map((prefix) => watchOtherTabs(prefix, () => update(userId))),
  ];
  return () => {
    isStopped = true;
    clearTimeout(timer);
    for (const stop of stopWatching) stop();
    useOwnVisits.setState(NOTHING_OF_OWN, true);
  };
}

async function saveChange({ venueId, placeName, lat, lng }, fields) {
  const userId = useSession.getState().user.id;
  const change = { ...fields, id: newId(), venueId, venue: { placeName, lat, lng } };
  await update(userId, () => storage.setItem(changeKey(userId, change), JSON.stringify(change)));
  sendSoon();
}

// These resolve once the change is on the phone's disk. A `venue` is `{ venueId, placeName, lat, lng }`.

/** `mark` is null to remove it. */
export const markVenue = (venue, mark) => saveChange(venue, { list: 'marks', value: mark });

/** `report` is null to delete it. For a venue that is not listed, `newPlace` is submitted first, under its id. */
export const reportVisit = (venue, report, newPlace) => saveChange(venue, { list: 'reports', value: report, newPlace });
