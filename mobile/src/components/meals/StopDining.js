import { isFoodStop } from '../../../../domain/trips/stopState.js';
import { Groceries, PlanB } from './NearStop';
import { VenueCheck } from './VenueCheck';

/** `onDone` closes the stop's sheet. */
export function StopDining(props) {
  const isFood = isFoodStop(props.stop);
  return (
    <>
      {isFood && <VenueCheck {...props} />}
      {isFood && <PlanB {...props} />}
      {props.stop.type === 'lodging' && <Groceries {...props} />}
    </>
  );
}
