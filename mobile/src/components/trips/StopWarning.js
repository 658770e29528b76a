import { Meta } from '../ui/Meta';
import { CalendarClock, CalendarX, ClockAlert, Flag, MapPin, TriangleAlert } from '../../theme/icons';
import { i18n } from '../../i18n';
import { timesText } from '../../i18n/format';
import { illnessText } from '../../i18n/visitText';

const ICONS = {
  cancelled: CalendarX,
  removed: CalendarX,
  hidden: Flag,
  changed: CalendarClock,
  moved: MapPin,
  otherDay: CalendarClock,
  closed: ClockAlert,
  illness: TriangleAlert,
};

function changesText({ source, renamed, retimed, where }) {
  return [
    renamed && i18n.t('meals.change.called', { title: source.title }),
    retimed && timesText(source),
    where &&
      (where.address ? i18n.t('meals.change.at', { address: where.address }) : i18n.t('meals.change.atAnotherPin')),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** The sentence for the `warning` of a state from `stopState`, or null. Screens and exports all use these words. */
export function warningText(state) {
  const { warning, sourceKind, sourceStatus, time } = state;
  if (!warning) return null;
  if (warning === 'illness') return illnessText(state.illMonth);
  if (warning === 'closed' && sourceKind !== 'truck')
    return time ? i18n.t('meals.hours.closedAt', { time }) : i18n.t('meals.hours.closedAllDay');
  const subject = sourceStatus || warning === 'closed' ? sourceKind : 'place';
  return i18n.t(`meals.warnings.${subject}.${warning}`, {
    changes: (warning === 'changed' || warning === 'moved') && changesText(state),
    when: sourceKind === 'truck' && !state.source.hidden && timesText(state.source),
  });
}

export const warningLook = (state) => ({
  icon: ICONS[state.warning],
  tone: state.isOff || state.warning === 'illness' ? 'danger' : 'warning',
});

/** The badge of a hidden place or truck says that it is hidden, so its warning needs no line of its own. */
export const needsWarningLine = ({ warning, claim }) =>
  Boolean(warning) && !(claim?.hidden && (warning === 'hidden' || warning === 'removed'));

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
