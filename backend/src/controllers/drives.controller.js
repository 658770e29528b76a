import { foodAlong } from '../../../domain/meals/longDrives.js';
import { findListedAlong } from '../services/places/alongDrive.js';
import { travellerOf } from '../services/places/marks.js';
import { withHours } from '../services/places/openingHours.js';
import { presentPlace } from '../views/places.view.js';

export async function food(context) {
  const { line, date, countryCode } = context.body;
  const listed = (await findListedAlong(context, line)).map(presentPlace);
  const { items, ...drive } = foodAlong(line, listed, await travellerOf(context));
  // The evening's closing time may fall on the next date.
  const range = { from: date, dayCount: 2, countryCode };
  const places = await withHours(
    context.server,
    items.map(({ place }) => place),
    range,
  );
  return { ...drive, items: items.map((item, i) => ({ ...item, place: places[i] })), next: null };
}
