import { ApiError } from '../http/errors.js';
import { resumeSession } from '../services/accounts/sessions.js';

export const bearerToken = (req) => /^Bearer (\S+)$/i.exec(req.headers.authorization ?? '')?.[1];

export function authenticate(db, req, now, { polled } = {}) {
  const token = bearerToken(req);
  // The query is shared with other callers, so text that the database might refuse is kept out of it.
  const polledTripId = polled && /^[\da-f-]{36}$/.test(req.params.id) ? req.params.id : undefined;
  return token && resumeSession({ db, req, now }, token, polledTripId);
}

export const signInRequired = () => new ApiError(401, 'no_session', 'Please sign in again.');
