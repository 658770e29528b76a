import Car from 'lucide-react-native/icons/car';
import MoveDown from 'lucide-react-native/icons/move-down';
import { memo } from 'react';
import { t } from '../i18n';
import { durationText, kilometresText } from '../i18n/format';
import { Meta } from './Meta';

/** Only a routed time is shown as a time. */
function legText(leg) {
  if (leg.available)
    return t('trips.leg.routed', { time: durationText(leg.durationS), distance: kilometresText(leg.distanceM) });
  return t(leg.pending ? 'trips.leg.straight' : 'trips.leg.unavailable', {
    distance: kilometresText(leg.straightLineM),
  });
}

const LegLine = memo(function LegLine({ routed, text }) {
  return (
    <Meta icon={routed ? Car : MoveDown} style={{ paddingLeft: 29, paddingBottom: 8 }}>
      {text}
    </Meta>
  );
});

export const LegRow = ({ leg }) => <LegLine routed={leg.available} text={legText(leg)} />;
