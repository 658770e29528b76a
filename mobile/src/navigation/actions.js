import { createNavigationContainerRef } from '@react-navigation/native';

/** For navigating from outside a screen, such as from a notification. */
export const navigationRef = createNavigationContainerRef();

/** A screen opened from a link has nothing behind it, so Back goes to the first screen. */
export function leaveScreen(navigation) {
  if (navigation.canGoBack()) navigation.goBack();
  else navigationRef.resetRoot({ routes: [{ name: navigationRef.getRootState().routeNames[0] }] });
}

/** Opens a trip with only the Trips list behind it. */
export const openTrip = (tripId, params) =>
  navigationRef.resetRoot({ index: 1, routes: [{ name: 'Tabs' }, { name: 'Trip', params: { tripId, ...params } }] });

/** For a cold start, when the screens may not be mounted yet. */
export function navigateWhenReady(name, params) {
  if (navigationRef.isReady()) return navigationRef.navigate(name, params);
  const stop = navigationRef.addListener('ready', () => {
    stop();
    navigationRef.navigate(name, params);
  });
}
