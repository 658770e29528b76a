import { needsWarningLine } from '../../../../domain/i18n/stopTexts.js';
import { Meta } from '../ui/Meta';
import { CalendarClock, CalendarX, ClockAlert, Flag, MapPin, TriangleAlert } from '../../theme/icons';
import { illnessText, warningText } from '../../i18n/stopTexts';

const ICONS = {
  cancelled: CalendarX,
  unlisted: CalendarX,
  removed: CalendarX,
  hidden: Flag,
  changed: CalendarClock,
  moved: MapPin,
  otherDay: CalendarClock,
  closed: ClockAlert,
  illness: TriangleAlert,
};

export const warningLook = (state) => ({
  icon: ICONS[state.warning],
  tone: state.isOff || state.warning === 'illness' ? 'danger' : 'warning',
});

/** An illness is told whatever else the stop warns of. */
export const IllnessLine = ({ state: { illMonth } }) =>
  illMonth ? <Meta {...warningLook({ warning: 'illness' })}>{illnessText(illMonth)}</Meta> : null;

export const StopWarning = ({ state }) => (
  <>
    {needsWarningLine(state) && state.warning !== 'illness' && (
      <Meta {...warningLook(state)}>{warningText(state)}</Meta>
    )}
    <IllnessLine state={state} />
  </>
);
