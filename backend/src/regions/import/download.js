// Fetches a large file from a public mirror: it resumes, checks the published MD5, and never leaves half a file
// under the final name.
import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream, readFileSync } from 'node:fs';
import { readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { OperatorError } from '../../http/errors.js';

const { name, version } = JSON.parse(readFileSync(new URL('../../../../package.json', import.meta.url)));
// Mirrors block clients that do not say who they are. A range counts bytes as sent, so they must not be recoded.
export const HEADERS = { 'User-Agent': `${name}/${version}`, 'Accept-Encoding': 'identity' };
const SILENCE_MS = 60_000;

/** `code` is `dropped` if trying again soon may help, `corrupt` for a wrong checksum, and otherwise `refused`. */
export class DownloadError extends OperatorError {
  constructor(code, cause) {
    super(`The download failed: ${cause}.`);
    this.code = code;
  }
}

export const refusalOf = ({ status }) =>
  new DownloadError(status >= 500 || status === 408 ? 'dropped' : 'refused', `the server answered ${status}`);

const sizeOf = (file) =>
  stat(file).then(
    ({ size }) => size,
    () => 0,
  );

/** A note that a kill cut short is as good as none. */
export const readNote = (file) =>
  readFile(file)
    .then(JSON.parse)
    .catch(() => undefined);

const partsOf = (file) => ({ bytes: `${file}.part`, note: `${file}.part.json` });
const discard = (part) => Promise.all(Object.values(part).map((file) => rm(file, { force: true })));

/** A weak ETag cannot be used to resume. */
function validatorOf({ headers }) {
  const tag = headers.get('etag');
  return tag && !tag.startsWith('W/') ? tag : (headers.get('last-modified') ?? undefined);
}

const isSameFile = (a, b) => Boolean(a?.validator) && ['url', 'validator', 'size'].every((key) => a[key] === b[key]);

/** Asks for the rest of a part that was begun. Gives the reply, and the offset at which its bytes belong. */
async function requestRest(url, part, signal) {
  const [begun, offset] = [await readNote(part.note), await sizeOf(part.bytes)];
  if (begun && offset > 0) {
    const range = { Range: `bytes=${offset}-`, ...(begun.validator && { 'If-Range': begun.validator }) };
    const response = await fetch(url, { headers: { ...HEADERS, ...range }, signal });
    if (response.status !== 206 && response.status !== 416) return { response, offset: 0 };
    // `-latest` may redirect to a newer file by now.
    const isRest = response.headers.get('content-range')?.startsWith(`bytes ${offset}-${begun.size - 1}/`);
    if (isRest && response.url === begun.url) return { response, offset, begun };
    await response.body?.cancel();
  }
  return { response: await fetch(url, { headers: HEADERS, signal }), offset: 0 };
}

/** Completes the part, and gives its `{ url, validator, size }`. That is `held` itself if the mirror has no newer file. */
async function fetchPart(url, part, { held, checkSize, onProgress, signal }) {
  const whole = await readNote(part.note);
  if (whole?.size > 0 && whole.size === (await sizeOf(part.bytes))) return whole;

  const silence = new AbortController();
  const timer = setTimeout(() => silence.abort(new Error('the server stopped answering')), SILENCE_MS);
  try {
    const { response, offset, begun } = await requestRest(url, part, AbortSignal.any([signal, silence.signal]));
    if (!response.ok) throw refusalOf(response);
    const size = response.headers.has('content-encoding') ? 0 : Number(response.headers.get('content-length'));
    const found = begun ?? { url: response.url, validator: validatorOf(response), size };
    if (isSameFile(held, found)) return held;
    timer.refresh();
    await checkSize(found.size, offset);
    if (!begun) {
      await discard(part);
      await writeFile(part.note, JSON.stringify(found));
    }

    let received = offset;
    async function* counted(chunks) {
      for await (const chunk of chunks) {
        timer.refresh();
        received += chunk.length;
        if (found.size) onProgress(Math.min(0.99, received / found.size));
        else await checkSize(received, received);
        yield chunk;
      }
    }
    await pipeline(response.body, counted, createWriteStream(part.bytes, { flags: 'a', flush: true }));
    return found;
  } finally {
    clearTimeout(timer);
    // Closes the connection of a reply that was not read to its end.
    silence.abort();
  }
}

/** The checksum lies beside the file that the redirects ended at. Some mirrors have none. */
async function publishedMd5(fileUrl, signal) {
  const url = new URL(fileUrl);
  url.pathname += '.md5';
  const response = await fetch(url, {
    headers: HEADERS,
    signal: AbortSignal.any([signal, AbortSignal.timeout(SILENCE_MS)]),
  });
  if (response.status >= 500) throw refusalOf(response);
  let start = '';
  for await (const chunk of response.body ?? [])
    if ((start += Buffer.from(chunk).toString('latin1')).length > 32) break;
  return response.ok ? /^[\da-f]{32}\b/i.exec(start)?.[0].toLowerCase() : undefined;
}

async function md5Of(file, signal) {
  const hash = createHash('md5');
  for await (const chunk of createReadStream(file, { signal })) hash.update(chunk);
  return hash.digest('hex');
}

/**
 * Fetches `url` into `file`, going on from where an earlier try stopped, and gives a note of what it fetched.
 * With that note as `held`, nothing is fetched unless the mirror's file has changed.
 * `checkSize(bytes, bytesOnDisk)` and `checkFile(file)` may throw, to refuse a file before and after it is fetched.
 */
export async function download(url, file, options = {}) {
  const { checkSize = () => {}, checkFile = () => {}, onProgress = () => {}, held, hasChecksum = true } = options;
  const signal = options.signal ?? new AbortController().signal;
  const part = partsOf(file);
  let found, md5;
  try {
    found = await fetchPart(url, part, { held, checkSize, onProgress, signal });
    if (found === held) return held;
    md5 = hasChecksum && (await publishedMd5(found.url, signal));
  } catch (error) {
    if (error instanceof OperatorError || error.code === 'ENOSPC' || signal.aborted) throw error;
    throw new DownloadError('dropped', error.cause?.message ?? error.message);
  }

  const isIntact = !md5 || md5 === (await md5Of(part.bytes, signal));
  try {
    if (!isIntact) throw new DownloadError('corrupt', 'the file does not match its checksum');
    await checkFile(part.bytes);
    await rename(part.bytes, file);
  } finally {
    await discard(part);
  }
  onProgress(1);
  return found;
}
