import { clip } from '../text.js';

// Four bytes each still fits the usual limit of 255 bytes.
const MAX_STEM = 56;

/** A `name.ext` made from a user's text, as every file system and file URI takes it. */
export function safeFileName(name) {
  const dot = name.lastIndexOf('.');
  const stem = name.slice(0, dot).replace(/[^\p{L}\p{M}\p{N}]+/gu, '-');
  return `${clip(stem, MAX_STEM).replace(/^-|-$/g, '') || 'trip'}${name.slice(dot)}`;
}
