import { useEffect } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { userWaitsFor } from '../../api/linkTurns';

const RETRY_MS = 2000;

// A browser's gestures need no root.
export const AppGestureRoot = View;

const useLoaded = create(() => ({ parts: null }));
let isAsked = false;

const load = () =>
  userWaitsFor(import('./gestureParts')).then(
    (parts) => useLoaded.setState({ parts }),
    () => setTimeout(load, RETRY_MS),
  );

/** Null until they have been fetched. */
export function useGestureParts() {
  useEffect(() => {
    if (!isAsked) load();
    isAsked = true;
  }, []);
  return useLoaded(({ parts }) => parts);
}
