// Plans are wall-clock text (YYYY-MM-DD). Arithmetic runs in UTC so that no device's zone can shift a date.
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

const DATE_FORMAT = 'YYYY-MM-DD';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const toInstant = (ms) => new Date(ms).toISOString();

export const formatDate = (date, pattern) => dayjs.utc(date).format(pattern);

export const addDays = (date, count) => dayjs.utc(date).add(count, 'day').format(DATE_FORMAT);

export const daysBetween = (from, to) => dayjs.utc(to).diff(dayjs.utc(from), 'day');

export const tripLength = ({ startDate, endDate }) => daysBetween(startDate, endDate) + 1;

export const datesOf = (range) => Array.from({ length: tripLength(range) }, (_, i) => addDays(range.startDate, i));

/** The date on this device's own calendar at the given moment. */
export const deviceDate = (moment) => dayjs(moment).format(DATE_FORMAT);
