import { open } from 'node:fs/promises';
import { PHOTO_LIMITS } from '../../../../domain/media/photos.js';
import { phrase } from '../../../../domain/messages.js';
import { isStorageOutage } from '../../db/outages.js';
import { ApiError } from '../../http/errors.js';

// Checked before sharp sees a file, so that its SVG, TIFF and other readers never run on an upload.
const JPEG_PNG_OR_WEBP = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

const notAnImage = () => new ApiError(400, 'not_an_image', phrase('notAnImage'));

const tooManyPixels = () =>
  new ApiError(
    400,
    'image_too_large',
    phrase('tooManyPixels', { megapixels: PHOTO_LIMITS.megapixels, side: PHOTO_LIMITS.longestSide }),
  );

const MAX_DECODED_BYTES = 160e6;
// About how many rows libvips holds while it scales down an image that can be read from top to bottom.
const ROWS_HELD = 2000;

const tooCostly = () => new ApiError(400, 'image_too_large', phrase('photoTooHeavy'));

/** An interlaced PNG has to be held whole, and so does a progressive JPEG, at two bytes for each sample. */
function decodedBytes({ format, width, height, channels, depth, isProgressive, chromaSubsampling }) {
  if (format === 'jpeg' && isProgressive) return width * height * (chromaSubsampling === '4:2:0' ? 1.5 : channels) * 2;
  return width * channels * (depth === 'ushort' ? 2 : 1) * (isProgressive ? height : Math.min(height, ROWS_HELD));
}

let sharpLoading;

/** sharp takes memory that a server with no uploads should not pay for. */
export function loadSharp() {
  sharpLoading ??= import('sharp').then(({ default: sharp }) => {
    sharp.cache(false);
    sharp.concurrency(1);
    return sharp;
  });
  return sharpLoading;
}

let lastDecode = Promise.resolve();

/** One decode at a time bounds memory, and leaves Node's thread pool free for other requests. */
function inTurn(decode) {
  const result = lastDecode.then(decode);
  lastDecode = Promise.allSettled([result]).then(() => undefined);
  return result;
}

async function leadingBytes(file) {
  const handle = await open(file);
  const { buffer } = await handle.read(Buffer.alloc(12), 0, 12, 0).finally(() => handle.close());
  return buffer.toString('hex');
}

const refuseUnreadable = (error) => Promise.reject(isStorageOutage(error) ? error : notAnImage());

/** Checks an upload by its content, and gives `{ data, info }` of an upright JPEG with no metadata. */
export async function cleanImage(file, longestSide) {
  if (!JPEG_PNG_OR_WEBP.test(await leadingBytes(file))) throw notAnImage();
  const sharp = await loadSharp();
  const header = await sharp(file, { limitInputPixels: false }).metadata().catch(refuseUnreadable);
  const { width, height } = header;
  if (width * height > PHOTO_LIMITS.megapixels * 1e6 || Math.max(width, height) > PHOTO_LIMITS.longestSide)
    throw tooManyPixels();
  if (decodedBytes(header) > MAX_DECODED_BYTES) throw tooCostly();

  return inTurn(() =>
    sharp(file, { autoOrient: true, failOn: 'error' })
      .resize(longestSide, longestSide, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 85 })
      .toBuffer({ resolveWithObject: true }),
  ).catch(refuseUnreadable);
}
