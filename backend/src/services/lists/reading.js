import { ApiError } from '../../http/errors.js';
import { perServer } from '../../runtime.js';
import { wordingFor } from '../wording.js';

const IDLE_MS = 60_000;
const LONGEST_READ_MS = 20_000;
const HEAP_MB = 512;

const REFUSALS = {
  unpackedTooLarge: [413, 'too_large'],
  tooManyRows: [400, 'limit_reached'],
};

const readers = perServer(async (server) => {
  const { Piscina } = await import('piscina');
  const pool = new Piscina({
    filename: new URL('readingWorker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: IDLE_MS,
    resourceLimits: { maxOldGenerationSizeMb: HEAP_MB },
  });
  server.onClose(() => pool.destroy());
  return pool;
});

function asTooComplex(error) {
  if (error.name !== 'AbortError' && error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
  return { reason: 'tooComplex' };
}

/** The rows of `{ text }` or of `{ file: { path, name } }`. A refusal has its `reason`, for the app to word. */
export async function readList(server, list) {
  const reading = (await readers(server)).run(list, { signal: AbortSignal.timeout(LONGEST_READ_MS) });
  const { rows, reason, values, cause } = await reading.catch(asTooComplex);
  if (rows) return rows;
  if (cause) server.log.debug({ cause }, 'A list could not be read');
  const [status, code] = REFUSALS[reason] ?? [400, 'invalid_input'];
  const { t } = await wordingFor();
  throw new ApiError(status, code, t(`lists.problems.${reason}`, values), { reason, ...values });
}
