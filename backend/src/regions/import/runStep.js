import { fork } from 'node:child_process';
import { once } from 'node:events';
import { statSync } from 'node:fs';
import { OperatorError } from '../../http/errors.js';

// V8 collects lazily under a generous limit, so the limit follows the extract's size.
const HEAP_MB = { least: 1024, perExtractMb: 13, most: 3072 };
// With room for a whole tile's objects, they die before V8 has to copy them.
const ROOMY_YOUNG_HEAP = ['--max-semi-space-size=96'];

function heapMbFor(file) {
  const extractMb = file ? statSync(file).size / 1e6 : 0;
  return Math.ceil(Math.min(HEAP_MB.most, Math.max(HEAP_MB.least, extractMb * HEAP_MB.perExtractMb)));
}

async function runStep(step, input, { report, signal, isBackground }) {
  signal.throwIfAborted();
  report(step, 0);
  const child = fork(new URL('stepProcess.js', import.meta.url), [step], {
    execArgv: [`--max-old-space-size=${heapMbFor(input.pbfFile)}`, ...(step === 'tiles' ? ROOMY_YOUNG_HEAP : [])],
  });
  const stop = () => child.kill();
  signal.addEventListener('abort', stop);
  // A child that dies before it has read this is reported below.
  child.send({ input, isBackground }, () => {});
  let outcome = {};
  child.on('message', (message) => (message.share ? report(step, message.share) : (outcome = message)));
  const [, endedBy] = await once(child, 'close').finally(() => signal.removeEventListener('abort', stop));
  signal.throwIfAborted();
  if (outcome.problem) throw Object.assign(new OperatorError(outcome.problem), { code: outcome.code });
  if (!outcome.done) {
    const cause = endedBy ? ' It may have run out of memory: cut the extract with --around or --box.' : '';
    throw new OperatorError(`The import stopped in its ${step} step.${cause}`);
  }
  report(step, 1);
  return outcome.result;
}

/**
 * Calls `work(steps)`, in which `steps.run(step, input)` runs a step of stepProcess.js and gives its result.
 * No step outlives the work, or `signal`. `report(step, share)` follows their progress.
 * Steps that are `isBackground` give way to the server on a busy processor.
 */
export async function withSteps({ report = () => {}, signal, isBackground }, work) {
  const ending = new AbortController();
  const options = { report, isBackground, signal: AbortSignal.any([ending.signal, signal].filter(Boolean)) };
  const started = [];
  function run(step, input) {
    started.push(runStep(step, input, options));
    return started.at(-1);
  }
  try {
    return await work({ run });
  } finally {
    ending.abort();
    await Promise.allSettled(started);
  }
}
