import { travelTotals } from '../../../domain/trips/travel.js';
import { i18n } from '.';
import { distanceText, durationText, longDistanceText } from './format';

/** The way that the trip uses comes first. A leg with no route shows its straight line, never a guessed time. */
export function legText(leg) {
  if (!leg.available)
    return i18n.t(leg.pending ? 'travel.straight' : 'travel.unavailable', {
      distance: longDistanceText(leg.straightLineM),
    });
  const timeBy = (mode) => leg[mode] && i18n.t(`travel.time.${mode}`, { time: durationText(leg[mode].durationS) });
  // Two doors on a car-free street join the road at the same point.
  const distance = distanceText(Math.max(leg.distanceM, leg.straightLineM));
  return [timeBy(leg.mode), distance, timeBy(leg.mode === 'walk' ? 'drive' : 'walk')].filter(Boolean).join(' · ');
}

/** A day's time on the move, or null while none of its legs has a route. */
export function travelTotalText(dayLegs) {
  const totals = travelTotals(dayLegs);
  if (totals.length === 0) return null;
  const times = totals
    .map(({ mode, durationS }) => i18n.t(`travel.total.${mode}`, { time: durationText(durationS) }))
    .join(', ');
  if (dayLegs.some((leg) => !leg.available)) return i18n.t('travel.total.atLeast', { times });
  return `${times}, ${longDistanceText(totals.reduce((sum, { distanceM }) => sum + distanceM, 0))}`;
}
