// By the letter of the format, "Mo-Fr 16:00-02:00; Sa 17:00-02:00" closes at midnight on Friday, because Saturday's
// rule replaces all of Saturday. Mappers mean 02:00, so each day's hours after midnight are read on their own.
export const TIMES = /(\d\d?):(\d\d)(?:\s*[-–]\s*(\d\d?):(\d\d))?\+?/g;
export const DAY_MINUTES = 24 * 60;
// Replaces a range that has no hours after midnight, so that its rule still overrides earlier ones.
const NO_SMALL_HOURS = '23:59-24:00';

const clockOf = (minutes) => new Date(minutes * 60_000).toISOString().slice(11, 16);

function minutesPastMidnight([opensHour, opensMinute, closesHour, closesMinute]) {
  if (closesHour === undefined) return 0;
  const [opens, closes] = [opensHour * 60 + Number(opensMinute), closesHour * 60 + Number(closesMinute)];
  return closes <= opens ? closes : Math.max(0, closes - DAY_MINUTES);
}

/** Two listings with the same rules. `afterMidnight` gives a day the hours that it runs into the next, if any day does. */
export function splitAtMidnight(text) {
  const isLate = (parts) => minutesPastMidnight(parts) > 0;
  const untilMidnight = text.replace(TIMES, (range, ...parts) =>
    isLate(parts) ? `${parts[0]}:${parts[1]}-24:00` : range,
  );
  if (untilMidnight === text) return { untilMidnight };
  const afterMidnight = text.replace(TIMES, (_range, ...parts) =>
    isLate(parts) ? `00:00-${clockOf(minutesPastMidnight(parts))}` : NO_SMALL_HOURS,
  );
  return { untilMidnight, afterMidnight };
}

/** A day's spans from `untilMidnight`, after those of the day before from `afterMidnight`. */
export function withSmallHours(spans, [lastNight]) {
  const ranLate = lastNight?.[0] === '00:00' && lastNight[1] !== '24:00';
  return ranLate && spans[0]?.[0] !== '00:00' ? [lastNight, ...spans] : spans;
}
