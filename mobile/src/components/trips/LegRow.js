import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { i18n } from '../../i18n';
import { distanceText, durationText, kilometresText } from '../../i18n/format';
import { Meta } from '../ui/Meta';
import { Car, MoveDown } from '../../theme/icons';

/** A leg with no route shows the straight-line distance, never a guessed time. */
function legText(leg) {
  if (leg.available) {
    // Two doors on a car-free street join the road at the same point.
    const distance = distanceText(Math.max(leg.distanceM, leg.straightLineM));
    return i18n.t('trips.leg.routed', { time: durationText(leg.durationS), distance });
  }
  return i18n.t(leg.pending ? 'trips.leg.straight' : 'trips.leg.unavailable', {
    distance: kilometresText(leg.straightLineM),
  });
}

// Every edit creates new leg objects for the whole trip, so legs are compared by content.
const looksSame = (a, b) =>
  ['available', 'pending', 'durationS', 'distanceM', 'straightLineM'].every((field) => a[field] === b[field]);

export const LegRow = memo(
  function LegRow({ leg }) {
    return (
      <Meta icon={leg.available ? Car : MoveDown} style={styles.leg}>
        {legText(leg)}
      </Meta>
    );
  },
  (before, after) => looksSame(before.leg, after.leg),
);

const styles = StyleSheet.create({ leg: { paddingLeft: 29, paddingBottom: 8 } });
