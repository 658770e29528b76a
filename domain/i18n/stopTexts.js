// How the facts of a stop are worded, for the app's screens and for what the server writes.
import { hoursState, spansAsPosted } from '../places/openingHours.js';
import { reportTotal } from '../places/visits.js';
import { isJourney } from '../trips/journeys.js';
import { isStay } from '../trips/stays.js';

const dotted = (...parts) => parts.filter(Boolean).join(' · ');

function kickerTexts({ t, clockText, durationText }) {
  function stopKicker(stop) {
    const { activity, meal, type, mode, serviceNumber, durationMin } = stop;
    const time = stop.time && clockText(stop.time);
    // A journey with an arrival shows its time among its two ends.
    if (isJourney(stop) && mode) return dotted(!stop.arrival && time, t(`stopForm.modes.${mode}`), serviceNumber);
    if (isStay(stop)) return dotted(time, t('stays.kicker'));
    const doing = activity || (meal && t(`meals.names.${meal}`));
    const typeAddsNothing = doing && (type === 'activity' || type === 'other');
    const length = durationMin && durationText(durationMin * 60);
    return dotted(time, doing, !typeAddsNothing && t(`common.stopTypes.${type}`), length);
  }
  return { stopKicker };
}

function warningTexts({ t, clockText, timesText }, { illnessText }) {
  const changesText = ({ source, renamed, retimed, where }) =>
    dotted(
      renamed && t('meals.change.called', { title: source.title }),
      retimed && timesText(source),
      where && (where.address ? t('meals.change.at', { address: where.address }) : t('meals.change.atAnotherPin')),
    );

  /** The sentence for the `warning` of a state from `stopState`, or null. Screens and exports all use these words. */
  function warningText(state) {
    const { warning, sourceKind, sourceStatus, time } = state;
    if (!warning) return null;
    if (warning === 'illness') return illnessText(state.illMonth);
    if (warning === 'closed' && sourceKind !== 'truck')
      return time ? t('meals.hours.closedAt', { time: clockText(time) }) : t('meals.hours.closedAllDay');
    const subject = sourceStatus || warning === 'closed' ? sourceKind : 'place';
    return t(`meals.warnings.${subject}.${warning}`, {
      changes: (warning === 'changed' || warning === 'moved') && changesText(state),
      when: sourceKind === 'truck' && !state.source.hidden && timesText(state.source),
    });
  }
  return { warningText };
}

/** The claim of a hidden place or truck says that it is hidden, so its warning needs no line of its own. */
export const needsWarningLine = ({ warning, claim }) =>
  Boolean(warning) && !(claim?.hidden && (warning === 'hidden' || warning === 'removed'));

function hoursTexts({ t, clockText }) {
  function spanText([opens, closes, unsure]) {
    if (unsure) return t('meals.hours.from', { time: clockText(opens) });
    return opens === '00:00' && closes === '24:00'
      ? t('meals.hours.allDay')
      : `${clockText(opens)}–${clockText(closes)}`;
  }

  /** What the listed hours say of a date and time. */
  function hoursText(hours, date, time) {
    const state = hoursState(hours, date, time);
    if (state === 'unknown' || state === 'unclear') return t(`meals.hours.${state}`);
    const spans = spansAsPosted(hours, date, time).map(spanText).join(', ');
    if (state === 'open') return t('meals.hours.open', { spans });
    return spans && time
      ? t('meals.hours.closedWithSpans', { time: clockText(time), spans })
      : t('meals.hours.closedAllDay');
  }
  return { hoursText };
}

function visitTexts({ t, dateText }) {
  const monthText = (month) => dateText(`${month}-01`, 'longMonth');

  /** "6 reports: 5 fine, 1 ill, latest March 2026" */
  function countsText(visits) {
    const outcomes = ['fine', 'ill', 'notEaten']
      .filter((outcome) => visits[outcome] > 0)
      .map((outcome) => t(`visits.tally.${outcome}`, { count: visits[outcome] }))
      .join(', ');
    return t('visits.counts', { count: reportTotal(visits), outcomes, month: monthText(visits.latestMonth) });
  }

  const illnessText = (month) => t('visits.illness', { month: monthText(month) });

  return { monthText, countsText, illnessText };
}

/** Takes a reader's `t` and formats. */
export function createStopTexts(wording) {
  const visits = visitTexts(wording);
  return { ...kickerTexts(wording), ...warningTexts(wording, visits), ...hoursTexts(wording), ...visits };
}
