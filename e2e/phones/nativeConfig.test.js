// What a release build would hold. Expo works it out from app.json with no SDK and no native project.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';
import { EXPO_ENV, toolPath } from '../../scripts/shell.js';

const introspected = execFileSync(
  process.execPath,
  [toolPath('expo', 'expo'), 'config', '--type', 'introspect', '--json'],
  { cwd: 'mobile', env: { ...process.env, ...EXPO_ENV, EXPO_PUBLIC_SERVER_URL: 'https://trips.example.org' } },
);
const { ios, android } = JSON.parse(introspected)._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;
const nameOf = (element) => element.$['android:name'];

test('iOS starts through a scene, which the iOS 27 SDK requires', () => {
  const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;
  assert.ok(UISceneConfigurations.UIWindowSceneSessionRoleApplication[0].UISceneDelegateClassName);
});

test('iOS has a text of the app’s own for each prompt, and no other prompt', () => {
  const prompts = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  assert.deepEqual(prompts.map(([key]) => key.replace(/^NS|UsageDescription$/g, '')).sort(), [
    'Calendars',
    'CalendarsFullAccess',
    'LocationWhenInUse',
    'Motion',
    'PhotoLibrary',
    'PhotoLibraryAdd',
  ]);
  for (const [key, words] of prompts) assert.doesNotMatch(words, /PRODUCT_NAME/, key);
});

test('iOS may run the alert task in the background, and nothing else', () => {
  assert.deepEqual(ios.infoPlist.UIBackgroundModes.toSorted(), ['fetch', 'processing']);
  assert.deepEqual(ios.infoPlist.BGTaskSchedulerPermittedIdentifiers, ['com.expo.modules.backgroundtask.processing']);
});

test('neither platform allows plain HTTP to the internet, and Android backs up no token or note', () => {
  assert.notEqual(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, true);
  assert.notEqual(application.$['android:usesCleartextTraffic'], 'true');
  assert.equal(application.$['android:allowBackup'], 'false');
});

test('Android asks for these permissions and no others', () => {
  const asked = manifest['uses-permission'].filter((permission) => permission.$['tools:node'] !== 'remove');
  assert.deepEqual(asked.map((permission) => nameOf(permission).split('.').at(-1)).sort(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'READ_CALENDAR',
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_VISUAL_USER_SELECTED',
    'VIBRATE',
    'WRITE_CALENDAR',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('both platforms open the app’s scheme and the server’s invite links', () => {
  assert.ok(ios.infoPlist.CFBundleURLTypes.some(({ CFBundleURLSchemes }) => CFBundleURLSchemes.includes('gftrips')));
  assert.deepEqual(ios.entitlements['com.apple.developer.associated-domains'], ['applinks:trips.example.org']);
  const links = application.activity[0]['intent-filter']
    .flatMap(({ data = [] }) => data)
    .map(({ $ }) => `${$['android:scheme']}://${$['android:host'] ?? ''}${$['android:pathPrefix'] ?? ''}`);
  for (const link of ['gftrips://', 'https://trips.example.org/join']) assert.ok(links.includes(link), link);
});

test('Android has room for long trips', () => {
  assert.equal(android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB').value, '64');
});
