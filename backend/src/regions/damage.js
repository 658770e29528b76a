// Quick checks of a region's files. They catch one that is missing, cut short or of the wrong kind.
import { closeSync, fstatSync, openSync, readFileSync, readSync, statSync } from 'node:fs';
import Database from 'better-sqlite3';
import { z } from 'zod';

// Where a PMTiles header says its tiles start, and how long they are.
const ARCHIVE = { headerBytes: 127, tilesOffsetAt: 56, tilesLengthAt: 64 };

const degrees = z.number();
const aboutSchema = z.looseObject({ box: z.object({ south: degrees, north: degrees, west: degrees, east: degrees }) });

/** These three throw if the file is damaged. */
export const readAbout = (file) => aboutSchema.parse(JSON.parse(readFileSync(file)));

export function checkTiles(file) {
  const descriptor = openSync(file);
  try {
    const header = Buffer.alloc(ARCHIVE.headerBytes);
    readSync(descriptor, header);
    const end = header.readBigUInt64LE(ARCHIVE.tilesOffsetAt) + header.readBigUInt64LE(ARCHIVE.tilesLengthAt);
    if (header.toString('latin1', 0, 7) !== 'PMTiles' || fstatSync(descriptor).size < end)
      throw new Error('The archive is cut short.');
  } finally {
    closeSync(descriptor);
  }
}

export function checkSearch(file) {
  const index = new Database(file, { readonly: true, fileMustExist: true });
  try {
    index.prepare('select id from entries limit 1').get();
    const bytes = index.pragma('page_count', { simple: true }) * index.pragma('page_size', { simple: true });
    if (statSync(file).size < bytes) throw new Error('The index is cut short.');
  } finally {
    index.close();
  }
}
