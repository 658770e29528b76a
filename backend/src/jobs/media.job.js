import { mkdtemp, rename } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as wait } from 'node:timers/promises';
import { inChunks } from '../db/columns.js';
import { isStorageOutage } from '../db/outages.js';
import { advanceReel, findReel } from '../models/reels.js';
import { flushToDisk, reelSourceFolder, reelVideoFile, removeFolder } from '../services/media/files.js';
import { encodeSlides, slideName, VIDEO_NAME } from '../services/media/reelEncoder.js';
import { drawOpening, drawSlide } from '../services/media/reelSlides.js';
import { removeTripMedia, removeUnusedMedia } from '../services/media/storage.js';

const DRAWING_SHARE = 0.3;
const DRAWN_AT_ONCE = 2;
const STOP_NOTICE_MS = 200;
// sharp's errors carry no code.
const SHARP_WRITE_FAILURE = /write error|unable to (open for )?write/i;

/** A key of `refusals`, so that each reader gets it in their own language. */
function reasonFor(error) {
  if (error.code === 'NO_FFMPEG') return 'reelNoEncoder';
  if (isStorageOutage(error) || SHARP_WRITE_FAILURE.test(error.message)) return 'reelNotStored';
  if (error.code === 'TOO_SLOW') return 'reelTooSlow';
  return 'reelStopped';
}

async function render(server, reel, signal) {
  const { db, log } = server;
  const { opening, slides } = JSON.parse(reel.storyboard);
  const sources = reelSourceFolder(server, reel);
  const sourceOf = (slide) => path.join(sources, `${slide.photoId}.jpg`);
  const report = (progress) =>
    advanceReel(db, reel.id, { progress }).catch((error) => log.warn({ code: error.code }, 'reel progress not saved'));

  // Each try has its own folder, because the ffmpeg of a killed server can still be writing in the last one.
  const folder = await mkdtemp(path.join(sources, 'try-'));
  const drawings = [
    (file) => drawOpening(sourceOf(slides[0]), opening, file),
    ...slides.map((slide) => (file) => drawSlide(sourceOf(slide), slide, file)),
  ];
  for (const batch of inChunks([...drawings.entries()], DRAWN_AT_ONCE)) {
    signal.throwIfAborted();
    await Promise.all(batch.map(([index, draw]) => draw(path.join(folder, slideName(index)))));
    await report((DRAWING_SHARE * batch.at(-1)[0]) / slides.length);
  }
  const onProgress = (share) => report(DRAWING_SHARE + (1 - DRAWING_SHARE) * share);
  await encodeSlides({ folder, slideCount: slides.length + 1, signal, log, onProgress });

  const video = reelVideoFile(server, reel);
  await flushToDisk(path.join(folder, VIDEO_NAME));
  await rename(path.join(folder, VIDEO_NAME), video);
  await flushToDisk(path.dirname(video));
}

async function outcomeOf(server, reel, signal) {
  try {
    await render(server, reel, signal);
    return { state: 'ready', progress: 1 };
  } catch (error) {
    // Ctrl-C reaches ffmpeg as well, sometimes first. A server that is stopping leaves the reel for its next start.
    await wait(STOP_NOTICE_MS, undefined, { signal });
    server.log.error({ job: 'render-reel', code: error.code, stack: error.stack }, 'reel failed');
    return { state: 'failed', error: reasonFor(error) };
  }
}

/** The photos were copied for this render only, so they are deleted whether or not it worked. */
async function finish(server, reelId, outcome) {
  if (outcome) await advanceReel(server.db, reelId, outcome);
  const reel = await findReel(server.db, reelId);
  if (reel) await removeFolder(reelSourceFolder(server, reel));
}

export default [
  {
    kind: 'render-reel',
    async run(server, { reelId }, { signal }) {
      const reel = await advanceReel(server.db, reelId, { state: 'rendering', progress: 0 });
      await finish(server, reelId, reel && (await outcomeOf(server, reel, signal)));
    },
    giveUp: (server, { reelId }, error) => finish(server, reelId, { state: 'failed', error: reasonFor(error) }),
  },
  { kind: 'remove-trip-media', run: removeTripMedia },
  { kind: 'remove-media', run: removeUnusedMedia },
];
