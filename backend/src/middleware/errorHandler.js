import { NoResultError } from '../db/kysely.js';
import { isStorageOutage } from '../db/outages.js';
import { ApiError } from '../http/errors.js';

const MISSING_PARENT_CODES = ['23503', 'SQLITE_CONSTRAINT_FOREIGNKEY'];

/** Handlers check what a write refers to, so these mean that another request deleted it after the check. */
const lostToDeletion = (error) => error instanceof NoResultError || MISSING_PARENT_CODES.includes(error.code);

function toRefusal(error) {
  if (error instanceof ApiError) return error;
  if (isStorageOutage(error))
    return new ApiError(503, 'unavailable', 'The server cannot reach its storage right now. Try again shortly.');
  if (lostToDeletion(error)) return new ApiError(404, 'not_found', 'That has just been deleted.');
  // Express's own refusals, such as a path that does not decode.
  if (error.status >= 400 && error.status < 500)
    return new ApiError(error.status, 'invalid_input', 'The request could not be read.');
  return new ApiError(500, 'server_error', 'Something went wrong on our side. Try again.');
}

export const errorHandler = (log) => (error, req, res, _next) => {
  const { status, code, message, phrase, data } = toRefusal(error);
  // Only these fields: a database error's details can quote what users typed.
  if (status >= 500 && code !== 'overloaded')
    log.error({ route: req.routePattern, code: error.code, stack: error.stack }, 'request failed');
  if (res.headersSent) {
    res.destroy();
    return;
  }
  if (status === 429 || status === 503) res.setHeader('Retry-After', data?.retryAfterS ?? 5);
  res.status(status).type('json').json({ success: false, code, message, phrase, data });
};
