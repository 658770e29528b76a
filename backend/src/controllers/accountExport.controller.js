import { MINUTE_MS } from '../../../domain/dates.js';
import { notFound } from '../http/errors.js';
import { bearerToken } from '../middleware/authenticate.js';
import { findLink, replaceLink, spendLink } from '../models/accountLinks.js';
import { sessionIdOf } from '../models/sessions.js';
import { languageOf, wordingFor } from '../services/wording.js';

const LINK_MS = 5 * MINUTE_MS;

export async function send(context) {
  const { req, res, at } = context;
  const [{ exportEntries }, { writeZip }, wording] = await Promise.all([
    import('../services/accounts/export/entries.js'),
    import('../services/accounts/export/zip.js'),
    wordingFor(languageOf(req)),
  ]);
  res.attachment(`gluten-free-trips-${at.slice(0, 10)}.zip`).set('Cache-Control', 'private, no-store');
  if (req.method === 'HEAD') res.end();
  else await writeZip(exportEntries(context, wording), res);
}

/** A browser can save a download straight to disk only from a plain address, which cannot carry the session's token. */
export async function makeLink({ db, req, user, now }) {
  const sessionId = sessionIdOf(bearerToken(req));
  const token = await replaceLink(db, { userId: user.id, purpose: 'export', sessionId, expiresAtMs: now + LINK_MS });
  return { path: `/api/exports/${token}?lang=${languageOf(req)}` };
}

export async function sendByLink(context) {
  const { db, req, params, now } = context;
  // Some download managers ask for the headers first.
  const link = await (req.method === 'HEAD' ? findLink : spendLink)(db, {
    purpose: 'export',
    token: params.token,
    now,
  });
  if (!link) throw notFound('download');
  await send({ ...context, user: { id: link.userId } });
}
