import { decodeText } from '../decodeText.js';

const [CR, LF, SPACE, TAB] = [13, 10, 32, 9];

const continuesCharacter = (byte) => byte >= 0x80 && byte < 0xc0;

/** The length of a line fold at `i` that splits a UTF-8 character, or 0. Other folds are left to the parser. */
function splitAt(bytes, i) {
  if (!(bytes[i - 1] >= 0x80)) return 0;
  const breakLength = Number(bytes[i] === CR) + Number(bytes[bytes[i] === CR ? i + 1 : i] === LF);
  const isFold = breakLength > 0 && [SPACE, TAB].includes(bytes[i + breakLength]);
  return isFold && continuesCharacter(bytes[i + breakLength + 1]) ? breakLength + 1 : 0;
}

/** The text of an .ics file. Some writers fold a line after 75 bytes even inside a character, so that is undone first. */
export function calendarText(bytes) {
  const joined = new Uint8Array(bytes.length);
  let length = 0;
  for (let i = 0; i < bytes.length; i += 1) {
    i += splitAt(bytes, i);
    joined[length++] = bytes[i];
  }
  return decodeText(joined.subarray(0, length));
}
