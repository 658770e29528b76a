import { openStatus } from '../../../../domain/places/openNow.js';
import { useLocalTime } from '../../hooks/useLocalTime';
import { i18n } from '../../i18n';
import { clockText } from '../../i18n/format';
import { Clock, ClockAlert } from '../../theme/icons';
import { Meta } from '../ui/Meta';

function statusText({ state, closesAt, closesSoon, opensAt }) {
  if (state === 'unknown' || state === 'unclear') return i18n.t(`meals.hours.${state}`);
  if (opensAt) return i18n.t('eatNow.status.opensAt', { time: clockText(opensAt) });
  if (state === 'closed') return i18n.t('eatNow.status.closed');
  if (!closesAt) return i18n.t('eatNow.status.open');
  return i18n.t(closesSoon ? 'eatNow.status.closesSoon' : 'eatNow.status.openUntil', { time: clockText(closesAt) });
}

/** A `status` from `openStatus`. */
export function OpenLine({ status }) {
  const warns = status.state === 'closed' || status.closesSoon;
  return (
    <Meta icon={warns ? ClockAlert : Clock} tone={warns ? 'warning' : status.state === 'open' ? 'action' : 'muted'}>
      {statusText(status)}
    </Meta>
  );
}

/** Whether a place with `hours` and a `timeZone` is open at this minute. */
export const OpenNowLine = ({ place }) => <OpenLine status={openStatus(place.hours, useLocalTime(place.timeZone))} />;
