import ICAL from 'ical.js';
import { DAY_MS, HOUR_MS } from '../dates.js';
import { dateOfWall, msToWall, wallToMs } from '../wallClock.js';
import { CalendarError, dayNamedBy, momentOf, parseTime, toIcalTime } from './times.js';

const STEPS_PER_FILE = 200_000;
const STEPS_PER_RULE = 20_000;
const MAX_INTERVAL = 1000;
const PERIOD_MS = { HOURLY: HOUR_MS, DAILY: DAY_MS, WEEKLY: 7 * DAY_MS };
const FREQUENCIES = [...Object.keys(PERIOD_MS), 'MONTHLY', 'YEARLY'];

const tooOften = () => new CalendarError('It repeats in a way that takes too long to work out.');

/** With no COUNT to keep, whole periods before the range can be skipped. */
function firstWorthWalking(start, rule, fromMs) {
  const stepMs = PERIOD_MS[rule.freq] * rule.interval;
  if (rule.count || !stepMs) return start.wall;
  const skipped = Math.max(0, Math.floor((fromMs - wallToMs(start.wall)) / stepMs) - 1);
  return msToWall(wallToMs(start.wall) + skipped * stepMs);
}

function isPast(until, time) {
  if (until.allDay || time.allDay) return dateOfWall(time.wall) > dayNamedBy(until);
  return until.toMoment && time.toMoment ? momentOf(time) > momentOf(until) : time.wall > until.wall;
}

/** Gives `(rule, start, { fromMs, toMs }) => starts`, for one file: its rules share a budget of work. */
export function createRuleWalker() {
  let [fileSteps, ruleSteps] = [0, 0];
  function spend() {
    if ((fileSteps += 1) > STEPS_PER_FILE || (ruleSteps += 1) > STEPS_PER_RULE) throw tooOften();
  }

  // ical.js searches for ever, inside one call, for a day such as February 30th.
  class BoundedIterator extends ICAL.RecurIterator {
    check_contracting_rules() {
      spend();
      return super.check_contracting_rules();
    }
    increment_month() {
      spend();
      return super.increment_month();
    }
  }

  return (given, start, { fromMs, toMs }) => {
    const until = given.until && parseTime(given.until.toString());
    if (wallToMs(start.wall) > toMs || (until && wallToMs(until.wall) + 2 * DAY_MS < fromMs)) return [];
    if (!FREQUENCIES.includes(given.freq) || given.interval > MAX_INTERVAL) throw tooOften();

    // The rule is walked on the event's own clock, so that 09:00 stays 09:00 when summer time begins.
    const rule = Object.assign(given.clone(), { until: toIcalTime(msToWall(toMs)) });
    ruleSteps = 0;
    const iterator = new BoundedIterator({ rule, dtstart: toIcalTime(firstWorthWalking(start, rule, fromMs)) });
    const starts = [];
    for (let next = iterator.next(); next; next = iterator.next()) {
      const time = { ...start, wall: next.toString().slice(0, 16) };
      if (wallToMs(time.wall) < fromMs) continue;
      if (until && isPast(until, time)) break;
      starts.push(time);
    }
    return starts;
  };
}
