import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { loadLanguage } from '../i18n/language';
import { createPushChannel } from './pushChannel';
import { syncReminders } from './reminders';
import { readToken } from './secureToken';
import { storage } from './storage';
import { USER_KEY } from '../store/session';

const FETCH_ALERTS = 'fetch-alerts';
// The shortest that the systems allow. They may wait much longer.
const EVERY_MINUTES = 15;

// The system runs this with no screen mounted, so the session and the language are read from the phone's storage.
TaskManager.defineTask(FETCH_ALERTS, async () => {
  try {
    const [token, user] = await Promise.all([readToken(), storage.getItem(USER_KEY), loadLanguage()]);
    if (token && user) {
      const session = { token, userId: JSON.parse(user).id };
      await createPushChannel(session).drain();
      await syncReminders(session);
    }
    return BackgroundTask.BackgroundTaskResult.Success;
  } catch {
    return BackgroundTask.BackgroundTaskResult.Failed;
  }
});

export const startBackgroundAlerts = () =>
  BackgroundTask.registerTaskAsync(FETCH_ALERTS, { minimumInterval: EVERY_MINUTES });

export const stopBackgroundAlerts = () => BackgroundTask.unregisterTaskAsync(FETCH_ALERTS);
