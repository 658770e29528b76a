import { extractText, getDocumentProxy } from 'unpdf';

/** Fetches a trip's PDF, and reads it with PDF.js: the `pages` as text, all of their `text`, and the paper's `size`. */
export async function printTrip(member, trip, options) {
  const { body, headers } = await member.raw.get(`/trips/${trip.id}/itinerary.pdf`, options).buffer().expect(200);
  const pdf = await getDocumentProxy(new Uint8Array(body));
  const pages = (await extractText(pdf)).text.map((page) => page.replace(/\s+/g, ' '));
  const size = (await pdf.getPage(1)).view.slice(2).map(Math.round);
  return { pages, text: pages.join(' '), size, headers };
}
