import { ApiError } from '../http/errors.js';
import { resumeSession } from '../services/accounts/sessions.js';

export const bearerToken = (req) => /^Bearer (\S+)$/i.exec(req.headers.authorization ?? '')?.[1];

export function authenticate(db, req, now) {
  const token = bearerToken(req);
  return token && resumeSession({ db, req, now }, token);
}

export const signInRequired = () => new ApiError(401, 'no_session', 'Please sign in again.');
