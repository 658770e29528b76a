import { calendarText } from '../../../../domain/calendar/readCalendar.js';
import { LIMITS } from '../../../../domain/limits.js';
import { DownloadError, HEADERS, refusalOf } from '../../regions/import/download.js';

// For the whole download, so that a server that sends a byte now and then is given up on too.
const TIMEOUT_MS = 30_000;

function refuseIfOver(byteCount) {
  if (byteCount > LIMITS.calendarBytes)
    throw new DownloadError('refused', `the calendar is over ${LIMITS.calendarBytes / 2 ** 20} MB`);
}

/** The bytes are counted as they come, since a reply may be compressed or name no length. */
async function readBody({ headers, body }) {
  refuseIfOver(Number(headers.get('content-length')));
  const chunks = [];
  let byteCount = 0;
  for await (const chunk of body ?? []) {
    refuseIfOver((byteCount += chunk.length));
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** A calendar's `{ text, etag, lastModified }`. That is `held` itself when its server says that nothing has changed. */
export async function downloadFeed(url, { held, signal, timeoutMs = TIMEOUT_MS }) {
  const headers = {
    ...HEADERS,
    ...(held?.etag && { 'If-None-Match': held.etag }),
    ...(held?.lastModified && { 'If-Modified-Since': held.lastModified }),
  };
  const stop = new AbortController();
  const timer = setTimeout(() => stop.abort(new Error(`it took over ${timeoutMs / 1000} seconds`)), timeoutMs);
  try {
    const response = await fetch(url, { headers, signal: AbortSignal.any([stop.signal, signal].filter(Boolean)) });
    if (held && response.status === 304) return held;
    if (!response.ok) throw refusalOf(response);
    return {
      // PostgreSQL cannot store a NUL.
      text: calendarText(await readBody(response)).replaceAll('\0', ''),
      etag: response.headers.get('etag'),
      lastModified: response.headers.get('last-modified'),
    };
  } catch (error) {
    if (error instanceof DownloadError || signal?.aborted) throw error;
    throw new DownloadError('dropped', error.cause?.message || error.cause?.code || error.message);
  } finally {
    clearTimeout(timer);
    // Closes the connection of a reply that was not read to its end.
    stop.abort();
  }
}
