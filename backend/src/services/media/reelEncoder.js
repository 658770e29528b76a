import { spawn } from 'node:child_process';
import { once } from 'node:events';
import os from 'node:os';
import { createInterface } from 'node:readline';

const SLIDE_SECONDS = 2;
const FADE_SECONDS = 0.4;
const FRAME_RATE = 25;
const TIME_LIMIT_MS = 5 * 60_000;

export const slideName = (index) => `slide-${index}.jpg`;

export const VIDEO_NAME = 'reel.mp4';

// Each slide is repeated once for each fade's length, and `framerate` blends neighbours, so only the last step
// of a slide shows a change. This holds two frames in memory, where a chain of `xfade` filters holds every slide's.
const FILTERS = [
  'scale=out_color_matrix=bt709:out_range=tv',
  'format=yuv420p',
  `fps=${1 / FADE_SECONDS}`,
  `framerate=fps=${FRAME_RATE}:interp_start=0:interp_end=255:scene=100:flags=0`,
];

const ARGUMENTS = [
  ['-nostdin', '-loglevel', 'error', '-progress', 'pipe:1'],
  ['-framerate', `1/${SLIDE_SECONDS}`, '-start_number', '0', '-i', slideName('%d')],
  ['-vf', FILTERS.join(), '-filter_threads', '1'],
  ['-c:v', 'libx264', '-preset', 'ultrafast', '-crf', '24', '-threads', '3'],
  // Most frames repeat the last, so the quickest preset will do. These three keep its stills small and smooth.
  ['-x264-params', 'cabac=1:8x8dct=1:deblock=1'],
  ['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709'],
  ['-movflags', '+faststart', VIDEO_NAME],
].flat();

/** Requests come before renders. */
function yieldProcessor(pid, log) {
  try {
    os.setPriority(pid, os.constants.priority.PRIORITY_BELOW_NORMAL);
  } catch (error) {
    log.debug({ code: error.code }, 'ffmpeg keeps its priority');
  }
}

/** Turns the slides in `folder` into a video there. Rejects with code `NO_FFMPEG` when ffmpeg is not installed. */
export async function encodeSlides({ folder, slideCount, signal, log, onProgress }) {
  const ffmpeg = spawn('ffmpeg', ARGUMENTS, {
    cwd: folder,
    stdio: ['ignore', 'pipe', 'pipe'],
    signal,
    killSignal: 'SIGKILL',
  });
  await once(ffmpeg, 'spawn').catch((error) =>
    Promise.reject(error.code === 'ENOENT' ? Object.assign(error, { code: 'NO_FFMPEG' }) : error),
  );
  yieldProcessor(ffmpeg.pid, log);

  let complaints = '';
  ffmpeg.stderr.on('data', (chunk) => (complaints = (complaints + chunk).slice(-2000)));
  createInterface({ input: ffmpeg.stdout }).on('line', (line) => {
    const frame = /^frame=(\d+)/.exec(line)?.[1];
    if (frame) onProgress(Math.min(1, frame / (slideCount * SLIDE_SECONDS * FRAME_RATE)));
  });
  const timeLimit = setTimeout(() => ffmpeg.kill('SIGKILL'), TIME_LIMIT_MS);
  const [code, killedBy] = await once(ffmpeg, 'close').finally(() => clearTimeout(timeLimit));
  if (ffmpeg.killed) throw Object.assign(new Error('ffmpeg ran out of time'), { code: 'TOO_SLOW' });
  if (code !== 0) throw new Error(`ffmpeg ended with ${code ?? killedBy}: ${complaints}`);
}
