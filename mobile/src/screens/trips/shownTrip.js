// The open trip and its legs are in contexts, so that a change renders only the components that read them.
import { createContext, useContext } from 'react';

export const ShownTrip = createContext(null);

export const useShownTrip = () => useContext(ShownTrip);

/** The result of `useLegs`. */
export const Legs = createContext(null);

export const useShownLegs = () => useContext(Legs);
