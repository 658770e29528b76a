import { Meta } from '../ui/Meta';
import { CalendarClock, CalendarX, ClockAlert, Flag, MapPin } from '../../theme/icons';
import { warningText } from './stopWords';

const ICONS = {
  cancelled: CalendarX,
  removed: CalendarX,
  hidden: Flag,
  changed: CalendarClock,
  moved: MapPin,
  otherDay: CalendarClock,
  closed: ClockAlert,
};

export const warningLook = (state) => ({ icon: ICONS[state.warning], tone: state.isOff ? 'danger' : 'warning' });

/** The badge of a hidden place or truck says that it is hidden, so its warning needs no line of its own. */
export const needsWarningLine = ({ warning, claim }) =>
  Boolean(warning) && !(claim?.hidden && (warning === 'hidden' || warning === 'removed'));

export const StopWarning = ({ state }) =>
  needsWarningLine(state) && <Meta {...warningLook(state)}>{warningText(state)}</Meta>;
