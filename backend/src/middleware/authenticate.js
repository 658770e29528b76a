import { ApiError } from '../http/errors.js';
import { findUserByToken } from '../models/sessions.js';

export const bearerToken = (req) => /^Bearer (\S+)$/i.exec(req.headers.authorization ?? '')?.[1];

export function authenticate(db, req) {
  const token = bearerToken(req);
  return token && findUserByToken(db, token);
}

export const signInRequired = () => new ApiError(401, 'no_session', 'Please sign in again.');
