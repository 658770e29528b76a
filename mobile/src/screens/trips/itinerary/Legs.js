import { createContext, useContext } from 'react';
import { LegRow } from '../../../components/LegRow';

/** The result of `useLegs`. Routes arrive after each edit, and through a context they draw only the lines that show them. */
export const Legs = createContext(new Map());

export function LegInto({ stopId }) {
  const leg = useContext(Legs).get(stopId);
  return leg ? <LegRow leg={leg} /> : null;
}
