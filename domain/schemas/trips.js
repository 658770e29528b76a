import { z } from 'zod';
import { tripLength } from '../dates.js';
import { LIMITS } from '../limits.js';
import { message } from '../messages.js';
import { INVITE_LABEL_LENGTH, INVITE_ROLES } from '../trips/members.js';
import { calendarDate, cityId, flag, id, note, optionalText, requiredText } from './common.js';
import { editBasis, selfCatered } from './stops.js';

const dates = { startDate: calendarDate('firstDay'), endDate: calendarDate('lastDay') };

function checkRange(range, context) {
  const length = tripLength(range);
  const problem =
    (length < 1 && message('endsBeforeStart')) ||
    (length > LIMITS.tripDays && message('longTrip', { max: LIMITS.tripDays, length }));
  if (problem) context.addIssue({ code: 'custom', path: ['endDate'], message: problem });
}

export const dateRange = z.object(dates).superRefine(checkRange);

const tripFields = {
  title: requiredText('title', LIMITS.tripTitle),
  destinationCity: requiredText('destination', 120),
  cityId: cityId.nullish(),
  ...dates,
  note: note.optional(),
  notePrivate: flag.optional(),
  travelMode: z.enum(['walk', 'drive'], { error: 'travelMode must be walk, drive or null.' }).nullish(),
};

export const newTrip = z
  .object({
    id: id.optional(),
    // Lets a phone add stops to a trip that the server has not seen yet.
    dayIds: z.array(id).max(LIMITS.tripDays).optional(),
    // The city that each day names, if any.
    dayCityIds: z.array(cityId.nullable()).max(LIMITS.tripDays).optional(),
    ...tripFields,
  })
  .superRefine(checkRange);

const moveTo = z.enum(['first', 'last'], { error: 'moveTo must be first or last.' });

export const tripChanges = z.object({ ...tripFields, confirm: flag, moveTo, ...editBasis }).partial();

export const dayChanges = z
  .object({ note, notePrivate: flag, selfCatered, cityId: cityId.nullable(), ...editBasis })
  .partial();

const role = z.enum(INVITE_ROLES, { error: 'The role must be editor or viewer.' });

export const guestChoices = z.object({ privateNotes: flag, bookings: flag, mayJoin: flag }).partial();

export const newInvite = guestChoices.extend({
  id: id.optional(),
  role: role.optional(),
  guest: flag.optional(),
  label: optionalText('label', INVITE_LABEL_LENGTH).default(''),
});

export const memberChanges = z.object({ role });

export const newOwner = z.object({ memberId: id });
