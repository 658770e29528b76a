import REFUSALS from '../../../domain/i18n/en/refusals.js';
import { fieldErrors, fillIn, phrase } from '../../../domain/messages.js';

export const inEnglish = (message) => (message.key ? fillIn(REFUSALS[message.key], message.values) : message);

/** A refusal whose message is fit to show to a user. It is a `phrase`, or plain text if only an API client can get it. */
export class ApiError extends Error {
  constructor(status, code, message, data) {
    super(inEnglish(message));
    Object.assign(this, { status, code, data, phrase: message.key && message });
  }
}

/** A problem that the person at the command line can fix; printed without a stack. */
export class OperatorError extends Error {}

/** The `data` of a refusal that a form shows beside one field. */
export const besideField = (field, message) => ({ fields: { [field]: inEnglish(message) } });

export const invalidField = (field, message) =>
  new ApiError(400, 'invalid_input', message, besideField(field, message));

export const notFound = (what) => new ApiError(404, 'not_found', `We could not find that ${what}.`);

/** For what was public and has been taken down. `data.state` lets the app say so in place of a load error. */
export const unavailable = (what, { removed }) =>
  removed
    ? new ApiError(404, 'not_found', `This ${what} has been removed.`, { state: 'removed' })
    : new ApiError(404, 'not_found', `This ${what} was reported, and is hidden until a moderator has reviewed it.`, {
        state: 'hidden',
      });

export const forbidden = (message) => new ApiError(403, 'forbidden', message);

export const needsPlus = (message) => new ApiError(402, 'needs_plus', message);

export const limitReached = (message) => new ApiError(400, 'limit_reached', message);

export const staleWrite = (newer) =>
  new ApiError(409, 'stale_write', 'Someone else changed this after you did.', newer);

export const idTaken = () => new ApiError(409, 'id_taken', 'That id is already in use.');

export function tooFast(waitMs) {
  const retryAfterS = Math.max(1, Math.ceil(waitMs / 1000));
  const wait =
    retryAfterS > 90 ? phrase('waitMinutes', { minutes: Math.ceil(retryAfterS / 60) }) : phrase('waitAMinute');
  return new ApiError(429, 'too_fast', wait, { retryAfterS });
}

const KINDS = { string: 'text', int: 'a whole number', array: 'a list', object: 'an object', record: 'an object' };

/** For the rules that have no message of their own, where zod's would not name the field. */
function nameTheField({ code, path = [], expected, input }) {
  const name = path.join('.') || 'The request';
  if (code !== 'invalid_type') return `${name} is not valid.`;
  return input === undefined ? `${name} is required.` : `${name} must be ${KINDS[expected] ?? `a ${expected}`}.`;
}

export function parseInput(schema, input) {
  const result = schema.safeParse(input, { error: nameTheField });
  if (result.success) return result.data;
  throw new ApiError(400, 'invalid_input', result.error.issues[0].message, { fields: fieldErrors(result.error) });
}
