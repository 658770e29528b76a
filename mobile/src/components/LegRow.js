import Car from 'lucide-react-native/icons/car';
import MoveDown from 'lucide-react-native/icons/move-down';
import { t } from '../i18n';
import { durationText, kilometresText } from '../i18n/format';
import { Meta } from './Meta';

/** Only a routed time is shown as a time. */
function legText(leg) {
  if (leg.available) return t('trips.leg.routed', { time: durationText(leg.durationS), distance: kilometresText(leg.distanceM) });
  return t(leg.pending ? 'trips.leg.straight' : 'trips.leg.unavailable', { distance: kilometresText(leg.straightLineM) });
}

export const LegRow = ({ leg }) => (
  <Meta icon={leg.available ? Car : MoveDown} style={{ paddingLeft: 29, paddingBottom: 8 }}>{legText(leg)}</Meta>
);
