import { formatDateRange } from '../dates.js';

/** The words of a reel: an opening card, then a slide for each `{ id, stop }`. Notes never appear. */
export const reelStoryboard = (trip, photos) => ({
  opening: { kicker: trip.destinationCity, title: trip.title, footer: formatDateRange(trip) },
  slides: photos.map(({ id, stop }) => ({
    photoId: id,
    kicker: `Day ${trip.days.findIndex((day) => day.id === stop.dayId) + 1}`,
    title: stop.title,
  })),
});
