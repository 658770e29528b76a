// Only Safari reads HEIC by itself. The decoder is 3 MB, so this file is loaded on first use and is not kept offline.
import { heicTo } from 'heic-to/csp';

/** An upright ImageBitmap. */
export const decodeHeic = (blob) => heicTo({ blob, type: 'bitmap' });
