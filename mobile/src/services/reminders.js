// Reminders need no push vendor: the phone schedules them itself, and puts them right each time it reads the list.
import { newsSince, stateOf } from '../../../domain/events/reminders.js';
import { sendAs } from '../api/client';
import { i18n } from '../i18n';
import { alertDetail } from '../i18n/alertText';
import { serverNow } from '../store/connection';
import { accountKey } from '../store/session';
import { listScheduled, mayNotify, scheduleNotification, showNotification, takeBackNotification } from './notifier';
import { storage } from './storage';

// iOS keeps only 64 waiting notifications. The rest are scheduled as these go off.
const MOST_SCHEDULED = 50;

const reminderId = (event) => `reminder ${event.id}`;

const detailOf = (event) => alertDetail({ ...event, where: event.venueName || event.cityName });

/** Opened like an alert about the event. */
const dataOf = ({ id }) => ({ id, kind: 'event', refId: id });

const reminderOf = (event) => ({
  id: reminderId(event),
  title: i18n.t('feeds.reminder.tomorrow', { title: event.title }),
  body: detailOf(event),
  data: dataOf(event),
  atMs: Date.parse(event.remindAt),
});

const isSame = (a, b) => ['id', 'title', 'body', 'atMs'].every((name) => a[name] === b[name]);

async function correctReminders(events) {
  const withReminder = (await mayNotify()) ? events.filter((event) => event.remindAt).map(reminderOf) : [];
  const wanted = withReminder.filter(({ atMs }) => atMs > serverNow()).slice(0, MOST_SCHEDULED);
  const scheduled = await listScheduled();
  // One that is due but still waiting stays, since Android may deliver it late.
  for (const old of scheduled) if (!withReminder.some((each) => isSame(each, old))) await takeBackNotification(old.id);
  for (const reminder of wanted)
    if (!scheduled.some((each) => isSame(each, reminder))) await scheduleNotification(reminder);
}

/** Shows each change since the phone last looked, once. A reminder that has already gone off leaves the tray. */
async function announceChanges(events, { userId, isQuiet }) {
  const key = accountKey(userId, 'cache:interest-states');
  const before = JSON.parse(await storage.getItem(key)) ?? {};
  const after = {};
  for (const event of events) {
    const news = newsSince(before[event.id], event);
    // During quiet hours the old state is kept, so that it is still news when they end.
    after[event.id] = news && isQuiet ? before[event.id] : stateOf(event);
    if (!news || isQuiet || !(await mayNotify())) continue;
    await takeBackNotification(reminderId(event));
    await showNotification({
      id: `change ${event.id}`,
      title: i18n.t(`feeds.reminder.${news}`, { title: event.title }),
      body: event.title ? detailOf(event) : i18n.t('feeds.reminder.takenBack'),
      data: dataOf(event),
    });
  }
  if (JSON.stringify(after) !== JSON.stringify(before)) await storage.setItem(key, JSON.stringify(after));
}

async function sync({ token, userId }) {
  const { items, isQuiet } = (await sendAs(token, { method: 'get', url: '/me/interests' })).data;
  await announceChanges(items, { userId, isQuiet });
  await correctReminders(items);
  return items.length;
}

let lastSync = Promise.resolve();

/** Gives the number of events in the list. Runs take turns, so that an older list never undoes a newer one. */
export function syncReminders(session) {
  const run = () => sync(session);
  return (lastSync = lastSync.then(run, run));
}
