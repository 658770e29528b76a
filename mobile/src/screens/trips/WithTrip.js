import { useState } from 'react';
import { Loaded, Page } from '../../components';
import { useTrip } from '../../sync';

/** Gives a form its trip. If the trip is lost meanwhile, the form keeps the last copy, and with it what was typed. */
export function WithTrip({ tripId, children }) {
  const query = useTrip(tripId);
  const [last, setLast] = useState(query.data);
  if (query.data && query.data !== last) setLast(query.data);
  return last ? (
    children(last)
  ) : (
    <Page>
      <Loaded query={{ ...query, data: undefined }} />
    </Page>
  );
}
