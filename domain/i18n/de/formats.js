import 'dayjs/locale/de.js';

// Patterns for dayjs. Text in [square brackets] is written as it stands.
export default {
  shortDay: 'ddd, D. MMM',
  longDay: 'dddd, D. MMMM',
  fullDay: 'dddd, D. MMMM YYYY',
  dayOfMonth: 'D.',
  dayAndMonth: 'D. MMM',
  fullDate: 'D. MMM YYYY',
  shortMonth: 'MMM YYYY',
  longMonth: 'MMMM YYYY',
  month: 'MMM',
  weekday: 'dd',
};
