// A trip as plain text. Its days are worded as on the printed plan, with every note and booking detail.
import { contentOf } from '../../printing/content.js';

const INDENT = '   ';

const joined = (parts, between) => parts.filter(Boolean).join(between);
const textsOf = (lines) => lines.map(([, text]) => text);
const item = (bullet, lines) => `${bullet} ${joined(lines, '\n').replaceAll('\n', `\n${INDENT}`)}`;
const heading = (text) => `${text}\n${'-'.repeat(text.length)}`;

function stopText({ number, time, lines }) {
  const [title, ...details] = textsOf(lines);
  return item(`${number}.`, [joined([time, title], ' · '), ...details]);
}

const dayText = ({ kicker, title, stay, note, stops }) =>
  joined([heading(`${kicker} · ${title}`), textsOf(stay).join('\n'), note, ...stops.map(stopText)], '\n\n');

const ideaText = ({ title, address, phone, link, bookingRef, note }) =>
  item('- ', [title, address, phone, link, bookingRef, note]);

/** `visits` are the travellers' reports of the trip's places, so that a claim is not written without its warning. */
export async function tripText({ trip, visits, traveller }, wording) {
  const guide = { nearby: [], hours: {}, visits };
  const options = { privateNotes: true, bookings: true };
  const plan = await contentOf({ trip, guide, traveller, diners: [], options }, wording);
  const ideas = trip.ideas.length > 0 ? [heading(wording.t('account.export.ideas')), ...trip.ideas.map(ideaText)] : [];
  const top = joined([plan.title, plan.kicker, plan.dates], '\n');
  return `${joined([top, plan.note, ...plan.days.map(dayText), ...ideas, plan.notice, plan.printed], '\n\n')}\n`;
}
