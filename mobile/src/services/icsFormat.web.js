// Import and export both load this on demand, which keeps ical.js in one chunk and out of the first load.
export { calendarText, readCalendar } from '../../../domain/calendar/readCalendar.js';
export { writeItinerary } from '../../../domain/calendar/writeCalendar.js';
