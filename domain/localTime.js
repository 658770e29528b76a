// A local time is what a clock shows, as YYYY-MM-DDTHH:mm. Zones go through Intl's parts, since dayjs's
// timezone plugin parses locale text and gets it wrong on Hermes.
import { DAY_MS, MINUTE_MS } from './dates.js';

const formats = new Map();

function formatFor(timeZone) {
  if (!formats.has(timeZone)) {
    const digits = { year: 'numeric', month: '2-digit', day: '2-digit', hour: '2-digit', minute: '2-digit' };
    formats.set(timeZone, new Intl.DateTimeFormat('en-US', { timeZone, hourCycle: 'h23', ...digits }));
  }
  return formats.get(timeZone);
}

export function isKnownZone(timeZone) {
  try {
    return Boolean(timeZone && formatFor(timeZone));
  } catch {
    return false;
  }
}

/** UTC says when something happens, and nothing about which clock its people read. */
export const isUtcName = (timeZone) => /^(Etc\/)?UTC$/i.test(timeZone);

/** A local time as a number to count with, and back. */
export const localTimeToMs = (localTime) => Date.parse(`${localTime}:00Z`);
export const msToLocalTime = (ms) => new Date(ms).toISOString().slice(0, 16);

export const datePart = (localTime) => localTime.slice(0, 10);
export const timePart = (localTime) => localTime.slice(11);

/** What clocks in the zone show at a moment. With no zone, this device's clock. */
export function localTimeAt(ms, timeZone) {
  if (!timeZone) return msToLocalTime(ms - new Date(ms).getTimezoneOffset() * MINUTE_MS);
  const parts = formatFor(timeZone).formatToParts(new Date(ms));
  const { year, month, day, hour, minute } = Object.fromEntries(parts.map(({ type, value }) => [type, Number(value)]));
  return msToLocalTime(Date.UTC(year, month - 1, day, hour % 24, minute));
}

/** Gives a function from a zone to its local time at one moment. Zone arithmetic is slow, so each zone is done once. */
export function clocksAt(ms) {
  const clocks = new Map();
  return (timeZone) => clocks.get(timeZone) ?? clocks.set(timeZone, localTimeAt(ms, timeZone)).get(timeZone);
}

/** When clocks in the zone show `localTime`: the first time if they show it twice, and an hour on if they skip it. */
export function momentOfLocalTime(localTime, timeZone) {
  const shown = localTimeToMs(localTime);
  const byOffsetAt = (ms) => shown - (localTimeToMs(localTimeAt(ms, timeZone)) - ms);
  const [earlier, later] = [byOffsetAt(shown - DAY_MS), byOffsetAt(shown + DAY_MS)];
  return [earlier, later].find((ms) => localTimeAt(ms, timeZone) === localTime) ?? earlier;
}
