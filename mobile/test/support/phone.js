// Stand-ins for native modules, under the libraries' own JavaScript. Each refuses what its Swift or Kotlin refuses.
const { Platform } = require('react-native');

const mockPhone = {};
const mockIsAndroid = Platform.OS === 'android';
const mockPermission = () => ({ status: mockPhone.permission, granted: mockPhone.permission === 'granted' });

/** Only what lies in the project's own folders is on expo-file-system's in-memory disk. */
function mockRead(uri) {
  const file = new (require('expo-file-system').File)(uri);
  if (!file.exists) throw new Error(`Not allowed to read file under given URL: ${uri}`);
  return file.textSync();
}

jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => mockPhone.isExpoGo }));

jest.mock('expo-notifications/build/NotificationChannelManager', () => ({
  async setNotificationChannelAsync(id) {
    if (mockPhone.isExpoGo) throw new Error('null cannot be cast to non-null type NotificationsChannelsProvider');
    mockPhone.channels.add(id);
  },
}));

jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));

jest.mock('expo-notifications/build/NotificationPermissionsModule', () => ({
  getPermissionsAsync: async () => mockPermission(),
  async requestPermissionsAsync() {
    if (mockPhone.permission === 'undetermined') mockPhone.permission = 'granted';
    return mockPermission();
  },
}));

jest.mock('expo-notifications/build/PushTokenManager', () => ({
  addListener: () => ({ remove() {} }),
  async getDevicePushTokenAsync() {
    if (mockIsAndroid) throw new Error('Default FirebaseApp is not initialized');
    return 'apple-token';
  },
}));

jest.mock('expo-notifications/build/NotificationScheduler', () => ({
  async scheduleNotificationAsync(identifier, content, trigger) {
    const isLater = trigger?.type === 'date';
    // iOS cuts the moment to whole seconds, and turns it into an interval from now.
    if (isLater && !mockIsAndroid && Math.floor(trigger.timestamp / 1000) * 1000 <= Date.now())
      throw new Error('time interval must be greater than 0');
    if (!isLater && mockPhone.displayFails) throw new Error('Failed to schedule the notification');
    mockPhone[isLater ? 'waiting' : 'tray'].set(identifier, { identifier, content, trigger });
  },
  getAllScheduledNotificationsAsync: async () => [...mockPhone.waiting.values()],
  cancelScheduledNotificationAsync: async (id) => mockPhone.waiting.delete(id),
}));

jest.mock('expo-notifications/build/NotificationPresenterModule', () => ({
  dismissNotificationAsync: async (id) => mockPhone.tray.delete(id),
}));

jest.mock('react-native-view-shot', () => ({
  async captureRef(_view, { result }) {
    if (result === 'base64') return btoa('pixels');
    if (mockPhone.isExpoGo) return 'file:///host.exp.exponent/cache/ReactNative-snapshot-image.png';
    const { File, Paths } = require('expo-file-system');
    const file = new File(Paths.cache, 'ReactNative-snapshot-image.png');
    file.write('pixels');
    return file.uri;
  },
}));

jest.mock('expo-sharing/build/SharingNativeModule', () => ({
  shareAsync: async (uri) => mockPhone.shared.push([decodeURI(uri.split('/').at(-1)), mockRead(uri)]),
}));

// The package exports no way to this file.
jest.mock('../../../node_modules/expo-media-library/src/ExpoMediaLibrary', () => ({
  MediaType: {},
  SortBy: {},
  async requestPermissionsAsync(_writeOnly, kinds = []) {
    if (mockIsAndroid && mockPhone.isExpoGo && kinds.some((kind) => kind !== 'audio'))
      throw new Error('Expo Go can no longer provide full access to the media library');
    return { granted: true };
  },
  saveToLibraryAsync: async (uri) => mockPhone.library.push(mockRead(uri)),
}));

/** Starts afresh, as a release build or as Expo Go, and gives the phone's state. */
function resetPhone(settings) {
  const empty = { channels: new Set(), waiting: new Map(), tray: new Map(), shared: [], library: [] };
  return Object.assign(mockPhone, { permission: 'undetermined', displayFails: false }, empty, settings);
}

module.exports = { resetPhone };
