// Through these, an edit or an arriving route draws only the parts of the screen that show it.
import { createContext, useContext } from 'react';

export const ShownTrip = createContext(null);

export const useShownTrip = () => useContext(ShownTrip);

/** The result of `useLegs`. */
export const Legs = createContext(null);

export const useShownLegs = () => useContext(Legs);
