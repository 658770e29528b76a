import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { LIMITS } from '../../../domain/limits.js';
import { typedPath } from '../config/paths.js';
import { OperatorError } from '../http/errors.js';
import { cityCalled } from './cityOption.js';

async function readCalendarFile(file) {
  const found = await stat(file).catch(() => null);
  if (!found?.isFile()) throw new OperatorError(`There is no file at ${file}.`);
  if (found.size > LIMITS.calendarBytes)
    throw new OperatorError(`A calendar file can be at most ${LIMITS.calendarBytes / 2 ** 20} MB.`);
  return readFile(file);
}

/** A line for each event. Its repeats are counted, not listed. */
function describeSkipped(skipped) {
  const events = new Map();
  for (const one of skipped) {
    const key = `${one.title} ${one.reason}`;
    events.set(key, { ...one, ...events.get(key), count: (events.get(key)?.count ?? 0) + 1 });
  }
  return [...events.values()].map(({ title, start, reason, count }) => {
    const when = start ? ` (${start.slice(0, 10)}${count > 1 ? ` and ${count - 1} more` : ''})` : '';
    return `  ${title || '(no title)'}${when}: ${reason}`;
  });
}

export default {
  name: 'events import',
  args: ['FILE'],
  usage: '[--city NAME] [--source NAME]',
  summary: 'Load the coming year of an .ics calendar as public events. Run it again to update them.',
  options: { city: { type: 'string' }, source: { type: 'string' } },
  async run(server, [file], { city, source }) {
    // Every command's file is read at start, and only this one needs ical.js.
    const { CalendarError, calendarText } = await import('../../../domain/calendar/readCalendar.js');
    const { importCalendar } = await import('../services/events/importCalendar.js');

    const text = calendarText(await readCalendarFile(typedPath(file)));
    const options = {
      sourceName: source,
      fileName: path.parse(file).name,
      near: city && cityCalled(city),
    };
    const { added, updated, cancelled, unchanged, skipped, notPublic } = await importCalendar(
      server,
      text,
      options,
    ).catch((error) => {
      throw error instanceof CalendarError ? new OperatorError(error.message) : error;
    });
    console.log(`${added} added, ${updated} updated, ${cancelled} cancelled, ${unchanged} unchanged.`);
    const leftOut = { 'could not be placed': skipped, 'left out as private': notPublic };
    for (const [why, events] of Object.entries(leftOut))
      if (events.length > 0) console.log([`${events.length} ${why}:`, ...describeSkipped(events)].join('\n'));
    if (added + updated + cancelled + unchanged + skipped.length + notPublic.length === 0)
      console.log('The file has no events in the coming year.');
  },
};
