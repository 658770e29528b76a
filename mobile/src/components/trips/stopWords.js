import { stopFieldsFromEvent } from '../../../../domain/events.js';
import { dateOfWall, timeOfWall } from '../../../../domain/wallClock.js';
import { t } from '../../i18n';
import { shortDay } from '../../i18n/format';

function whenText({ localStart, localEnd, allDay }) {
  const [first, last] = [localStart, localEnd].map((wall) => shortDay(dateOfWall(wall)));
  if (allDay) return t('meals.change.from', { day: first });
  const [from, to] = [localStart, localEnd].map(timeOfWall);
  return first === last ? `${first}, ${from}–${to}` : `${first}, ${from} – ${last}, ${to}`;
}

function changesText({ source, renamed, moved, retimed }) {
  const { title, address } = stopFieldsFromEvent(source);
  return [
    renamed && t('meals.change.called', { title }),
    retimed && whenText(source),
    moved && (address ? t('meals.change.at', { address }) : t('meals.change.atAnotherPin')),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** The sentence for the `warning` of a state from `stopState`, or null. Screens and exports all use these words. */
export function warningText(state) {
  const { warning, sourceKind, sourceStatus, time } = state;
  if (!warning) return null;
  if (warning === 'closed' && sourceKind !== 'truck')
    return time ? t('meals.hours.closedAt', { time }) : t('meals.hours.closedAllDay');
  const subject = sourceStatus || warning === 'closed' ? sourceKind : 'place';
  return t(`meals.warnings.${subject}.${warning}`, {
    changes: warning === 'changed' && changesText(state),
    when: sourceKind === 'truck' && !state.source.hidden && whenText(state.source),
  });
}
