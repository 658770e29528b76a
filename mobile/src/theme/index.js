import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, useContext, useEffect } from 'react';
import { Appearance, StyleSheet, useColorScheme } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { PALETTES } from './tokens';

export * from './tokens';

const themeOf = (name) => ({
  name,
  dark: name === 'dark',
  colors: PALETTES[name],
  shadow: { boxShadow: `0 4px 14px ${PALETTES[name].shadow}` },
});
const THEMES = { light: themeOf('light'), dark: themeOf('dark') };

/** `choice` is system, light or dark. */
export const useThemeChoice = create(
  persist(() => ({ choice: 'system' }), { name: 'theme', storage: createJSONStorage(() => AsyncStorage) }),
);

const CurrentTheme = createContext(THEMES.light);

export function ThemeRoot({ children }) {
  const system = useColorScheme();
  const choice = useThemeChoice((state) => state.choice);
  // The keyboard and the system's dialogs follow the choice too. Browsers have no such call.
  useEffect(() => Appearance.setColorScheme?.(choice === 'system' ? 'unspecified' : choice), [choice]);
  return <CurrentTheme value={THEMES[choice] ?? THEMES[system] ?? THEMES.light}>{children}</CurrentTheme>;
}

export const useTheme = () => useContext(CurrentTheme);

/** Makes a hook for a component's styles, which are built once for each theme. */
export function themedStyles(build) {
  const sheets = {};
  const sheetFor = (theme) => (sheets[theme.name] ??= StyleSheet.create(build(theme)));
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
