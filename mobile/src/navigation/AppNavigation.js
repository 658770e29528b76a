import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { View } from 'react-native';
import { serverUrl } from '../services/serverAddress';
import { SignedInWork } from './SignedInWork';
import { CrashGuard } from '../components/ui/CrashGuard';
import { useTranslation } from '../i18n';
import { Disclaimer } from '../screens/auth/Disclaimer';
import { useUser } from '../store/session';
import { useTheme } from '../theme';
import { leaveScreen, navigationRef } from './actions';
import { ROUTES } from './routes';
import { TAB_ICONS, TabBar } from './TabBar';

const Screens = createNativeStackNavigator();
const BottomTabs = createBottomTabNavigator();

const TAB_ROUTES = Object.keys(TAB_ICONS).flatMap((name) => ROUTES.filter((route) => route.name === name));
const stackRoutes = (access) => ROUTES.filter((route) => !route.tab && route.access === access);
const pathsOf = (routes) =>
  Object.fromEntries(routes.map(({ name, path, parse, stringify }) => [name, { path, parse, stringify }]));

// iOS 26 goes back on a swipe anywhere, which would take over panning the map. The edge swipe stays.
const STACK_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const screenLayout = ({ children, navigation }) => (
  <CrashGuard onLeave={() => leaveScreen(navigation)}>{children}</CrashGuard>
);

const Tabs = () => (
  <BottomTabs.Navigator
    screenOptions={{ headerShown: false }}
    screenLayout={screenLayout}
    tabBar={(props) => <TabBar {...props} />}
  >
    {TAB_ROUTES.map(({ name, component }) => (
      <BottomTabs.Screen key={name} name={name} component={component} />
    ))}
  </BottomTabs.Navigator>
);

const SIGNED_IN = [{ name: 'Tabs', component: Tabs }, ...stackRoutes(undefined), ...stackRoutes('public')];
const SIGNED_OUT = [...stackRoutes('signedOut'), ...stackRoutes('public')];

const linkingFor = (routes) => ({
  prefixes: ['gftrips://', serverUrl].filter(Boolean),
  config: {
    initialRouteName: routes[0].name,
    screens: { ...pathsOf(ROUTES.filter((route) => !route.tab)), Tabs: { screens: pathsOf(TAB_ROUTES) } },
  },
});

export function AppNavigation() {
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  const user = useUser();
  const routes = user ? SIGNED_IN : SIGNED_OUT;
  const linking = useMemo(() => linkingFor(routes), [routes]);
  const base = dark ? DarkTheme : DefaultTheme;
  const theme = useMemo(
    () => ({ ...base, colors: { ...base.colors, background: colors.page, primary: colors.action } }),
    [base, colors],
  );
  // The screens stay mounted under the disclaimer, so that an invite opened before registering is still there after it.
  const mustAccept = Boolean(user) && !user.disclaimerAcceptedAt;

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <View style={{ flex: 1, display: mustAccept ? 'none' : 'flex' }}>
        <Screens.Navigator screenOptions={STACK_OPTIONS} screenLayout={screenLayout}>
          {routes.map(({ name, component }) => (
            <Screens.Screen key={name} name={name} component={component} />
          ))}
        </Screens.Navigator>
      </View>
      {mustAccept && <Disclaimer />}
      {user && !mustAccept && <SignedInWork key={user.id} />}
    </NavigationContainer>
  );
}
