// A phone imports from its own calendar and reads no file, so it needs only the writer.
export { writeItinerary } from '../../../domain/calendar/writeCalendar.js';
