import { formatDate } from './dates.js';

function dateSpan({ startDate, endDate }) {
  const end = formatDate(endDate, 'D MMM YYYY');
  if (startDate === endDate) return end;
  const sameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  return `${formatDate(startDate, sameYear ? 'D MMM' : 'D MMM YYYY')} – ${end}`;
}

/** The words of a reel: an opening card, then a slide for each `{ id, stop }`. Notes never appear. */
export const reelStoryboard = (trip, photos) => ({
  opening: { kicker: trip.destinationCity, title: trip.title, footer: dateSpan(trip) },
  slides: photos.map(({ id, stop }) => ({
    photoId: id,
    kicker: `Day ${trip.days.findIndex((day) => day.id === stop.dayId) + 1}`,
    title: stop.title,
  })),
});
