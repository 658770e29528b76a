import { createElement, lazy } from 'react';
import { userWaitsFor } from '../api/linkTurns';

const screens = new Map();
const failed = new Set();

/** A screen whose code is fetched when it first opens. */
export function onDemand(load) {
  const fetchCode = () =>
    userWaitsFor(load()).catch((error) => {
      failed.add(load);
      throw error;
    });
  return function Screen(props) {
    if (!screens.has(load)) screens.set(load, lazy(fetchCode));
    return createElement(screens.get(load), props);
  };
}

/** React remembers a failed fetch for good, so without this no retry could open the screen. */
export function forgetFailedScreens() {
  for (const load of failed) screens.delete(load);
  failed.clear();
}
