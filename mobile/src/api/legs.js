import { useMemo } from 'react';
import { legsOf } from '../../../domain/geo.js';
import { stopsByDay } from '../../../domain/ordering.js';

/** Each leg, by the id of the stop that it leads to. */
export const useLegs = (days, stops) =>
  useMemo(
    () =>
      new Map(
        [...stopsByDay(days, stops).values()].flatMap(legsOf).map((leg) => [leg.to.id, { ...leg, available: false }]),
      ),
    [days, stops],
  );
