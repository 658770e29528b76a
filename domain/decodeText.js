// The phone's own TextDecoder reads only UTF-8, so this one comes from a library that also runs on Hermes.
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import chardet from 'chardet';

/** The text of a file (a Uint8Array or Buffer) in whichever encoding it was saved, without its byte order mark. */
export const decodeText = (bytes) => legacyHookDecode(bytes, chardet.detect(bytes) ?? 'utf-8');
