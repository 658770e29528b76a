import 'dayjs/locale/es.js';

// Patterns for dayjs. Text in [square brackets] is written as it stands.
export default {
  shortDay: 'ddd, D MMM',
  longDay: 'dddd, D [de] MMMM',
  fullDay: 'dddd, D [de] MMMM [de] YYYY',
  dayOfMonth: 'D',
  dayAndMonth: 'D MMM',
  fullDate: 'D MMM YYYY',
  shortMonth: 'MMM YYYY',
  longMonth: 'MMMM [de] YYYY',
  month: 'MMM',
  weekday: 'dd',
};
