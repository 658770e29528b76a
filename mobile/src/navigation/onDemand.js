import { useEffect, useState } from 'react';
import { userWaitsFor } from '../api/linkTurns';
import { Loading } from '../components';

/**
 * A screen whose code is fetched when it first opens. React's `lazy` would keep the spinner up for 300 ms however soon
 * the code came, and would remember a failed fetch for good, so that no retry could open the screen.
 */
export function onDemand(load) {
  let fetched;
  return function LazyScreen(props) {
    const [{ Screen, error }, setResult] = useState({ Screen: fetched });
    useEffect(() => {
      if (Screen) return;
      userWaitsFor(load()).then(
        (module) => {
          fetched = module.default;
          setResult({ Screen: fetched });
        },
        (failure) => setResult({ error: failure }),
      );
    }, [Screen]);
    if (error) throw error;
    return Screen ? <Screen {...props} /> : <Loading />;
  };
}
