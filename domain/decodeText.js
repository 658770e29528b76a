// The phone's own TextDecoder reads only UTF-8, so this one comes from a library that also runs on Hermes.
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import chardet from 'chardet';

const SAMPLE_BYTES = 64 * 1024;

/** Detection is slow, and only bytes beyond ASCII tell encodings apart, so it reads from just before the first. */
function sampleOf(bytes) {
  const first = Math.max(
    0,
    bytes.findIndex((byte) => byte > 127),
  );
  const start = first - (first % 1024);
  return bytes.subarray(start, start + SAMPLE_BYTES);
}

/** The text of a file (a Uint8Array or Buffer) in whichever encoding it was saved, without its byte order mark. */
export const decodeText = (bytes) => legacyHookDecode(bytes, chardet.detect(sampleOf(bytes)) ?? 'utf-8');
